"""Two firms, populated once and copied back into the database for each test."""

from dataclasses import replace

import pytest

from sheave.adapters.storage import DiskStorage
from tests.routes.populated_firm import populate_firm
from tests.support.database_rows import delete_all_rows, read_tables, replace_tables
from tests.support.doubles import FakeClock, FakeMailer


@pytest.fixture(scope="module")
def client(session_client, tmp_path_factory):
    state = session_client.app.state
    storage = DiskStorage(tmp_path_factory.mktemp("media"))
    state.services = replace(
        state.services, clock=FakeClock(), mailer=FakeMailer(), storage=storage
    )
    delete_all_rows(session_client)
    return session_client


@pytest.fixture(scope="module")
def firm(client):
    return populate_firm(client, "Northgate")


@pytest.fixture(scope="module")
def other_firm(client):
    return populate_firm(client, "Pennine")


@pytest.fixture(scope="module")
def initial_tables(client, firm, other_firm):
    return read_tables(client)


@pytest.fixture(scope="module")
def restore_tables(client, initial_tables):
    def restore_changed_tables():
        if read_tables(client) != initial_tables:
            replace_tables(client, initial_tables)

    return restore_changed_tables


@pytest.fixture(autouse=True)
def restored_tables(restore_tables):
    restore_tables()
