"""Template filters that turn values into the text that people read."""

import re
from datetime import datetime
from zoneinfo import ZoneInfo


def format_date(timestamp: datetime, time_zone: str) -> str:
    local_time = timestamp.astimezone(ZoneInfo(time_zone))
    return f"{local_time.day} {local_time:%b %Y}"


def format_date_time(timestamp: datetime, time_zone: str) -> str:
    local_time = timestamp.astimezone(ZoneInfo(time_zone))
    return f"{format_date(timestamp, time_zone)} at {local_time:%H:%M}"


def format_duration(total_minutes: int) -> str:
    hours, minutes = divmod(total_minutes, 60)
    if hours == 0:
        return f"{minutes} min"
    return f"{hours} h {minutes} min" if minutes else f"{hours} h"


def format_code(code: str) -> str:
    return f"{code[:4]}-{code[4:]}"


def format_phone_url(phone: str) -> str:
    # A word after the digits starts an extension or a second number.
    number = re.split(r"(?<=\d)\W*[A-Za-z]", phone)[0]
    # The trunk prefix in "+44 (0)113" is not dialled after the country code.
    if "+" in number:
        number = number.replace("(0)", "")
    return "tel:" + re.sub(r"[^0-9+]", "", number)
