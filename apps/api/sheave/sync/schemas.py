from datetime import datetime
from uuid import UUID

from sheave.auth.schemas import UserResponse
from sheave.buildings.schemas import BuildingResponse, ContactResponse
from sheave.checklists.schemas import TemplateResponse
from sheave.defects.schemas import DefectResponse
from sheave.firms.schemas import FirmResponse
from sheave.jobs.schemas import JobResponse
from sheave.lifts.schemas import LiftResponse
from sheave.plans.schemas import PlanResponse
from sheave.schemas import ApiModel


class RemovedIds(ApiModel):
    buildings: list[UUID]
    contacts: list[UUID]
    lifts: list[UUID]
    plans: list[UUID]
    jobs: list[UUID]
    defects: list[UUID]


class SyncResponse(ApiModel):
    cursor: str
    server_time: datetime
    # A snapshot holds every record, so the phone removes whatever it does not list.
    is_snapshot: bool
    firm: FirmResponse
    user: UserResponse
    buildings: list[BuildingResponse]
    contacts: list[ContactResponse]
    lifts: list[LiftResponse]
    plans: list[PlanResponse]
    templates: list[TemplateResponse]
    jobs: list[JobResponse]
    defects: list[DefectResponse]
    removed: RemovedIds
