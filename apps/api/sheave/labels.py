"""The names that documents and exports give to enum members."""

from sheave.models import JobStatus, JobType, LiftType, Severity, SignatureMethod

JOB_STATUS_LABELS = {
    JobStatus.OPEN: "Open",
    JobStatus.SCHEDULED: "Scheduled",
    JobStatus.IN_PROGRESS: "In progress",
    JobStatus.SIGNED: "Signed",
    JobStatus.CLOSED: "Closed",
}
JOB_TYPE_LABELS = {
    JobType.ROUTINE: "Routine visit",
    JobType.INSPECTION: "Inspection",
    JobType.REPAIR: "Repair",
    JobType.CALLOUT: "Call-out",
}
LIFT_TYPE_LABELS = {
    LiftType.TRACTION: "Traction",
    LiftType.HYDRAULIC: "Hydraulic",
    LiftType.MRL: "Machine-room-less",
    LiftType.PLATFORM: "Platform",
    LiftType.GOODS: "Goods",
}
SEVERITY_LABELS = {
    Severity.UNSAFE: "Unsafe",
    Severity.REPAIR_SOON: "Repair soon",
    Severity.MONITOR: "Monitor",
}
SIGNATURE_METHOD_LABELS = {
    SignatureMethod.ON_DEVICE: "Signed on site",
    SignatureMethod.LINK: "Signed by link",
}
