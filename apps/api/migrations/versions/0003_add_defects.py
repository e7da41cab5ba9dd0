"""Add defects"""

import sqlalchemy as sa
import sqlmodel.sql.sqltypes
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "defect",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("firm_id", sa.Uuid(), nullable=False),
        sa.Column("sync_version", sa.BigInteger(), nullable=False),
        sa.Column("archived_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("lift_id", sa.Uuid(), nullable=False),
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.Column("item_text", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column(
            "severity",
            sa.Enum(
                "unsafe",
                "repair_soon",
                "monitor",
                name="severity",
                native_enum=False,
                length=20,
            ),
            nullable=False,
        ),
        sa.Column("note", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("photo_ids", sa.JSON(), nullable=False),
        sa.Column("finding_count", sa.Integer(), nullable=False),
        sa.Column("first_job_id", sa.Uuid(), nullable=False),
        sa.Column(
            "first_found_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False
        ),
        sa.Column("last_job_id", sa.Uuid(), nullable=False),
        sa.Column("last_found_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("resolved_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("resolved_by_uid", sa.Uuid(), nullable=True),
        sa.Column("resolved_job_id", sa.Uuid(), nullable=True),
        sa.Column(
            "resolution_note", sqlmodel.sql.sqltypes.AutoString(), nullable=False
        ),
        sa.ForeignKeyConstraint(
            ["firm_id"], ["firm.id"], name=op.f("fk_defect_firm_id")
        ),
        sa.ForeignKeyConstraint(
            ["first_job_id"], ["job.id"], name=op.f("fk_defect_first_job_id")
        ),
        sa.ForeignKeyConstraint(
            ["last_job_id"], ["job.id"], name=op.f("fk_defect_last_job_id")
        ),
        sa.ForeignKeyConstraint(
            ["lift_id"], ["lift.id"], name=op.f("fk_defect_lift_id")
        ),
        sa.ForeignKeyConstraint(
            ["resolved_by_uid"],
            ["user_account.id"],
            name=op.f("fk_defect_resolved_by_uid"),
        ),
        sa.ForeignKeyConstraint(
            ["resolved_job_id"], ["job.id"], name=op.f("fk_defect_resolved_job_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_defect")),
    )
    op.create_index(
        op.f("ix_defect_firm_id_resolved_at"),
        "defect",
        ["firm_id", "resolved_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_defect_firm_id_sync_version"),
        "defect",
        ["firm_id", "sync_version"],
        unique=False,
    )
    op.create_index(op.f("ix_defect_lift_id"), "defect", ["lift_id"], unique=False)
    op.create_table(
        "service_report",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("firm_id", sa.Uuid(), nullable=False),
        sa.Column("lift_id", sa.Uuid(), nullable=False),
        sa.Column("job_id", sa.Uuid(), nullable=True),
        sa.Column("author_uid", sa.Uuid(), nullable=False),
        sa.Column("is_in_service", sa.Boolean(), nullable=False),
        sa.Column("reported_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_uid"],
            ["user_account.id"],
            name=op.f("fk_service_report_author_uid"),
        ),
        sa.ForeignKeyConstraint(
            ["firm_id"], ["firm.id"], name=op.f("fk_service_report_firm_id")
        ),
        sa.ForeignKeyConstraint(
            ["job_id"], ["job.id"], name=op.f("fk_service_report_job_id")
        ),
        sa.ForeignKeyConstraint(
            ["lift_id"], ["lift.id"], name=op.f("fk_service_report_lift_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_service_report")),
        sa.UniqueConstraint("job_id", name=op.f("uq_service_report_job_id")),
    )
    op.create_index(
        op.f("ix_service_report_lift_id"), "service_report", ["lift_id"], unique=False
    )
    op.create_table(
        "defect_finding",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("firm_id", sa.Uuid(), nullable=False),
        sa.Column("defect_id", sa.Uuid(), nullable=False),
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.Column("author_uid", sa.Uuid(), nullable=False),
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.Column("item_text", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column(
            "severity",
            sa.Enum(
                "unsafe",
                "repair_soon",
                "monitor",
                name="severity",
                native_enum=False,
                length=20,
            ),
            nullable=False,
        ),
        sa.Column("note", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("photo_ids", sa.JSON(), nullable=False),
        sa.Column("found_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_uid"],
            ["user_account.id"],
            name=op.f("fk_defect_finding_author_uid"),
        ),
        sa.ForeignKeyConstraint(
            ["defect_id"], ["defect.id"], name=op.f("fk_defect_finding_defect_id")
        ),
        sa.ForeignKeyConstraint(
            ["firm_id"], ["firm.id"], name=op.f("fk_defect_finding_firm_id")
        ),
        sa.ForeignKeyConstraint(
            ["job_id"], ["job.id"], name=op.f("fk_defect_finding_job_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_defect_finding")),
        sa.UniqueConstraint(
            "job_id", "item_id", name=op.f("uq_defect_finding_job_id_item_id")
        ),
    )
    op.create_index(
        op.f("ix_defect_finding_defect_id"),
        "defect_finding",
        ["defect_id"],
        unique=False,
    )
    op.create_table(
        "defect_resolution",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("firm_id", sa.Uuid(), nullable=False),
        sa.Column("defect_id", sa.Uuid(), nullable=False),
        sa.Column("job_id", sa.Uuid(), nullable=True),
        sa.Column("author_uid", sa.Uuid(), nullable=False),
        sa.Column("note", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("resolved_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_uid"],
            ["user_account.id"],
            name=op.f("fk_defect_resolution_author_uid"),
        ),
        sa.ForeignKeyConstraint(
            ["defect_id"], ["defect.id"], name=op.f("fk_defect_resolution_defect_id")
        ),
        sa.ForeignKeyConstraint(
            ["firm_id"], ["firm.id"], name=op.f("fk_defect_resolution_firm_id")
        ),
        sa.ForeignKeyConstraint(
            ["job_id"], ["job.id"], name=op.f("fk_defect_resolution_job_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_defect_resolution")),
        sa.UniqueConstraint(
            "job_id", "defect_id", name=op.f("uq_defect_resolution_job_id_defect_id")
        ),
    )
    op.create_index(
        op.f("ix_defect_resolution_defect_id"),
        "defect_resolution",
        ["defect_id"],
        unique=False,
    )
    op.create_table(
        "safety_alert",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("firm_id", sa.Uuid(), nullable=False),
        sa.Column("sheet_id", sa.Uuid(), nullable=False),
        sa.Column("recipient_uid", sa.Uuid(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column(
            "next_attempt_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False
        ),
        sa.ForeignKeyConstraint(
            ["firm_id"], ["firm.id"], name=op.f("fk_safety_alert_firm_id")
        ),
        sa.ForeignKeyConstraint(
            ["recipient_uid"],
            ["user_account.id"],
            name=op.f("fk_safety_alert_recipient_uid"),
        ),
        sa.ForeignKeyConstraint(
            ["sheet_id"], ["job_sheet.id"], name=op.f("fk_safety_alert_sheet_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_safety_alert")),
    )
    op.add_column(
        "checklist_result",
        sa.Column(
            "severity",
            sa.Enum(
                "unsafe",
                "repair_soon",
                "monitor",
                name="severity",
                native_enum=False,
                length=20,
            ),
            nullable=True,
        ),
    )
    op.add_column("job", sa.Column("sheet_outcome", sa.JSON(), nullable=True))
    op.add_column("job", sa.Column("defect_id", sa.Uuid(), nullable=True))
    op.create_index(op.f("ix_job_defect_id"), "job", ["defect_id"], unique=False)
    op.add_column(
        "lift",
        sa.Column(
            "out_of_service_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True
        ),
    )
    op.add_column(
        "lift",
        sa.Column(
            "has_unsafe_defect", sa.Boolean(), nullable=False, server_default=sa.false()
        ),
    )
    backfill_defects()


def backfill_defects() -> None:
    """Open a defect for each item that has failed on a lift and not passed since."""
    op.execute(
        "UPDATE checklist_result SET severity = 'repair_soon' WHERE grade = 'fail'"
    )
    op.execute("""
        WITH sheet_item AS (
            SELECT job.firm_id, job.lift_id, job.id AS job_id, job.job_number,
                job.submitted_at AS found_at, job_sheet.author_uid, item.*,
                max(job.submitted_at) FILTER (WHERE item.grade = 'pass')
                    OVER (PARTITION BY job.lift_id, item.item_id) AS last_passed_at
            FROM job
            JOIN job_sheet ON job_sheet.id = job.sheet_id
            CROSS JOIN json_to_recordset(job_sheet.content -> 'items')
                AS item(item_id uuid, text text, grade text, note text, photo_ids json)
        ), failure AS (
            SELECT * FROM sheet_item
            WHERE grade = 'fail' AND found_at >= coalesce(last_passed_at, found_at)
        ), new_defect AS (
            INSERT INTO defect (
                id, firm_id, sync_version, lift_id, item_id, item_text, severity, note,
                photo_ids, finding_count, first_job_id, first_found_at, last_job_id,
                last_found_at, resolution_note
            )
            SELECT DISTINCT ON (lift_id, item_id)
                gen_random_uuid(), firm_id, 0, lift_id, item_id, text, 'repair_soon',
                note, photo_ids, count(*) OVER history,
                first_value(job_id) OVER history, min(found_at) OVER history,
                job_id, found_at, ''
            FROM failure
            WINDOW history AS (
                PARTITION BY lift_id, item_id ORDER BY found_at, job_number
            )
            ORDER BY lift_id, item_id, found_at DESC, job_number DESC
            RETURNING id, lift_id, item_id
        )
        INSERT INTO defect_finding (
            id, firm_id, defect_id, job_id, author_uid, item_id, item_text, severity,
            note, photo_ids, found_at
        )
        SELECT gen_random_uuid(), firm_id, new_defect.id, job_id, author_uid, item_id,
            text, 'repair_soon', note, photo_ids, found_at
        FROM failure JOIN new_defect USING (lift_id, item_id)
    """)
    # A new epoch sends every phone a snapshot, with the defects and the new fields.
    op.execute("UPDATE firm SET sync_epoch = gen_random_uuid()")


def downgrade() -> None:
    op.drop_column("lift", "has_unsafe_defect")
    op.drop_column("lift", "out_of_service_at")
    op.drop_index(op.f("ix_job_defect_id"), table_name="job")
    op.drop_column("job", "defect_id")
    op.drop_column("job", "sheet_outcome")
    op.drop_column("checklist_result", "severity")
    op.drop_table("safety_alert")
    op.drop_index(
        op.f("ix_defect_resolution_defect_id"), table_name="defect_resolution"
    )
    op.drop_table("defect_resolution")
    op.drop_index(op.f("ix_defect_finding_defect_id"), table_name="defect_finding")
    op.drop_table("defect_finding")
    op.drop_index(op.f("ix_service_report_lift_id"), table_name="service_report")
    op.drop_table("service_report")
    op.drop_index(op.f("ix_defect_lift_id"), table_name="defect")
    op.drop_index(op.f("ix_defect_firm_id_sync_version"), table_name="defect")
    op.drop_index(op.f("ix_defect_firm_id_resolved_at"), table_name="defect")
    op.drop_table("defect")
