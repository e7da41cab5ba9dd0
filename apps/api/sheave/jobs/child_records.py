"""Loads the child records of any number of jobs in at most four queries."""

from collections import defaultdict
from typing import TypeVar
from uuid import UUID

import sqlalchemy as sa
from sqlmodel import col

from sheave.firm_context import FirmContext, select_firm_columns
from sheave.jobs.schemas import (
    JobResponse,
    JobSummary,
    PhotoResponse,
    ResultResponse,
    SignatureResponse,
    SignRequestResponse,
)
from sheave.models import ChecklistResult, Photo, Signature, SignRequest

ChildT = TypeVar("ChildT", ResultResponse, PhotoResponse)

JOB_IDS_PARAMETER = sa.bindparam("job_ids", type_=sa.Uuid(), expanding=True)
PHOTO_QUERY = (
    select_firm_columns(Photo, PhotoResponse)
    .where(col(Photo.job_id).in_(JOB_IDS_PARAMETER), col(Photo.deleted_at).is_(None))
    .order_by(col(Photo.taken_at), col(Photo.id))
)
RESULT_QUERY = (
    sa.select(ChecklistResult)
    .where(col(ChecklistResult.job_id).in_(JOB_IDS_PARAMETER))
    .order_by(col(ChecklistResult.item_id))
)
SIGN_REQUEST_QUERY = select_firm_columns(SignRequest, SignRequestResponse).where(
    col(SignRequest.job_id).in_(JOB_IDS_PARAMETER), col(SignRequest.is_current)
)
SIGNATURE_QUERY = select_firm_columns(Signature, SignatureResponse).where(
    col(Signature.job_id).in_(JOB_IDS_PARAMETER)
)


async def attach_child_records(
    context: FirmContext, summaries: list[JobSummary]
) -> list[JobResponse]:
    # A job has no child records until it is started.
    started_ids = [job.id for job in summaries if job.started_at is not None]
    signed_ids = [job.id for job in summaries if job.signed_at is not None]
    photos = await list_photos(context, started_ids)
    photos_by_job = group_by_job(photos)
    results_by_job = group_by_job(await list_results(context, started_ids, photos))
    sign_requests = await get_current_sign_requests(context, started_ids)
    signatures = await get_signatures(context, signed_ids)
    return [
        JobResponse(
            **dict(summary),
            results=results_by_job[summary.id],
            photos=photos_by_job[summary.id],
            sign_request=sign_requests.get(summary.id),
            signature=signatures.get(summary.id),
        )
        for summary in summaries
    ]


def group_by_job(records: list[ChildT]) -> defaultdict[UUID, list[ChildT]]:
    groups = defaultdict(list)
    for record in records:
        groups[record.job_id].append(record)
    return groups


async def list_photos(context: FirmContext, job_ids: list[UUID]) -> list[PhotoResponse]:
    if not job_ids:
        return []
    return await context.fetch_all(PhotoResponse, PHOTO_QUERY, job_ids=job_ids)


async def list_results(
    context: FirmContext,
    job_ids: list[UUID],
    photos: list[PhotoResponse],
    *conditions: sa.ColumnElement[bool],
) -> list[ResultResponse]:
    """Load the matching results, with `photo_ids` derived from `photos`."""
    if not job_ids:
        return []
    photo_ids = defaultdict[object, list[UUID]](list)
    for photo in photos:
        photo_ids[photo.job_id, photo.item_id].append(photo.id)
    rows = await context.fetch_rows(RESULT_QUERY.where(*conditions), job_ids=job_ids)
    for row in rows:
        row["photo_ids"] = photo_ids[row["job_id"], row["item_id"]]
    return [ResultResponse.model_validate(row) for row in rows]


async def get_current_sign_requests(
    context: FirmContext, job_ids: list[UUID]
) -> dict[UUID, SignRequestResponse]:
    if not job_ids:
        return {}
    sign_requests = await context.fetch_all(
        SignRequestResponse, SIGN_REQUEST_QUERY, job_ids=job_ids
    )
    return {sign_request.job_id: sign_request for sign_request in sign_requests}


async def get_signatures(
    context: FirmContext, job_ids: list[UUID]
) -> dict[UUID, SignatureResponse]:
    if not job_ids:
        return {}
    signatures = await context.fetch_all(
        SignatureResponse, SIGNATURE_QUERY, job_ids=job_ids
    )
    return {signature.job_id: signature for signature in signatures}
