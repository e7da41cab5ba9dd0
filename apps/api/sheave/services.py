from dataclasses import dataclass

from sheave.adapters.clock import Clock, SystemClock
from sheave.adapters.event_bus import EventBus
from sheave.adapters.mailer import Mailer, SmtpMailer
from sheave.adapters.postgres_event_bus import PostgresEventBus
from sheave.adapters.storage import DiskStorage, MediaStorage
from sheave.database import QUERY_TIMEOUT_SECONDS, Database, create_engine
from sheave.settings import Settings


@dataclass(frozen=True)
class Services:
    """Everything outside the process. `create_app` receives one instance."""

    database: Database
    clock: Clock
    mailer: Mailer
    storage: MediaStorage
    event_bus: EventBus


def create_media_storage(settings: Settings) -> MediaStorage:
    if settings.media_directory is not None:
        return DiskStorage(settings.media_directory)
    if settings.s3_bucket is None:
        raise ValueError("MEDIA_DIRECTORY or S3_BUCKET must be set")
    # Imported here, so that a worker with disk storage does not load boto3.
    from sheave.adapters.s3_storage import S3Storage

    return S3Storage(settings.s3_bucket, settings.s3_endpoint_url)


def create_services(settings: Settings) -> Services:
    return Services(
        database=Database(create_engine(settings.database_url, QUERY_TIMEOUT_SECONDS)),
        clock=SystemClock(),
        mailer=SmtpMailer(settings),
        storage=create_media_storage(settings),
        event_bus=PostgresEventBus(settings.database_url),
    )
