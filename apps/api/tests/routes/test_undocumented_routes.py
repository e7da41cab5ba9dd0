"""The routes outside OpenAPI: the pages that mailed links open, and the WebSocket."""

import pytest
from fastapi.routing import iter_route_contexts

from tests.routes.operations import DOCUMENT
from tests.support.responses import get_error

LINK_ROUTES = [
    ("GET", "/reset/{token}", 410),
    ("POST", "/reset/{token}", 410),
    ("GET", "/sign/{token}", 404),
    ("GET", "/sign/{token}/photos/{id}", 404),
    ("POST", "/sign/{token}/approve", 404),
    ("POST", "/sign/{token}/decline", 404),
]
OTHER_PATHS = {"/live", "/openapi.json", "/static/{path:path}"}


def get_linked_photo(client, firm, photo_id):
    return client.get(f"/sign/{firm.ids['signing_token']}/photos/{photo_id}")


def test_every_undocumented_route_is_listed(client):
    paths = {
        route.original_route.path for route in iter_route_contexts(client.app.routes)
    }

    listed_paths = OTHER_PATHS | {path for _, path, _ in LINK_ROUTES}
    assert paths - set(DOCUMENT["paths"]) == listed_paths, (
        "add the route to LINK_ROUTES, or to OTHER_PATHS with its own access test"
    )


@pytest.mark.parametrize("token", ["A" * 43, "%00", "%ED%A0%80"])
@pytest.mark.parametrize(("method", "path", "expected_status"), LINK_ROUTES)
def test_unknown_link_token_is_refused_even_for_admin(
    firm, method, path, expected_status, token
):
    url = path.format(token=token, id=firm.ids["submitted_photo"])

    assert firm.clients["admin"].request(method, url).status_code == expected_status


def test_link_opens_photo_of_its_sheet(client, firm):
    response = get_linked_photo(client, firm, firm.ids["submitted_photo"])

    assert response.status_code == 200


def test_link_does_not_open_photo_of_other_job(client, firm):
    assert get_linked_photo(client, firm, firm.ids["signed_photo"]).status_code == 404


def test_link_does_not_open_photo_of_other_firm(client, firm, other_firm):
    photo_id = other_firm.ids["submitted_photo"]

    assert get_linked_photo(client, firm, photo_id).status_code == 404


def test_signing_token_does_not_reset_password(client, firm):
    assert client.get(f"/reset/{firm.ids['signing_token']}").status_code == 410


def test_signing_token_is_not_a_session(client, firm):
    headers = {"Authorization": f"Bearer {firm.ids['signing_token']}"}

    assert get_error(client.get("/sync", headers=headers)) == (401, "session_expired")


def test_signing_token_does_not_open_websocket(client, firm):
    with client.websocket_connect("/live") as socket:
        socket.send_json({"token": firm.ids["signing_token"]})

        assert socket.receive()["code"] == 4401


@pytest.mark.parametrize(
    "path", ["..%2Fsettings.py", "%00", "a" * 300], ids=["parent", "null", "long"]
)
def test_static_route_serves_only_its_directory(client, path):
    assert client.get(f"/static/{path}").status_code == 404
