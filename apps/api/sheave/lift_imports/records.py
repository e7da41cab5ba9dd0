"""Records as plain dictionaries: ORM objects are too slow for 20,000 rows."""

from collections.abc import Mapping
from dataclasses import dataclass, field
from typing import Any
from uuid import UUID, uuid4

from sheave.lift_imports.schemas import ChangeCounts, ImportField
from sheave.lift_imports.tables import normalize_key

Record = dict[str, Any]

BUILDING_ATTRIBUTES = {
    ImportField.BUILDING_NAME: "name",
    ImportField.ADDRESS: "address_text",
}
LIFT_ATTRIBUTES = {
    ImportField.LIFT_NAME: "name",
    ImportField.LIFT_TYPE: "type",
    ImportField.MANUFACTURER: "manufacturer",
    ImportField.FLOORS: "floors_served",
    ImportField.REGISTRATION_NUMBER: "registration_number",
    ImportField.LAST_INSPECTION: "last_inspection_at",
    ImportField.NEXT_DUE: "next_due_at",
    ImportField.CERTIFICATE_EXPIRY: "certificate_expires_at",
}
CONTACT_ATTRIBUTES = {
    ImportField.CONTACT_NAME: "name",
    ImportField.CONTACT_EMAIL: "email",
    ImportField.CONTACT_PHONE: "phone",
}


@dataclass(frozen=True)
class Registry:
    """The firm's unarchived records."""

    buildings: list[Record]
    lifts: list[Record]
    contacts: list[Record]


@dataclass
class RecordChanges:
    """What an import does to one table."""

    inserts: dict[UUID, Record] = field(default_factory=dict)
    updates: dict[UUID, Record] = field(default_factory=dict)
    matched_ids: set[UUID] = field(default_factory=set)

    def insert_record(self, values: Record) -> Record:
        record = {"id": uuid4()} | values
        self.inserts[record["id"]] = record
        return record

    def update_record(self, record: Record, values: Record) -> None:
        differences = get_differences(record, values)
        record.update(differences)
        if record["id"] not in self.inserts:
            self.matched_ids.add(record["id"])
            if differences:
                self.updates[record["id"]] = record

    def count_records(self) -> ChangeCounts:
        return ChangeCounts(
            new_count=len(self.inserts),
            updated_count=len(self.updates),
            unchanged_count=len(self.matched_ids) - len(self.updates),
        )


@dataclass
class RegistryChanges:
    buildings: RecordChanges = field(default_factory=RecordChanges)
    lifts: RecordChanges = field(default_factory=RecordChanges)
    contacts: RecordChanges = field(default_factory=RecordChanges)


def extract_record(
    values: Mapping[ImportField, object], attributes: Mapping[ImportField, str]
) -> Record:
    return {name: values[key] for key, name in attributes.items() if key in values}


def is_same_value(first: object, second: object) -> bool:
    """Compare text without regard to letter case, spacing or style of punctuation."""
    if first != second and isinstance(first, str) and isinstance(second, str):
        return normalize_key(first) == normalize_key(second)
    return first == second


def get_differences(record: Record, values: Record) -> Record:
    return {
        name: value
        for name, value in values.items()
        if not is_same_value(record.get(name), value)
    }


def get_building_key(building: Record) -> tuple[str, ...]:
    return tuple(
        normalize_key(building.get(name, "")) for name in BUILDING_ATTRIBUTES.values()
    )
