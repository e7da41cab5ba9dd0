from datetime import date, timedelta
from enum import StrEnum

import sqlalchemy as sa
from sqlmodel import col

from sheave.models import Lift

DUE_WINDOW = timedelta(days=14)


class ComplianceStatus(StrEnum):
    COMPLIANT = "compliant"
    DUE = "due"
    OVERDUE = "overdue"
    SUSPENDED = "suspended"


def match_compliance_status(
    status: ComplianceStatus, today: date
) -> sa.ColumnElement[bool]:
    """The compliance rule, in SQL so that lists can filter and count by it."""
    is_suspended = col(Lift.suspended_at).is_not(None)
    next_due_at = col(Lift.next_due_at)
    window_end = today + DUE_WINDOW
    match status:
        case ComplianceStatus.SUSPENDED:
            return is_suspended
        case ComplianceStatus.OVERDUE:
            return ~is_suspended & (next_due_at < today)
        case ComplianceStatus.DUE:
            return ~is_suspended & next_due_at.between(today, window_end)
        case ComplianceStatus.COMPLIANT:
            return ~is_suspended & (next_due_at.is_(None) | (next_due_at > window_end))


def build_compliance_expression(today: date) -> sa.ColumnElement[str]:
    return sa.case(
        *(
            (match_compliance_status(status, today), status.value)
            for status in ComplianceStatus
        )
    )
