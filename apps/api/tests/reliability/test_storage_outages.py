from functools import partial

import pytest

from tests.support.admin_steps import post_ticket
from tests.support.database_rows import read_tables
from tests.support.images import create_jpeg
from tests.support.responses import get_error
from tests.support.signing_steps import post_approval
from tests.support.storage_faults import fail_storage
from tests.support.visit_steps import post_photo, post_signature, post_submission


@pytest.fixture
def upload_photo(technician_client, graded_job):
    return partial(post_photo, technician_client, graded_job.id)


@pytest.fixture
def upload_signature(technician_client, submitted_job):
    return partial(post_signature, technician_client, submitted_job.id)


@pytest.fixture
def upload_approval(client, signing_path):
    return partial(post_approval, client, signing_path)


@pytest.fixture
def upload_screenshot(technician_client):
    path = f"/tickets/{post_ticket(technician_client).json()['id']}/screenshot"
    return partial(technician_client.post, path, files={"image": create_jpeg()})


@pytest.fixture(params=["photo", "signature", "approval", "screenshot"])
def upload_file(request):
    return request.getfixturevalue(f"upload_{request.param}")


def test_upload_during_outage_returns_503_and_changes_no_row(client, upload_file):
    expected_tables = read_tables(client)

    with fail_storage(client, "write_file"):
        response = upload_file()

    assert get_error(response) == (503, "service_unavailable")
    assert read_tables(client) == expected_tables


def test_upload_succeeds_after_outage(client, upload_file):
    with fail_storage(client, "write_file"):
        upload_file()

    assert upload_file().is_success


def test_download_during_outage_returns_503(client, technician_client, upload_photo):
    photo_id = upload_photo().json()["id"]

    with fail_storage(client, "read_file"):
        response = technician_client.get(f"/photos/{photo_id}")

    assert get_error(response) == (503, "service_unavailable")


def test_repeated_upload_succeeds_when_deletion_fails(client, upload_photo):
    photo = upload_photo().json()

    with fail_storage(client, "delete_file"):
        response = upload_photo(id=photo["id"])

    assert response.json() == photo


def test_sheet_is_readable_when_photo_file_is_missing(
    technician_client, graded_job, upload_photo, media_directory
):
    upload_photo()
    post_submission(technician_client, graded_job.id)
    for path in media_directory.rglob("*.jpg"):
        path.unlink()

    response = technician_client.get(f"/jobs/{graded_job.id}/sheet")

    assert "1 photo not shown" in response.json()["html"]
