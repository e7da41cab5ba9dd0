from uuid import uuid4

import pytest

from sheave.models import JobStatus
from tests.support.firm_factory import ALARM_ITEM_ID, BRAKE_ITEM_ID
from tests.support.responses import get_error
from tests.support.visit_steps import PASS_RESULT, get_job, post_photo, put_result

LATER_TIME = "2027-01-08T10:00:00.001Z"


def put_batch(client, job_id, *results):
    return client.put(
        f"/results/{job_id}",
        json={"results": [PASS_RESULT | result for result in results]},
    )


def get_grades(client, job_id):
    return [result["grade"] for result in get_job(client, job_id)["results"]]


@pytest.mark.parametrize(
    ("updated_at", "expected_grade"),
    [
        (LATER_TIME, "fail"),
        ("2027-01-08T10:00:00Z", "pass"),
        ("2027-01-08T09:59:59Z", "pass"),
    ],
    ids=["later", "tie", "earlier"],
)
def test_latest_updated_at_wins(
    technician_client, started_job, updated_at, expected_grade
):
    put_result(technician_client, started_job.id, grade="pass")

    put_result(technician_client, started_job.id, grade="fail", updatedAt=updated_at)

    assert get_grades(technician_client, started_job.id) == [expected_grade]


def test_updated_at_in_future_is_stored_as_sent(technician_client, started_job):
    response = put_result(
        technician_client, started_job.id, updatedAt="2027-01-09T10:00:00Z"
    )

    assert response.json()["updatedAt"] == "2027-01-09T10:00:00Z"


def test_saving_result_keeps_item_photos(technician_client, started_job):
    photo_id = post_photo(technician_client, started_job.id).json()["id"]

    response = put_result(technician_client, started_job.id, BRAKE_ITEM_ID, photoIds=[])

    assert response.json()["photoIds"] == [photo_id]


def test_batch_stores_every_result(technician_client, started_job):
    put_batch(
        technician_client,
        started_job.id,
        {"itemId": ALARM_ITEM_ID},
        {"itemId": BRAKE_ITEM_ID, "grade": "na"},
    )

    assert get_grades(technician_client, started_job.id) == ["pass", "na"]


def test_batch_keeps_latest_of_two_results_for_one_item(technician_client, started_job):
    put_batch(
        technician_client,
        started_job.id,
        {"itemId": ALARM_ITEM_ID, "grade": "fail", "updatedAt": LATER_TIME},
        {"itemId": ALARM_ITEM_ID},
    )

    assert get_grades(technician_client, started_job.id) == ["fail"]


def test_batch_with_unknown_item_stores_nothing(technician_client, started_job):
    response = put_batch(
        technician_client,
        started_job.id,
        {"itemId": ALARM_ITEM_ID},
        {"itemId": str(uuid4())},
    )

    assert response.status_code == 404
    assert get_grades(technician_client, started_job.id) == []


@pytest.mark.parametrize(
    ("job_fixture", "expected_code"),
    [
        ("scheduled_job", "job_not_started"),
        ("submitted_job", "job_locked"),
        ("signed_job", "job_signed"),
    ],
)
def test_result_is_refused_unless_job_is_editable(
    request, technician_client, job_fixture, expected_code
):
    job = request.getfixturevalue(job_fixture)

    response = put_result(technician_client, job.id, updatedAt=LATER_TIME)

    assert get_error(response) == (409, expected_code)


def test_result_is_refused_for_closed_job(factory, technician_client, signed_job):
    factory.update_record(signed_job, status=JobStatus.CLOSED)

    response = put_result(technician_client, signed_job.id, updatedAt=LATER_TIME)

    assert get_error(response) == (409, "job_closed")


def test_repeated_result_succeeds_after_signing(technician_client, signed_job):
    assert put_result(technician_client, signed_job.id).status_code == 200


def test_repeated_result_succeeds_after_reassignment(
    factory, technician_client, graded_job
):
    factory.update_record(graded_job, assignee_uid=factory.create_user().id)

    assert put_result(technician_client, graded_job.id).status_code == 200


def test_other_technician_cannot_read_result_by_repeating_it(factory, graded_job):
    response = put_result(factory.create_client(), graded_job.id)

    assert get_error(response) == (409, "job_not_assigned")


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("grade", "excellent"),
        pytest.param("note", "x" * 4001, id="note-too-long"),
        pytest.param("note", "a\x00b", id="note-null-character"),
        ("updatedAt", "2027-01-08T10:00:00"),
        ("updatedAt", "9999-12-31T23:59:59-12:00"),
    ],
)
def test_invalid_result_returns_422_naming_field(
    technician_client, started_job, field_name, value
):
    response = put_result(technician_client, started_job.id, **{field_name: value})

    assert response.status_code == 422
    assert list(response.json()["details"]["fields"]) == [field_name]
