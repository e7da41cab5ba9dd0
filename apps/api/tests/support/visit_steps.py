"""The requests of a technician's visit, for jobs on the default template."""

from tests.support.firm_factory import ALARM_ITEM_ID, BRAKE_ITEM_ID
from tests.support.images import create_jpeg, create_signature_png

PASS_RESULT = {"grade": "pass", "updatedAt": "2027-01-08T10:00:00Z"}


def start_job(client, job_id):
    client.post(f"/jobs/{job_id}/start").raise_for_status()


def put_result(client, job_id, item_id=ALARM_ITEM_ID, **values):
    return client.put(f"/results/{job_id}/{item_id}", json=PASS_RESULT | values)


def pass_all_items(client, job_id):
    results = [PASS_RESULT | {"itemId": id} for id in (ALARM_ITEM_ID, BRAKE_ITEM_ID)]
    client.put(f"/results/{job_id}", json={"results": results}).raise_for_status()


def post_photo(client, job_id, content=None, **fields):
    return client.post(
        "/photos",
        data={"jobId": str(job_id), "itemId": BRAKE_ITEM_ID} | fields,
        files={"image": ("photo.jpg", create_jpeg() if content is None else content)},
    )


def post_submission(client, job_id, **body):
    return client.post(f"/jobs/{job_id}/submit", json=body)


def post_signature(client, job_id, content=None, **fields):
    return client.post(
        "/signatures",
        data={"jobId": str(job_id), "signerName": "Priya Nair"} | fields,
        files={"image": ("signature.png", content or create_signature_png())},
    )


def complete_visit(client, job_id):
    """Take an unstarted job to signed, with every item passed."""
    start_job(client, job_id)
    pass_all_items(client, job_id)
    post_submission(client, job_id).raise_for_status()
    post_signature(client, job_id).raise_for_status()


def get_job(client, job_id):
    return client.get(f"/jobs/{job_id}").raise_for_status().json()


def pull_changes(client, cursor=""):
    return client.get("/sync", params={"cursor": cursor}).raise_for_status().json()
