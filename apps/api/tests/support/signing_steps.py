"""The requests of a sign-off by link."""

from urllib.parse import urlsplit

from tests.support.images import create_signature_png


def post_sign_request(client, job_id, contact_id, **values):
    body = {"jobId": str(job_id), "contactId": str(contact_id)} | values
    return client.post("/sign-requests", json=body)


def create_signing_path(client, job_id, contact_id):
    response = post_sign_request(client, job_id, contact_id).raise_for_status()
    return urlsplit(response.json()["signingUrl"]).path


def post_approval(client, signing_path, content=None, signer_name="Priya Nair"):
    return client.post(
        f"{signing_path}/approve",
        data={"signerName": signer_name},
        files={"image": ("signature.png", content or create_signature_png())},
    )


def post_decline(client, signing_path, reason="The alarm was not tested."):
    return client.post(f"{signing_path}/decline", data={"reason": reason})
