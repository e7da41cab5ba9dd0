import pytest

from dev.server.databases import execute_statement
from sheave.request_logging.redaction import redact_secrets
from tests.support.live_sockets import connect_socket, open_authenticated_socket
from tests.support.polling import wait_until

SECRET = "Zk3v9Qx7LmN2pR8sT4wY6a"

pytestmark = pytest.mark.usefixtures("system_time")


def get_log_lines(server, response):
    request_id = response.headers["X-Request-ID"]
    return [line for line in server.read_log().splitlines() if request_id in line]


def test_access_line_has_request_id_route_and_status(server, technician_client):
    response = server.create_client(technician_client).get(f"/lifts/by-qr/{SECRET}")

    (line,) = get_log_lines(server, response)
    assert "127.0.0.1 GET /lifts/by-qr/{token} 404 " in line


@pytest.mark.parametrize(
    ("method", "url"),
    [
        ("GET", f"/sign/{SECRET}"),
        ("GET", f"/sign/{SECRET}/"),
        ("POST", f"/sign/{SECRET}/approve"),
        ("DELETE", f"/sign/{SECRET}"),
        ("GET", f"/reset/{SECRET}"),
        ("GET", f"/lifts/by-qr/{SECRET}"),
        ("GET", f"/unknown/{SECRET}"),
        ("GET", f"/health?{SECRET}"),
    ],
)
def test_request_is_logged_without_its_url(server, method, url):
    response = server.client.request(method, url)

    assert len(get_log_lines(server, response)) == 1
    assert SECRET not in server.read_log()


def test_websocket_is_logged_without_its_url(server):
    with connect_socket(server.port, f"/live?{SECRET}"):
        log_text = server.read_log()

    assert "WEBSOCKET /live 101" in log_text
    assert SECRET not in log_text


def test_session_token_is_not_logged(server, technician_client):
    server.create_client(technician_client).get("/sync").raise_for_status()

    with open_authenticated_socket(server.port, technician_client.token):
        assert technician_client.token not in server.read_log()


@pytest.fixture
def defective_lift_lookup(database_url, lift):
    """Make PostgreSQL raise an error that quotes SECRET on each read of a lift."""
    execute_statement(
        database_url,
        "ALTER TABLE lift RENAME TO original_lift;"
        "CREATE VIEW lift AS SELECT * FROM original_lift"
        f" WHERE '{SECRET}'::text::integer = 0",
    )
    yield
    execute_statement(
        database_url, "DROP VIEW lift; ALTER TABLE original_lift RENAME TO lift"
    )


def test_traceback_has_request_id_and_no_token(
    server, technician_client, defective_lift_lookup
):
    response = server.create_client(technician_client).get(f"/lifts/by-qr/{SECRET}")

    wait_until(lambda: " ERROR " in "".join(get_log_lines(server, response)))
    assert 'invalid input syntax for type integer: "<redacted>"' in server.read_log()
    assert SECRET not in server.read_log()


@pytest.mark.parametrize(
    ("text", "expected_text"),
    [
        (f"/sign/{SECRET}/approve", "/sign/<redacted>/approve"),
        (f"https://example.com/reset/{SECRET}", "https://example.com/reset/<redacted>"),
        ("GET '/lifts?search=Calder' failed", "GET '/lifts?<redacted>' failed"),
        ("Bearer eyJhbGc.eyJzdWI.c2lnbg", "Bearer <redacted>"),
        (f"DETAIL:  Key (qr_token)=({SECRET}) exists.", "DETAIL:  Key <redacted>"),
        (f"query argument $1: '{SECRET}'", "query argument $1: <redacted>"),
        (f"input_value='{SECRET}']", "input_value=<redacted>"),
        ("ConnectionRefusedError: port 5432", "ConnectionRefusedError: port 5432"),
    ],
)
def test_secrets_are_redacted_outside_requests(text, expected_text):
    assert redact_secrets(text, scope=None) == expected_text
