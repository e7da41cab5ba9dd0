import pytest

from tests.support.firm_factory import ALARM_ITEM_ID, FirmFactory
from tests.support.mail import get_html
from tests.support.signing_steps import create_signing_path, post_approval, post_decline
from tests.support.visit_steps import post_photo, post_submission, put_result, start_job

MARKUP = '"><marquee>'


@pytest.fixture
def documents(client, mailer):
    """The HTML of the pages, the PDF and the mails, with MARKUP as every user text."""
    factory = FirmFactory(client, name=MARKUP, phone=MARKUP)
    admin_client = factory.create_client(role="admin", display_name=MARKUP)
    building = factory.create_building(name=MARKUP, address_text=MARKUP)
    contact = factory.create_contact(building.id, name=MARKUP)
    lift = factory.create_lift(
        building.id, name=MARKUP, manufacturer=MARKUP, registration_number=MARKUP
    )
    item = {"item_id": ALARM_ITEM_ID, "section": MARKUP, "text": MARKUP}
    template = factory.create_template(name=MARKUP, items=[item])
    job = factory.create_job(admin_client.user, lift.id, template.id)
    start_job(admin_client, job.id)
    put_result(admin_client, job.id, grade="fail", note=MARKUP)
    post_photo(admin_client, job.id, itemId=ALARM_ITEM_ID)

    def submit_and_send_link():
        post_submission(
            admin_client, job.id, technicianNotes=MARKUP, leftInService=False
        )
        return create_signing_path(admin_client, job.id, contact.id)

    declined_path = submit_and_send_link()
    pages = [
        client.get(declined_path),
        post_decline(client, declined_path, MARKUP),
        client.get(declined_path),
        post_approval(client, submit_and_send_link(), signer_name=MARKUP),
    ]
    admin_client.post("/invitations", json={"email": "a@example.com", "role": "admin"})
    client.post("/auth/forgot", json={"email": admin_client.user.email})
    return [
        *(page.text for page in pages),
        admin_client.get(f"/jobs/{job.id}/sheet").json()["html"],
        *map(get_html, mailer.messages),
    ]


def test_user_text_is_escaped_in_every_document(documents):
    is_escaped = [
        "&lt;marquee&gt;" in html and "<marquee>" not in html for html in documents
    ]

    assert is_escaped == [True] * 11
