"""Successive visits to one lift, whose alarm item is the one that fails."""

from datetime import timedelta

from tests.support import admin_steps, visit_steps
from tests.support.doubles import START_TIME


class LiftVisits:
    """Each step takes a minute. Pass `submittedAt` for a sheet that arrives late."""

    def __init__(self, factory, clock, lift, technician_client, admin_client):
        self._factory = factory
        self._clock = clock
        self._lift = lift
        self._template = factory.create_template()
        self._technician_client = technician_client
        self._admin_client = admin_client

    def advance_clock(self):
        self._clock.time += timedelta(minutes=1)
        return self._clock.time.isoformat()

    def start_job(self):
        """Return the id of a new job with every item passed."""
        client = self._technician_client
        job = self._factory.create_job(client.user, self._lift.id, self._template.id)
        # A sheet cannot predate its start, and a late sheet needs an early date.
        body = {"startedAt": START_TIME.isoformat()}
        client.post(f"/jobs/{job.id}/start", json=body).raise_for_status()
        visit_steps.pass_all_items(client, job.id)
        return str(job.id)

    def grade_alarm(self, job_id, severity, note="Silent", client=None):
        """Fail the alarm with `severity`, or pass it if `severity` is None."""
        visit_steps.put_result(
            client or self._technician_client,
            job_id,
            grade="fail" if severity else "pass",
            severity=severity,
            note=note if severity else "",
            updatedAt=self.advance_clock(),
        ).raise_for_status()

    def submit_sheet(self, job_id, severity=None, note="Silent", client=None, **body):
        """Withdraw the job's sheet if it has one, then grade the alarm and submit."""
        client = client or self._technician_client
        client.post(f"/jobs/{job_id}/withdraw").raise_for_status()
        return self._grade_and_submit(client, job_id, severity, note, **body)

    def _grade_and_submit(self, client, job_id, severity, note="Silent", **body):
        self.grade_alarm(job_id, severity, note, client)
        response = visit_steps.post_submission(client, job_id, **body)
        return response.raise_for_status().json()

    def submit_visit(self, severity=None, **values):
        """Submit the sheet of a new job, and return the job's id."""
        job_id = self.start_job()
        self._grade_and_submit(self._technician_client, job_id, severity, **values)
        return job_id

    def open_defect(self, severity="repair_soon", **values):
        self.submit_visit(severity, **values)
        return self.get_defect()

    def list_defects(self, **query):
        response = self._admin_client.get("/defects", params=query)
        return response.raise_for_status().json()["items"]

    def get_defect(self, status="open"):
        """Fail unless exactly one defect has `status`."""
        [defect] = self.list_defects(status=status)
        return defect

    def post_resolution(self, defect_id, note="Replaced by the manufacturer."):
        self.advance_clock()
        return self._admin_client.post(
            f"/defects/{defect_id}/resolve", json={"note": note}
        )

    def return_to_service(self):
        self.advance_clock()
        path = f"/lifts/{self._lift.id}/return-to-service"
        self._admin_client.post(path).raise_for_status()

    def reassign_job(self, job_id):
        """Return a client for the job's new assignee."""
        client = self._factory.create_client(display_name="Ewa Zielińska")
        body = {"assigneeUid": str(client.user.id)}
        self._admin_client.patch(f"/jobs/{job_id}", json=body).raise_for_status()
        return client

    def get_lift(self):
        return admin_steps.get_lift(self._admin_client, self._lift.id)

    def is_in_service(self):
        return self.get_lift()["outOfServiceAt"] is None
