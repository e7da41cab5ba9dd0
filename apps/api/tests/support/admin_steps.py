"""Requests that an admin's tests share."""


def get_lift(client, lift_id):
    return client.get(f"/lifts/{lift_id}").raise_for_status().json()


def list_unclosed_jobs(client, plan_id):
    statuses = ["open", "scheduled", "in_progress", "signed"]
    response = client.get("/jobs", params={"planId": str(plan_id), "status": statuses})
    return response.raise_for_status().json()["items"]


def get_plan_job(client, plan_id):
    """Return the plan's unclosed job, and fail unless there is exactly one."""
    [job] = list_unclosed_jobs(client, plan_id)
    return job


def close_job(client, job_id, **body):
    response = client.post(f"/jobs/{job_id}/close", json=body or None)
    return response.raise_for_status().json()


def post_ticket(client, **values):
    body = {"subject": "Label is torn", "body": "Please print a new one."}
    return client.post("/tickets", json=body | values)
