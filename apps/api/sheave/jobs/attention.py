"""Why a job needs an admin. The dashboard counts what the job list filters."""

from datetime import timedelta
from enum import StrEnum

import sqlalchemy as sa
from sqlmodel import col, select

from sheave.firm_context import FirmContext
from sheave.job_conditions import (
    UNSIGNED_STATUSES,
    UNSTARTED_STATUSES,
    match_scheduled_dates,
)
from sheave.models import Job, JobStatus, User


class AttentionReason(StrEnum):
    READY_TO_CLOSE = "ready_to_close"
    UNASSIGNED = "unassigned"
    MISSED = "missed"
    AWAITING_SIGN_OFF = "awaiting_sign_off"


# The list sorts by this timestamp, and the dashboard reports its minimum.
ATTENTION_TIMESTAMPS = {
    AttentionReason.READY_TO_CLOSE: col(Job.signed_at),
    AttentionReason.UNASSIGNED: col(Job.scheduled_at),
    AttentionReason.MISSED: col(Job.scheduled_at),
    AttentionReason.AWAITING_SIGN_OFF: col(Job.submitted_at),
}


def match_attention_reason(
    context: FirmContext, reason: AttentionReason
) -> sa.ColumnElement[bool]:
    status = col(Job.status)
    match reason:
        case AttentionReason.READY_TO_CLOSE:
            return status == JobStatus.SIGNED
        case AttentionReason.UNASSIGNED:
            deactivated_ids = (
                select(User.id)
                .where(context.match_firm(User), col(User.active).is_(False))
                .correlate(None)
            )
            assignee_uid = col(Job.assignee_uid)
            return status.in_(UNSIGNED_STATUSES) & sa.or_(
                assignee_uid.is_(None), assignee_uid.in_(deactivated_ids)
            )
        case AttentionReason.MISSED:
            yesterday = context.today - timedelta(days=1)
            is_past = match_scheduled_dates(context, last_date=yesterday)
            return status.in_(UNSTARTED_STATUSES) & is_past
        case AttentionReason.AWAITING_SIGN_OFF:
            return (status == JobStatus.IN_PROGRESS) & col(Job.sheet_id).is_not(None)
