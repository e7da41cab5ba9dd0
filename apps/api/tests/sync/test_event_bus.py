from contextlib import ExitStack
from queue import Empty, Queue
from uuid import UUID

import pytest

from sheave.adapters import postgres_event_bus
from sheave.adapters.event_bus import ChangeEvent
from sheave.adapters.postgres_event_bus import PostgresEventBus
from tests.support.database_faults import refuse_new_connections
from tests.support.polling import TIMEOUT_SECONDS, wait_until

FIRM_ID = UUID(int=1)
USER_EVENT = ChangeEvent(firm_id=FIRM_ID, user_ids={UUID(int=2)})
FIRM_WIDE_EVENT = ChangeEvent(firm_id=FIRM_ID, affects_all_users=True)


@pytest.fixture
def portal(session_client):
    return session_client.portal


@pytest.fixture
def receiver(database_url):
    return PostgresEventBus(database_url)


@pytest.fixture
def sender(database_url):
    return PostgresEventBus(database_url)


@pytest.fixture
def received_events(portal, receiver):
    events = Queue()
    with (
        receiver.subscribe(FIRM_ID, events.put),
        portal.wrap_async_context_manager(receiver.connect()),
    ):
        # A bus delivers a firm-wide event as soon as it listens.
        events.get(timeout=TIMEOUT_SECONDS)
        yield events


@pytest.fixture
def connected_sender(portal, sender):
    with portal.wrap_async_context_manager(sender.connect()):
        yield sender


def test_event_reaches_other_bus(portal, connected_sender, received_events):
    portal.call(connected_sender.publish_event, USER_EVENT)

    assert received_events.get(timeout=TIMEOUT_SECONDS) == USER_EVENT


def test_own_event_is_delivered_once(portal, receiver, received_events):
    portal.call(receiver.publish_event, USER_EVENT)

    assert received_events.get_nowait() == USER_EVENT
    with pytest.raises(Empty):
        received_events.get(timeout=0.5)


def test_event_over_payload_limit_becomes_firm_wide(
    portal, connected_sender, received_events
):
    user_ids = {UUID(int=index) for index in range(300)}

    portal.call(
        connected_sender.publish_event, ChangeEvent(firm_id=FIRM_ID, user_ids=user_ids)
    )

    assert received_events.get(timeout=TIMEOUT_SECONDS) == FIRM_WIDE_EVENT


def test_events_published_during_outage_are_merged_and_sent_later(
    portal, database_url, sender, received_events, caplog
):
    other_event = ChangeEvent(firm_id=FIRM_ID, user_ids={UUID(int=3)})

    with ExitStack() as resources:
        with refuse_new_connections(database_url):
            resources.enter_context(portal.wrap_async_context_manager(sender.connect()))
            wait_until(lambda: "event bus connection failed" in caplog.text)
            portal.call(sender.publish_event, USER_EVENT)
            portal.call(sender.publish_event, other_event)
        event = received_events.get(timeout=TIMEOUT_SECONDS)

    assert event.user_ids == {UUID(int=2), UUID(int=3)}


def test_unsent_event_is_flushed_at_shutdown(
    portal, sender, received_events, monkeypatch
):
    monkeypatch.setattr(postgres_event_bus, "SHUTDOWN_TIMEOUT_SECONDS", TIMEOUT_SECONDS)

    async def publish_and_disconnect():
        async with sender.connect():
            sender.publish_event(USER_EVENT)

    portal.call(publish_and_disconnect)

    assert received_events.get(timeout=TIMEOUT_SECONDS) == USER_EVENT
