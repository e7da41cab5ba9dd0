import asyncio
from concurrent.futures import wait
from contextlib import contextmanager

from sheave import limiters
from sheave.firm_context import begin_write
from tests.support.responses import get_error

WRITER_COUNT = 30


@contextmanager
def block_writers(client, firm_id):
    """Queue more writers than the pool holds behind a write, and yield the futures."""
    services = client.app.state.services

    async def write_nothing():
        async with begin_write(services, firm_id) as context:
            return context.sync_version

    with client.portal.wrap_async_context_manager(begin_write(services, firm_id)):
        writers = [
            client.portal.start_task_soon(write_nothing) for _ in range(WRITER_COUNT)
        ]
        # Lets every writer run as far as it can.
        client.portal.call(asyncio.sleep, 0.1)
        yield writers
    wait(writers)


def patch_profile(user_client):
    return user_client.patch("/users/me", json={"displayName": "Ewa Zielinska"})


def test_queued_writers_hold_no_connection(client, factory):
    with block_writers(client, factory.firm.id):
        assert client.app.state.services.database.engine.pool.checkedout() == 2


def test_other_firm_writes_while_writers_are_queued(
    client, factory, other_firm_factory
):
    other_firm_client = other_firm_factory.create_client()

    with block_writers(client, factory.firm.id) as writers:
        assert patch_profile(other_firm_client).status_code == 200
        assert not writers[-1].done()


def test_queued_writers_commit_after_long_write(client, factory):
    with block_writers(client, factory.firm.id) as writers:
        pass

    assert sorted(writer.result() for writer in writers) == list(range(2, 32))


def test_queued_writer_gets_503_after_timeout(
    client, factory, technician_client, monkeypatch
):
    with block_writers(client, factory.firm.id) as writers:
        monkeypatch.setattr(limiters, "QUEUE_TIMEOUT_SECONDS", 0.05)

        response = patch_profile(technician_client)

        assert get_error(response) == (503, "service_unavailable")
        assert not writers[-1].done()
