import re
from functools import partial

import pytest

from sheave.job_sheets import images
from tests.support.firm_factory import ALARM_ITEM_ID, BRAKE_ITEM_ID, FirmFactory
from tests.support.responses import get_error
from tests.support.visit_steps import (
    complete_visit,
    post_photo,
    post_signature,
    post_submission,
    put_result,
)


@pytest.fixture
def sign_and_fetch_document(technician_client, graded_job):
    def fetch_document(**submission):
        post_submission(technician_client, graded_job.id, **submission)
        post_signature(technician_client, graded_job.id)
        return technician_client.get(f"/jobs/{graded_job.id}/sheet").json()

    return fetch_document


def test_document_embeds_every_resource(
    technician_client, graded_job, sign_and_fetch_document
):
    post_photo(technician_client, graded_job.id)

    html = sign_and_fetch_document()["html"]

    resource_types = set(re.findall(r'(?:src="|href="|url\()([^;")]+)', html))
    assert resource_types == {"data:font/ttf", "data:image/jpeg", "data:image/png"}


def test_document_shows_signature_time_in_firm_time_zone(client):
    factory = FirmFactory(client, time_zone="Pacific/Kiritimati")
    technician_client = factory.create_client()
    job = factory.create_job(technician_client.user)
    complete_visit(technician_client, job.id)

    html = technician_client.get(f"/jobs/{job.id}/sheet").json()["html"]

    assert "Signed on site, 9 Jan 2027 at 00:00" in html


@pytest.mark.parametrize(
    ("labour_minutes", "expected_text"),
    [(55, "55 min"), (60, "1 h"), (135, "2 h 15 min")],
)
def test_document_formats_labour(
    sign_and_fetch_document, labour_minutes, expected_text
):
    html = sign_and_fetch_document(labourMinutes=labour_minutes)["html"]

    assert f">{expected_text}<" in html


def test_document_escapes_technician_notes(sign_and_fetch_document):
    html = sign_and_fetch_document(technicianNotes="<i>{{ 7 * 7 }}</i>")["html"]

    assert "&lt;i&gt;{{ 7 * 7 }}&lt;/i&gt;" in html


def test_document_reports_photos_beyond_limit(
    technician_client, graded_job, sign_and_fetch_document, monkeypatch
):
    monkeypatch.setattr(images, "MAX_EMBEDDED_PHOTOS", 1)
    for _ in range(3):
        post_photo(technician_client, graded_job.id)

    assert "2 photos not shown" in sign_and_fetch_document()["html"]


@pytest.mark.parametrize(
    ("lift_name", "expected_name"),
    [
        ("Lift 2", "Job-sheet-1001-Lift-2-Calder-House.pdf"),
        ("../A/B #1?", "Job-sheet-1001-A-B-1-Calder-House.pdf"),
        ("电梯", "Job-sheet-1001-电梯-Calder-House.pdf"),
        ("x" * 200, f"Job-sheet-1001-{'x' * 56}.pdf"),
    ],
    ids=["plain", "reserved", "non_latin", "long"],
)
def test_file_name_is_valid_path_segment(
    factory, lift, sign_and_fetch_document, lift_name, expected_name
):
    factory.update_record(lift, name=lift_name)

    assert sign_and_fetch_document()["fileName"] == expected_name


def test_unsigned_document_says_awaiting_sign_off(admin_client, submitted_job):
    response = admin_client.get(f"/jobs/{submitted_job.id}/sheet")

    assert "Awaiting sign-off" in response.json()["html"]


def test_unsubmitted_job_has_no_document(technician_client, graded_job):
    response = technician_client.get(f"/jobs/{graded_job.id}/sheet")

    assert get_error(response) == (409, "job_not_submitted")


def test_other_technician_gets_404(factory, signed_job):
    response = factory.create_client().get(f"/jobs/{signed_job.id}/sheet")

    assert response.status_code == 404


@pytest.fixture
def failure_titles(technician_client, graded_job, sign_and_fetch_document):
    """The titles of a minor failure with a note, and a later unsafe one without."""
    put_failure = partial(
        put_result,
        technician_client,
        graded_job.id,
        grade="fail",
        updatedAt="2027-01-08T10:01:00Z",
    )
    put_failure(ALARM_ITEM_ID, severity="monitor", note="Quiet")
    put_failure(BRAKE_ITEM_ID, severity="unsafe")
    post_photo(technician_client, graded_job.id)
    html = sign_and_fetch_document(leftInService=False)["html"]
    return re.findall(r'"defect-description">\s*<p class="row-title[^>]*>([^<]+)', html)


def test_document_lists_most_severe_failure_first(failure_titles):
    assert failure_titles.index("Quiet") == 1


def test_failure_without_note_is_titled_as_failed(failure_titles):
    assert "Failed: Brake holds" in failure_titles
