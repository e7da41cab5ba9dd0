"""The apostrophe that keeps an exported cell as text, and that an import removes."""

import re

UNSAFE_TEXT_PATTERN = re.compile(
    r"""
    '*                              # Text that only looks escaped is escaped too.
    ( \s*[=+\-@] | [\t\r\n]         # A formula.
    | \s*[\uff1d\uff0b\uff0d\uff20] # The same four signs in full width.
    | (0\d+ | \d{12,})$             # A number that would lose digits.
    | \d+(\.\d*0 | [eE][+-]?\d+)$   # A number that would be respelled.
    | \d+([-/:]\d+){1,2}$           # A date or a time.
    )
    """,
    re.VERBOSE,
)


def escape_text(text: str) -> str:
    return f"'{text}" if UNSAFE_TEXT_PATTERN.match(text) else text


def unescape_text(text: str) -> str:
    is_escaped = text.startswith("'") and UNSAFE_TEXT_PATTERN.match(text)
    return text[1:] if is_escaped else text
