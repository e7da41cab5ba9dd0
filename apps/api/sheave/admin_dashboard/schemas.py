from datetime import date, datetime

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


class SafetyMetric(ApiModel):
    """`earliestAt` is the start of the oldest outage or defect."""

    count: int
    earliest_at: datetime | None


class CertificateMetric(ApiModel):
    count: int
    earliest_at: date | None


class SafetyMetrics(ApiModel):
    """`unsafeDefects` counts defects; the rest count a `flag` of `GET /lifts`."""

    out_of_service: SafetyMetric
    unsafe_defects: SafetyMetric
    certificate_expired: CertificateMetric
    certificate_expiring: CertificateMetric


class RecordCounts(ApiModel):
    open_defects: int
    unclosed_jobs: int
    lifts: int
    buildings: int
    active_plans: int
    templates: int
    active_users: int
    pending_invitations: int


class DashboardResponse(ApiModel):
    compliance: ComplianceCounts
    safety: SafetyMetrics
    attention: AttentionMetrics
    counts: RecordCounts
