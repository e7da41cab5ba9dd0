from uuid import uuid4

import pytest

from tests.support.images import create_blank_png
from tests.support.responses import get_error
from tests.support.visit_steps import get_job, post_signature, pull_changes, put_result


def test_signature_sets_status_signed(technician_client, submitted_job):
    post_signature(technician_client, submitted_job.id)

    assert get_job(technician_client, submitted_job.id)["status"] == "signed"


def test_signature_records_name_method_and_device_time(
    technician_client, submitted_job
):
    signature = post_signature(
        technician_client, submitted_job.id, signedAt="2027-01-08T09:55:00Z"
    ).json()

    assert signature["signerName"] == "Priya Nair"
    assert signature["method"] == "on_device"
    assert signature["signedAt"] == "2027-01-08T09:55:00Z"


def test_signature_image_is_downloadable_as_png(technician_client, submitted_job):
    signature = post_signature(technician_client, submitted_job.id).json()

    response = technician_client.get(f"/signatures/{signature['id']}/image")

    assert response.content.startswith(b"\x89PNG")


def test_signature_sets_last_signed_at_of_contact(
    technician_client, submitted_job, contact
):
    post_signature(technician_client, submitted_job.id, contactId=str(contact.id))

    [pulled_contact] = pull_changes(technician_client)["contacts"]
    assert pulled_contact["lastSignedAt"] == "2027-01-08T10:00:00Z"


def test_signature_accepts_archived_contact(
    factory, technician_client, submitted_job, contact, clock
):
    factory.update_record(contact, archived_at=clock.time)

    response = post_signature(
        technician_client, submitted_job.id, contactId=str(contact.id)
    )

    assert response.status_code == 201


def test_signature_is_stored_after_lift_moved_to_other_building(
    factory, technician_client, submitted_job, lift, contact
):
    factory.update_record(lift, building_id=factory.create_building().id)

    response = post_signature(
        technician_client, submitted_job.id, contactId=str(contact.id)
    )

    assert response.status_code == 201


def test_repeated_signature_returns_stored_signature(technician_client, submitted_job):
    signature = post_signature(technician_client, submitted_job.id).json()

    response = post_signature(technician_client, submitted_job.id, id=signature["id"])

    assert response.json() == signature


def test_second_signature_is_refused(technician_client, signed_job):
    response = post_signature(technician_client, signed_job.id)

    assert get_error(response) == (409, "job_signed")


def test_signature_is_refused_before_submission(technician_client, graded_job):
    response = post_signature(technician_client, graded_job.id)

    assert get_error(response) == (409, "job_not_submitted")


def test_signature_for_other_sheet_is_refused(technician_client, submitted_job):
    response = post_signature(technician_client, submitted_job.id, sheetId=str(uuid4()))

    assert get_error(response) == (409, "job_sheet_outdated")


def test_signature_is_refused_for_non_assignee(admin_client, submitted_job):
    response = post_signature(admin_client, submitted_job.id)

    assert get_error(response) == (409, "job_not_assigned")


def test_blank_drawing_is_refused(technician_client, submitted_job):
    response = post_signature(technician_client, submitted_job.id, create_blank_png())

    assert get_error(response) == (422, "signature_blank")


def test_blank_signer_name_is_refused(technician_client, submitted_job):
    response = post_signature(technician_client, submitted_job.id, signerName="  ")

    assert get_error(response) == (422, "invalid_input")


@pytest.fixture
def withdrawn_sheet_id(admin_client, technician_client, submitted_job):
    """The sheet of a job that was reassigned, and then assigned back."""
    sheet_id = get_job(technician_client, submitted_job.id)["sheetId"]
    for assignee in (admin_client.user, technician_client.user):
        body = {"assigneeUid": str(assignee.id)}
        admin_client.patch(f"/jobs/{submitted_job.id}", json=body).raise_for_status()
    return sheet_id


def test_signature_survives_undone_reassignment(
    technician_client, submitted_job, withdrawn_sheet_id
):
    post_signature(technician_client, submitted_job.id, sheetId=withdrawn_sheet_id)

    job = get_job(technician_client, submitted_job.id)

    assert (job["status"], job["sheetId"]) == ("signed", withdrawn_sheet_id)


def test_signature_is_refused_if_work_changed_after_reassignment(
    technician_client, submitted_job, withdrawn_sheet_id
):
    put_result(
        technician_client,
        submitted_job.id,
        grade="na",
        updatedAt="2027-01-08T11:00:00Z",
    )

    response = post_signature(
        technician_client, submitted_job.id, sheetId=withdrawn_sheet_id
    )

    assert get_error(response) == (409, "job_sheet_outdated")
