from uuid import UUID

from sheave.auth.sessions import Principal
from sheave.errors import IdConflictError
from sheave.firm_context import WriteContext, begin_write
from sheave.job_sheets.reinstatement import reinstate_sheet
from sheave.job_sheets.service import (
    JobNotSubmittedError,
    JobSheetOutdatedError,
    supersede_sign_requests,
)
from sheave.jobs.access import require_assignee, require_in_progress
from sheave.jobs.service import save_job_work
from sheave.media.images import prepare_signature
from sheave.media.staging import stage_files
from sheave.models import (
    Job,
    JobStatus,
    ManagerContact,
    Signature,
    SignatureMethod,
    SignedCopy,
)
from sheave.services import Services
from sheave.signing.schemas import SignatureUpload


async def upload_signature(
    services: Services, principal: Principal, upload: SignatureUpload
) -> Signature:
    content = await prepare_signature(await upload.image.read())
    async with stage_files(services.storage, principal.firm_id) as staged_files:
        image_key = await staged_files.add_file(content, "png")
        async with begin_write(services, principal.firm_id) as context:
            signature = await add_device_signature(
                context, principal, upload, image_key
            )
        if signature.image_key != image_key:
            await staged_files.discard_files()
    return signature


async def add_device_signature(
    context: WriteContext, principal: Principal, upload: SignatureUpload, image_key: str
) -> Signature:
    """Sign the job, or return the stored signature if the request is a repeat."""
    job = await context.get_record(Job, upload.job_id)
    require_assignee(job, principal)
    if existing_signature := await context.find_record(Signature, upload.id):
        if existing_signature.job_id != job.id:
            raise IdConflictError("signature")
        return existing_signature

    if job.sheet_id is None and upload.sheet_id is not None:
        await reinstate_sheet(context, job, upload.sheet_id)
    signature = Signature(
        id=upload.id,
        firm_id=context.firm_id,
        job_id=job.id,
        sheet_id=get_submitted_sheet_id(job, upload.sheet_id),
        contact_id=upload.contact_id,
        signer_name=upload.signer_name,
        method=SignatureMethod.ON_DEVICE,
        image_key=image_key,
        signed_at=context.cap_device_time(upload.signed_at),
    )
    await sign_job(context, job, signature)
    await supersede_sign_requests(context, job)
    return signature


def get_submitted_sheet_id(job: Job, expected_id: UUID | None = None) -> UUID:
    """Return the id of the sheet that awaits sign-off, or raise 409."""
    require_in_progress(job)
    if job.sheet_id is None:
        raise JobNotSubmittedError(job)
    if expected_id not in (None, job.sheet_id):
        raise JobSheetOutdatedError(changed_item_ids=[])
    return job.sheet_id


async def sign_job(context: WriteContext, job: Job, signature: Signature) -> None:
    # Any contact of the firm is accepted: while the phone was offline, an admin may
    # have deleted the contact or moved the lift to another building.
    contact_id = signature.contact_id
    contact = (
        await context.get_record(ManagerContact, contact_id) if contact_id else None
    )

    job.status = JobStatus.SIGNED
    job.signed_at = signature.signed_at
    await context.save(signature)
    await save_job_work(context, job)

    if contact is not None:
        contact.last_signed_at = signature.signed_at
        signed_copy = SignedCopy(
            firm_id=context.firm_id,
            signature_id=signature.id,
            next_attempt_at=context.now,
        )
        await context.save(contact, signed_copy)
