from datetime import timedelta

import pytest

from tests.support.admin_steps import close_job, get_lift
from tests.support.responses import get_error, get_item_values
from tests.support.visit_steps import get_job, pull_changes, start_job


@pytest.mark.parametrize(
    ("field_name", "value"),
    [("name", "Aire Lifts"), ("phone", "0113 496 0000"), ("timeZone", "Asia/Tokyo")],
)
def test_update_firm_stores_field(admin_client, technician_client, field_name, value):
    admin_client.patch("/firm", json={field_name: value})

    assert technician_client.get("/firm").json()[field_name] == value


def test_list_buildings_searches_by_address(factory, admin_client, lift):
    factory.create_building(name="Tanner Wharf", address_text="31 Dock Street")

    response = admin_client.get("/buildings?search=dock")

    assert get_item_values(response, "name") == ["Tanner Wharf"]


def test_list_buildings_counts_unarchived_lifts(factory, admin_client, lift, clock):
    factory.create_lift(lift.building_id, archived_at=clock.time)
    factory.create_building(name="Tanner Wharf")

    assert get_item_values(admin_client.get("/buildings"), "liftCount") == [1, 0]


def test_update_building_keeps_omitted_fields(factory, admin_client):
    building = factory.create_building(access_notes="Key at reception", lat=53.8)

    body = admin_client.patch(f"/buildings/{building.id}", json={"lat": None}).json()

    assert (body["accessNotes"], body["lat"]) == ("Key at reception", None)


def test_delete_building_with_lift_returns_409(admin_client, lift):
    response = admin_client.delete(f"/buildings/{lift.building_id}")

    assert get_error(response) == (409, "building_has_lifts")


def test_delete_building_removes_contacts_from_pull(factory, admin_client):
    contact = factory.create_contact(factory.create_building().id)

    admin_client.delete(f"/buildings/{contact.building_id}")

    assert pull_changes(admin_client)["contacts"] == []


def test_restored_job_restores_contacts_archived_with_building(
    factory, admin_client, technician_client, lift, contact, scheduled_job, clock
):
    factory.create_contact(lift.building_id, archived_at=clock.time - timedelta(days=1))
    for url in (
        f"/jobs/{scheduled_job.id}",
        f"/lifts/{lift.id}",
        f"/buildings/{lift.building_id}",
    ):
        admin_client.delete(url).raise_for_status()

    start_job(technician_client, scheduled_job.id)

    assert get_item_values(admin_client.get("/contacts"), "id") == [str(contact.id)]


def test_list_contacts_filters_by_building(factory, admin_client, contact):
    factory.create_contact(factory.create_building(name="Tanner Wharf").id)

    response = admin_client.get(f"/contacts?buildingId={contact.building_id}")

    assert get_item_values(response, "buildingName") == ["Calder House"]


def test_updated_contact_appears_in_building(admin_client, contact):
    admin_client.patch(f"/contacts/{contact.id}", json={"phone": "0113 496 0001"})

    building = admin_client.get(f"/buildings/{contact.building_id}").json()

    assert [contact["phone"] for contact in building["contacts"]] == ["0113 496 0001"]


def test_lift_is_due_once_next_due_at_is_within_14_days(admin_client, lift):
    admin_client.patch(f"/lifts/{lift.id}", json={"nextDueAt": "2027-01-22"})

    assert get_item_values(admin_client.get("/lifts"), "complianceStatus") == ["due"]


def test_repeated_suspension_keeps_first_time(admin_client, lift, clock):
    admin_client.patch(f"/lifts/{lift.id}", json={"suspended": True})
    clock.time += timedelta(days=1)

    response = admin_client.patch(f"/lifts/{lift.id}", json={"suspended": True})

    assert response.json()["suspendedAt"] == "2027-01-08T10:00:00Z"


@pytest.mark.parametrize(
    ("body", "expected_status"),
    [({"suspended": False}, "compliant"), ({"name": "Bed Lift"}, "suspended")],
)
def test_suspension_ends_only_on_request(
    factory, admin_client, clock, body, expected_status
):
    lift = factory.create_lift(suspended_at=clock.time)

    response = admin_client.patch(f"/lifts/{lift.id}", json=body)

    assert response.json()["complianceStatus"] == expected_status


@pytest.mark.parametrize("field_name", ["qrToken", "shortCode"])
def test_regenerated_code_replaces_old_code(admin_client, lift, field_name):
    old_code = get_lift(admin_client, lift.id)[field_name]

    new_code = admin_client.post(f"/lifts/{lift.id}/regenerate-code").json()[field_name]

    assert admin_client.get(f"/lifts/by-qr/{old_code}").status_code == 404
    assert admin_client.get(f"/lifts/by-qr/{new_code}").json()["id"] == str(lift.id)


def test_delete_lift_with_unclosed_job_gives_reason(admin_client, lift, signed_job):
    response = admin_client.delete(f"/lifts/{lift.id}")

    assert get_error(response) == (409, "lift_has_open_jobs")
    assert response.json()["message"].startswith("Passenger Lift 2 has 1 open job.")


def test_closed_job_of_deleted_lift_stays_readable(admin_client, lift, signed_job):
    close_job(admin_client, signed_job.id)

    admin_client.delete(f"/lifts/{lift.id}").raise_for_status()

    assert get_job(admin_client, signed_job.id)["status"] == "closed"


def test_delete_lift_archives_its_plans(factory, admin_client, lift):
    factory.create_plan(lift.id, active=False)

    admin_client.delete(f"/lifts/{lift.id}")

    assert get_item_values(admin_client.get("/plans"), "id") == []
