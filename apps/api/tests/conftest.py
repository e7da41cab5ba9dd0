from dataclasses import replace
from datetime import UTC, datetime

import pytest
import sqlalchemy as sa

from dev.server.databases import (
    create_temporary_database,
    execute_statement,
    get_database_name,
)
from sheave.adapters.storage import DiskStorage
from sheave.main import tune_garbage_collector
from sheave.migration import upgrade_database
from sheave.models import Role
from sheave.settings import Settings
from tests.support import visit_steps
from tests.support.app_client import run_app
from tests.support.database_rows import delete_all_rows
from tests.support.doubles import FakeClock, FakeMailer
from tests.support.firm_factory import FirmFactory
from tests.support.server_process import run_server
from tests.support.signing_steps import create_signing_path


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        # No test crashes PostgreSQL itself, so a commit need not wait for the disk.
        execute_statement(
            url, f"ALTER DATABASE {get_database_name(url)} SET synchronous_commit = off"
        )
        upgrade_database(url)
        yield url


@pytest.fixture(scope="session")
def settings(database_url, tmp_path_factory):
    return Settings(
        database_url=database_url,
        jwt_secret="test-secret-of-at-least-32-characters",
        public_url="https://sheave.example.com",
        mail_from="Sheave <sheave@example.com>",
        smtp_host="127.0.0.1",
        media_directory=tmp_path_factory.mktemp("media"),
    )


@pytest.fixture(scope="session")
def session_client(settings):
    with run_app(settings) as client:
        tune_garbage_collector()
        yield client


@pytest.fixture
def clock():
    return FakeClock()


@pytest.fixture(scope="module")
def server(settings, tmp_path_factory):
    """A server process on the test database. Its tests also need `system_time`."""
    with run_server(settings, tmp_path_factory.mktemp("server")) as process:
        yield process


@pytest.fixture
def system_time(clock):
    """Date the test's records by the system clock, which a server process uses."""
    clock.time = datetime.now(UTC)


@pytest.fixture
def mailer():
    return FakeMailer()


@pytest.fixture
def media_directory(tmp_path):
    return tmp_path / "media"


@pytest.fixture
def client(session_client, clock, mailer, media_directory):
    """An anonymous client, on an empty database with this test's doubles."""
    state = session_client.app.state
    state.services = replace(
        state.services, clock=clock, mailer=mailer, storage=DiskStorage(media_directory)
    )
    delete_all_rows(session_client)
    return session_client


@pytest.fixture
def factory(client):
    return FirmFactory(client)


@pytest.fixture
def other_firm_factory(client):
    return FirmFactory(client, name="Pennine Elevators")


@pytest.fixture
def technician_client(factory):
    return factory.create_client()


@pytest.fixture
def admin_client(factory):
    return factory.create_client(role=Role.ADMIN, display_name="Ruth Adeyemi")


@pytest.fixture
def lift(factory):
    return factory.create_lift()


@pytest.fixture
def contact(factory, lift):
    return factory.create_contact(lift.building_id)


# The job fixtures advance one job. Use only their ids: other attributes are stale.
@pytest.fixture
def scheduled_job(factory, technician_client, lift):
    return factory.create_job(technician_client.user, lift_id=lift.id)


@pytest.fixture
def started_job(technician_client, scheduled_job):
    visit_steps.start_job(technician_client, scheduled_job.id)
    return scheduled_job


@pytest.fixture
def graded_job(technician_client, started_job):
    visit_steps.pass_all_items(technician_client, started_job.id)
    return started_job


@pytest.fixture
def submitted_job(technician_client, graded_job):
    visit_steps.post_submission(technician_client, graded_job.id).raise_for_status()
    return graded_job


@pytest.fixture
def signing_path(technician_client, submitted_job, contact):
    return create_signing_path(technician_client, submitted_job.id, contact.id)


@pytest.fixture
def signed_job(technician_client, submitted_job):
    visit_steps.post_signature(technician_client, submitted_job.id).raise_for_status()
    return submitted_job


@pytest.fixture
def executed_statements(client):
    statements = []

    def record_statement(statement, **_):
        statements.append(statement)

    engine = client.app.state.services.database.engine.sync_engine
    sa.event.listen(engine, "before_cursor_execute", record_statement, named=True)
    yield statements
    sa.event.remove(engine, "before_cursor_execute", record_statement)


@pytest.fixture
def count_statements(executed_statements):
    """Return a function that counts the SQL statements that `action` executes."""

    def count_action_statements(action):
        executed_statements.clear()
        action()
        return len(executed_statements)

    return count_action_statements
