from dataclasses import replace

from fastapi.testclient import TestClient

from sheave.adapters.event_bus import EventBus
from sheave.main import create_app
from sheave.services import create_services
from tests.support.doubles import FakeClock, FakeMailer


def run_app(settings, **setting_overrides):
    """Return a context manager that yields a client of an app in this process."""
    settings = settings.model_copy(update=setting_overrides)
    services = replace(
        create_services(settings),
        clock=FakeClock(),
        mailer=FakeMailer(),
        event_bus=EventBus(),
    )
    return TestClient(create_app(settings, services, is_scheduler_enabled=False))
