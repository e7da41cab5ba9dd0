"""Two firms, populated once and copied back into the database for each test."""

from dataclasses import replace

import pytest

from sheave.adapters.storage import DiskStorage
from tests.routes.populated_firm import populate_firm
from tests.support.database_rows import delete_all_rows, read_tables, replace_tables
from tests.support.doubles import FakeClock, FakeMailer


@pytest.fixture(scope="session")
def services(session_client, tmp_path_factory):
    return replace(
        session_client.app.state.services,
        clock=FakeClock(),
        mailer=FakeMailer(),
        storage=DiskStorage(tmp_path_factory.mktemp("media")),
    )


@pytest.fixture(scope="session")
def firms(session_client, services):
    session_client.app.state.services = services
    delete_all_rows(session_client)
    return [populate_firm(session_client, name) for name in ("Northgate", "Pennine")]


@pytest.fixture(scope="session")
def initial_tables(session_client, firms):
    return read_tables(session_client)


@pytest.fixture
def client(session_client, services):
    session_client.app.state.services = services
    return session_client


@pytest.fixture
def firm(firms):
    return firms[0]


@pytest.fixture
def other_firm(firms):
    return firms[1]


@pytest.fixture
def restore_tables(client, initial_tables):
    def restore_changed_tables():
        if read_tables(client) != initial_tables:
            replace_tables(client, initial_tables)

    return restore_changed_tables


@pytest.fixture(autouse=True)
def restored_tables(restore_tables):
    restore_tables()
