from datetime import timedelta
from uuid import UUID

import pytest

from sheave.models import MailState, SignRequest, SignRequestState
from tests.support.admin_steps import get_plan_job
from tests.support.visit_steps import get_job


@pytest.fixture
def plan(factory, lift, technician_client):
    return factory.create_plan(lift.id, assignee_uid=technician_client.user.id)


@pytest.fixture
def plan_job_id(admin_client, plan):
    return get_plan_job(admin_client, plan.id)["id"]


@pytest.fixture
def job_with_link(factory, technician_client, submitted_job, contact, clock):
    factory.create_record(
        SignRequest,
        job_id=submitted_job.id,
        sheet_id=UUID(get_job(technician_client, submitted_job.id)["sheetId"]),
        contact_id=contact.id,
        recipient_name=contact.name,
        recipient_email=contact.email,
        token_hash="token-hash",
        state=SignRequestState.PENDING,
        mail_state=MailState.SENT,
        created_at=clock.time,
        expires_at=clock.time + timedelta(hours=72),
    )
    return submitted_job
