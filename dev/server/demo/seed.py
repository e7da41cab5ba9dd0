from datetime import timedelta
from itertools import cycle
from random import Random

import sqlalchemy as sa
from pydantic import SecretStr
from sqlmodel import select

from dev.server.demo import content
from dev.server.demo.images import draw_door_photo, draw_signature
from dev.server.demo.schedule import DemoLift, DemoScheduler
from dev.server.demo.tickets import create_tickets
from dev.server.demo.visits import DemoMedia
from sheave.auth.invitation_codes import hash_invitation_code, issue_invitation
from sheave.auth.passwords import hash_password
from sheave.firm_context import WriteContext, begin_write
from sheave.firms.schemas import FirmCreate
from sheave.firms.service import create_firm
from sheave.media.images import encode_image
from sheave.media.staging import StagedFiles
from sheave.models import (
    Building,
    Firm,
    Invitation,
    Lift,
    LiftType,
    MailState,
    ManagerContact,
    Role,
    SafetyAlert,
    SignedCopy,
    TemplateVersion,
    User,
)
from sheave.record_queries import list_records
from sheave.services import Services

DEMO_FIRM = FirmCreate(
    name="Northgate Lifts Ltd",
    admin_email=content.ADMIN_EMAIL,
    time_zone="Europe/London",
)
FOREIGN_FIRM = FirmCreate(
    name="Pennine Elevators",
    admin_email="pennine@example.com",
    time_zone="Europe/London",
)
FOREIGN_SITE = content.Site(
    "Dean Mill", "4 Dean Road, Halifax", "Sam Hirst", "Otis", 4, ["Passenger Lift 1"]
)


def print_test_logins() -> None:
    print(f"Test logins, all with the password {content.PASSWORD}:")
    for _, email, role in content.STAFF:
        print(f"  {email} ({role})")
    print(f"Invitation code: {content.INVITATION_CODE}", flush=True)


async def seed_demo_data(services: Services, secret: SecretStr) -> None:
    """Create the demo firm and a second firm, unless the database holds a firm."""
    async with services.database.open_read_session() as session:
        if (await session.exec(select(Firm.id))).first() is not None:
            return

    firm, _ = await create_firm(services, secret, DEMO_FIRM)
    files = StagedFiles(services.storage, firm.id)
    media = DemoMedia(
        photo_key=await files.add_file(encode_image(draw_door_photo(), "JPEG"), "jpg"),
        signature_key=await files.add_file(
            encode_image(draw_signature(), "PNG"), "png"
        ),
    )
    async with begin_write(services, firm.id) as context:
        firm = await context.get_firm()
        firm.phone = "0113 496 0123"
        staff = await create_staff(context)
        await create_invitation(context, secret)
        technicians = [user for user in staff if user.role == Role.TECHNICIAN]
        lifts = {}
        for site, technician in zip(content.SITES, cycle(technicians)):
            contact, site_lifts = await create_site(context, site)
            for lift in site_lifts:
                lifts[f"{site.name}/{lift.name}"] = DemoLift(lift, contact, technician)
        await add_certificates(context, lifts)
        templates = await context.session.exec(context.select_records(TemplateVersion))
        template_ids = {template.name: template.template_id for template in templates}
        await DemoScheduler(
            context, media, template_ids, technicians, lifts, Random(1)
        ).create_schedule()
        await create_tickets(context, staff, lifts)
        await discard_queued_mail(context)

    foreign_firm, _ = await create_firm(services, secret, FOREIGN_FIRM)
    async with begin_write(services, foreign_firm.id) as context:
        await create_site(context, FOREIGN_SITE)


async def discard_queued_mail(context: WriteContext) -> None:
    """Otherwise the server would mail every sheet of the seeded history."""
    for model in (SafetyAlert, SignedCopy):
        await context.session.exec(sa.delete(model).where(context.match_firm(model)))


async def add_certificates(context: WriteContext, lifts: dict[str, DemoLift]) -> None:
    random = Random(2)
    for index, (lift_key, demo_lift) in enumerate(lifts.items()):
        day_offset = content.CERTIFICATE_EXPIRY_OFFSETS.get(
            lift_key, random.randint(65, 180)
        )
        lift = demo_lift.lift
        lift.registration_number = f"WY-{20400 + index * 37}"
        lift.certificate_expires_at = context.today + timedelta(days=day_offset)
        await context.save(lift)


async def create_invitation(context: WriteContext, secret: SecretStr) -> None:
    invitation, _ = await issue_invitation(
        context,
        secret,
        email="maya.brooks@example.com",
        role=Role.TECHNICIAN,
        display_name="Maya Brooks",
    )
    invitation.code_hash = hash_invitation_code(secret, content.INVITATION_CODE)
    invitation.mail_state = MailState.SENT
    await context.save(invitation)


async def create_staff(context: WriteContext) -> list[User]:
    password_hash = await hash_password(content.PASSWORD)
    users = [
        User(
            firm_id=context.firm_id,
            email=email,
            display_name=name,
            role=role,
            password_hash=password_hash,
        )
        for name, email, role in content.STAFF
    ]
    [admin_invitation] = await list_records(context, Invitation)
    admin_invitation.used_at = context.now
    await context.save(admin_invitation, *users)
    return users


async def create_site(
    context: WriteContext, site: content.Site
) -> tuple[ManagerContact, list[Lift]]:
    building = Building(
        firm_id=context.firm_id,
        name=site.name,
        address_text=site.address_text,
        access_notes=site.access_notes,
    )
    contact = ManagerContact(
        firm_id=context.firm_id,
        building_id=building.id,
        name=site.contact_name,
        email=f"{site.contact_name[0]}.{site.contact_name.split()[-1]}@example.com".lower(),
        phone=f"0113 496 0{200 + site.floor_count * 13}",
    )
    lifts = [
        Lift(
            firm_id=context.firm_id,
            building_id=building.id,
            name=name,
            type=content.LIFT_TYPES.get(name.split()[0], LiftType.MRL),
            manufacturer=site.manufacturer,
            floors_served=2 if "Platform" in name else site.floor_count,
            created_at=context.now - timedelta(days=365),
        )
        for name in site.lift_names
    ]
    await context.save(building)
    await context.save(contact, *lifts)
    return contact, lifts
