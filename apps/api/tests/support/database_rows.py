"""Reads and writes whole tables as JSON, without the models."""

import json

from sqlmodel import SQLModel


def call_with_connection(client, operation):
    """Await `operation` with an asyncpg connection from the app's pool."""

    async def connect_and_call():
        async with client.app.state.services.database.engine.connect() as connection:
            pooled_connection = await connection.get_raw_connection()
            return await operation(pooled_connection.driver_connection)

    return client.portal.call(connect_and_call)


async def fetch_tables(connection):
    """Return the rows of every table, in a stable order, by table name."""
    table_names = await connection.fetchval(
        "SELECT array_agg(tablename::text) FROM pg_tables"
        " WHERE schemaname = 'public' AND tablename <> 'alembic_version'"
    )
    statement = " UNION ALL ".join(
        f"SELECT '{name}', json_agg({name} ORDER BY {name}::text) FROM {name}"
        for name in table_names
    )
    tables = await connection.fetchval(
        f"SELECT json_object_agg(name, coalesce(content, '[]'))::text"
        f" FROM ({statement}) AS tables (name, content)"
    )
    return json.loads(tables)


def read_tables(client):
    return call_with_connection(client, fetch_tables)


def execute_statements(client, statements):
    call_with_connection(
        client, lambda connection: connection.execute(";".join(statements))
    )


def delete_all_rows(client):
    tables = reversed(SQLModel.metadata.sorted_tables)
    execute_statements(client, [f"DELETE FROM {table.name}" for table in tables])


def replace_tables(client, rows_by_table):
    delete_all_rows(client)
    statements = [
        f"INSERT INTO {table.name} SELECT * FROM json_populate_recordset("
        f"NULL::{table.name}, $json${json.dumps(rows_by_table[table.name])}$json$)"
        for table in SQLModel.metadata.sorted_tables
    ]
    execute_statements(client, statements)
