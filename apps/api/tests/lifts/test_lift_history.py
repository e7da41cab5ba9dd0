import pytest

from sheave.models import JobStatus
from tests.support.firm_factory import ALARM_ITEM_ID
from tests.support.responses import get_item_values
from tests.support.visit_steps import (
    complete_visit,
    post_signature,
    post_submission,
    put_result,
)


@pytest.fixture
def closed_job(factory, technician_client, graded_job, clock):
    put_result(
        technician_client,
        graded_job.id,
        grade="fail",
        note="Silent",
        updatedAt="2027-01-08T10:01:00Z",
    )
    post_submission(technician_client, graded_job.id)
    post_signature(technician_client, graded_job.id, signedAt="2027-01-07T10:00:00Z")
    factory.update_record(graded_job, status=JobStatus.CLOSED, closed_at=clock.time)
    return graded_job


def test_history_shows_failed_items_to_other_technicians(factory, lift, closed_job):
    response = factory.create_client().get(f"/lifts/{lift.id}/history")

    [[failed_item]] = get_item_values(response, "failedItems")
    assert (failed_item["itemId"], failed_item["note"]) == (ALARM_ITEM_ID, "Silent")


def test_history_excludes_unclosed_jobs(technician_client, lift, signed_job):
    response = technician_client.get(f"/lifts/{lift.id}/history")

    assert response.json() == {"items": [], "nextCursor": None, "totalCount": 0}


def test_history_lists_newest_visit_first(
    factory, technician_client, lift, closed_job, clock
):
    newer_job = factory.create_job(technician_client.user, lift_id=lift.id)
    complete_visit(technician_client, newer_job.id)
    factory.update_record(newer_job, status=JobStatus.CLOSED, closed_at=clock.time)

    response = technician_client.get(f"/lifts/{lift.id}/history")

    assert get_item_values(response, "jobNumber") == [1002, 1001]


def test_history_keeps_technician_name_from_signed_sheet(
    technician_client, lift, closed_job
):
    technician_client.patch("/users/me", json={"displayName": "Renamed"})

    response = technician_client.get(f"/lifts/{lift.id}/history")

    assert get_item_values(response, "technicianName") == ["Tom Okafor"]
