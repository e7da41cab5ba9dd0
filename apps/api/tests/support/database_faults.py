"""Faults that affect only the database at `database_url`, not its whole server."""

from contextlib import contextmanager

import asyncpg
from sqlalchemy import event

from dev.server.databases import (
    MAINTENANCE_URL,
    execute_statement,
    get_database_name,
    terminate_connections,
)


@contextmanager
def refuse_new_connections(database_url):
    statement = f'ALTER DATABASE "{get_database_name(database_url)}" ALLOW_CONNECTIONS'
    execute_statement(MAINTENANCE_URL, f"{statement} false")
    try:
        yield
    finally:
        execute_statement(MAINTENANCE_URL, f"{statement} true")


@contextmanager
def simulate_outage(database_url):
    with refuse_new_connections(database_url):
        terminate_connections(database_url)
        yield


@contextmanager
def hold_firm_locks(client, database_url):
    """Make every write wait for its firm's row lock."""
    connection = client.portal.call(asyncpg.connect, database_url)
    try:
        client.portal.call(connection.execute, "BEGIN; UPDATE firm SET name = name")
        yield
    finally:
        client.portal.call(connection.close)


@contextmanager
def listen_to_engine(client, event_name, listener):
    engine = client.app.state.services.database.engine.sync_engine
    event.listen(engine, event_name, listener)
    try:
        yield
    finally:
        event.remove(engine, event_name, listener)


def shorten_lock_timeout(client):
    def set_lock_timeout(connection):
        connection.exec_driver_sql("SET LOCAL lock_timeout = '20ms'")

    return listen_to_engine(client, "begin", set_lock_timeout)
