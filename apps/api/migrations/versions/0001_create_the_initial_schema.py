"""Create the initial schema"""

import sqlalchemy as sa
import sqlmodel.sql.sqltypes
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "firm",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("phone", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("time_zone", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("last_job_number", sa.Integer(), nullable=False),
        sa.Column("sync_version", sa.BigInteger(), nullable=False),
        sa.Column("sync_epoch", sa.Uuid(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_firm")),
    )
    op.create_table(
        "rate_limit_window",
        sa.Column("key_hash", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.PrimaryKeyConstraint("key_hash", name=op.f("pk_rate_limit_window")),
    )
    op.create_table(
        "building",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("firm_id", sa.Uuid(), nullable=False),
        sa.Column("sync_version", sa.BigInteger(), nullable=False),
        sa.Column("archived_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("address_text", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("access_notes", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("lat", sa.Float(), nullable=True),
        sa.Column("lng", sa.Float(), nullable=True),
        sa.ForeignKeyConstraint(
            ["firm_id"], ["firm.id"], name=op.f("fk_building_firm_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_building")),
    )
    op.create_index(
        op.f("ix_building_firm_id_name_id"),
        "building",
        ["firm_id", "name", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_building_firm_id_sync_version"),
        "building",
        ["firm_id", "sync_version"],
        unique=False,
    )
    op.create_table(
        "checklist_template",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("firm_id", sa.Uuid(), nullable=False),
        sa.Column("sync_version", sa.BigInteger(), nullable=False),
        sa.Column("archived_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["firm_id"], ["firm.id"], name=op.f("fk_checklist_template_firm_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_checklist_template")),
    )
    op.create_index(
        op.f("ix_checklist_template_firm_id"),
        "checklist_template",
        ["firm_id"],
        unique=False,
    )
    op.create_table(
        "invitation",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("firm_id", sa.Uuid(), nullable=False),
        sa.Column("code_hash", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("email", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("display_name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("technician", "admin", name="role", native_enum=False, length=20),
            nullable=False,
        ),
        sa.Column("issued_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("used_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("revoked_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column(
            "mail_state",
            sa.Enum(
                "sending",
                "sent",
                "failed",
                name="mailstate",
                native_enum=False,
                length=20,
            ),
            nullable=True,
        ),
        sa.ForeignKeyConstraint(
            ["firm_id"], ["firm.id"], name=op.f("fk_invitation_firm_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invitation")),
        sa.UniqueConstraint("code_hash", name=op.f("uq_invitation_code_hash")),
    )
    op.create_index(
        op.f("ix_invitation_firm_id"), "invitation", ["firm_id"], unique=False
    )
    op.create_table(
        "user_account",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("firm_id", sa.Uuid(), nullable=False),
        sa.Column("email", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("display_name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("technician", "admin", name="role", native_enum=False, length=20),
            nullable=False,
        ),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("password_hash", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.ForeignKeyConstraint(
            ["firm_id"], ["firm.id"], name=op.f("fk_user_account_firm_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_account")),
        sa.UniqueConstraint("email", name=op.f("uq_user_account_email")),
    )
    op.create_index(
        op.f("ix_user_account_firm_id"), "user_account", ["firm_id"], unique=False
    )
    op.create_table(
        "cancelled_upload",
        sa.Column("author_uid", sa.Uuid(), nullable=False),
        sa.Column("photo_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_uid"],
            ["user_account.id"],
            name=op.f("fk_cancelled_upload_author_uid"),
        ),
        sa.PrimaryKeyConstraint(
            "author_uid", "photo_id", name=op.f("pk_cancelled_upload")
        ),
    )
    op.create_table(
        "lift",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("firm_id", sa.Uuid(), nullable=False),
        sa.Column("sync_version", sa.BigInteger(), nullable=False),
        sa.Column("archived_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("building_id", sa.Uuid(), nullable=False),
        sa.Column("name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("qr_token", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("short_code", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "traction",
                "hydraulic",
                "MRL",
                "platform",
                "goods",
                name="lifttype",
                native_enum=False,
                length=20,
            ),
            nullable=False,
        ),
        sa.Column("manufacturer", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("floors_served", sa.Integer(), nullable=True),
        sa.Column("suspended_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("last_inspection_at", sa.Date(), nullable=True),
        sa.Column("next_due_at", sa.Date(), nullable=True),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["building_id"], ["building.id"], name=op.f("fk_lift_building_id")
        ),
        sa.ForeignKeyConstraint(["firm_id"], ["firm.id"], name=op.f("fk_lift_firm_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_lift")),
        sa.UniqueConstraint(
            "firm_id", "short_code", name=op.f("uq_lift_firm_id_short_code")
        ),
        sa.UniqueConstraint("qr_token", name=op.f("uq_lift_qr_token")),
    )
    op.create_index(op.f("ix_lift_building_id"), "lift", ["building_id"], unique=False)
    op.create_index(
        op.f("ix_lift_firm_id_sync_version"),
        "lift",
        ["firm_id", "sync_version"],
        unique=False,
    )
    op.create_table(
        "manager_contact",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("firm_id", sa.Uuid(), nullable=False),
        sa.Column("sync_version", sa.BigInteger(), nullable=False),
        sa.Column("archived_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("building_id", sa.Uuid(), nullable=False),
        sa.Column("name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("email", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("phone", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("last_signed_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.ForeignKeyConstraint(
            ["building_id"],
            ["building.id"],
            name=op.f("fk_manager_contact_building_id"),
        ),
        sa.ForeignKeyConstraint(
            ["firm_id"], ["firm.id"], name=op.f("fk_manager_contact_firm_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_manager_contact")),
    )
    op.create_index(
        op.f("ix_manager_contact_building_id"),
        "manager_contact",
        ["building_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_manager_contact_firm_id_sync_version"),
        "manager_contact",
        ["firm_id", "sync_version"],
        unique=False,
    )
    op.create_table(
        "password_reset",
        sa.Column("token_hash", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["user_account.id"], name=op.f("fk_password_reset_user_id")
        ),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("pk_password_reset")),
    )
    op.create_index(
        op.f("ix_password_reset_user_id"), "password_reset", ["user_id"], unique=False
    )
    op.create_table(
        "template_version",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("firm_id", sa.Uuid(), nullable=False),
        sa.Column("sync_version", sa.BigInteger(), nullable=False),
        sa.Column("template_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("items", sa.JSON(), nullable=False),
        sa.ForeignKeyConstraint(
            ["firm_id"], ["firm.id"], name=op.f("fk_template_version_firm_id")
        ),
        sa.ForeignKeyConstraint(
            ["template_id"],
            ["checklist_template.id"],
            name=op.f("fk_template_version_template_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_template_version")),
        sa.UniqueConstraint(
            "template_id",
            "version",
            name=op.f("uq_template_version_template_id_version"),
        ),
    )
    op.create_index(
        op.f("ix_template_version_firm_id_sync_version"),
        "template_version",
        ["firm_id", "sync_version"],
        unique=False,
    )
    op.create_table(
        "user_session",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["user_account.id"], name=op.f("fk_user_session_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_session")),
    )
    op.create_index(
        op.f("ix_user_session_user_id"), "user_session", ["user_id"], unique=False
    )
    op.create_table(
        "maintenance_plan",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("firm_id", sa.Uuid(), nullable=False),
        sa.Column("sync_version", sa.BigInteger(), nullable=False),
        sa.Column("archived_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("lift_id", sa.Uuid(), nullable=False),
        sa.Column("template_id", sa.Uuid(), nullable=False),
        sa.Column("assignee_uid", sa.Uuid(), nullable=True),
        sa.Column(
            "job_type",
            sa.Enum(
                "routine",
                "inspection",
                "repair",
                "callout",
                name="jobtype",
                native_enum=False,
                length=20,
            ),
            nullable=False,
        ),
        sa.Column("interval_days", sa.Integer(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["assignee_uid"],
            ["user_account.id"],
            name=op.f("fk_maintenance_plan_assignee_uid"),
        ),
        sa.ForeignKeyConstraint(
            ["firm_id"], ["firm.id"], name=op.f("fk_maintenance_plan_firm_id")
        ),
        sa.ForeignKeyConstraint(
            ["lift_id"], ["lift.id"], name=op.f("fk_maintenance_plan_lift_id")
        ),
        sa.ForeignKeyConstraint(
            ["template_id"],
            ["checklist_template.id"],
            name=op.f("fk_maintenance_plan_template_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_maintenance_plan")),
    )
    op.create_index(
        op.f("ix_maintenance_plan_firm_id_sync_version"),
        "maintenance_plan",
        ["firm_id", "sync_version"],
        unique=False,
    )
    op.create_index(
        op.f("ix_maintenance_plan_lift_id"),
        "maintenance_plan",
        ["lift_id"],
        unique=False,
    )
    op.create_table(
        "support_ticket",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("firm_id", sa.Uuid(), nullable=False),
        sa.Column("author_uid", sa.Uuid(), nullable=False),
        sa.Column("subject", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("body", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("lift_id", sa.Uuid(), nullable=True),
        sa.Column("screenshot_key", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "open",
                "answered",
                "closed",
                name="ticketstatus",
                native_enum=False,
                length=20,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("updated_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_uid"],
            ["user_account.id"],
            name=op.f("fk_support_ticket_author_uid"),
        ),
        sa.ForeignKeyConstraint(
            ["firm_id"], ["firm.id"], name=op.f("fk_support_ticket_firm_id")
        ),
        sa.ForeignKeyConstraint(
            ["lift_id"], ["lift.id"], name=op.f("fk_support_ticket_lift_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_support_ticket")),
    )
    op.create_index(
        op.f("ix_support_ticket_author_uid"),
        "support_ticket",
        ["author_uid"],
        unique=False,
    )
    op.create_index(
        op.f("ix_support_ticket_firm_id_updated_at"),
        "support_ticket",
        ["firm_id", "updated_at"],
        unique=False,
    )
    op.create_table(
        "job",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("firm_id", sa.Uuid(), nullable=False),
        sa.Column("sync_version", sa.BigInteger(), nullable=False),
        sa.Column("archived_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("job_number", sa.Integer(), nullable=False),
        sa.Column("lift_id", sa.Uuid(), nullable=False),
        sa.Column("plan_id", sa.Uuid(), nullable=True),
        sa.Column(
            "type",
            sa.Enum(
                "routine",
                "inspection",
                "repair",
                "callout",
                name="jobtype",
                native_enum=False,
                length=20,
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "open",
                "scheduled",
                "in_progress",
                "signed",
                "closed",
                name="jobstatus",
                native_enum=False,
                length=20,
            ),
            nullable=False,
        ),
        sa.Column("assignee_uid", sa.Uuid(), nullable=True),
        sa.Column("instructions", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("template_id", sa.Uuid(), nullable=False),
        sa.Column("template_version", sa.Integer(), nullable=False),
        sa.Column("scheduled_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("started_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("submitted_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("signed_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("closed_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("labour_minutes", sa.Integer(), nullable=False),
        sa.Column(
            "technician_notes", sqlmodel.sql.sqltypes.AutoString(), nullable=False
        ),
        sa.Column("sheet_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["assignee_uid"], ["user_account.id"], name=op.f("fk_job_assignee_uid")
        ),
        sa.ForeignKeyConstraint(["firm_id"], ["firm.id"], name=op.f("fk_job_firm_id")),
        sa.ForeignKeyConstraint(["lift_id"], ["lift.id"], name=op.f("fk_job_lift_id")),
        sa.ForeignKeyConstraint(
            ["plan_id"], ["maintenance_plan.id"], name=op.f("fk_job_plan_id")
        ),
        sa.ForeignKeyConstraint(
            ["template_id", "template_version"],
            ["template_version.template_id", "template_version.version"],
            name=op.f("fk_job_template_id_template_version"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_job")),
        sa.UniqueConstraint(
            "firm_id", "job_number", name=op.f("uq_job_firm_id_job_number")
        ),
    )
    op.create_index(
        op.f("ix_job_assignee_uid_status_scheduled_at"),
        "job",
        ["assignee_uid", "status", "scheduled_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_job_assignee_uid_sync_version"),
        "job",
        ["assignee_uid", "sync_version"],
        unique=False,
    )
    op.create_index(
        op.f("ix_job_firm_id_scheduled_at_job_number"),
        "job",
        ["firm_id", "scheduled_at", "job_number"],
        unique=False,
    )
    op.create_index(
        op.f("ix_job_firm_id_status_scheduled_at"),
        "job",
        ["firm_id", "status", "scheduled_at"],
        unique=False,
    )
    op.create_index(op.f("ix_job_lift_id"), "job", ["lift_id"], unique=False)
    op.create_index(op.f("ix_job_plan_id"), "job", ["plan_id"], unique=False)
    op.create_table(
        "ticket_message",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("firm_id", sa.Uuid(), nullable=False),
        sa.Column("ticket_id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.Integer(), nullable=False),
        sa.Column("author_uid", sa.Uuid(), nullable=False),
        sa.Column("text", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_uid"],
            ["user_account.id"],
            name=op.f("fk_ticket_message_author_uid"),
        ),
        sa.ForeignKeyConstraint(
            ["firm_id"], ["firm.id"], name=op.f("fk_ticket_message_firm_id")
        ),
        sa.ForeignKeyConstraint(
            ["ticket_id"],
            ["support_ticket.id"],
            name=op.f("fk_ticket_message_ticket_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ticket_message")),
        sa.UniqueConstraint(
            "ticket_id",
            "sequence_number",
            name=op.f("uq_ticket_message_ticket_id_sequence_number"),
        ),
    )
    op.create_table(
        "checklist_result",
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.Column(
            "grade",
            sa.Enum(
                "pass",
                "fail",
                "na",
                "unset",
                name="grade",
                native_enum=False,
                length=20,
            ),
            nullable=False,
        ),
        sa.Column("note", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("author_uid", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_uid"],
            ["user_account.id"],
            name=op.f("fk_checklist_result_author_uid"),
        ),
        sa.ForeignKeyConstraint(
            ["job_id"], ["job.id"], name=op.f("fk_checklist_result_job_id")
        ),
        sa.PrimaryKeyConstraint("job_id", "item_id", name=op.f("pk_checklist_result")),
    )
    op.create_table(
        "job_sheet",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("firm_id", sa.Uuid(), nullable=False),
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.Column("author_uid", sa.Uuid(), nullable=False),
        sa.Column("content", sa.JSON(), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_uid"], ["user_account.id"], name=op.f("fk_job_sheet_author_uid")
        ),
        sa.ForeignKeyConstraint(
            ["firm_id"], ["firm.id"], name=op.f("fk_job_sheet_firm_id")
        ),
        sa.ForeignKeyConstraint(
            ["job_id"], ["job.id"], name=op.f("fk_job_sheet_job_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_job_sheet")),
    )
    op.create_index(op.f("ix_job_sheet_job_id"), "job_sheet", ["job_id"], unique=False)
    op.create_table(
        "job_unassignment",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("firm_id", sa.Uuid(), nullable=False),
        sa.Column("sync_version", sa.BigInteger(), nullable=False),
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.Column("assignee_uid", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["assignee_uid"],
            ["user_account.id"],
            name=op.f("fk_job_unassignment_assignee_uid"),
        ),
        sa.ForeignKeyConstraint(
            ["firm_id"], ["firm.id"], name=op.f("fk_job_unassignment_firm_id")
        ),
        sa.ForeignKeyConstraint(
            ["job_id"], ["job.id"], name=op.f("fk_job_unassignment_job_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_job_unassignment")),
    )
    op.create_index(
        op.f("ix_job_unassignment_assignee_uid_sync_version"),
        "job_unassignment",
        ["assignee_uid", "sync_version"],
        unique=False,
    )
    op.create_table(
        "photo",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("firm_id", sa.Uuid(), nullable=False),
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.Column("item_id", sa.Uuid(), nullable=True),
        sa.Column("author_uid", sa.Uuid(), nullable=False),
        sa.Column("storage_key", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("thumbnail_key", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("width", sa.Integer(), nullable=False),
        sa.Column("height", sa.Integer(), nullable=False),
        sa.Column("taken_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("deleted_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.ForeignKeyConstraint(
            ["author_uid"], ["user_account.id"], name=op.f("fk_photo_author_uid")
        ),
        sa.ForeignKeyConstraint(
            ["firm_id"], ["firm.id"], name=op.f("fk_photo_firm_id")
        ),
        sa.ForeignKeyConstraint(["job_id"], ["job.id"], name=op.f("fk_photo_job_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_photo")),
    )
    op.create_index(op.f("ix_photo_job_id"), "photo", ["job_id"], unique=False)
    op.create_table(
        "sign_request",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("firm_id", sa.Uuid(), nullable=False),
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.Column("sheet_id", sa.Uuid(), nullable=False),
        sa.Column("contact_id", sa.Uuid(), nullable=False),
        sa.Column("recipient_name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column(
            "recipient_email", sqlmodel.sql.sqltypes.AutoString(), nullable=False
        ),
        sa.Column("token_hash", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "pending",
                "approved",
                "declined",
                "expired",
                name="signrequeststate",
                native_enum=False,
                length=20,
            ),
            nullable=False,
        ),
        sa.Column(
            "mail_state",
            sa.Enum(
                "sending",
                "sent",
                "failed",
                name="mailstate",
                native_enum=False,
                length=20,
            ),
            nullable=False,
        ),
        sa.Column("decline_reason", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("is_current", sa.Boolean(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["contact_id"],
            ["manager_contact.id"],
            name=op.f("fk_sign_request_contact_id"),
        ),
        sa.ForeignKeyConstraint(
            ["firm_id"], ["firm.id"], name=op.f("fk_sign_request_firm_id")
        ),
        sa.ForeignKeyConstraint(
            ["job_id"], ["job.id"], name=op.f("fk_sign_request_job_id")
        ),
        sa.ForeignKeyConstraint(
            ["sheet_id"], ["job_sheet.id"], name=op.f("fk_sign_request_sheet_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sign_request")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_sign_request_token_hash")),
    )
    op.create_index(
        op.f("ix_sign_request_job_id"), "sign_request", ["job_id"], unique=False
    )
    op.create_index(
        op.f("ix_sign_request_state"), "sign_request", ["state"], unique=False
    )
    op.create_table(
        "signature",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("firm_id", sa.Uuid(), nullable=False),
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.Column("sheet_id", sa.Uuid(), nullable=False),
        sa.Column("contact_id", sa.Uuid(), nullable=True),
        sa.Column("signer_name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column(
            "method",
            sa.Enum(
                "on_device",
                "link",
                name="signaturemethod",
                native_enum=False,
                length=20,
            ),
            nullable=False,
        ),
        sa.Column("image_key", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("signed_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["contact_id"], ["manager_contact.id"], name=op.f("fk_signature_contact_id")
        ),
        sa.ForeignKeyConstraint(
            ["firm_id"], ["firm.id"], name=op.f("fk_signature_firm_id")
        ),
        sa.ForeignKeyConstraint(
            ["job_id"], ["job.id"], name=op.f("fk_signature_job_id")
        ),
        sa.ForeignKeyConstraint(
            ["sheet_id"], ["job_sheet.id"], name=op.f("fk_signature_sheet_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_signature")),
        sa.UniqueConstraint("job_id", name=op.f("uq_signature_job_id")),
    )


def downgrade() -> None:
    op.drop_table("signature")
    op.drop_index(op.f("ix_sign_request_state"), table_name="sign_request")
    op.drop_index(op.f("ix_sign_request_job_id"), table_name="sign_request")
    op.drop_table("sign_request")
    op.drop_index(op.f("ix_photo_job_id"), table_name="photo")
    op.drop_table("photo")
    op.drop_index(
        op.f("ix_job_unassignment_assignee_uid_sync_version"),
        table_name="job_unassignment",
    )
    op.drop_table("job_unassignment")
    op.drop_index(op.f("ix_job_sheet_job_id"), table_name="job_sheet")
    op.drop_table("job_sheet")
    op.drop_table("checklist_result")
    op.drop_table("ticket_message")
    op.drop_index(op.f("ix_job_plan_id"), table_name="job")
    op.drop_index(op.f("ix_job_lift_id"), table_name="job")
    op.drop_index(op.f("ix_job_firm_id_status_scheduled_at"), table_name="job")
    op.drop_index(op.f("ix_job_firm_id_scheduled_at_job_number"), table_name="job")
    op.drop_index(op.f("ix_job_assignee_uid_sync_version"), table_name="job")
    op.drop_index(op.f("ix_job_assignee_uid_status_scheduled_at"), table_name="job")
    op.drop_table("job")
    op.drop_index(
        op.f("ix_support_ticket_firm_id_updated_at"), table_name="support_ticket"
    )
    op.drop_index(op.f("ix_support_ticket_author_uid"), table_name="support_ticket")
    op.drop_table("support_ticket")
    op.drop_index(op.f("ix_maintenance_plan_lift_id"), table_name="maintenance_plan")
    op.drop_index(
        op.f("ix_maintenance_plan_firm_id_sync_version"), table_name="maintenance_plan"
    )
    op.drop_table("maintenance_plan")
    op.drop_index(op.f("ix_user_session_user_id"), table_name="user_session")
    op.drop_table("user_session")
    op.drop_index(
        op.f("ix_template_version_firm_id_sync_version"), table_name="template_version"
    )
    op.drop_table("template_version")
    op.drop_index(op.f("ix_password_reset_user_id"), table_name="password_reset")
    op.drop_table("password_reset")
    op.drop_index(
        op.f("ix_manager_contact_firm_id_sync_version"), table_name="manager_contact"
    )
    op.drop_index(op.f("ix_manager_contact_building_id"), table_name="manager_contact")
    op.drop_table("manager_contact")
    op.drop_index(op.f("ix_lift_firm_id_sync_version"), table_name="lift")
    op.drop_index(op.f("ix_lift_building_id"), table_name="lift")
    op.drop_table("lift")
    op.drop_table("cancelled_upload")
    op.drop_index(op.f("ix_user_account_firm_id"), table_name="user_account")
    op.drop_table("user_account")
    op.drop_index(op.f("ix_invitation_firm_id"), table_name="invitation")
    op.drop_table("invitation")
    op.drop_index(
        op.f("ix_checklist_template_firm_id"), table_name="checklist_template"
    )
    op.drop_table("checklist_template")
    op.drop_index(op.f("ix_building_firm_id_sync_version"), table_name="building")
    op.drop_index(op.f("ix_building_firm_id_name_id"), table_name="building")
    op.drop_table("building")
    op.drop_table("rate_limit_window")
    op.drop_table("firm")
