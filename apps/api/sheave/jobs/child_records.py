"""Loads the child records of any number of jobs in a fixed number of queries."""

from collections import defaultdict
from typing import TypeVar
from uuid import UUID

import sqlalchemy as sa
from sqlmodel import col

from sheave.firm_context import FirmContext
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


async def attach_child_records(
    context: FirmContext, summaries: list[JobSummary]
) -> list[JobResponse]:
    if not summaries:
        return []
    # A job has no child records until it is started.
    job_ids = [summary.id for summary in summaries if summary.started_at is not None]
    photos = await list_photos(context, job_ids)
    photos_by_job = group_by_job(photos)
    results_by_job = group_by_job(
        await list_results(context, photos, col(ChecklistResult.job_id).in_(job_ids))
    )
    sign_requests = await get_current_sign_requests(context, job_ids)
    signatures = await get_signatures(context, job_ids)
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
    statement = (
        context.select_columns(Photo, PhotoResponse)
        .where(col(Photo.job_id).in_(job_ids), col(Photo.deleted_at).is_(None))
        .order_by(col(Photo.taken_at), col(Photo.id))
    )
    return await context.fetch_all(PhotoResponse, statement)


async def list_results(
    context: FirmContext,
    photos: list[PhotoResponse],
    *conditions: sa.ColumnElement[bool],
) -> list[ResultResponse]:
    """Load the matching results, with `photo_ids` derived from `photos`."""
    photo_ids = defaultdict(list)
    for photo in photos:
        photo_ids[photo.job_id, photo.item_id].append(photo.id)
    connection = await context.session.connection()
    rows = await connection.execute(
        sa.select(ChecklistResult)
        .where(*conditions)
        .order_by(col(ChecklistResult.item_id))
    )
    return [
        ResultResponse(**row._asdict(), photo_ids=photo_ids[row.job_id, row.item_id])
        for row in rows
    ]


async def get_current_sign_requests(
    context: FirmContext, job_ids: list[UUID]
) -> dict[UUID, SignRequestResponse]:
    statement = context.select_columns(SignRequest, SignRequestResponse).where(
        col(SignRequest.job_id).in_(job_ids), col(SignRequest.is_current)
    )
    sign_requests = await context.fetch_all(SignRequestResponse, statement)
    return {sign_request.job_id: sign_request for sign_request in sign_requests}


async def get_signatures(
    context: FirmContext, job_ids: list[UUID]
) -> dict[UUID, SignatureResponse]:
    statement = context.select_columns(Signature, SignatureResponse).where(
        col(Signature.job_id).in_(job_ids)
    )
    signatures = await context.fetch_all(SignatureResponse, statement)
    return {signature.job_id: signature for signature in signatures}
