from sheave.limits import MEGABYTE

MAX_ROWS = 20_000
MAX_COLUMNS = 100
# Includes empty cells, which cost time without counting as rows or columns.
MAX_SCANNED_CELLS = 3_000_000
MAX_EXPANDED_BYTES = 50 * MEGABYTE
# openpyxl streams worksheets, but holds these parts of a workbook in memory.
MAX_EXPANDED_PART_BYTES = {
    "xl/sharedStrings.xml": 15 * MEGABYTE,
    "xl/styles.xml": 3 * MEGABYTE,
    "xl/workbook.xml": 3 * MEGABYTE,
}
MAX_LIFT_TYPES = 100
MAX_LISTED_PROBLEMS = 100
