"""Creates the demo firm's plans and jobs, dated relative to today."""

from dataclasses import dataclass, replace
from datetime import UTC, datetime, time, timedelta
from random import Random
from uuid import UUID

from dev.server.demo import content
from dev.server.demo.visits import DemoMedia, DemoVisit
from sheave.firm_context import WriteContext
from sheave.jobs.creation import JobInsert, insert_job
from sheave.jobs.schemas import JobCreate
from sheave.models import JobType, Lift, LiftType, MaintenancePlan, ManagerContact, User

HISTORY_DAYS = 183
SUSPENDED_LIFT_KEY = "Tanner Wharf/Car Park Lift"

# The first technician's due visits, as days from today and a time of day.
FIXED_VISITS = {
    "Calder House/Passenger Lift 2": (0, time(10)),
    "Calder House/Passenger Lift 1": (0, time(11, 30)),
    "Ashgrove Clinic/Bed Lift A": (0, time(13, 30)),
    "Holbeck Library/Passenger Lift 1": (0, time(15)),
    "Ashgrove Clinic/Bed Lift B": (-3, time(9)),
}


@dataclass(frozen=True)
class DemoLift:
    lift: Lift
    contact: ManagerContact
    technician: User


@dataclass(frozen=True)
class DemoScheduler:
    context: WriteContext
    media: DemoMedia
    template_ids: dict[str, UUID]
    technicians: list[User]
    # Keyed by "building name/lift name".
    lifts: dict[str, DemoLift]
    random: Random

    async def create_schedule(self) -> None:
        due_visits = {
            key: await self.create_plan(key)
            for key in self.lifts
            if key != SUSPENDED_LIFT_KEY
        }
        current_visit = replace(
            due_visits["Calder House/Passenger Lift 2"],
            started_at=self.context.now - timedelta(minutes=38),
        )
        await current_visit.grade_items(content.LIGHT_FAULT, item_count=15)
        await self.create_unplanned_jobs()
        await self.create_outage()

        suspended_lift = self.lifts[SUSPENDED_LIFT_KEY].lift
        suspended_lift.suspended_at = self.context.now - timedelta(days=4)
        await self.context.save(suspended_lift)

    def get_timestamp(self, day_offset: int, time_of_day: time) -> datetime:
        day = self.context.today + timedelta(days=day_offset)
        return datetime.combine(day, time_of_day, self.context.time_zone).astimezone(
            UTC
        )

    async def create_plan(self, lift_key: str) -> DemoVisit:
        """Create a plan with its closed jobs, and return its unstarted visit."""
        lift = self.lifts[lift_key].lift
        technician = self.lifts[lift_key].technician
        interval_days = 90 if lift.type in (LiftType.PLATFORM, LiftType.GOODS) else 30
        due_offset = self.random.randrange(1, interval_days)
        time_of_day = time(self.random.randint(8, 15))
        if lift_key in FIXED_VISITS:
            due_offset, time_of_day = FIXED_VISITS[lift_key]
            technician = self.technicians[0]

        is_hydraulic = lift.type in (LiftType.HYDRAULIC, LiftType.PLATFORM)
        drive_name = "Hydraulic" if is_hydraulic else "Traction or MRL"
        visit_offsets = range(due_offset, -HISTORY_DAYS, -interval_days)[::-1]
        today = self.context.today
        plan = MaintenancePlan(
            firm_id=self.context.firm_id,
            lift_id=lift.id,
            template_id=self.template_ids[f"{drive_name} routine visit"],
            assignee_uid=technician.id,
            interval_days=interval_days,
            start_date=today + timedelta(days=visit_offsets[0] - interval_days),
            due_date=today + timedelta(days=due_offset),
        )
        lift.next_due_at = plan.due_date
        lift.last_inspection_at = plan.due_date - timedelta(days=interval_days)
        await self.context.save(lift, plan)

        for day_offset in visit_offsets:
            scheduled_at = self.get_timestamp(day_offset, time_of_day)
            visit = await self.create_visit(
                lift_key, technician, JobType.ROUTINE, scheduled_at, plan=plan
            )
            if day_offset != due_offset:
                visits_ago = (due_offset - day_offset) // interval_days
                await visit.complete_visit(self.select_fault(lift_key, visits_ago))
                await visit.close_job()
        return visit

    def select_fault(self, lift_key: str, visits_ago: int) -> content.Fault | None:
        """`visits_ago` is 1 for the last visit, whose fault no later visit fixes."""
        open_fault, finding_count = content.OPEN_FAULTS.get(lift_key, (None, 1))
        if visits_ago <= finding_count:
            return open_fault
        has_fault = self.random.random() < 0.12
        return self.random.choice(content.MINOR_FAULTS) if has_fault else None

    async def create_outage(self) -> None:
        lift_key = "Belgrave Court/Passenger Lift 3"
        inspection = await self.create_visit(
            lift_key,
            self.technicians[1],
            JobType.INSPECTION,
            self.get_timestamp(-1, time(17)),
            "Residents report that the car stops below floor level.",
        )
        await inspection.grade_items(content.BRAKE_FAULT)
        await inspection.submit_sheet(
            "Isolated and locked off. Notices are on every landing.",
            left_in_service=False,
        )
        await inspection.sign_sheet()
        await inspection.close_job()

    async def create_unplanned_jobs(self) -> None:
        tom, ewa, callum = self.technicians
        repair = await self.create_visit(
            "Tanner Wharf/Goods Lift",
            tom,
            JobType.REPAIR,
            self.get_timestamp(0, time(8)),
            "Replace the worn gate rollers.",
        )
        await repair.complete_visit()
        call_out = await self.create_visit(
            "Fairfax Hotel/Passenger Lift 3",
            ewa,
            JobType.CALLOUT,
            self.get_timestamp(-2, time(14)),
            "Stuck at floor 6.",
        )
        await call_out.complete_visit()
        unsigned_repair = await self.create_visit(
            "Riverside Tower/Goods Lift",
            callum,
            JobType.REPAIR,
            self.get_timestamp(-1, time(16)),
        )
        await unsigned_repair.grade_items()
        await unsigned_repair.submit_sheet()
        await self.create_visit(
            SUSPENDED_LIFT_KEY,
            tom,
            JobType.REPAIR,
            None,
            "Fit the new door operator when it arrives.",
        )
        unassigned_job = JobCreate(
            lift_id=self.lifts["Belgrave Court/Firefighting Lift"].lift.id,
            template_id=self.template_ids["Traction or MRL routine visit"],
            type=JobType.INSPECTION,
            scheduled_at=self.get_timestamp(3, time(9)),
        )
        await insert_job(self.context, unassigned_job)

    async def create_visit(
        self,
        lift_key: str,
        technician: User,
        job_type: JobType,
        scheduled_at: datetime | None,
        instructions: str = "",
        plan: MaintenancePlan | None = None,
    ) -> DemoVisit:
        template_name = (
            "Traction or MRL routine visit"
            if job_type == JobType.INSPECTION
            else "Repair or call-out"
        )
        request = JobInsert(
            plan_id=plan.id if plan else None,
            lift_id=self.lifts[lift_key].lift.id,
            template_id=plan.template_id if plan else self.template_ids[template_name],
            type=job_type,
            assignee_uid=technician.id,
            scheduled_at=scheduled_at,
            instructions=instructions,
        )
        return DemoVisit(
            context=self.context,
            media=self.media,
            job=await insert_job(self.context, request),
            technician=technician,
            contact=self.lifts[lift_key].contact,
            started_at=scheduled_at or self.context.now,
        )
