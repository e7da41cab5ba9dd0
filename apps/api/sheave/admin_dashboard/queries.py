from typing import Any, NamedTuple

import sqlalchemy as sa
from sqlalchemy.orm import Mapped
from sqlmodel import col, func

from sheave.admin_dashboard.schemas import (
    AttentionMetrics,
    ComplianceCounts,
    DashboardResponse,
    RecordCounts,
    SafetyMetric,
    SafetyMetrics,
    TicketMetric,
)
from sheave.auth.invitation_codes import match_usable_invitations
from sheave.defects.queries import match_open_defects
from sheave.firm_context import FirmContext
from sheave.job_conditions import match_unclosed_jobs
from sheave.jobs.attention import (
    ATTENTION_TIMESTAMPS,
    match_attention_reason,
)
from sheave.lifts.compliance import ComplianceStatus, match_compliance_status
from sheave.lifts.flags import LiftFlag, match_lift_flag
from sheave.models import (
    Building,
    ChecklistTemplate,
    Defect,
    Invitation,
    Job,
    Lift,
    MaintenancePlan,
    Severity,
    SupportTicket,
    TicketStatus,
    User,
)
from sheave.record_queries import match_unarchived, select_count

FLAG_TIME_COLUMNS: dict[LiftFlag, Mapped[Any]] = {
    LiftFlag.OUT_OF_SERVICE: col(Lift.out_of_service_at),
    LiftFlag.CERTIFICATE_EXPIRED: col(Lift.certificate_expires_at),
    LiftFlag.CERTIFICATE_EXPIRING: col(Lift.certificate_expires_at),
}


class MetricDefinition(NamedTuple):
    condition: sa.ColumnElement[bool]
    time_column: Mapped[Any]


async def get_dashboard(context: FirmContext) -> DashboardResponse:
    return DashboardResponse(
        compliance=await get_compliance_counts(context),
        safety=await get_safety_metrics(context),
        attention=await get_attention_metrics(context),
        counts=await get_record_counts(context),
    )


async def get_compliance_counts(context: FirmContext) -> ComplianceCounts:
    columns = [
        func.count()
        .filter(match_compliance_status(status, context.today))
        .label(status.value)
        for status in ComplianceStatus
    ]
    statement = sa.select(*columns).where(
        context.match_firm(Lift), match_unarchived(Lift)
    )
    [counts] = await context.fetch_all(ComplianceCounts, statement)
    return counts


async def compute_metrics(
    context: FirmContext,
    definitions: dict[str, MetricDefinition],
    *conditions: sa.ColumnElement[bool],
) -> dict[str, Any]:
    """Compute all `definitions` in one scan of the rows that meet `conditions`."""
    statement = sa.select().where(*conditions)
    for name, (condition, time_column) in definitions.items():
        statement = statement.add_columns(
            func.count().filter(condition).label(f"{name}_count"),
            func.min(time_column).filter(condition).label(f"{name}_time"),
        )
    [row] = await context.fetch_rows(statement)
    return {
        name: {"count": row[f"{name}_count"], "earliest_at": row[f"{name}_time"]}
        for name in definitions
    }


async def get_safety_metrics(context: FirmContext) -> SafetyMetrics:
    definitions = {
        flag.value: MetricDefinition(match_lift_flag(flag, context.today), column)
        for flag, column in FLAG_TIME_COLUMNS.items()
    }
    lift_metrics = await compute_metrics(
        context, definitions, context.match_firm(Lift), match_unarchived(Lift)
    )
    return SafetyMetrics(
        **lift_metrics, unsafe_defects=await get_unsafe_defect_metric(context)
    )


async def get_unsafe_defect_metric(context: FirmContext) -> SafetyMetric:
    statement = (
        sa.select(
            func.count().label("count"),
            func.min(Defect.first_found_at).label("earliest_at"),
        )
        .join_from(Defect, Lift)
        .where(
            context.match_firm(Defect),
            match_open_defects(),
            match_unarchived(Lift),
            col(Defect.severity) == Severity.UNSAFE,
        )
    )
    [metric] = await context.fetch_all(SafetyMetric, statement)
    return metric


async def get_attention_metrics(context: FirmContext) -> AttentionMetrics:
    definitions = {
        reason.value: MetricDefinition(match_attention_reason(context, reason), column)
        for reason, column in ATTENTION_TIMESTAMPS.items()
    }
    job_metrics = await compute_metrics(
        context, definitions, context.match_firm(Job), match_unclosed_jobs()
    )
    return AttentionMetrics(
        **job_metrics, open_tickets=await get_ticket_metric(context)
    )


async def get_ticket_metric(context: FirmContext) -> TicketMetric:
    statement = sa.select(
        func.count().label("count"),
        func.max(SupportTicket.updated_at).label("latest_at"),
    ).where(
        context.match_firm(SupportTicket),
        col(SupportTicket.status) == TicketStatus.OPEN,
    )
    [metric] = await context.fetch_all(TicketMetric, statement)
    return metric


async def get_record_counts(context: FirmContext) -> RecordCounts:
    subqueries = {
        "open_defects": select_count(
            context, Defect, match_open_defects(), match_unarchived(Lift)
        ).join(Lift),
        "unclosed_jobs": select_count(context, Job, match_unclosed_jobs()),
        "lifts": select_count(context, Lift, match_unarchived(Lift)),
        "buildings": select_count(context, Building, match_unarchived(Building)),
        "active_plans": select_count(
            context, MaintenancePlan, col(MaintenancePlan.active).is_(True)
        ),
        "templates": select_count(
            context, ChecklistTemplate, match_unarchived(ChecklistTemplate)
        ),
        "active_users": select_count(context, User, col(User.active).is_(True)),
        "pending_invitations": select_count(
            context, Invitation, match_usable_invitations(context.now)
        ),
    }
    columns = [subquery.label(name) for name, subquery in subqueries.items()]
    [counts] = await context.fetch_all(RecordCounts, sa.select(*columns))
    return counts
