from typing import Any

import sqlalchemy as sa
from sqlalchemy.orm import Mapped
from sqlmodel import col, func

from sheave.admin_dashboard.schemas import (
    AttentionMetrics,
    CertificateMetric,
    ComplianceCounts,
    DashboardResponse,
    JobMetric,
    RecordCounts,
    SafetyMetric,
    SafetyMetrics,
    TicketMetric,
)
from sheave.auth.invitation_codes import match_usable_invitations
from sheave.defects.queries import match_open_defects
from sheave.firm_context import FirmContext, SchemaT
from sheave.job_conditions import match_unclosed_jobs
from sheave.jobs.attention import (
    ATTENTION_TIMESTAMPS,
    AttentionReason,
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


async def get_dashboard(context: FirmContext) -> DashboardResponse:
    job_metrics = {
        reason.value: await get_job_metric(context, reason)
        for reason in AttentionReason
    }
    return DashboardResponse(
        compliance=await get_compliance_counts(context),
        safety=await get_safety_metrics(context),
        attention=AttentionMetrics(
            **job_metrics, open_tickets=await get_ticket_metric(context)
        ),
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


def select_metric(time_column: Mapped[Any]) -> sa.Select[Any]:
    return sa.select(
        func.count().label("count"), func.min(time_column).label("earliest_at")
    )


async def get_safety_metrics(context: FirmContext) -> SafetyMetrics:
    expiry_date = col(Lift.certificate_expires_at)
    return SafetyMetrics(
        out_of_service=await get_lift_metric(
            context, SafetyMetric, LiftFlag.OUT_OF_SERVICE, col(Lift.out_of_service_at)
        ),
        unsafe_defects=await get_unsafe_defect_metric(context),
        certificate_expired=await get_lift_metric(
            context, CertificateMetric, LiftFlag.CERTIFICATE_EXPIRED, expiry_date
        ),
        certificate_expiring=await get_lift_metric(
            context, CertificateMetric, LiftFlag.CERTIFICATE_EXPIRING, expiry_date
        ),
    )


async def get_lift_metric(
    context: FirmContext,
    schema: type[SchemaT],
    flag: LiftFlag,
    time_column: Mapped[Any],
) -> SchemaT:
    statement = select_metric(time_column).where(
        context.match_firm(Lift),
        match_unarchived(Lift),
        match_lift_flag(flag, context.today),
    )
    [metric] = await context.fetch_all(schema, statement)
    return metric


async def get_unsafe_defect_metric(context: FirmContext) -> SafetyMetric:
    statement = (
        select_metric(col(Defect.first_found_at))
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


async def get_job_metric(context: FirmContext, reason: AttentionReason) -> JobMetric:
    statement = select_metric(ATTENTION_TIMESTAMPS[reason]).where(
        context.match_firm(Job),
        match_unarchived(Job),
        match_attention_reason(context, reason),
    )
    [metric] = await context.fetch_all(JobMetric, statement)
    return metric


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
