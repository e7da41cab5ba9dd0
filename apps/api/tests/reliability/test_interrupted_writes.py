"""Clients complete visits while the server is killed or loses its connections."""

from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from threading import Event
from uuid import uuid4

import pytest

from dev.server.databases import terminate_connections
from sheave.models import Job
from tests.support import visit_steps
from tests.support.firm_factory import ALARM_ITEM_ID, BRAKE_ITEM_ID
from tests.support.polling import wait_until
from tests.support.retries import send_with_retries

WRITER_COUNT = 4
WRITES_BETWEEN_FAULTS = 9

pytestmark = pytest.mark.usefixtures("system_time")


@dataclass(frozen=True)
class Visit:
    job_id: str
    photo_id: str
    sheet_id: str
    signature_id: str


class Workload:
    """Repeats each write until it is acknowledged, and never after that."""

    def __init__(self, server, admin_client, factory):
        self._server = server
        self._client = server.create_client(admin_client)
        self._job_body = {
            "liftId": str(factory.create_lift().id),
            "templateId": str(factory.create_template().id),
            "assigneeUid": str(admin_client.user.id),
            "type": "routine",
        }
        self._stop_event = Event()
        self._acknowledgements = []

    def run_with_faults(self, inject_fault, fault_count):
        """Return the acknowledged visits."""
        with ThreadPoolExecutor(WRITER_COUNT) as executor:
            writers = [executor.submit(self._write_visits) for _ in range(WRITER_COUNT)]
            try:
                for _ in range(fault_count):
                    self._wait_for_writes(writers)
                    inject_fault()
                self._wait_for_writes(writers)
            finally:
                self._stop_event.set()
        return {visit for writer in writers for visit in writer.result()}

    def _wait_for_writes(self, writers):
        expected_count = len(self._acknowledgements) + WRITES_BETWEEN_FAULTS
        wait_until(
            lambda: (
                len(self._acknowledgements) >= expected_count
                or any(writer.done() for writer in writers)
            )
        )

    def _write_visits(self):
        visits = []
        while not self._stop_event.is_set():
            visit = Visit(*(str(uuid4()) for _ in range(4)))
            for send_request in self._list_requests(visit):
                response = send_with_retries(send_request)
                assert response.is_success, (
                    f"{response.text}\n{self._server.read_log()}"
                )
                self._acknowledgements.append(response)
            visits.append(visit)
        return visits

    def _list_requests(self, visit):
        client, job_id = self._client, visit.job_id
        return [
            lambda: client.post("/jobs", json=self._job_body | {"id": job_id}),
            lambda: client.post(f"/jobs/{job_id}/start"),
            lambda: visit_steps.put_result(client, job_id, ALARM_ITEM_ID),
            lambda: visit_steps.put_result(client, job_id, BRAKE_ITEM_ID),
            lambda: visit_steps.post_photo(client, job_id, id=visit.photo_id),
            lambda: visit_steps.post_submission(client, job_id, sheetId=visit.sheet_id),
            lambda: visit_steps.post_signature(client, job_id, id=visit.signature_id),
        ]


@pytest.fixture
def media_directory(settings):
    """Let the test's own app read the files that the server process stores."""
    return settings.media_directory


@pytest.fixture
def workload(server, admin_client, factory):
    return Workload(server, admin_client, factory)


def read_stored_visits(factory, admin_client):
    """Fail unless each job has both results, one photo, and both image files."""
    visits = set()
    for record in factory.list_records(Job):
        job = visit_steps.get_job(admin_client, record.id)
        [photo] = job["photos"]
        signature_id = job["signature"]["id"]
        assert [result["grade"] for result in job["results"]] == ["pass", "pass"]
        admin_client.get(f"/photos/{photo['id']}").raise_for_status()
        admin_client.get(f"/signatures/{signature_id}/image").raise_for_status()
        visits.add(Visit(job["id"], photo["id"], job["sheetId"], signature_id))
    return visits


def test_acknowledged_writes_survive_sigkill(server, workload, factory, admin_client):
    def restart_server():
        server.kill()
        server.start()

    acknowledged_visits = workload.run_with_faults(restart_server, fault_count=3)

    assert read_stored_visits(factory, admin_client) == acknowledged_visits


def test_acknowledged_writes_survive_terminated_connections(
    database_url, workload, factory, admin_client
):
    acknowledged_visits = workload.run_with_faults(
        lambda: terminate_connections(database_url), fault_count=8
    )

    assert read_stored_visits(factory, admin_client) == acknowledged_visits
