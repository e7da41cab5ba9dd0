"""Add lift certificates"""

import sqlalchemy as sa
import sqlmodel.sql.sqltypes
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.add_column(
        "lift",
        sa.Column(
            "registration_number",
            sqlmodel.sql.sqltypes.AutoString(),
            nullable=False,
            server_default="",
        ),
    )
    op.add_column("lift", sa.Column("certificate_expires_at", sa.Date(), nullable=True))


def downgrade() -> None:
    op.drop_column("lift", "certificate_expires_at")
    op.drop_column("lift", "registration_number")
