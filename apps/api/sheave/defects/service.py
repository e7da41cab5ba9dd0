from uuid import UUID

from sheave.checklists.queries import select_current_versions
from sheave.checklists.schemas import TemplateResponse
from sheave.defects.derived_state import refresh_unsafe_flag
from sheave.defects.queries import get_repair_jobs
from sheave.defects.recording import save_and_refresh
from sheave.defects.schemas import RepairJobCreate
from sheave.errors import ConflictError, IdConflictError
from sheave.firm_context import FirmContext, WriteContext
from sheave.jobs.creation import JobInsert, insert_job
from sheave.limits import MAX_NOTE_LENGTH
from sheave.models import Defect, DefectResolution, Job, JobType, Lift
from sheave.users.assignees import require_assignable_user


class DefectResolvedError(ConflictError):
    def __init__(self) -> None:
        super().__init__("defect_resolved", "This defect has already been resolved.")


async def resolve_defect(
    context: WriteContext, author_uid: UUID, defect_id: UUID, note: str
) -> None:
    defect = await context.get_unarchived_record(Defect, defect_id)
    lift = await context.get_unarchived_record(Lift, defect.lift_id)
    if (defect.resolved_by_uid, defect.resolution_note) == (author_uid, note):
        return
    if defect.resolved_at is not None:
        raise DefectResolvedError
    resolution = DefectResolution(
        firm_id=context.firm_id,
        defect_id=defect.id,
        author_uid=author_uid,
        note=note,
        resolved_at=context.now,
    )
    await save_and_refresh(context, resolution)
    await refresh_unsafe_flag(context, lift)


async def create_repair_job(
    context: WriteContext, defect_id: UUID, request: RepairJobCreate
) -> UUID:
    """Return the id of the defect's unclosed repair job, creating it if necessary."""
    defect = await context.get_unarchived_record(Defect, defect_id)
    if existing_job := await context.find_record(Job, request.id):
        if existing_job.defect_id != defect.id:
            raise IdConflictError("job")
        return existing_job.id
    if defect.resolved_at is not None:
        raise DefectResolvedError
    if repair_jobs := await get_repair_jobs(context, [defect.id]):
        return repair_jobs[defect.id].id

    await context.get_unarchived_record(Lift, defect.lift_id)
    await require_assignable_user(context, request.assignee_uid)
    job = JobInsert(
        id=request.id,
        defect_id=defect.id,
        lift_id=defect.lift_id,
        template_id=request.template_id or await select_repair_template_id(context),
        type=JobType.REPAIR,
        assignee_uid=request.assignee_uid,
        scheduled_at=request.scheduled_at,
        instructions=request.instructions or build_instructions(defect),
    )
    return (await insert_job(context, job)).id


def build_instructions(defect: Defect) -> str:
    text = f'Fix the failed check "{defect.item_text}". {defect.note}'
    return text.strip()[:MAX_NOTE_LENGTH]


async def select_repair_template_id(context: FirmContext) -> UUID:
    templates = await context.fetch_all(TemplateResponse, select_current_versions())
    if not templates:
        raise ConflictError(
            "template_required", "Create a checklist template for the repair first."
        )
    repair_templates = [
        template for template in templates if "repair" in template.name.lower()
    ]
    candidates = repair_templates or templates
    return min(candidates, key=lambda template: (len(template.items), template.name)).id
