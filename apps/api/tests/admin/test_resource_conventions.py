import json
from uuid import uuid4

import pytest

from tests.support.firm_factory import ALARM_ITEM_ID

RESOURCES = ["buildings", "contacts", "lifts", "templates", "plans", "jobs"]
CHECKLIST_ITEM = {"section": "Pit", "text": "Pit is dry"}


def create_reference_ids(factory):
    return {
        "buildingId": str(factory.create_building().id),
        "liftId": str(factory.create_lift().id),
        "templateId": str(factory.create_template().id),
        "assigneeUid": str(factory.create_user().id),
    }


@pytest.fixture
def body(factory, resource):
    """A valid POST body for `resource`, which ignores the ids that it does not use."""
    values = {
        "buildings": {"name": "Tanner Wharf", "addressText": "31 Dock Street"},
        "contacts": {"name": "Priya Nair", "email": "priya@example.com"},
        "lifts": {"name": "Goods Lift", "type": "goods"},
        "templates": {"name": "Pit check", "items": [CHECKLIST_ITEM]},
        "plans": {"intervalDays": 30, "startDate": "2027-01-08"},
        "jobs": {"type": "repair"},
    }
    return {"id": str(uuid4())} | create_reference_ids(factory) | values[resource]


@pytest.fixture
def record_url(admin_client, resource, body):
    admin_client.post(f"/{resource}", json=body).raise_for_status()
    return f"/{resource}/{body['id']}"


@pytest.mark.parametrize("resource", RESOURCES)
def test_repeated_post_returns_same_record(admin_client, resource, body):
    record = admin_client.post(f"/{resource}", json=body).json()

    response = admin_client.post(f"/{resource}", json=body)

    assert (response.status_code, response.json()) == (201, record)


@pytest.mark.parametrize("resource", RESOURCES)
def test_deleted_record_returns_404(admin_client, record_url):
    admin_client.delete(record_url).raise_for_status()

    assert admin_client.get(record_url).status_code == 404


@pytest.mark.parametrize("resource", RESOURCES)
def test_repeated_delete_succeeds(admin_client, record_url, body):
    admin_client.delete(record_url)

    assert admin_client.delete(record_url).json() == {"id": body["id"]}


@pytest.mark.parametrize(
    ("path", "field_name", "value"),
    [
        ("/firm", "name", None),
        ("/firm", "timeZone", "Europe/Leeds"),
        ("/users/{id}", "role", None),
        ("/users/{id}", "active", None),
        ("/buildings/{id}", "name", " "),
        ("/buildings/{id}", "addressText", None),
        ("/buildings/{id}", "accessNotes", "a\x00b"),
        ("/buildings/{id}", "lat", float("nan")),
        ("/buildings/{id}", "lng", float("inf")),
        ("/contacts/{id}", "email", None),
        ("/lifts/{id}", "suspended", None),
        ("/lifts/{id}", "floorsServed", 10**30),
        ("/lifts/{id}", "nextDueAt", "9999-12-31"),
        ("/templates/{id}", "items", None),
        ("/templates/{id}", "items", []),
        ("/templates/{id}", "items", [CHECKLIST_ITEM] * 501),
        ("/templates/{id}", "items", [CHECKLIST_ITEM | {"itemId": ALARM_ITEM_ID}] * 2),
        ("/plans/{id}", "intervalDays", 6),
        ("/plans/{id}", "intervalDays", 366),
        ("/plans/{id}", "startDate", None),
        ("/jobs/{id}", "instructions", None),
        ("/jobs/{id}", "instructions", "\ud800"),
        ("/jobs/{id}", "scheduledAt", "2027-01-08T09:00:00"),
        ("/jobs/{id}", "scheduledAt", "0001-01-01T00:00:00+14:00"),
    ],
)
def test_invalid_patch_value_returns_422_for_field(
    client, admin_client, path, field_name, value
):
    # The HTTP client's own encoder refuses NaN and unpaired surrogates.
    response = client.patch(
        path.format(id=uuid4()),
        content=json.dumps({field_name: value}),
        headers={
            "Authorization": f"Bearer {admin_client.token}",
            "Content-Type": "application/json",
        },
    )

    assert response.status_code == 422
    assert list(response.json()["details"]["fields"]) == [field_name]
