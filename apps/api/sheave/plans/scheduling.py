"""Keeps a plan's job and its lift's due date consistent with the plan."""

from datetime import date
from typing import NamedTuple
from uuid import UUID

from sqlmodel import col, func, select

from sheave.batching import mark_modified
from sheave.firm_context import FirmContext, WriteContext
from sheave.jobs.creation import JobInsert, insert_jobs
from sheave.models import Job, Lift, MaintenancePlan, User
from sheave.plans.due_dates import compute_due_date, compute_scheduled_at
from sheave.record_queries import find_records


class PlanJobRequest(NamedTuple):
    plan: MaintenancePlan
    job_date: date
    previous_job: Job | None

    @property
    def candidate_uids(self) -> list[UUID | None]:
        """The possible assignees, in order of preference."""
        previous_uid = self.previous_job.assignee_uid if self.previous_job else None
        return [self.plan.assignee_uid, previous_uid]


def build_plan_job(
    context: FirmContext,
    plan: MaintenancePlan,
    job_date: date,
    assignee_uid: UUID | None,
) -> JobInsert:
    return JobInsert(
        plan_id=plan.id,
        lift_id=plan.lift_id,
        template_id=plan.template_id,
        type=plan.job_type,
        assignee_uid=assignee_uid,
        scheduled_at=compute_scheduled_at(job_date, context.time_zone),
    )


async def schedule_plan_job(
    context: WriteContext,
    plan: MaintenancePlan,
    job_date: date,
    previous_job: Job | None,
) -> None:
    await schedule_plan_jobs(context, [PlanJobRequest(plan, job_date, previous_job)])


async def schedule_plan_jobs(
    context: WriteContext, requests: list[PlanJobRequest]
) -> None:
    """Create each job for its first active candidate, or else unassigned."""
    candidate_uids = [uid for request in requests for uid in request.candidate_uids]
    active_users = await find_records(
        context, User, candidate_uids, col(User.active).is_(True)
    )
    jobs = []
    for request in requests:
        active_uids = (uid for uid in request.candidate_uids if uid in active_users)
        assignee_uid = next(active_uids, None)
        jobs.append(
            build_plan_job(context, request.plan, request.job_date, assignee_uid)
        )
    await insert_jobs(context, jobs)


def set_due_date(
    context: FirmContext, plan: MaintenancePlan, last_closed_job: Job | None
) -> None:
    closed_at = last_closed_job.closed_at if last_closed_job else None
    closing_date = context.get_local_date(closed_at) if closed_at else None
    plan.due_date = compute_due_date(plan.start_date, plan.interval_days, closing_date)


async def save_due_dates(context: WriteContext, plans: list[MaintenancePlan]) -> None:
    """Save `plans`, then recompute the `next_due_at` of their lifts."""
    mark_modified(plans, "due_date")
    await context.save(*plans)

    statement = (
        select(Lift, func.min(MaintenancePlan.due_date))
        .join(MaintenancePlan)
        .where(
            col(Lift.id).in_([plan.lift_id for plan in plans]),
            col(MaintenancePlan.active),
        )
        .group_by(col(Lift.id))
    )
    lifts = []
    for lift, earliest_due_date in await context.session.exec(statement):
        lift.next_due_at = earliest_due_date
        lifts.append(lift)
    mark_modified(lifts, "next_due_at")
    await context.save(*lifts)
