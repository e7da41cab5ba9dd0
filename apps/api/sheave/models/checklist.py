from uuid import UUID

import sqlalchemy as sa
from pydantic import JsonValue
from sqlmodel import Field

from sheave.models.base import ArchivableRecord, SyncedRecord


class ChecklistTemplate(ArchivableRecord, table=True):
    __tablename__ = "checklist_template"
    __table_args__ = (sa.Index(None, "firm_id"),)
    not_found_message = "This checklist template no longer exists."

    # The version that new jobs use.
    version: int = 1


class TemplateVersion(SyncedRecord, table=True):
    """The immutable content of one version of a checklist template."""

    __tablename__ = "template_version"
    __table_args__ = (
        sa.Index(None, "firm_id", "sync_version"),
        sa.UniqueConstraint("template_id", "version"),
    )

    template_id: UUID = Field(foreign_key="checklist_template.id")
    version: int
    name: str
    # Serialized `ChecklistItem` values, in display order.
    items: list[JsonValue] = Field(sa_type=sa.JSON)
