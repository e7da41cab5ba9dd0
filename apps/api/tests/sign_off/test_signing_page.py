import re
from datetime import timedelta
from unittest.mock import Mock
from urllib.parse import urljoin

import pytest

from sheave.errors import ServiceUnavailableError
from sheave.rendering.formatting import format_phone_url
from tests.support.firm_factory import BRAKE_ITEM_ID
from tests.support.signing_steps import create_signing_path
from tests.support.visit_steps import (
    get_job,
    post_photo,
    post_signature,
    post_submission,
    put_result,
)


@pytest.fixture
def photo(technician_client, started_job):
    return post_photo(technician_client, started_job.id).json()


@pytest.fixture
def signing_path(technician_client, started_job, photo, contact):
    """The link to a sheet with one failed item, which has a note and a photo."""
    put_result(technician_client, started_job.id)
    put_result(
        technician_client,
        started_job.id,
        BRAKE_ITEM_ID,
        grade="fail",
        note="<b>Worn</b>",
    )
    post_submission(technician_client, started_job.id)
    return create_signing_path(technician_client, started_job.id, contact.id)


@pytest.mark.parametrize(
    "expected_text",
    [
        "Northgate Lifts",
        "Job sheet 1001 · 8 Jan 2027",
        "1 defect found",
        "Failed: Brake holds",
        "Alarm works",
        'value="Priya Nair"',
    ],
)
def test_page_shows_sheet(client, signing_path, expected_text):
    assert expected_text in client.get(signing_path).text


def test_page_escapes_note(client, signing_path):
    assert "&lt;b&gt;Worn&lt;/b&gt;" in client.get(signing_path).text


def test_page_ignores_later_edit_of_lift(client, signing_path, factory, lift):
    factory.update_record(lift, name="Renamed Lift")

    assert "Passenger Lift 2" in client.get(signing_path).text


@pytest.mark.parametrize(
    ("header_name", "expected_prefix"),
    [
        ("Cache-Control", "no-store"),
        ("Referrer-Policy", "no-referrer"),
        ("Content-Security-Policy", "default-src 'none'; script-src 'self';"),
    ],
)
def test_page_sets_security_header(client, signing_path, header_name, expected_prefix):
    assert client.get(signing_path).headers[header_name].startswith(expected_prefix)


def test_page_assets_are_all_served_by_this_server(client, signing_path):
    page = client.get(signing_path)
    references = re.findall(r'(?:src|href)="([^"]+)"', page.text)

    assets = [client.get(urljoin(str(page.url), url)) for url in references]

    assert {(asset.url.host, asset.status_code) for asset in assets} == {
        ("testserver", 200)
    }


@pytest.mark.parametrize("method", ["GET", "HEAD"])
def test_opening_link_leaves_job_unchanged(
    client, technician_client, started_job, signing_path, method
):
    expected_job = get_job(technician_client, started_job.id)

    client.request(method, signing_path).raise_for_status()

    assert get_job(technician_client, started_job.id) == expected_job


@pytest.mark.parametrize(("hour_count", "expected_status"), [(71, 200), (72, 410)])
def test_link_expires_after_72_hours(
    client, signing_path, clock, hour_count, expected_status
):
    clock.time += timedelta(hours=hour_count)

    assert client.get(signing_path).status_code == expected_status


def test_expired_link_shows_expired_page(client, signing_path, clock):
    clock.time += timedelta(hours=73)

    assert "This link has expired" in client.get(signing_path).text


def test_replaced_link_shows_replaced_page(
    client, technician_client, started_job, contact, signing_path
):
    create_signing_path(technician_client, started_job.id, contact.id)

    assert "replaced or withdrawn" in client.get(signing_path).text


def test_withdrawn_link_shows_replaced_page(
    client, technician_client, started_job, signing_path
):
    technician_client.post(f"/jobs/{started_job.id}/withdraw")

    assert "replaced or withdrawn" in client.get(signing_path).text


def test_link_shows_signed_page_after_device_signature(
    client, technician_client, started_job, signing_path
):
    post_signature(technician_client, started_job.id)

    assert "This job sheet is already signed" in client.get(signing_path).text


def test_link_of_deleted_job_returns_410(
    client, admin_client, started_job, signing_path
):
    admin_client.delete(f"/jobs/{started_job.id}")

    assert client.get(signing_path).status_code == 410


@pytest.mark.parametrize(
    ("accept_header", "expected_type"),
    [("text/html", "text/html"), ("*/*", "application/json")],
)
@pytest.mark.parametrize(
    "error_class", [ConnectionRefusedError, ServiceUnavailableError]
)
def test_outage_returns_503_in_accepted_format(
    client, monkeypatch, error_class, accept_header, expected_type
):
    database = client.app.state.services.database
    monkeypatch.setattr(database, "open_read_session", Mock(side_effect=error_class))

    response = client.get("/sign/token", headers={"Accept": accept_header})

    assert response.status_code == 503
    assert response.headers["Content-Type"].startswith(expected_type)


def test_unknown_token_shows_404_page(client):
    response = client.get("/sign/unknown")

    assert response.status_code == 404
    assert "This link is not recognised" in response.text


def test_photo_is_not_cached(client, signing_path, photo):
    response = client.get(f"{signing_path}/photos/{photo['id']}").raise_for_status()

    assert response.headers["Cache-Control"] == "no-store"


def test_photo_expires_with_link(client, signing_path, photo, clock):
    clock.time += timedelta(hours=73)

    assert client.get(f"{signing_path}/photos/{photo['id']}").status_code == 410


@pytest.mark.parametrize(
    ("phone", "expected_url"),
    [
        ("0113 496-0123", "tel:01134960123"),
        ("Tel. +44 (0)113 496 0123", "tel:+441134960123"),
        ("0113 496 0123, ext. 12", "tel:01134960123"),
    ],
)
def test_phone_url_holds_only_number_to_dial(phone, expected_url):
    assert format_phone_url(phone) == expected_url
