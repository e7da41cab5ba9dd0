"""Add list indexes"""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_index(
        "ix_job_unclosed",
        "job",
        ["firm_id", "scheduled_at", "job_number"],
        postgresql_where=sa.text("status <> 'closed'"),
    )
    op.create_index(
        "ix_job_firm_id_status_closed_at_job_number",
        "job",
        ["firm_id", "status", "closed_at", "job_number"],
    )
    op.create_index("ix_job_plan_id_closed_at", "job", ["plan_id", "closed_at"])
    op.create_index(
        "ix_manager_contact_firm_id_name_id",
        "manager_contact",
        ["firm_id", "name", "id"],
    )
    op.drop_index("ix_job_plan_id", "job")


def downgrade() -> None:
    op.create_index("ix_job_plan_id", "job", ["plan_id"])
    op.drop_index("ix_manager_contact_firm_id_name_id", "manager_contact")
    op.drop_index("ix_job_plan_id_closed_at", "job")
    op.drop_index("ix_job_firm_id_status_closed_at_job_number", "job")
    op.drop_index("ix_job_unclosed", "job")
