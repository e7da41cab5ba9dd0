import json
from base64 import urlsafe_b64encode

import pytest

from tests.support.admin_steps import close_job, post_ticket
from tests.support.lift_visits import LiftVisits
from tests.support.responses import get_error, get_item_values
from tests.support.visit_steps import post_signature


def list_items(client, path, limit):
    """Follow `nextCursor` to the end of the list. `path` ends in "?" or "&"."""
    items, cursor = [], ""
    while cursor is not None:
        page = (
            client.get(f"{path}limit={limit}&cursor={cursor}").raise_for_status().json()
        )
        items += page["items"]
        cursor = page["nextCursor"]
    return items


def encode_cursor(values):
    return urlsafe_b64encode(json.dumps(values).encode()).decode()


@pytest.fixture
def list_paths(factory, clock, lift, technician_client, admin_client):
    """The path of each sort order, whose list has several rows with equal keys."""
    visits = LiftVisits(factory, clock, lift, technician_client, admin_client)
    for index, severity in enumerate(["monitor", "repair_soon", "monitor"]):
        defect = visits.open_defect(severity)
        visits.post_resolution(defect["id"])
        post_signature(technician_client, defect["firstJobId"])
        close_job(admin_client, defect["firstJobId"])
        factory.create_contact(lift.building_id)
        factory.create_invitation()
        factory.create_job(scheduled_at=None)
        factory.create_plan(lift.id)
        factory.create_user(active=index == 0)
        post_ticket(technician_client)
    for severity in ["monitor", "repair_soon", "monitor"]:
        LiftVisits(
            factory, clock, factory.create_lift(), technician_client, admin_client
        ).submit_visit(severity)
    template_path = f"/templates/{factory.create_template().id}"
    admin_client.patch(template_path, json={"name": "Monthly visit"})
    return [
        "/buildings?",
        "/contacts?",
        "/defects?",
        "/defects?status=resolved&",
        "/invitations?",
        "/jobs?",
        "/jobs?attention=awaiting_sign_off&",
        "/jobs?status=closed&",
        "/lifts?",
        f"/lifts/{lift.id}/history?",
        "/plans?",
        "/templates?",
        f"{template_path}/versions?",
        "/tickets?",
        "/users?",
    ]


def test_single_row_pages_equal_whole_list(admin_client, list_paths):
    for path in list_paths:
        expected_items = list_items(admin_client, path, limit=200)

        assert len(expected_items) > 1, path
        assert list_items(admin_client, path, limit=1) == expected_items, path


@pytest.fixture
def first_page(factory, admin_client):
    """Holds buildings B and C, of B to E."""
    for name in "DBEC":
        factory.create_building(name=name)
    return admin_client.get("/buildings?limit=2").json()


def list_next_names(client, page):
    response = client.get("/buildings", params={"cursor": page["nextCursor"]})
    return get_item_values(response, "name")


def test_insertion_between_pages_repeats_no_row(factory, admin_client, first_page):
    factory.create_building(name="A")

    assert list_next_names(admin_client, first_page) == ["D", "E"]


@pytest.mark.parametrize("index", [0, 1])
def test_deletion_between_pages_skips_no_row(admin_client, first_page, index):
    building_id = first_page["items"][index]["id"]

    admin_client.delete(f"/buildings/{building_id}").raise_for_status()

    assert list_next_names(admin_client, first_page) == ["D", "E"]


@pytest.mark.parametrize(
    ("path", "cursor"),
    [
        ("/jobs", "50"),
        ("/jobs", "é"),
        ("/jobs", encode_cursor({})),
        ("/jobs", encode_cursor([None])),
        ("/jobs", encode_cursor([None, 2**31])),
        ("/jobs", encode_cursor(["2027-01-08T10:00:00", 1])),
        ("/jobs", encode_cursor(["0001-01-01T00:00:00+14:00", 1])),
        ("/buildings", encode_cursor(["\x00", None])),
        ("/buildings", encode_cursor(["\ud800", None])),
    ],
)
def test_malformed_cursor_returns_422(admin_client, path, cursor):
    response = admin_client.get(path, params={"cursor": cursor})

    assert get_error(response) == (422, "cursor_invalid")
