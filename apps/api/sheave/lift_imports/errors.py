from sheave.errors import InvalidInputError


class UnsupportedFileError(InvalidInputError):
    def __init__(self, description: str) -> None:
        super().__init__(
            "import_file_unsupported",
            f"This file is {description}. Save your list as CSV or as an Excel "
            "workbook (.xlsx), and choose that file.",
        )


class UnreadableFileError(InvalidInputError):
    def __init__(self, message: str) -> None:
        super().__init__("import_file_unreadable", message)


class LimitExceededError(InvalidInputError):
    def __init__(self, message: str) -> None:
        super().__init__("import_limit_exceeded", message)


class CellError(ValueError):
    """An invalid cell. The message is shown to the user as the problem's cause."""
