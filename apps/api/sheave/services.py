from dataclasses import dataclass

from sheave.adapters.clock import Clock, SystemClock
from sheave.adapters.event_bus import EventBus
from sheave.adapters.mailer import Mailer, SmtpMailer
from sheave.adapters.storage import MediaStorage, create_media_storage
from sheave.database import Database, create_engine
from sheave.settings import Settings


@dataclass(frozen=True)
class Services:
    """Everything outside the process. `create_app` receives one instance."""

    database: Database
    clock: Clock
    mailer: Mailer
    storage: MediaStorage
    event_bus: EventBus


def create_services(settings: Settings) -> Services:
    return Services(
        database=Database(create_engine(settings.database_url)),
        clock=SystemClock(),
        mailer=SmtpMailer(settings),
        storage=create_media_storage(settings),
        event_bus=EventBus(),
    )
