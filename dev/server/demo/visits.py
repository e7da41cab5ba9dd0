"""Carries out demo jobs through the server's own service functions."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import uuid4

from dev.server.demo.content import Fault
from sheave.auth.sessions import Principal
from sheave.checklists.queries import get_job_template
from sheave.firm_context import WriteContext
from sheave.job_sheets.outcome import list_earlier_defects
from sheave.job_sheets.schemas import JobSubmission
from sheave.job_sheets.service import submit_job
from sheave.jobs.schemas import JobStart
from sheave.jobs.service import start_job
from sheave.models import (
    Grade,
    Job,
    JobStatus,
    ManagerContact,
    Photo,
    Role,
    Signature,
    SignatureMethod,
    User,
)
from sheave.results.schemas import ItemResultUpdate
from sheave.results.service import save_results
from sheave.signing.signatures import get_submitted_sheet_id, sign_job

VISIT_DURATION = timedelta(minutes=55)


def build_principal(context: WriteContext, user: User) -> Principal:
    return Principal(
        session_id=uuid4(),
        user_id=user.id,
        firm_id=context.firm_id,
        is_admin=user.role == Role.ADMIN,
        time_zone=context.time_zone.key,
    )


@dataclass(frozen=True)
class DemoMedia:
    photo_key: str
    signature_key: str


@dataclass(frozen=True)
class DemoVisit:
    context: WriteContext
    media: DemoMedia
    job: Job
    technician: User
    contact: ManagerContact
    started_at: datetime

    @property
    def principal(self) -> Principal:
        return build_principal(self.context, self.technician)

    async def grade_items(
        self, fault: Fault | None = None, item_count: int | None = None
    ) -> None:
        """Start the job and grade its first `item_count` items, or all of them."""
        await start_job(
            self.context,
            self.principal,
            self.job.id,
            JobStart(started_at=self.started_at),
        )
        graded_at = self.context.cap_device_time(self.started_at)
        template = await get_job_template(self.context, self.job)
        updates = []
        for item in template.items[:item_count]:
            update = ItemResultUpdate(
                item_id=item.item_id, grade=Grade.PASS, updated_at=graded_at
            )
            updates.append(update)
            if fault and item.text == fault.item_text:
                update.grade = Grade.FAIL
                update.severity = fault.severity
                update.note = fault.note
                photo = Photo(
                    firm_id=self.context.firm_id,
                    job_id=self.job.id,
                    item_id=item.item_id,
                    author_uid=self.technician.id,
                    storage_key=self.media.photo_key,
                    thumbnail_key=self.media.photo_key,
                    width=1200,
                    height=900,
                    taken_at=graded_at,
                )
                await self.context.save(photo)
        await save_results(self.context, self.principal, self.job.id, updates)

    async def submit_sheet(
        self,
        technician_notes: str = "Cleaned the sills and topped up the oilers.",
        left_in_service: bool = True,
    ) -> None:
        """Submit the sheet, fixing each open defect whose item has not failed again."""
        defects = await list_earlier_defects(self.context, self.job)
        submission = JobSubmission(
            submitted_at=self.started_at + VISIT_DURATION,
            labour_minutes=VISIT_DURATION // timedelta(minutes=1),
            technician_notes=technician_notes,
            displayed_defects=defects,
            fixed_defect_ids=[defect.id for defect in defects],
            left_in_service=left_in_service,
        )
        await submit_job(self.context, self.principal, self.job.id, submission)

    async def sign_sheet(self) -> None:
        signature = Signature(
            firm_id=self.context.firm_id,
            job_id=self.job.id,
            sheet_id=get_submitted_sheet_id(self.job),
            contact_id=self.contact.id,
            signer_name=self.contact.name,
            method=SignatureMethod.ON_DEVICE,
            image_key=self.media.signature_key,
            signed_at=self.context.cap_device_time(self.started_at + VISIT_DURATION),
        )
        await sign_job(self.context, self.job, signature)

    async def complete_visit(self, fault: Fault | None = None) -> None:
        await self.grade_items(fault)
        await self.submit_sheet()
        await self.sign_sheet()

    async def close_job(self) -> None:
        """Close the job on the day of the visit, without scheduling the next one."""
        self.job.status = JobStatus.CLOSED
        self.job.closed_at = self.started_at + 2 * VISIT_DURATION
        await self.context.save(self.job)
