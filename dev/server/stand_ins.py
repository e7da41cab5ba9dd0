from datetime import UTC, datetime, timedelta
from email.message import EmailMessage

from sqlalchemy import AsyncAdaptedQueuePool
from sqlalchemy.ext.asyncio import create_async_engine
from sqlmodel import SQLModel

from sheave.database import Database


class AdjustableClock:
    def __init__(self) -> None:
        self.offset = timedelta()

    def get_time(self) -> datetime:
        return datetime.now(UTC) + self.offset


class CapturingMailer:
    """Keeps messages for /dev/mail, and refuses any recipient at REFUSED_DOMAIN."""

    REFUSED_DOMAIN = "refused.example.com"

    def __init__(self) -> None:
        self.messages: list[EmailMessage] = []

    async def send_message(self, message: EmailMessage) -> None:
        if f"@{self.REFUSED_DOMAIN}" in message["To"]:
            raise OSError(f"recipient domain {self.REFUSED_DOMAIN} is refused")
        self.messages.append(message)


async def create_memory_database() -> Database:
    # The default StaticPool shares one connection between concurrent transactions.
    engine = create_async_engine(
        "sqlite+aiosqlite://",
        poolclass=AsyncAdaptedQueuePool,
        pool_size=1,
        max_overflow=0,
    )
    async with engine.begin() as connection:
        await connection.run_sync(SQLModel.metadata.create_all)
    return Database(engine)
