from sheave.models import Firm

CURSOR_PATTERN = r"^([0-9a-f]{32}\.[0-9]{1,18})?$"
# Lower than every stored sync_version, so a pull from it returns all rows.
SNAPSHOT_VERSION = -1


def format_cursor(firm: Firm) -> str:
    return f"{firm.sync_epoch.hex}.{firm.sync_version}"


def parse_cursor(cursor: str | None, firm: Firm) -> int:
    """Return the cursor's version, or SNAPSHOT_VERSION if `firm` did not issue it."""
    if not cursor:
        return SNAPSHOT_VERSION
    epoch, version = cursor.split(".")
    if epoch != firm.sync_epoch.hex or int(version) > firm.sync_version:
        return SNAPSHOT_VERSION
    return int(version)
