from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sheave.firm_context import WriteContext
from sheave.jobs.schemas import JobCreate
from sheave.models import ChecklistTemplate, Job, JobStatus
from sheave.record_queries import get_unarchived_records


class JobInsert(JobCreate):
    """A job that the server creates itself."""

    plan_id: UUID | None = None
    defect_id: UUID | None = None
    # A computed date may be later than the last year that a request can name.
    scheduled_at: datetime | None = None


def get_unstarted_status(
    assignee_uid: UUID | None, scheduled_at: datetime | None
) -> JobStatus:
    return JobStatus.SCHEDULED if assignee_uid and scheduled_at else JobStatus.OPEN


async def insert_job(context: WriteContext, request: JobCreate) -> Job:
    [job] = await insert_jobs(context, [request])
    return job


async def insert_jobs(
    context: WriteContext, requests: Sequence[JobCreate]
) -> list[Job]:
    """Number and store jobs. The caller has checked their lifts and assignees."""
    templates = await get_unarchived_records(
        context, ChecklistTemplate, {request.template_id for request in requests}
    )
    firm = await context.get_firm()
    jobs = [
        Job(
            **request.model_dump(),
            firm_id=context.firm_id,
            job_number=job_number,
            status=get_unstarted_status(request.assignee_uid, request.scheduled_at),
            template_version=templates[request.template_id].version,
        )
        for job_number, request in enumerate(requests, start=firm.last_job_number + 1)
    ]
    firm.last_job_number += len(jobs)
    await context.save(*jobs)
    return jobs
