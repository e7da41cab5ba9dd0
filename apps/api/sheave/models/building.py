from datetime import datetime
from uuid import UUID

import sqlalchemy as sa
from sqlmodel import Field

from sheave.models.base import ArchivableRecord


class Building(ArchivableRecord, table=True):
    __table_args__ = (
        sa.Index(None, "firm_id", "sync_version"),
        sa.Index(None, "firm_id", "name", "id"),
    )
    not_found_message = "This building no longer exists."

    name: str
    address_text: str
    access_notes: str = ""
    lat: float | None = None
    lng: float | None = None


class ManagerContact(ArchivableRecord, table=True):
    __tablename__ = "manager_contact"
    __table_args__ = (
        sa.Index(None, "firm_id", "sync_version"),
        sa.Index(None, "firm_id", "name", "id"),
    )
    not_found_message = "This contact no longer exists."

    building_id: UUID = Field(foreign_key="building.id", index=True)
    name: str
    email: str
    phone: str | None = None
    # The app preselects the building's contact who signed last.
    last_signed_at: datetime | None = None
