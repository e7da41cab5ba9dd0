"""Routes that exist only on the dev server."""

from datetime import timedelta
from pathlib import Path

from fastapi import APIRouter, Request
from fastapi.responses import HTMLResponse
from fastapi.templating import Jinja2Templates
from sqlmodel import col, select

from dev.server.captured_mail import CapturedMail, parse_message
from dev.server.stand_ins import AdjustableClock, CapturingMailer
from sheave.dependencies import ServicesDep, SettingsDep
from sheave.firms.schemas import FirmCreate
from sheave.firms.service import create_firm
from sheave.models import Building, Firm, Lift
from sheave.schemas import ApiModel

templates = Jinja2Templates(Path(__file__).parent / "templates")


class ClockUpdate(ApiModel):
    offset_hours: float


class CreatedFirm(ApiModel):
    invitation_code: str


class Label(ApiModel):
    firm_name: str
    building_name: str
    lift_name: str
    qr_token: str


def create_dev_router(clock: AdjustableClock, mailer: CapturingMailer) -> APIRouter:
    router = APIRouter(prefix="/dev", include_in_schema=False)

    @router.put("/clock")
    async def set_clock_offset(body: ClockUpdate) -> None:
        clock.offset = timedelta(hours=body.offset_hours)

    @router.post("/firms")
    async def create_empty_firm(
        body: FirmCreate, settings: SettingsDep, services: ServicesDep
    ) -> CreatedFirm:
        _, code = await create_firm(services, settings.jwt_secret, body)
        return CreatedFirm(invitation_code=code)

    @router.get("/labels")
    async def list_labels(services: ServicesDep) -> list[Label]:
        """List the QR labels that the preview's scanner stand-in can read."""
        statement = (
            select(Firm.name, Building.name, Lift.name, Lift.qr_token)
            .join_from(Lift, Building)
            .join(Firm, col(Firm.id) == Lift.firm_id)
            .where(col(Lift.archived_at).is_(None))
            .order_by(Firm.name, Building.name, Lift.name)
        )
        async with services.database.open_read_session() as session:
            rows = await session.exec(statement)
        return [
            Label(
                firm_name=firm, building_name=building, lift_name=lift, qr_token=token
            )
            for firm, building, lift, token in rows
        ]

    @router.get("/mail.json")
    async def list_mail() -> list[CapturedMail]:
        return [parse_message(message) for message in reversed(mailer.messages)]

    @router.get("/mail")
    async def show_mail(request: Request) -> HTMLResponse:
        return templates.TemplateResponse(
            request, "mail.html", {"messages": await list_mail()}
        )

    return router
