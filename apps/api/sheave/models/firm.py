from datetime import datetime
from uuid import UUID, uuid4

import sqlalchemy as sa
from sqlmodel import Field, SQLModel


class Firm(SQLModel, table=True):
    id: UUID = Field(default_factory=uuid4, primary_key=True)
    name: str
    phone: str = ""
    time_zone: str
    created_at: datetime
    last_job_number: int = 1000
    # Incremented by every write transaction, which also locks this row.
    sync_version: int = Field(default=0, sa_type=sa.BigInteger)
    # Replaced after a restore, which sends every phone a full snapshot.
    sync_epoch: UUID = Field(default_factory=uuid4)
