from datetime import timedelta
from uuid import uuid4

import pytest

from sheave.models import JobSheet
from tests.support.firm_factory import ALARM_ITEM_ID, BRAKE_ITEM_ID
from tests.support.responses import get_error
from tests.support.visit_steps import get_job, post_photo, post_submission, put_result


def build_displayed_results(**alarm_values):
    return [
        {"itemId": ALARM_ITEM_ID, "grade": "pass"} | alarm_values,
        {"itemId": BRAKE_ITEM_ID, "grade": "pass"},
    ]


def test_submit_without_body_keeps_job_in_progress(technician_client, graded_job):
    job = technician_client.post(f"/jobs/{graded_job.id}/submit").json()

    assert (job["status"], job["submittedAt"]) == (
        "in_progress",
        "2027-01-08T10:00:00Z",
    )


def test_submit_stores_notes_and_labour(technician_client, graded_job):
    job = post_submission(
        technician_client, graded_job.id, labourMinutes=55, technicianNotes="Oiled"
    ).json()

    assert (job["labourMinutes"], job["technicianNotes"]) == (55, "Oiled")


def test_labour_defaults_to_minutes_since_start(technician_client, graded_job, clock):
    clock.time += timedelta(minutes=38)

    response = post_submission(technician_client, graded_job.id)

    assert response.json()["labourMinutes"] == 38


def test_submit_returns_422_listing_every_incomplete_item(
    technician_client, started_job
):
    put_result(
        technician_client, started_job.id, BRAKE_ITEM_ID, grade="fail", note="Worn"
    )

    response = post_submission(technician_client, started_job.id)

    assert response.status_code == 422
    assert response.json()["details"]["problems"] == {
        ALARM_ITEM_ID: "grade_missing",
        BRAKE_ITEM_ID: "photo_missing",
    }


def test_submit_accepts_failed_item_with_photo(technician_client, started_job):
    put_result(technician_client, started_job.id, ALARM_ITEM_ID)
    put_result(technician_client, started_job.id, BRAKE_ITEM_ID, grade="fail")
    post_photo(technician_client, started_job.id)

    assert post_submission(technician_client, started_job.id).status_code == 200


def test_submit_accepts_displayed_results_equal_to_stored(
    technician_client, graded_job
):
    response = post_submission(
        technician_client, graded_job.id, results=build_displayed_results()
    )

    assert response.status_code == 200


@pytest.mark.parametrize(
    "difference", [{"grade": "na"}, {"note": "Loud"}, {"photoIds": [BRAKE_ITEM_ID]}]
)
def test_submit_returns_409_naming_item_that_differs(
    technician_client, graded_job, difference
):
    response = post_submission(
        technician_client, graded_job.id, results=build_displayed_results(**difference)
    )

    assert get_error(response) == (409, "job_sheet_outdated")
    assert response.json()["details"] == {"itemIds": [ALARM_ITEM_ID]}


def test_repeated_submit_succeeds_after_signing(technician_client, signed_job):
    sheet_id = get_job(technician_client, signed_job.id)["sheetId"]

    response = post_submission(technician_client, signed_job.id, sheetId=sheet_id)

    assert response.status_code == 200


def test_second_sheet_is_refused(technician_client, submitted_job):
    response = post_submission(
        technician_client, submitted_job.id, sheetId=str(uuid4())
    )

    assert get_error(response) == (409, "job_locked")


def test_submit_returns_409_for_non_assignee(admin_client, graded_job):
    response = post_submission(admin_client, graded_job.id)

    assert get_error(response) == (409, "job_not_assigned")


def test_sheet_keeps_lift_name_after_rename(factory, lift, submitted_job):
    factory.update_record(lift, name="Renamed")

    [sheet] = factory.list_records(JobSheet)
    assert sheet.content["lift_name"] == "Passenger Lift 2"
