"""A database populated at the first revision, upgraded through every later one."""

import asyncio
from pathlib import Path

import asyncpg
import jwt
import pytest

from dev.server.databases import create_temporary_database, execute_statement
from sheave.migration import upgrade_database
from tests.support.admin_steps import close_job
from tests.support.app_client import run_app
from tests.support.database_rows import fetch_tables, replace_tables
from tests.support.firm_factory import PASSWORD
from tests.support.signing_steps import post_approval
from tests.support.user_client import UserClient

ROWS_PATH = Path(__file__).parent / "first_revision_rows.sql"
LIFT_ID = "00000000000000000000000000000007"
CLOSED_JOB_ID = "00000000000000000000000000000013"
SUBMITTED_JOB_ID = "00000000000000000000000000000014"
PHOTO_ID = "00000000000000000000000000000017"
SIGNATURE_ID = "00000000000000000000000000000019"
TICKET_ID = "00000000000000000000000000000022"
SESSION_ID = "00000000000000000000000000000025"
MEDIA_KEYS = ["photo.jpg", "thumbnail.jpg", "signature.png", "screenshot.jpg"]
# A migration may change these to make phones pull again.
SYNC_COLUMNS = {"sync_epoch", "sync_version"}


async def read_database(database_url):
    connection = await asyncpg.connect(database_url)
    try:
        return await fetch_tables(connection)
    finally:
        await connection.close()


@pytest.fixture(scope="module")
def old_database_url():
    with create_temporary_database() as database_url:
        upgrade_database(database_url, "0001")
        execute_statement(database_url, ROWS_PATH.read_text(encoding="utf-8"))
        yield database_url


@pytest.fixture(scope="module")
def original_tables(old_database_url):
    return asyncio.run(read_database(old_database_url))


@pytest.fixture(scope="module")
def upgraded_tables(old_database_url, original_tables):
    upgrade_database(old_database_url)
    return asyncio.run(read_database(old_database_url))


@pytest.fixture(scope="module")
def upgraded_client(settings, old_database_url, upgraded_tables, tmp_path_factory):
    media_directory = tmp_path_factory.mktemp("media")
    for key in MEDIA_KEYS:
        (media_directory / key).write_text(f"content of {key}")
    with run_app(
        settings, database_url=old_database_url, media_directory=media_directory
    ) as client:
        yield client


@pytest.fixture
def client(upgraded_client, upgraded_tables):
    replace_tables(upgraded_client, upgraded_tables)
    return upgraded_client


@pytest.fixture
def admin_client(client):
    body = {"email": "ruth@example.com", "password": PASSWORD}
    session = client.post("/auth/login", json=body).raise_for_status().json()
    return UserClient(client, session["user"], session["token"])


def select_columns(rows, column_names):
    return sorted(({name: row[name] for name in column_names} for row in rows), key=str)


def test_every_original_table_has_rows(original_tables):
    assert [name for name, rows in original_tables.items() if not rows] == []


def test_upgrade_keeps_every_value(original_tables, upgraded_tables):
    for table_name, rows in original_tables.items():
        column_names = rows[0].keys() - SYNC_COLUMNS
        expected_rows = select_columns(rows, column_names)

        assert (
            select_columns(upgraded_tables[table_name], column_names) == expected_rows
        )


@pytest.mark.parametrize(
    ("path", "expected_text"),
    [
        ("/firm", "0113 496 0000"),
        ("/users", "Ewa Zielińska"),
        ("/invitations", "tom@example.com"),
        ("/buildings", "Key at reception"),
        ("/contacts", "priya@example.com"),
        ("/lifts/by-qr/printed-label-qr-token", "7K3M9Q2X"),
        (f"/lifts/{LIFT_ID}/history", "Silent"),
        ("/templates", "Alarm works"),
        ("/plans", "2026-11-08"),
        ("/dashboard", '"overdue":1'),
        ("/defects", "Silent"),
        ("/exports/jobs", "Ring first"),
        (f"/jobs/{CLOSED_JOB_ID}", "Silent"),
        (f"/jobs/{CLOSED_JOB_ID}/sheet", "Signed on site, 8 Dec 2026 at 09:50"),
        (f"/photos/{PHOTO_ID}", "content of photo.jpg"),
        (f"/signatures/{SIGNATURE_ID}/image", "content of signature.png"),
        (f"/tickets/{TICKET_ID}", "It is in the post."),
        (f"/tickets/{TICKET_ID}/screenshot", "content of screenshot.jpg"),
        ("/reset/reset-token", "ewa@example.com"),
        ("/sign/signing-token", "Job sheet 1002"),
    ],
)
def test_original_record_is_readable(admin_client, path, expected_text):
    assert expected_text in admin_client.get(path).raise_for_status().text


def test_original_session_pulls_its_job(client, settings):
    token = jwt.encode({"sid": SESSION_ID}, settings.jwt_secret.get_secret_value())

    snapshot = client.get("/sync", headers={"Authorization": f"Bearer {token}"}).json()

    assert [job["jobNumber"] for job in snapshot["jobs"]] == [1002]


def test_original_invitation_is_usable(client):
    response = client.post(
        "/auth/signup", json={"code": "ABCD2345", "password": PASSWORD}
    )

    assert response.json()["user"]["displayName"] == "Tom Okafor"


def test_original_job_can_be_signed_and_closed(client, admin_client):
    post_approval(client, "/sign/signing-token").raise_for_status()

    assert close_job(admin_client, SUBMITTED_JOB_ID)["nextJob"]["jobNumber"] == 1003
