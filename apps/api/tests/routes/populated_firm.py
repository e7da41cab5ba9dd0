"""Fills a firm with a record in each state that a request example needs."""

from dataclasses import dataclass
from uuid import uuid4

from sheave.models import Role
from tests.support import admin_steps, visit_steps
from tests.support.firm_factory import FirmFactory
from tests.support.images import create_jpeg
from tests.support.signing_steps import create_signing_path
from tests.support.user_client import UserClient

# In every job and ticket, which only its technician and the admins may read.
PRIVATE_TEXT = "Confidential"


@dataclass(frozen=True)
class PopulatedFirm:
    """`name` occurs in each of the firm's records, which makes a leak visible."""

    name: str
    clients: dict[str, UserClient]
    ids: dict[str, str]


def populate_firm(client, name):
    factory = FirmFactory(client, name=name)
    clients = {
        "admin": factory.create_client(display_name=name, role=Role.ADMIN),
        "technician": factory.create_client(display_name=name),
        "other_technician": factory.create_client(display_name=name),
        "deactivated_admin": factory.create_client(role=Role.ADMIN, active=False),
    }
    ids = {role: user_client.user.id for role, user_client in clients.items()}
    ids["technician_email"] = clients["technician"].user.email
    ids |= create_registry(factory, name, ids["technician"])
    ids |= create_jobs(factory, clients, ids)
    ids |= create_ticket(clients["technician"])
    return PopulatedFirm(name, clients, {key: str(value) for key, value in ids.items()})


def create_registry(factory, name, assignee_uid):
    item = {"item_id": uuid4(), "section": name, "text": name}
    template = factory.create_template(name=name, items=[item])
    building = factory.create_building(name=name)
    lift = factory.create_lift(building.id, name=name)
    invitation, code = factory.create_invitation(display_name=name)
    return {
        "firm": factory.firm.id,
        "building": building.id,
        "empty_building": factory.create_building(name=name).id,
        "contact": factory.create_contact(building.id, name=name).id,
        "lift": lift.id,
        "lift_token": lift.qr_token,
        "unused_lift": factory.create_lift(building.id, name=name).id,
        "template": template.id,
        "unused_template": factory.create_template(name=name).id,
        "item": item["item_id"],
        "plan": factory.create_plan(lift.id, template.id, assignee_uid=assignee_uid).id,
        "invitation": invitation.id,
        "invitation_code": code,
    }


def create_jobs(factory, clients, registry_ids):
    client, item_id = clients["technician"], str(registry_ids["item"])
    states = ["scheduled", "graded", "submitted", "signed", "closed"]
    ids = {}
    for state in states:
        ids[f"{state}_job"] = factory.create_job(
            client.user,
            registry_ids["lift"],
            registry_ids["template"],
            instructions=PRIVATE_TEXT,
        ).id
    for state in states[1:]:
        job_id = ids[f"{state}_job"]
        grade = "fail" if state == "closed" else "pass"
        visit_steps.start_job(client, job_id)
        visit_steps.put_result(client, job_id, item_id, grade=grade)
        photo = visit_steps.post_photo(client, job_id, itemId=item_id).json()
        ids[f"{state}_photo"] = photo["id"]
    for state in states[2:]:
        job = visit_steps.post_submission(client, ids[f"{state}_job"]).json()
        ids[f"{state}_sheet"] = job["sheetId"]
    for state in states[3:]:
        signature = visit_steps.post_signature(client, ids[f"{state}_job"]).json()
        ids[f"{state}_signature"] = signature["id"]
    admin_steps.close_job(clients["admin"], ids["closed_job"])

    [defect] = client.get("/sync").json()["defects"]
    signing_path = create_signing_path(
        client, ids["submitted_job"], registry_ids["contact"]
    )
    sign_request = visit_steps.get_job(client, ids["submitted_job"])["signRequest"]
    return ids | {
        "defect": defect["id"],
        "sign_request": sign_request["id"],
        "signing_token": signing_path.removeprefix("/sign/"),
    }


def create_ticket(client):
    ticket_id = admin_steps.post_ticket(client, body=PRIVATE_TEXT).json()["id"]
    message = {"id": str(uuid4()), "text": PRIVATE_TEXT}
    path = f"/tickets/{ticket_id}"
    client.post(f"{path}/messages", json=message).raise_for_status()
    client.post(f"{path}/screenshot", files={"image": create_jpeg()}).raise_for_status()
    return {"ticket": ticket_id, "ticket_message": message["id"]}
