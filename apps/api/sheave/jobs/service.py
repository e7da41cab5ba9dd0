from uuid import UUID

from sheave.auth.sessions import Principal
from sheave.buildings.service import set_building_archived_at
from sheave.firm_context import WriteContext
from sheave.jobs.access import require_assignee
from sheave.jobs.schemas import JobStart
from sheave.models import Building, Job, JobStatus, Lift


async def start_job(
    context: WriteContext, principal: Principal, job_id: UUID, request: JobStart
) -> None:
    job = await context.get_record(Job, job_id)
    require_assignee(job, principal)
    if job.started_at is not None:
        return
    job.status = JobStatus.IN_PROGRESS
    job.started_at = context.cap_device_time(request.started_at)
    await save_job_work(context, job)


async def save_job_work(context: WriteContext, job: Job) -> None:
    """Stamp a job that its assignee has worked on.

    The work may come from a phone that was offline when an admin deleted the job, so it
    restores the job, without its plan, together with its lift and building.
    """
    if job.archived_at is not None:
        job.plan_id = None
        lift = await context.get_record(Lift, job.lift_id)
        building = await context.get_record(Building, lift.building_id)
        job.archived_at = lift.archived_at = None
        await context.save(lift)
        await set_building_archived_at(context, building, None)
    await context.save(job)
