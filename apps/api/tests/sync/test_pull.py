from uuid import uuid4

import pytest
from sqlmodel import SQLModel

from sheave.models import JobStatus, JobUnassignment
from sheave.sync.latest_version import ASSIGNED_MODELS, FIRM_WIDE_MODELS
from tests.support.doubles import START_TIME
from tests.support.visit_steps import pull_changes, put_result


def get_ids(records):
    return [record["id"] for record in records]


def reassign_job(factory, job, assignee_uid):
    factory.create_record(JobUnassignment, job_id=job.id, assignee_uid=job.assignee_uid)
    factory.update_record(job, assignee_uid=assignee_uid)


@pytest.fixture
def cursor(technician_client, started_job):
    return pull_changes(technician_client)["cursor"]


def test_snapshot_holds_registry_and_own_jobs(
    technician_client, lift, contact, scheduled_job
):
    snapshot = pull_changes(technician_client)

    assert get_ids(snapshot["buildings"]) == [str(lift.building_id)]
    assert get_ids(snapshot["contacts"]) == [str(contact.id)]
    assert get_ids(snapshot["lifts"]) == [str(lift.id)]
    assert get_ids(snapshot["templates"]) == [str(scheduled_job.template_id)]
    assert get_ids(snapshot["jobs"]) == [str(scheduled_job.id)]


def test_snapshot_excludes_jobs_of_other_users(admin_client, scheduled_job):
    assert pull_changes(admin_client)["jobs"] == []


def test_pull_without_changes_is_under_1_kilobyte(technician_client, cursor):
    response = technician_client.get("/sync", params={"cursor": cursor})

    assert len(response.content) < 1024


def test_pull_after_write_of_colleague_executes_three_statements(
    factory, technician_client, count_statements
):
    colleague_job = factory.create_job(factory.create_user())
    cursor = pull_changes(technician_client)["cursor"]
    factory.update_record(colleague_job, instructions="Bring a ladder.")

    assert count_statements(lambda: pull_changes(technician_client, cursor)) == 3


def test_latest_version_covers_every_synced_table():
    synced_tables = {
        table.name
        for table in SQLModel.metadata.tables.values()
        if {"firm_id", "sync_version"} <= set(table.columns.keys())
    }
    # A pull sends a template's versions instead.
    synced_tables.remove("checklist_template")

    models = [*FIRM_WIDE_MODELS, *ASSIGNED_MODELS]
    assert {model.__tablename__ for model in models} == synced_tables


def test_result_resends_whole_job(technician_client, started_job, cursor):
    put_result(technician_client, started_job.id, grade="na")

    [job] = pull_changes(technician_client, cursor)["jobs"]

    assert [result["grade"] for result in job["results"]] == ["na"]


def test_lift_rename_resends_its_job(factory, technician_client, lift, cursor):
    factory.update_record(lift, name="Bed Lift")

    [job] = pull_changes(technician_client, cursor)["jobs"]

    assert job["liftName"] == "Bed Lift"


def test_assignee_rename_resends_job(technician_client, cursor):
    technician_client.patch("/users/me", json={"displayName": "Thomas Okafor"})

    [job] = pull_changes(technician_client, cursor)["jobs"]

    assert job["assigneeName"] == "Thomas Okafor"


def test_archived_lift_is_removed(factory, technician_client, lift, cursor):
    factory.update_record(lift, archived_at=START_TIME)

    assert pull_changes(technician_client, cursor)["removed"]["lifts"] == [str(lift.id)]


@pytest.mark.parametrize(
    "values", [{"status": JobStatus.CLOSED}, {"archived_at": START_TIME}]
)
def test_closed_or_archived_job_is_removed(
    factory, technician_client, started_job, cursor, values
):
    factory.update_record(started_job, **values)

    assert pull_changes(technician_client, cursor)["removed"]["jobs"] == [
        str(started_job.id)
    ]


def test_unassigned_job_is_removed(factory, technician_client, started_job, cursor):
    reassign_job(factory, started_job, None)

    assert pull_changes(technician_client, cursor)["removed"]["jobs"] == [
        str(started_job.id)
    ]


def test_job_assigned_back_is_not_removed(
    factory, technician_client, started_job, cursor
):
    reassign_job(factory, started_job, factory.create_user().id)
    factory.update_record(started_job, assignee_uid=technician_client.user.id)

    assert pull_changes(technician_client, cursor)["removed"]["jobs"] == []


def test_cursor_of_other_epoch_returns_snapshot(technician_client):
    assert pull_changes(technician_client, f"{uuid4().hex}.1")["isSnapshot"] is True


def test_cursor_ahead_of_counter_returns_snapshot(technician_client, cursor):
    assert pull_changes(technician_client, f"{cursor}000")["isSnapshot"] is True


def test_malformed_cursor_returns_422(technician_client):
    assert technician_client.get("/sync?cursor=yesterday").status_code == 422
