"""A submission that is repeated after its job went to another technician."""

from functools import partial
from uuid import uuid4

import pytest

from tests.support.visit_steps import (
    post_photo,
    post_signature,
    post_submission,
    put_result,
)


@pytest.fixture
def repeat_submission(technician_client, graded_job):
    submit = partial(
        post_submission, technician_client, graded_job.id, sheetId=str(uuid4())
    )
    submit().raise_for_status()
    return submit


@pytest.fixture
def new_assignee_client(factory, admin_client, graded_job, repeat_submission):
    user_client = factory.create_client()
    body = {"assigneeUid": str(user_client.user.id)}
    admin_client.patch(f"/jobs/{graded_job.id}", json=body).raise_for_status()
    return user_client


def test_repeat_returns_own_results(repeat_submission, new_assignee_client):
    job = repeat_submission().raise_for_status().json()

    assert [result["grade"] for result in job["results"]] == ["pass", "pass"]


def test_repeat_omits_work_of_new_assignee(
    repeat_submission, new_assignee_client, graded_job
):
    arguments = (new_assignee_client, graded_job.id)
    put_result(*arguments, note="Private", updatedAt="2027-01-08T11:00:00Z")
    photo_id = post_photo(*arguments).json()["id"]
    post_submission(*arguments, technicianNotes="Private")
    post_signature(*arguments, signerName="Private").raise_for_status()

    response = repeat_submission().raise_for_status()

    assert "Private" not in response.text
    assert photo_id not in response.text
