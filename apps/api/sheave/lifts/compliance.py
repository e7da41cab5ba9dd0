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


def build_compliance_expression(today: date) -> sa.ColumnElement[str]:
    """The compliance rule, in SQL so that lists can filter and count by it."""
    next_due_at = col(Lift.next_due_at)
    return sa.case(
        (col(Lift.suspended_at).is_not(None), ComplianceStatus.SUSPENDED.value),
        (next_due_at < today, ComplianceStatus.OVERDUE.value),
        (next_due_at <= today + DUE_WINDOW, ComplianceStatus.DUE.value),
        else_=ComplianceStatus.COMPLIANT.value,
    )
