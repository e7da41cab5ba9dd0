from uuid import UUID

from sheave.auth.sessions import Principal
from sheave.errors import (
    ConflictError,
    IdConflictError,
    InvalidInputError,
    NotFoundError,
)
from sheave.firm_context import FirmContext, WriteContext, begin_write
from sheave.jobs.access import (
    get_readable_job,
    require_assignee,
    require_checklist_items,
    require_editable,
)
from sheave.jobs.child_records import list_photos
from sheave.jobs.service import save_job_work
from sheave.limits import MAX_PHOTOS_PER_ITEM
from sheave.media.images import prepare_photo
from sheave.media.staging import stage_files
from sheave.models import CancelledUpload, DefectFinding, Job, Photo
from sheave.photos.schemas import PhotoSize, PhotoUpload
from sheave.services import Services


async def upload_photo(
    services: Services, principal: Principal, upload: PhotoUpload
) -> Photo:
    encoded = await prepare_photo(await upload.image.read())
    async with stage_files(services.storage, principal.firm_id) as staged_files:
        storage_key = await staged_files.add_file(encoded.content, "jpg")
        thumbnail_key = await staged_files.add_file(encoded.thumbnail_content, "jpg")
        async with begin_write(services, principal.firm_id) as context:
            new_photo = Photo(
                id=upload.id,
                firm_id=context.firm_id,
                job_id=upload.job_id,
                item_id=upload.item_id,
                author_uid=principal.user_id,
                storage_key=storage_key,
                thumbnail_key=thumbnail_key,
                width=encoded.width,
                height=encoded.height,
                taken_at=context.cap_device_time(upload.taken_at),
            )
            photo = await add_photo(context, principal, new_photo)
        if photo is not new_photo:
            await staged_files.discard_files()
    return photo


async def add_photo(context: WriteContext, principal: Principal, photo: Photo) -> Photo:
    """Store `photo`, or return the stored one if the request is a repeat."""
    job = await context.get_record(Job, photo.job_id)
    if existing := await context.find_record(Photo, photo.id):
        if existing.job_id != job.id or existing.author_uid != principal.user_id:
            raise IdConflictError("photo")
        if existing.deleted_at is not None:
            # The phone stores the response, so its next pull must resend the job.
            await context.save(job)
        return existing

    require_assignee(job, principal)
    require_editable(job)
    if await context.session.get(CancelledUpload, (principal.user_id, photo.id)):
        raise ConflictError("photo_deleted", "This photo has been removed.")
    if photo.item_id is not None:
        await require_checklist_items(context, job, [photo.item_id])
    job_photos = await list_photos(context, [job.id])
    item_photo_count = sum(other.item_id == photo.item_id for other in job_photos)
    if item_photo_count >= MAX_PHOTOS_PER_ITEM:
        raise InvalidInputError(
            "too_many_photos", f"An item can have at most {MAX_PHOTOS_PER_ITEM} photos."
        )
    await context.save(photo)
    await save_job_work(context, job)
    return photo


async def delete_photo(
    context: WriteContext, principal: Principal, photo_id: UUID
) -> None:
    photo = await context.find_record(Photo, photo_id)
    if photo is None:
        await context.session.merge(
            CancelledUpload(author_uid=principal.user_id, photo_id=photo_id)
        )
        return
    if photo.deleted_at is not None:
        return
    job = await context.get_record(Job, photo.job_id)
    require_assignee(job, principal)
    require_editable(job)
    photo.deleted_at = context.now
    await context.save(photo)
    await save_job_work(context, job)


async def get_readable_photo(
    context: FirmContext, principal: Principal, photo_id: UUID
) -> Photo:
    photo = await context.get_record(Photo, photo_id)
    if await is_defect_photo(context, photo):
        return photo
    await get_readable_job(context, principal, photo.job_id)
    if photo.deleted_at is not None:
        raise NotFoundError(Photo.not_found_message)
    return photo


async def is_defect_photo(context: FirmContext, photo: Photo) -> bool:
    """A finding keeps a removed photo until the corrected sheet is submitted."""
    findings = await context.session.exec(
        context.select_records(DefectFinding).where(
            DefectFinding.job_id == photo.job_id, DefectFinding.item_id == photo.item_id
        )
    )
    return any(str(photo.id) in finding.photo_ids for finding in findings)


def get_photo_key(photo: Photo, size: PhotoSize) -> str:
    return photo.thumbnail_key if size == "thumbnail" else photo.storage_key
