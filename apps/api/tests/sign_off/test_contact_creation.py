from uuid import uuid4

from sheave.models import ManagerContact


def post_contact(client, building_id, **values):
    body = {
        "buildingId": str(building_id),
        "name": "Priya Nair",
        "email": "priya@example.com",
    }
    return client.post("/contacts", json=body | values)


def test_technician_can_create_contact(technician_client, lift):
    response = post_contact(technician_client, lift.building_id)

    assert response.json()["name"] == "Priya Nair"


def test_repeated_contact_is_stored_once(factory, technician_client, lift):
    contact_id = str(uuid4())

    for _ in range(2):
        post_contact(
            technician_client, lift.building_id, id=contact_id
        ).raise_for_status()

    assert len(factory.list_records(ManagerContact)) == 1


def test_contact_with_invalid_email_returns_422(technician_client, lift):
    response = post_contact(technician_client, lift.building_id, email="priya")

    assert list(response.json()["details"]["fields"]) == ["email"]
