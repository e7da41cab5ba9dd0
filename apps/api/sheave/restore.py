from uuid import uuid4

from sqlmodel import select

from sheave.database import Database, create_engine
from sheave.models import Firm


async def replace_sync_epochs(database_url: str) -> int:
    """Invalidate every pull cursor, and return the number of firms."""
    database = Database(create_engine(database_url))
    try:
        async with database.begin_transaction() as session:
            firms = (await session.exec(select(Firm))).all()
            for firm in firms:
                firm.sync_epoch = uuid4()
        return len(firms)
    finally:
        await database.engine.dispose()
