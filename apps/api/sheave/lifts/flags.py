"""Warnings beside a lift's compliance status, for filters and for the dashboard."""

from datetime import date, timedelta
from enum import StrEnum

import sqlalchemy as sa
from sqlmodel import col

from sheave.models import Lift

CERTIFICATE_WARNING_WINDOW = timedelta(days=30)


class LiftFlag(StrEnum):
    OUT_OF_SERVICE = "out_of_service"
    UNSAFE_DEFECT = "unsafe_defect"
    CERTIFICATE_EXPIRED = "certificate_expired"
    CERTIFICATE_EXPIRING = "certificate_expiring"


def match_lift_flag(flag: LiftFlag, today: date) -> sa.ColumnElement[bool]:
    expiry_date = col(Lift.certificate_expires_at)
    match flag:
        case LiftFlag.OUT_OF_SERVICE:
            return col(Lift.out_of_service_at).is_not(None)
        case LiftFlag.UNSAFE_DEFECT:
            return col(Lift.has_unsafe_defect).is_(True)
        case LiftFlag.CERTIFICATE_EXPIRED:
            return expiry_date < today
        case LiftFlag.CERTIFICATE_EXPIRING:
            return expiry_date.between(today, today + CERTIFICATE_WARNING_WINDOW)
