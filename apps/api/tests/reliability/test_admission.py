import asyncio

from sheave import limiters


def test_request_gets_503_after_admission_timeout(
    client, technician_client, monkeypatch
):
    database = client.app.state.services.database
    monkeypatch.setattr(database, "admission_semaphore", asyncio.Semaphore(0))
    monkeypatch.setattr(limiters, "QUEUE_TIMEOUT_SECONDS", 0.01)

    assert technician_client.get("/lifts").status_code == 503
