from datetime import timedelta
from uuid import UUID

from pydantic import SecretStr

from sheave.auth.links import hash_link_token
from sheave.auth.sessions import Principal
from sheave.errors import IdConflictError, InvalidInputError
from sheave.firm_context import FirmContext, WriteContext, begin_write
from sheave.job_sheets.service import supersede_sign_requests, unlock_jobs
from sheave.jobs.access import require_assignee
from sheave.media.images import prepare_signature
from sheave.media.staging import stage_files
from sheave.models import (
    Job,
    Lift,
    MailState,
    ManagerContact,
    Signature,
    SignatureMethod,
    SignRequest,
    SignRequestState,
)
from sheave.services import Services
from sheave.signing.links import derive_signing_token, get_signing_link
from sheave.signing.schemas import LinkApproval, SignRequestCreate
from sheave.signing.signatures import get_submitted_sheet_id, sign_job

SIGNING_LINK_LIFETIME = timedelta(hours=72)


async def create_sign_request(
    context: WriteContext,
    secret: SecretStr,
    principal: Principal,
    request: SignRequestCreate,
) -> tuple[SignRequest, bool]:
    """Return the sign request, and whether `request` is a repeat."""
    job = await context.get_unarchived_record(Job, request.job_id)
    # Checked before a repeat is, because the response lets its reader sign.
    if not principal.is_admin:
        require_assignee(job, principal)
    if existing := await context.find_record(SignRequest, request.id):
        if (existing.job_id, existing.contact_id) != (job.id, request.contact_id):
            raise IdConflictError("signing link")
        return existing, True

    sheet_id = get_submitted_sheet_id(job, request.sheet_id)
    contact = await get_site_contact(context, job, request.contact_id)
    sign_request = SignRequest(
        id=request.id,
        firm_id=context.firm_id,
        job_id=job.id,
        sheet_id=sheet_id,
        contact_id=contact.id,
        recipient_name=contact.name,
        recipient_email=contact.email,
        token_hash=hash_link_token(derive_signing_token(secret, request.id)),
        state=SignRequestState.PENDING,
        mail_state=MailState.SENDING,
        created_at=context.now,
        expires_at=context.now + SIGNING_LINK_LIFETIME,
    )
    await supersede_sign_requests(context, job)
    await context.save(sign_request, job)
    return sign_request, False


async def get_site_contact(
    context: FirmContext, job: Job, contact_id: UUID
) -> ManagerContact:
    contact = await context.get_unarchived_record(ManagerContact, contact_id)
    lift = await context.get_record(Lift, job.lift_id)
    if contact.building_id != lift.building_id:
        raise InvalidInputError(
            "contact_not_in_building",
            f"{contact.name} is not a contact for this building.",
        )
    return contact


async def approve_sign_request(
    services: Services, sign_request: SignRequest, approval: LinkApproval
) -> None:
    content = await prepare_signature(await approval.image.read())
    async with stage_files(services.storage, sign_request.firm_id) as staged_files:
        image_key = await staged_files.add_file(content, "png")
        async with begin_write(services, sign_request.firm_id) as context:
            job = await consume_link(
                context, sign_request.id, SignRequestState.APPROVED
            )
            signature = Signature(
                firm_id=context.firm_id,
                job_id=job.id,
                sheet_id=get_submitted_sheet_id(job, sign_request.sheet_id),
                contact_id=sign_request.contact_id,
                signer_name=approval.signer_name,
                method=SignatureMethod.LINK,
                image_key=image_key,
                signed_at=context.now,
            )
            await sign_job(context, job, signature)


async def decline_sign_request(
    services: Services, sign_request: SignRequest, reason: str
) -> None:
    async with begin_write(services, sign_request.firm_id) as context:
        job = await consume_link(
            context, sign_request.id, SignRequestState.DECLINED, reason
        )
        await unlock_jobs(context, job)


async def consume_link(
    context: WriteContext,
    sign_request_id: UUID,
    state: SignRequestState,
    decline_reason: str | None = None,
) -> Job:
    """Record the link's single use, and return its job."""
    # Another request may have used or replaced the link before the lock was acquired.
    link = await get_signing_link(context, sign_request_id)
    link.require_usable()
    link.sign_request.state = state
    link.sign_request.decline_reason = decline_reason
    await context.save(link.sign_request)
    return link.job
