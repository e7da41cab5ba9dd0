import pytest
from sqlalchemy import event
from sqlmodel.ext.asyncio.session import AsyncSession

from sheave import database
from tests.support.database_faults import hold_firm_locks
from tests.support.polling import wait_until
from tests.support.responses import get_error
from tests.support.visit_steps import get_job, put_result


@pytest.fixture
def failing_commit(started_job):
    def raise_connection_error(_session):
        raise ConnectionResetError("connection lost during COMMIT")

    event.listen(
        AsyncSession.sync_session_class, "before_commit", raise_connection_error
    )
    yield
    event.remove(
        AsyncSession.sync_session_class, "before_commit", raise_connection_error
    )


@pytest.fixture
def held_firm_lock(client, database_url, started_job):
    with hold_firm_locks(client, database_url):
        yield


def test_failed_commit_returns_503_and_stores_nothing(
    technician_client, started_job, failing_commit
):
    response = put_result(technician_client, started_job.id)

    assert get_error(response) == (503, "service_unavailable")
    assert get_job(technician_client, started_job.id)["results"] == []


def test_write_returns_503_after_lock_timeout(
    technician_client, started_job, held_firm_lock
):
    response = put_result(technician_client, started_job.id)

    assert get_error(response) == (503, "service_unavailable")


def test_lock_of_frozen_worker_is_released(
    client, database_url, technician_client, started_job, monkeypatch
):
    monkeypatch.setattr(database, "IDLE_TRANSACTION_TIMEOUT", "100ms")
    engine = database.create_engine(database_url)
    connection = client.portal.call(engine.raw_connection)
    driver_connection = connection.driver_connection
    connection.detach()

    client.portal.call(driver_connection.execute, "BEGIN; UPDATE firm SET name = name")
    wait_until(driver_connection.is_closed)

    assert put_result(technician_client, started_job.id).status_code == 200
