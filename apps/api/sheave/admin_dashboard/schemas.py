from datetime import datetime

from sheave.schemas import ApiModel


class ComplianceCounts(ApiModel):
    compliant: int
    due: int
    overdue: int
    suspended: int


class JobMetric(ApiModel):
    """`earliestAt` is the first signing, submission or scheduled time of the jobs."""

    count: int
    earliest_at: datetime | None


class TicketMetric(ApiModel):
    count: int
    latest_at: datetime | None


class AttentionMetrics(ApiModel):
    """Each job metric counts the rows of one `attention` filter of `GET /jobs`."""

    ready_to_close: JobMetric
    unassigned: JobMetric
    missed: JobMetric
    awaiting_sign_off: JobMetric
    open_tickets: TicketMetric


class RecordCounts(ApiModel):
    unclosed_jobs: int
    lifts: int
    buildings: int
    active_plans: int
    templates: int
    active_users: int
    pending_invitations: int


class DashboardResponse(ApiModel):
    compliance: ComplianceCounts
    attention: AttentionMetrics
    counts: RecordCounts
