"""Finds the stored lift that a row describes."""

from collections import defaultdict
from uuid import UUID

from sheave.lift_imports.parsing import ParsedRow
from sheave.lift_imports.problems import RowError
from sheave.lift_imports.records import (
    BUILDING_ATTRIBUTES,
    LIFT_ATTRIBUTES,
    Record,
    extract_record,
    get_building_key,
    get_differences,
)
from sheave.lift_imports.schemas import ImportField
from sheave.lift_imports.tables import normalize_key

# Bounds the work per row if thousands of lifts share a building and a name.
MAX_COMPARED_CANDIDATES = 50

NameKey = tuple[str, ...]


def get_name_key(building: Record, lift: Record) -> NameKey:
    return *get_building_key(building), normalize_key(lift.get("name", ""))


def get_row_name_key(row: ParsedRow) -> NameKey:
    return get_name_key(
        extract_record(row.values, BUILDING_ATTRIBUTES),
        extract_record(row.values, LIFT_ATTRIBUTES),
    )


def get_registration_key(row: ParsedRow) -> str:
    return normalize_key(row.values.get(ImportField.REGISTRATION_NUMBER, ""))


def count_filled_values(lift: Record) -> int:
    return sum(map(bool, lift.values()))


class LiftMatcher:
    """Matches on registration number, or else on building and name.

    Neither is unique in the registry, and each lift is matched at most once.
    """

    def __init__(
        self, lifts: list[Record], buildings: dict[UUID, Record], rows: list[ParsedRow]
    ) -> None:
        self._buildings = buildings
        self._unmatched_lifts = defaultdict[str | NameKey, list[Record]](list)
        # A row without a registration number duplicates any namesake that has one.
        self._first_row_numbers: dict[str | NameKey, int] = {
            get_row_name_key(row): row.number
            for row in rows
            if get_registration_key(row)
        }
        file_registration_keys = {get_registration_key(row) for row in rows} - {""}
        # Empty cells match any value, so a row must try the emptiest lift first.
        for lift in sorted(lifts, key=count_filled_values):
            registration_key = normalize_key(lift["registration_number"])
            if registration_key in file_registration_keys:
                self._unmatched_lifts[registration_key].append(lift)
            else:
                name_key = get_name_key(buildings[lift["building_id"]], lift)
                self._unmatched_lifts[name_key].append(lift)

    def match_lift(self, row: ParsedRow) -> Record | None:
        """Return None for a new lift. Raise `RowError` if the match is uncertain."""
        registration_key = get_registration_key(row)
        name_key = get_row_name_key(row)
        first_row_number = self._first_row_numbers.setdefault(
            registration_key or name_key, row.number
        )
        is_registered = registration_key in self._unmatched_lifts
        candidates = self._unmatched_lifts[
            registration_key if is_registered else name_key
        ]
        for index, lift in enumerate(candidates[:MAX_COMPARED_CANDIDATES]):
            if self._is_unchanged(lift, row):
                return candidates.pop(index)

        field = (
            ImportField.REGISTRATION_NUMBER
            if registration_key
            else ImportField.LIFT_NAME
        )
        if first_row_number != row.number:
            raise RowError(field, f"This lift is also on row {first_row_number}.")
        if not candidates:
            return None
        if len(candidates) > 1:
            raise RowError(
                field,
                f"{len(candidates)} of your lifts match this row. "
                "Give each its own registration number first.",
            )
        stored_number = candidates[0]["registration_number"]
        if registration_key and stored_number and not is_registered:
            raise RowError(
                field,
                f"Your lift of this name is registered as {stored_number}. "
                "Correct that lift, or give this one another name.",
            )
        return candidates.pop()

    def _is_unchanged(self, lift: Record, row: ParsedRow) -> bool:
        building = self._buildings[lift["building_id"]]
        return not (
            get_differences(lift, extract_record(row.values, LIFT_ATTRIBUTES))
            or get_differences(
                building, extract_record(row.values, BUILDING_ATTRIBUTES)
            )
        )
