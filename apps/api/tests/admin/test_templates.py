from uuid import uuid4

import pytest

from tests.support.firm_factory import ALARM_ITEM_ID
from tests.support.responses import get_error, get_item_values
from tests.support.visit_steps import get_job

ALARM_ITEM = {"itemId": ALARM_ITEM_ID, "section": "Car", "text": "Alarm sounds"}
NEW_ITEM = {"section": "Pit", "text": "Pit is dry"}


@pytest.fixture
def template_url(factory):
    return f"/templates/{factory.create_template().id}"


def test_update_adds_version_and_keeps_earlier_one(admin_client, template_url):
    admin_client.patch(template_url, json={"name": "Monthly visit"})

    response = admin_client.get(f"{template_url}/versions")

    assert get_item_values(response, "name") == ["Monthly visit", "Routine visit"]


def test_list_templates_shows_only_current_version(admin_client, template_url):
    admin_client.patch(template_url, json={"name": "Monthly visit"})

    assert get_item_values(admin_client.get("/templates"), "version") == [2]


def test_moved_and_reworded_item_keeps_its_id(admin_client, template_url):
    response = admin_client.patch(template_url, json={"items": [NEW_ITEM, ALARM_ITEM]})

    assert response.json()["items"][1]["itemId"] == ALARM_ITEM_ID


@pytest.mark.parametrize("items", [[ALARM_ITEM], [ALARM_ITEM, NEW_ITEM, NEW_ITEM]])
def test_repeated_update_adds_no_version(admin_client, template_url, items):
    admin_client.patch(template_url, json={"items": items})

    response = admin_client.patch(template_url, json={"items": items})

    assert response.json()["version"] == 2


def test_copy_of_existing_item_gets_new_id(admin_client, template_url):
    item = {"section": "Car", "text": "Alarm works"}

    response = admin_client.patch(
        template_url, json={"items": [item, ALARM_ITEM | item]}
    )

    assert response.json()["items"][0]["itemId"] != ALARM_ITEM_ID


@pytest.mark.parametrize("job_fixture", ["started_job", "signed_job"])
def test_existing_job_keeps_removed_item(admin_client, request, job_fixture):
    job = request.getfixturevalue(job_fixture)

    admin_client.patch(
        f"/templates/{job.template_id}", json={"items": [ALARM_ITEM]}
    ).raise_for_status()

    items = get_job(admin_client, job.id)["template"]["items"]
    assert [item["text"] for item in items] == ["Alarm works", "Brake holds"]


def test_new_job_uses_current_version(factory, admin_client):
    template = factory.create_template()

    admin_client.patch(f"/templates/{template.id}", json={"name": "Monthly visit"})

    assert factory.create_job(template_id=template.id).template_version == 2


def test_job_keeps_deleted_template(admin_client, started_job):
    admin_client.delete(f"/templates/{started_job.template_id}").raise_for_status()

    assert get_job(admin_client, started_job.id)["template"]["name"] == "Routine visit"


def test_delete_template_of_active_plan_returns_409(admin_client, plan):
    response = admin_client.delete(f"/templates/{plan.template_id}")

    assert get_error(response) == (409, "template_in_use")


def test_get_version_returns_earlier_content(admin_client, template_url):
    admin_client.patch(template_url, json={"name": "Monthly visit"})

    response = admin_client.get(f"{template_url}/versions/1")

    assert response.json()["name"] == "Routine visit"


@pytest.mark.parametrize(("version", "expected_status"), [(2, 404), (2**31, 422)])
def test_get_version_refuses_unknown_number(
    admin_client, template_url, version, expected_status
):
    response = admin_client.get(f"{template_url}/versions/{version}")

    assert response.status_code == expected_status


def test_retried_create_keeps_edits_made_since_first_attempt(admin_client):
    body = {"id": str(uuid4()), "name": "Pit check", "items": [NEW_ITEM]}
    admin_client.post("/templates", json=body)

    response = admin_client.post("/templates", json=body | {"name": "Pit visit"})

    assert response.json()["name"] == "Pit visit"
