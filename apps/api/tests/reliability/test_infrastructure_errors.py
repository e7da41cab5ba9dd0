import pytest
import sqlalchemy as sa
from fastapi.testclient import TestClient

from dev.server.databases import terminate_connections
from sheave.dependencies import ServicesDep
from sheave.main import create_app
from sheave.services import create_services
from tests.support.database_faults import simulate_outage
from tests.support.responses import get_error


@pytest.fixture(scope="module")
def failing_client(settings):
    """A client of an app with two extra routes, which fail as the test directs."""
    app = create_app(settings, create_services(settings), is_scheduler_enabled=False)

    @app.post("/test/statement")
    async def execute_statement(statement: str, services: ServicesDep):
        async with services.database.begin_transaction() as session:
            await session.exec(sa.text(statement))

    @app.get("/test/missing-file")
    async def read_missing_file(services: ServicesDep):
        await services.storage.read_file("missing.jpg")

    with TestClient(app, raise_server_exceptions=False) as client:
        yield client


def post_statement(client, statement):
    return client.post("/test/statement", params={"statement": statement})


@pytest.mark.parametrize(
    "statement",
    [
        "DO $$ BEGIN RAISE deadlock_detected; END $$",
        "DO $$ BEGIN RAISE disk_full; END $$",
        "DO $$ BEGIN RAISE lock_not_available; END $$",
        "DO $$ BEGIN RAISE read_only_sql_transaction; END $$",
        "SELECT pg_terminate_backend(pg_backend_pid())",
    ],
)
def test_transient_database_error_returns_503(failing_client, statement):
    response = post_statement(failing_client, statement)

    assert get_error(response) == (503, "service_unavailable")
    assert response.headers["Retry-After"] == "1"


@pytest.mark.parametrize(
    "statement",
    [
        "SELECT 2147483647 + 1",
        "SELECT unknown_column FROM firm",
        "INSERT INTO firm (id) VALUES (NULL)",
        "DO $$ BEGIN RAISE program_limit_exceeded; END $$",
    ],
)
def test_defective_statement_returns_500(failing_client, statement):
    response = post_statement(failing_client, statement)

    assert get_error(response) == (500, "internal_error")


def test_missing_media_file_returns_500(failing_client):
    response = failing_client.get("/test/missing-file")

    assert get_error(response) == (500, "internal_error")


def test_500_response_has_request_id(failing_client):
    assert len(failing_client.get("/test/missing-file").headers["X-Request-ID"]) == 16


def test_first_request_succeeds_after_connections_are_terminated(
    database_url, technician_client
):
    terminate_connections(database_url)

    assert technician_client.get("/sync").status_code == 200


def test_health_returns_ok(client):
    assert client.get("/health").json() == {"status": "ok"}


def test_health_returns_503_only_during_outage(client, database_url):
    with simulate_outage(database_url):
        assert get_error(client.get("/health")) == (503, "service_unavailable")

    assert client.get("/health").status_code == 200
