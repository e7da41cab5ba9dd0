from sheave.models.account import (
    Invitation,
    PasswordReset,
    RateLimitWindow,
    Role,
    User,
    UserSession,
)
from sheave.models.base import (
    ArchivableRecord,
    FirmRecord,
    MailState,
    QueuedMail,
    SyncedRecord,
)
from sheave.models.building import Building, ManagerContact
from sheave.models.checklist import ChecklistTemplate, TemplateVersion
from sheave.models.defect import Defect, DefectFinding, DefectResolution
from sheave.models.evidence import (
    CancelledUpload,
    ChecklistResult,
    Grade,
    Photo,
    Severity,
)
from sheave.models.firm import Firm
from sheave.models.job import Job, JobStatus, JobType, JobUnassignment, MaintenancePlan
from sheave.models.lift import Lift, LiftType, ServiceReport
from sheave.models.sign_off import (
    JobSheet,
    SafetyAlert,
    Signature,
    SignatureMethod,
    SignedCopy,
    SignRequest,
    SignRequestState,
)
from sheave.models.ticket import SupportTicket, TicketMessage, TicketStatus

__all__ = [
    "ArchivableRecord",
    "Building",
    "CancelledUpload",
    "ChecklistResult",
    "ChecklistTemplate",
    "Defect",
    "DefectFinding",
    "DefectResolution",
    "Firm",
    "FirmRecord",
    "Grade",
    "Invitation",
    "Job",
    "JobSheet",
    "JobStatus",
    "JobType",
    "JobUnassignment",
    "Lift",
    "LiftType",
    "MailState",
    "MaintenancePlan",
    "ManagerContact",
    "PasswordReset",
    "Photo",
    "QueuedMail",
    "RateLimitWindow",
    "Role",
    "SafetyAlert",
    "ServiceReport",
    "Severity",
    "SignRequest",
    "SignRequestState",
    "Signature",
    "SignatureMethod",
    "SignedCopy",
    "SupportTicket",
    "SyncedRecord",
    "TemplateVersion",
    "TicketMessage",
    "TicketStatus",
    "User",
    "UserSession",
]
