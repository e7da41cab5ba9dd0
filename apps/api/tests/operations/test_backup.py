"""The backup and restore procedure of docs/deployment.md."""

import shutil
import subprocess

import pytest
from typer.testing import CliRunner

from dev.server.databases import create_temporary_database
from sheave.cli import cli
from tests.support.app_client import run_app
from tests.support.user_client import UserClient
from tests.support.visit_steps import (
    post_photo,
    post_signature,
    post_submission,
    pull_changes,
)

pytestmark = pytest.mark.skipif(
    not shutil.which("pg_dump"), reason="pg_dump is not on PATH"
)


@pytest.fixture
def cursors():
    return {}


@pytest.fixture
def backup_directory(
    database_url,
    media_directory,
    tmp_path,
    factory,
    technician_client,
    graded_job,
    cursors,
):
    """Back up a signed job, then add a lift that the backup lacks."""
    post_photo(technician_client, graded_job.id)
    post_submission(technician_client, graded_job.id)
    post_signature(technician_client, graded_job.id).raise_for_status()
    cursors["before_backup"] = pull_changes(technician_client)["cursor"]

    directory = tmp_path / "backup"
    directory.mkdir()
    subprocess.run(
        [
            "pg_dump",
            "--format=custom",
            "--file",
            directory / "sheave.dump",
            database_url,
        ],
        check=True,
    )
    shutil.copytree(media_directory, directory / "media")

    factory.create_lift(name="Added after the backup")
    cursors["after_backup"] = pull_changes(technician_client)["cursor"]
    return directory


@pytest.fixture
def restored_client(settings, backup_directory, technician_client):
    dump_path, media_directory = (
        backup_directory / "sheave.dump",
        backup_directory / "media",
    )
    with create_temporary_database() as url:
        subprocess.run(
            [
                "pg_restore",
                "--no-owner",
                "--single-transaction",
                "--dbname",
                url,
                dump_path,
            ],
            check=True,
        )
        CliRunner().invoke(cli, ["reset-sync"], env={"DATABASE_URL": url})
        with run_app(
            settings, database_url=url, media_directory=media_directory
        ) as client:
            yield UserClient(client, technician_client.user, technician_client.token)


def test_restored_sheet_equals_original_with_its_images(
    technician_client, restored_client, graded_job
):
    path = f"/jobs/{graded_job.id}/sheet"
    expected_document = technician_client.get(path).raise_for_status().json()

    assert restored_client.get(path).json() == expected_document


@pytest.mark.parametrize("cursor_name", ["before_backup", "after_backup"])
def test_phone_pulls_snapshot_of_restored_database(
    restored_client, cursors, cursor_name
):
    # New writes take the firm's counter past both cursors, so only the epoch differs.
    for _ in range(5):
        restored_client.patch(
            "/users/me", json={"displayName": "Tom"}
        ).raise_for_status()

    changes = pull_changes(restored_client, cursors[cursor_name])

    assert changes["isSnapshot"]
    assert [lift["name"] for lift in changes["lifts"]] == ["Passenger Lift 2"]
