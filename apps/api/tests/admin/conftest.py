import pytest

from tests.support.admin_steps import get_plan_job


@pytest.fixture
def plan(factory, lift, technician_client):
    return factory.create_plan(lift.id, assignee_uid=technician_client.user.id)


@pytest.fixture
def plan_job_id(admin_client, plan):
    return get_plan_job(admin_client, plan.id)["id"]


@pytest.fixture
def job_with_link(submitted_job, signing_path):
    return submitted_job
