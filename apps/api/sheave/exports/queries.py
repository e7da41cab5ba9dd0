from collections.abc import Mapping
from typing import Any

import sqlalchemy as sa
from sqlalchemy.orm import Mapped
from sqlmodel import col

from sheave.exports.schemas import JobExportQuery
from sheave.exports.streaming import ExportQuery
from sheave.firm_context import FirmContext
from sheave.job_conditions import match_scheduled_dates
from sheave.labels import (
    JOB_STATUS_LABELS,
    JOB_TYPE_LABELS,
    LIFT_TYPE_LABELS,
    SEVERITY_LABELS,
)
from sheave.lift_imports.schemas import ImportField
from sheave.lift_imports.vocabulary import HEADERS
from sheave.models import (
    Building,
    Defect,
    Job,
    Lift,
    ManagerContact,
    Signature,
    User,
)
from sheave.record_queries import match_unarchived

LIFT_COLUMNS: list[sa.Label[str]] = [
    col(Lift.name).label("Lift"),
    col(Lift.registration_number).label("Registration number"),
    col(Building.name).label("Building"),
    col(Building.address_text).label("Address"),
]


def translate_enum(
    column: Mapped[Any], labels: Mapping[Any, str]
) -> sa.ColumnElement[str]:
    return sa.case(*((column == member, label) for member, label in labels.items()))


def select_contact_value(column: Mapped[Any]) -> sa.ScalarSelect[Any]:
    """Select `column` of the building's contact who signed last.

    As a join condition, this subquery can be run for every pair of lift and contact.
    """
    return (
        sa.select(column)
        .where(
            col(ManagerContact.building_id) == Building.id,
            match_unarchived(ManagerContact),
        )
        .order_by(
            col(ManagerContact.last_signed_at).desc().nulls_last(),
            col(ManagerContact.name),
            col(ManagerContact.id),
        )
        .limit(1)
        .scalar_subquery()
    )


def build_lift_export(context: FirmContext) -> ExportQuery:
    columns: dict[ImportField, sa.SQLColumnExpression[Any]] = {
        ImportField.LIFT_NAME: col(Lift.name),
        ImportField.BUILDING_NAME: col(Building.name),
        ImportField.ADDRESS: col(Building.address_text),
        ImportField.LIFT_TYPE: translate_enum(col(Lift.type), LIFT_TYPE_LABELS),
        ImportField.MANUFACTURER: col(Lift.manufacturer),
        ImportField.FLOORS: col(Lift.floors_served),
        ImportField.REGISTRATION_NUMBER: col(Lift.registration_number),
        ImportField.LAST_INSPECTION: col(Lift.last_inspection_at),
        ImportField.NEXT_DUE: col(Lift.next_due_at),
        ImportField.CERTIFICATE_EXPIRY: col(Lift.certificate_expires_at),
        ImportField.CONTACT_NAME: select_contact_value(col(ManagerContact.name)),
        ImportField.CONTACT_EMAIL: select_contact_value(col(ManagerContact.email)),
        ImportField.CONTACT_PHONE: select_contact_value(col(ManagerContact.phone)),
    }
    statement = (
        sa.select(*(columns[field].label(header) for field, header in HEADERS.items()))
        .join_from(Lift, Building, col(Building.id) == Lift.building_id)
        .where(context.match_firm(Building), match_unarchived(Lift))
    )
    return ExportQuery(
        "lifts",
        statement,
        [col(Building.name), col(Building.id), col(Lift.name), col(Lift.id)],
    )


def build_job_export(context: FirmContext, query: JobExportQuery) -> ExportQuery:
    status = translate_enum(col(Job.status), JOB_STATUS_LABELS)
    statement = (
        sa.select(
            col(Job.job_number).label("Job number"),
            translate_enum(col(Job.type), JOB_TYPE_LABELS).label("Type"),
            status.label("Status"),
            *LIFT_COLUMNS,
            col(User.display_name).label("Technician"),
            col(Job.scheduled_at).label("Scheduled"),
            col(Job.started_at).label("Started"),
            col(Job.signed_at).label("Signed"),
            col(Signature.signer_name).label("Signed by"),
            col(Job.closed_at).label("Closed"),
            col(Job.labour_minutes).label("Labour minutes"),
            col(Job.instructions).label("Instructions"),
            col(Job.technician_notes).label("Technician notes"),
        )
        .join_from(Job, Lift, col(Lift.id) == Job.lift_id)
        .join(Building, col(Building.id) == Lift.building_id)
        .outerjoin(User, col(User.id) == Job.assignee_uid)
        .outerjoin(Signature, col(Signature.job_id) == Job.id)
        .where(
            context.match_firm(Job),
            match_unarchived(Job),
            match_scheduled_dates(context, query.date_from, query.date_to),
        )
    )
    return ExportQuery("jobs", statement, [col(Job.job_number)])


def select_job_number(job_id: Mapped[Any]) -> sa.ScalarSelect[int]:
    return sa.select(col(Job.job_number)).where(col(Job.id) == job_id).scalar_subquery()


def build_defect_export(context: FirmContext) -> ExportQuery:
    severity = translate_enum(col(Defect.severity), SEVERITY_LABELS)
    is_open = col(Defect.resolved_at).is_(None)
    statement = (
        sa.select(
            *LIFT_COLUMNS,
            col(Defect.item_text).label("Check"),
            severity.label("Severity"),
            sa.case((is_open, "Open"), else_="Resolved").label("Status"),
            col(Defect.note).label("Note"),
            col(Defect.finding_count).label("Times found"),
            col(Defect.first_found_at).label("First found"),
            select_job_number(col(Defect.first_job_id)).label("First found on job"),
            col(Defect.last_found_at).label("Last found"),
            col(Defect.resolved_at).label("Resolved"),
            col(User.display_name).label("Resolved by"),
            select_job_number(col(Defect.resolved_job_id)).label("Resolved on job"),
            col(Defect.resolution_note).label("Resolution note"),
        )
        .join_from(Defect, Lift, col(Lift.id) == Defect.lift_id)
        .join(Building, col(Building.id) == Lift.building_id)
        .outerjoin(User, col(User.id) == Defect.resolved_by_uid)
        .where(context.match_firm(Defect), match_unarchived(Defect))
    )
    return ExportQuery(
        "defects", statement, [col(Defect.first_found_at), col(Defect.id)]
    )
