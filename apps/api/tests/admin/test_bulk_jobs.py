import pytest

from sheave.models import Job, JobStatus
from tests.support.admin_steps import get_lift, get_plan_job


@pytest.fixture
def create_plan_jobs(factory, technician_client):
    """Return a function that creates plans, and returns their jobs."""
    template = factory.create_template()

    def create_jobs(job_count):
        # Every second job is unassigned, so the updated columns differ between rows.
        assignee_uids = [None, technician_client.user.id] * (job_count // 2)
        plan_ids = {
            factory.create_plan(template_id=template.id, assignee_uid=assignee_uid).id
            for assignee_uid in assignee_uids
        }
        return [job for job in factory.list_records(Job) if job.plan_id in plan_ids]

    return create_jobs


def mark_signed(factory, clock, jobs):
    for job in jobs:
        factory.update_record(job, status=JobStatus.SIGNED, signed_at=clock.time)


def post_selection(client, path, jobs, **body):
    job_ids = [str(job.id) for job in jobs]
    client.post(path, json={"jobIds": job_ids, **body}).raise_for_status()


def test_bulk_assign_statement_count_is_constant(
    admin_client, create_plan_jobs, count_statements
):
    def count_assignment_statements(job_count):
        jobs = create_plan_jobs(job_count)
        assignee_uid = str(admin_client.user.id)
        return count_statements(
            lambda: post_selection(
                admin_client, "/jobs/bulk-assign", jobs, assigneeUid=assignee_uid
            )
        )

    assert count_assignment_statements(8) == count_assignment_statements(2)


def test_bulk_close_statement_count_is_constant(
    factory, clock, admin_client, create_plan_jobs, count_statements
):
    def count_closing_statements(job_count):
        jobs = create_plan_jobs(job_count)
        mark_signed(factory, clock, jobs)
        return count_statements(
            lambda: post_selection(admin_client, "/jobs/bulk-close", jobs)
        )

    assert count_closing_statements(8) == count_closing_statements(2)


@pytest.fixture
def advanced_plans(factory, clock, admin_client, lift):
    """Two plans of `lift`, whose first jobs one request closed on 2027-01-08."""
    plans = [
        factory.create_plan(
            lift.id, interval_days=interval_days, start_date="2026-12-01"
        )
        for interval_days in (90, 30)
    ]
    jobs = factory.list_records(Job)
    mark_signed(factory, clock, jobs)
    post_selection(admin_client, "/jobs/bulk-close", jobs)
    return plans


def test_bulk_close_schedules_next_job_of_each_plan(admin_client, advanced_plans):
    next_jobs = [get_plan_job(admin_client, plan.id) for plan in advanced_plans]

    assert [job["scheduledAt"] for job in next_jobs] == [
        "2027-04-08T08:00:00Z",
        "2027-02-07T09:00:00Z",
    ]


def test_bulk_close_gives_lift_earliest_due_date(admin_client, lift, advanced_plans):
    assert get_lift(admin_client, lift.id)["nextDueAt"] == "2027-02-07"
