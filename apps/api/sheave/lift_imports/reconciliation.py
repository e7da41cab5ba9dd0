"""Compares parsed rows with the registry, for both the preview and the import."""

from collections import defaultdict

from sheave.lift_imports.columns import REQUIRED_FIELDS
from sheave.lift_imports.lift_matching import LiftMatcher
from sheave.lift_imports.parsing import ParsedFile, ParsedRow
from sheave.lift_imports.problems import Problem, RowError
from sheave.lift_imports.records import (
    BUILDING_ATTRIBUTES,
    CONTACT_ATTRIBUTES,
    LIFT_ATTRIBUTES,
    Record,
    Registry,
    RegistryChanges,
    extract_record,
    get_building_key,
    get_differences,
)
from sheave.lift_imports.schemas import ImportField
from sheave.lift_imports.vocabulary import HEADERS

ContactKey = tuple[str, ...]


def reconcile_file(
    file: ParsedFile, registry: Registry
) -> tuple[RegistryChanges, list[Problem]]:
    """Return the changes, and all problems in row order. This mutates `registry`."""
    reconciler = RowReconciler(registry, file.rows)
    problems = list(file.problems)
    problem_row_numbers = {problem.row_number for problem in problems}
    for row in file.rows:
        try:
            building = reconciler.reconcile_lift(row)
            # A parsed row can have a problem only in its contact.
            if row.number not in problem_row_numbers:
                reconciler.reconcile_contact(row, building)
        except RowError as error:
            problems.append(Problem(row.number, error.field, str(error)))
    return reconciler.changes, sorted(problems, key=lambda problem: problem.row_number)


def require_values(row: ParsedRow, *fields: ImportField) -> None:
    for field in fields:
        if field not in row.values:
            raise RowError(
                field, f"{HEADERS[field]} is required, and this cell is empty."
            )


def get_contact_key(building: Record, contact: Record) -> ContactKey:
    return *get_building_key(building), contact["email"]


def merge_contact_values(earlier_values: Record, values: Record) -> None:
    """A building's rows may repeat its contact, but must not contradict each other."""
    differences = get_differences(earlier_values, values)
    for field, name in CONTACT_ATTRIBUTES.items():
        if name in differences and name in earlier_values:
            raise RowError(
                field, f"An earlier row has “{earlier_values[name]}” for this contact."
            )
    earlier_values.update(differences)


class RowReconciler:
    def __init__(self, registry: Registry, rows: list[ParsedRow]) -> None:
        self.changes = RegistryChanges()
        self._buildings_by_id = {
            building["id"]: building for building in registry.buildings
        }
        self._buildings_by_key = {
            get_building_key(building): building for building in registry.buildings
        }
        self._contacts = defaultdict[ContactKey, list[Record]](list)
        for contact in registry.contacts:
            building = self._buildings_by_id[contact["building_id"]]
            self._contacts[get_contact_key(building, contact)].append(contact)
        self._file_contacts = defaultdict[ContactKey, Record](dict)
        self._lift_matcher = LiftMatcher(registry.lifts, self._buildings_by_id, rows)

    def reconcile_lift(self, row: ParsedRow) -> Record:
        """Record the row's lift and building, and return the building."""
        lift = self._lift_matcher.match_lift(row)
        if lift is None:
            require_values(row, *REQUIRED_FIELDS)
        building = self._reconcile_building(row, lift)
        values = extract_record(row.values, LIFT_ATTRIBUTES)
        values["building_id"] = building["id"]
        if lift is None:
            self.changes.lifts.insert_record(values)
        else:
            self.changes.lifts.update_record(lift, values)
        return building

    def reconcile_contact(self, row: ParsedRow, building: Record) -> None:
        values = extract_record(row.values, CONTACT_ATTRIBUTES)
        if not values:
            return
        if "email" not in values:
            raise RowError(
                ImportField.CONTACT_EMAIL, "A contact needs an e-mail address."
            )
        key = get_contact_key(building, values)
        file_values = self._file_contacts[key]
        merge_contact_values(file_values, values)
        if candidates := self._contacts[key]:
            closest_contact = min(
                candidates,
                key=lambda contact: len(get_differences(contact, file_values)),
            )
            self.changes.contacts.update_record(closest_contact, file_values)
        else:
            defaults = {"building_id": building["id"], "name": values["email"]}
            candidates.append(self.changes.contacts.insert_record(defaults | values))

    def _reconcile_building(self, row: ParsedRow, lift: Record | None) -> Record:
        values = extract_record(row.values, BUILDING_ATTRIBUTES)
        building = self._buildings_by_id[lift["building_id"]] if lift else None
        if building is None or get_differences(building, values):
            require_values(row, *BUILDING_ATTRIBUTES)
            key = get_building_key(values)
            if key not in self._buildings_by_key:
                self._buildings_by_key[key] = self.changes.buildings.insert_record(
                    values
                )
            building = self._buildings_by_key[key]
        self.changes.buildings.update_record(building, values)
        return building
