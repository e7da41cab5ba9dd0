"""Runs the periodic tasks. Every worker runs them, so each must be idempotent."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import UTC
from functools import partial

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from sheave.job_sheets.safety_alerts import send_due_alerts
from sheave.scheduled_tasks.expired_rows import delete_expired_rows
from sheave.scheduled_tasks.stale_states import (
    expire_sign_requests,
    fail_interrupted_mail,
)
from sheave.services import Services
from sheave.settings import Settings
from sheave.signing.mails import send_due_signed_copies

INTERVAL_SECONDS = 60
TASKS = (expire_sign_requests, fail_interrupted_mail, delete_expired_rows)
MAIL_TASKS = (send_due_alerts, send_due_signed_copies)


@contextmanager
def run_scheduler(settings: Settings, services: Services) -> Iterator[None]:
    scheduler = AsyncIOScheduler(timezone=UTC)
    mail_tasks = [partial(task, settings) for task in MAIL_TASKS]
    for task in (*TASKS, *mail_tasks):
        scheduler.add_job(
            task,
            "interval",
            args=[services],
            seconds=INTERVAL_SECONDS,
            # By default, a run that a busy event loop delays by 1 s is skipped.
            misfire_grace_time=None,
        )
    scheduler.start()
    try:
        yield
    finally:
        scheduler.shutdown()
