from dataclasses import dataclass
from typing import Literal

from sheave.lift_imports.records import CONTACT_ATTRIBUTES
from sheave.lift_imports.schemas import ImportField


@dataclass(frozen=True, slots=True)
class Problem:
    """`field` is None if the problem concerns the whole row."""

    row_number: int
    field: ImportField | None
    message: str

    @property
    def scope(self) -> Literal["row", "contact"]:
        return "contact" if self.field in CONTACT_ATTRIBUTES else "row"


class RowError(Exception):
    """A row that conflicts with another or with the registry, or lacks a value."""

    def __init__(self, field: ImportField, message: str) -> None:
        super().__init__(message)
        self.field = field
