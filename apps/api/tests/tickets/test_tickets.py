from datetime import datetime, timedelta
from uuid import uuid4

import pytest

from tests.support.admin_steps import post_ticket
from tests.support.images import create_jpeg
from tests.support.responses import get_error, get_item_values


@pytest.fixture
def ticket_url(technician_client):
    return f"/tickets/{post_ticket(technician_client).json()['id']}"


def post_message(client, ticket_url, **values):
    return client.post(f"{ticket_url}/messages", json={"text": "On its way."} | values)


def post_screenshot(client, ticket_url, content=None):
    files = {"image": ("screenshot.jpg", content or create_jpeg())}
    return client.post(f"{ticket_url}/screenshot", files=files)


def test_ticket_appears_in_admin_inbox_with_lift(admin_client, technician_client, lift):
    post_ticket(technician_client, liftId=str(lift.id))

    response = admin_client.get("/tickets?status=open")

    assert get_item_values(response, "liftName") == ["Passenger Lift 2"]


@pytest.mark.parametrize("query", ["status=closed", "author=me", "search=brake"])
def test_list_filter_excludes_other_tickets(admin_client, ticket_url, query):
    assert get_item_values(admin_client.get(f"/tickets?{query}"), "id") == []


@pytest.mark.parametrize("search", ["label", "okafor", "passenger", "calder label"])
def test_search_matches_subject_author_lift_or_building(
    admin_client, technician_client, lift, search
):
    post_ticket(technician_client, subject="Torn label", liftId=str(lift.id))

    response = admin_client.get("/tickets", params={"search": search})

    assert get_item_values(response, "subject") == ["Torn label"]


def test_technician_lists_only_own_tickets(factory, ticket_url):
    assert get_item_values(factory.create_client().get("/tickets"), "id") == []


def test_ticket_sent_eight_times_is_stored_once(technician_client):
    ticket_id = str(uuid4())

    for _ in range(8):
        post_ticket(technician_client, id=ticket_id).raise_for_status()

    assert get_item_values(technician_client.get("/tickets"), "id") == [ticket_id]


def test_ticket_id_of_other_author_returns_409(factory, technician_client):
    ticket_id = post_ticket(technician_client).json()["id"]

    response = post_ticket(factory.create_client(), id=ticket_id)

    assert get_error(response) == (409, "id_conflict")


def test_ticket_can_name_archived_lift(factory, technician_client, clock):
    lift = factory.create_lift(archived_at=clock.time)

    assert post_ticket(technician_client, liftId=str(lift.id)).status_code == 201


@pytest.mark.parametrize(
    "values",
    [{"subject": "a" * 121}, {"body": "a" * 4001}, {"body": " "}, {"subject": "\x00"}],
)
def test_invalid_ticket_returns_422(technician_client, values):
    assert get_error(post_ticket(technician_client, **values)) == (422, "invalid_input")


def test_thread_lists_replies_in_order(admin_client, technician_client, ticket_url):
    post_message(admin_client, ticket_url)
    post_message(technician_client, ticket_url, text="Thanks.")

    messages = technician_client.get(ticket_url).json()["messages"]

    assert [(message["authorName"], message["text"]) for message in messages] == [
        ("Ruth Adeyemi", "On its way."),
        ("Tom Okafor", "Thanks."),
    ]


def test_admin_reply_sets_answered(admin_client, ticket_url):
    assert post_message(admin_client, ticket_url).json()["status"] == "answered"


def test_author_reply_reopens_closed_ticket(
    admin_client, technician_client, ticket_url
):
    admin_client.post(f"{ticket_url}/close").raise_for_status()

    ticket = post_message(technician_client, ticket_url).json()

    assert (ticket["status"], ticket["messageCount"]) == ("open", 1)


def test_repeated_reply_changes_nothing(admin_client, technician_client, ticket_url):
    message_id = str(uuid4())
    post_message(technician_client, ticket_url, id=message_id)
    closed_ticket = admin_client.post(f"{ticket_url}/close").raise_for_status().json()

    response = post_message(technician_client, ticket_url, id=message_id)

    assert response.json() == closed_ticket


def test_author_can_close_ticket(technician_client, ticket_url):
    assert technician_client.post(f"{ticket_url}/close").json()["status"] == "closed"


def test_updated_at_increases_when_clock_moves_back(
    technician_client, ticket_url, clock
):
    created_at = clock.time
    clock.time -= timedelta(seconds=5)

    response = post_message(technician_client, ticket_url)

    assert datetime.fromisoformat(response.json()["updatedAt"]) > created_at


def test_reply_notifies_author(
    client, factory, admin_client, technician_client, ticket_url
):
    factory.create_user()
    events = []

    with client.app.state.services.event_bus.subscribe(factory.firm.id, events.append):
        post_message(admin_client, ticket_url)

    assert events[-1].user_ids == {technician_client.user.id}


def test_admin_can_download_screenshot(admin_client, technician_client, ticket_url):
    post_screenshot(technician_client, ticket_url)

    response = admin_client.get(f"{ticket_url}/screenshot")

    assert response.headers["content-type"] == "image/jpeg"


def test_repeated_screenshot_is_stored_once(
    technician_client, ticket_url, media_directory
):
    for _ in range(2):
        post_screenshot(technician_client, ticket_url).raise_for_status()

    assert len(list(media_directory.rglob("*.jpg"))) == 1


def test_missing_screenshot_returns_404(technician_client, ticket_url):
    assert technician_client.get(f"{ticket_url}/screenshot").status_code == 404


def test_corrupt_screenshot_returns_422(technician_client, ticket_url):
    response = post_screenshot(technician_client, ticket_url, b"not an image")

    assert get_error(response) == (422, "image_invalid")


def test_only_author_can_upload_screenshot(admin_client, ticket_url):
    response = post_screenshot(admin_client, ticket_url)

    assert get_error(response) == (403, "permission_denied")
