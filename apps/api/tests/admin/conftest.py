from datetime import timedelta
from uuid import UUID

import pytest
import sqlalchemy as sa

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


@pytest.fixture
def count_statements(client):
    """Return a function that counts the SQL statements that `action` executes."""
    engine = client.app.state.services.database.engine.sync_engine
    statements = []

    def record_statement(connection, cursor, statement, *arguments):
        statements.append(statement)

    def count_action_statements(action):
        statements.clear()
        action()
        return len(statements)

    sa.event.listen(engine, "before_cursor_execute", record_statement)
    yield count_action_statements
    sa.event.remove(engine, "before_cursor_execute", record_statement)
