"""The defects in a pull. A phone holds the open defects of every unarchived lift."""

from uuid import UUID

import sqlalchemy as sa
from sqlmodel import col, select

from sheave.defects.queries import match_open_defects
from sheave.defects.schemas import DefectResponse
from sheave.firm_context import FirmContext
from sheave.models import Defect, Lift
from sheave.record_queries import match_unarchived
from sheave.sync.cursor import SNAPSHOT_VERSION


def match_defects_on_phone() -> sa.ColumnElement[bool]:
    return match_open_defects() & match_unarchived(Lift)


def match_changed_defects(context: FirmContext, version: int) -> sa.ColumnElement[bool]:
    changed_ids = select(Defect.id).where(
        context.match_firm(Defect), Defect.sync_version > version
    )
    # Archiving or restoring a lift removes or resends its open defects.
    changed_lift_defect_ids = (
        select(Defect.id)
        .join(Lift)
        .where(
            context.match_firm(Lift), Lift.sync_version > version, match_open_defects()
        )
    )
    return col(Defect.id).in_(sa.union(changed_ids, changed_lift_defect_ids))


async def list_changed_defects(
    context: FirmContext, version: int
) -> list[DefectResponse]:
    statement = (
        context.select_columns(Defect, DefectResponse)
        .join_from(Defect, Lift)
        .where(match_defects_on_phone())
    )
    if version != SNAPSHOT_VERSION:
        statement = statement.where(match_changed_defects(context, version))
    return await context.fetch_all(DefectResponse, statement)


async def list_removed_defect_ids(context: FirmContext, version: int) -> list[UUID]:
    statement = (
        select(Defect.id)
        .join(Lift)
        .where(match_changed_defects(context, version), ~match_defects_on_phone())
    )
    return list(await context.session.exec(statement))
