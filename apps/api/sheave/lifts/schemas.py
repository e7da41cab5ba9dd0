from datetime import date, datetime
from uuid import UUID

from sheave.lifts.compliance import ComplianceStatus
from sheave.models import LiftType
from sheave.pagination import PageQuery
from sheave.schemas import ApiModel, ShortText


class LiftQuery(PageQuery):
    search: ShortText = ""
    compliance_status: ComplianceStatus | None = None
    building_id: UUID | None = None


class LiftResponse(ApiModel):
    id: UUID
    firm_id: UUID
    building_id: UUID
    name: str
    qr_token: str
    short_code: str
    type: LiftType
    manufacturer: str
    floors_served: int | None
    compliance_status: ComplianceStatus
    suspended_at: datetime | None
    last_inspection_at: date | None
    next_due_at: date | None
    created_at: datetime
