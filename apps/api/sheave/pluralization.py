def format_count(count: int, noun: str) -> str:
    """Return "1 lift" or "2 lifts". `noun` must have a regular plural."""
    return f"{count} {noun}" if count == 1 else f"{count} {noun}s"
