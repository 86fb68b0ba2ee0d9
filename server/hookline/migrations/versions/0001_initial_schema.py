"""Create the initial schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "agent_change_sequences",
        sa.Column(
            "agent_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column("value", mysql.BIGINT(), nullable=False),
        sa.PrimaryKeyConstraint("agent_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
    op.create_table(
        "archive_search_terms",
        sa.Column(
            "company_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column(
            "term", sa.String(length=12, collation="utf8mb4_bin"), nullable=False
        ),
        sa.Column(
            "assignment_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("company_id", "term", "assignment_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
    op.create_table(
        "change_counters",
        sa.Column(
            "company_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column("value", mysql.BIGINT(), nullable=False),
        sa.Column("company_wide_value", mysql.BIGINT(), nullable=False),
        sa.PrimaryKeyConstraint("company_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
    op.create_table(
        "companies",
        sa.Column(
            "id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column("name", sa.String(length=120), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("office_phone", sa.String(length=32), nullable=True),
        sa.Column("address", sa.String(length=255), nullable=False),
        sa.Column("licence_number", sa.String(length=64), nullable=False),
        sa.Column("time_zone", sa.String(length=64), nullable=False),
        sa.Column("storage_lots", sa.JSON(), nullable=False),
        sa.Column("police_deadline_minutes", sa.Integer(), nullable=False),
        sa.Column("report_footer_text", sa.Text(), nullable=False),
        sa.Column("change_sequence", mysql.BIGINT(), nullable=False),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
    op.create_table(
        "unknown_usernames",
        sa.Column("username_hash", sa.String(length=64), nullable=False),
        sa.Column("failed_logins", sa.Integer(), nullable=False),
        sa.Column("last_failed_login_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("locked_until", mysql.DATETIME(fsp=6), nullable=True),
        sa.PrimaryKeyConstraint("username_hash"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
    op.create_table(
        "import_mappings",
        sa.Column(
            "company_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column("client_name", sa.String(length=120), nullable=False),
        sa.Column("header_digest", sa.String(length=64), nullable=False),
        sa.Column("fields_by_column_key", sa.JSON(), nullable=False),
        sa.Column(
            "default_asset_type",
            sa.Enum(
                "car",
                "truck",
                "motorcycle",
                "boat",
                "equipment",
                "other",
                native_enum=False,
            ),
            nullable=True,
        ),
        sa.Column("updated_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_import_mappings_company_id")
        ),
        sa.PrimaryKeyConstraint("company_id", "client_name"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
    op.create_index(
        op.f("ix_import_mappings_company_id_header_digest"),
        "import_mappings",
        ["company_id", "header_digest"],
        unique=False,
    )
    op.create_table(
        "users",
        sa.Column(
            "id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column(
            "company_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column("username", sa.String(length=64), nullable=False),
        sa.Column("display_name", sa.String(length=120), nullable=False),
        sa.Column("email", sa.String(length=254), nullable=False),
        sa.Column("phone", sa.String(length=32), nullable=False),
        sa.Column(
            "role", sa.Enum("agent", "manager", native_enum=False), nullable=False
        ),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("password_hash", sa.String(length=255), nullable=False),
        sa.Column("change_sequence", mysql.BIGINT(), nullable=False),
        sa.Column("failed_logins", sa.Integer(), nullable=False),
        sa.Column("last_failed_login_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("locked_until", mysql.DATETIME(fsp=6), nullable=True),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_users_company_id")
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("company_id", "id", name=op.f("uq_users_company_id_id")),
        sa.UniqueConstraint(
            "email", "company_id", name=op.f("uq_users_email_company_id")
        ),
        sa.UniqueConstraint(
            "phone", "company_id", name=op.f("uq_users_phone_company_id")
        ),
        sa.UniqueConstraint("username", name=op.f("uq_users_username")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
    op.create_index(
        op.f("ix_users_company_id_change_sequence"),
        "users",
        ["company_id", "change_sequence"],
        unique=False,
    )
    op.create_table(
        "applied_operations",
        sa.Column(
            "user_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column(
            "id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column(
            "company_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column(
            "result",
            sa.Enum("ok", "conflict", "rejected", native_enum=False),
            nullable=False,
        ),
        sa.Column("error", sa.JSON(none_as_null=True), nullable=True),
        sa.Column("applied_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id", "user_id"],
            ["users.company_id", "users.id"],
            name=op.f("fk_applied_operations_company_id_user_id"),
        ),
        sa.PrimaryKeyConstraint("user_id", "id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
    op.create_table(
        "assignments",
        sa.Column(
            "id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column(
            "company_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column("case_number", sa.String(length=64), nullable=False),
        sa.Column(
            "reserved_case_number",
            sa.String(length=64),
            sa.Computed("if(deleted_at is null, case_number, NULL)", persisted=True),
            nullable=True,
        ),
        sa.Column("client_name", sa.String(length=120), nullable=False),
        sa.Column("debtor_name", sa.String(length=120), nullable=False),
        sa.Column("address", sa.String(length=255), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("zip_lat", sa.Double(), nullable=True),
        sa.Column("zip_lng", sa.Double(), nullable=True),
        sa.Column(
            "asset_type",
            sa.Enum(
                "car",
                "truck",
                "motorcycle",
                "boat",
                "equipment",
                "other",
                native_enum=False,
            ),
            nullable=False,
        ),
        sa.Column("make", sa.String(length=64), nullable=False),
        sa.Column("model", sa.String(length=64), nullable=False),
        sa.Column("year", sa.Integer(), nullable=True),
        sa.Column("vin", sa.String(length=17), nullable=True),
        sa.Column("serial_number", sa.String(length=64), nullable=True),
        sa.Column("plate", sa.String(length=16), nullable=True),
        sa.Column("colour", sa.String(length=64), nullable=True),
        sa.Column("notes", sa.Text(), nullable=False),
        sa.Column(
            "agent_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=True,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "Open", "Located", "Recovered", "OnHold", "Closed", native_enum=False
            ),
            nullable=False,
        ),
        sa.Column(
            "close_reason",
            sa.Enum(
                "cancelled_by_client",
                "paid",
                "bankruptcy",
                "not_found",
                "other",
                native_enum=False,
            ),
            nullable=True,
        ),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("updated_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column(
            "updated_by",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column("closed_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("deleted_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("change_sequence", mysql.BIGINT(), nullable=False),
        sa.Column("child_count", sa.Integer(), nullable=False),
        sa.Column(
            "search_text",
            sa.String(length=300, collation="utf8mb4_bin"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "agent_id"],
            ["users.company_id", "users.id"],
            name=op.f("fk_assignments_company_id_agent_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "updated_by"],
            ["users.company_id", "users.id"],
            name=op.f("fk_assignments_company_id_updated_by"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_assignments_company_id")
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint(
            "company_id", "id", name=op.f("uq_assignments_company_id_id")
        ),
        sa.UniqueConstraint(
            "company_id",
            "reserved_case_number",
            name=op.f("uq_assignments_company_id_reserved_case_number"),
        ),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
    op.create_index(
        "ix_assignments_archive",
        "assignments",
        [
            "company_id",
            "closed_at",
            "id",
            "agent_id",
            "deleted_at",
            "client_name",
            "search_text",
        ],
        unique=False,
    )
    op.create_index(
        op.f("ix_assignments_company_id_agent_id_change_sequence_closed_at"),
        "assignments",
        ["company_id", "agent_id", "change_sequence", "closed_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_assignments_company_id_agent_id_closed_at_id"),
        "assignments",
        ["company_id", "agent_id", "closed_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_assignments_company_id_change_sequence_closed_at"),
        "assignments",
        ["company_id", "change_sequence", "closed_at"],
        unique=False,
    )
    op.create_table(
        "imports",
        sa.Column(
            "id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column(
            "company_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column(
            "created_by",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("sheets", sa.JSON(), nullable=False),
        sa.Column("headerless_sheet_names", sa.JSON(), nullable=False),
        sa.Column("preview_request", sa.JSON(none_as_null=True), nullable=True),
        sa.Column("is_confirmed", sa.Boolean(), nullable=False),
        sa.Column(
            "agent_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=True,
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "created_by"],
            ["users.company_id", "users.id"],
            name=op.f("fk_imports_company_id_created_by"),
        ),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
    op.create_index(
        op.f("ix_imports_expires_at"), "imports", ["expires_at"], unique=False
    )
    op.create_table(
        "invitations",
        sa.Column(
            "id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column(
            "company_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column("display_name", sa.String(length=120), nullable=False),
        sa.Column("email", sa.String(length=254), nullable=False),
        sa.Column("phone", sa.String(length=32), nullable=False),
        sa.Column(
            "role", sa.Enum("agent", "manager", native_enum=False), nullable=False
        ),
        sa.Column("code_hash", sa.String(length=64), nullable=False),
        sa.Column(
            "sent_by",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column("sent_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id", "sent_by"],
            ["users.company_id", "users.id"],
            name=op.f("fk_invitations_company_id_sent_by"),
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("code_hash", name=op.f("uq_invitations_code_hash")),
        sa.UniqueConstraint(
            "company_id", "email", name=op.f("uq_invitations_company_id_email")
        ),
        sa.UniqueConstraint(
            "company_id", "phone", name=op.f("uq_invitations_company_id_phone")
        ),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
    op.create_table(
        "password_reset_codes",
        sa.Column(
            "id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column(
            "company_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column(
            "user_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column("code_hash", sa.String(length=64), nullable=False),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id", "user_id"],
            ["users.company_id", "users.id"],
            name=op.f("fk_password_reset_codes_company_id_user_id"),
        ),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
    op.create_table(
        "run_lists",
        sa.Column(
            "id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column(
            "company_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column(
            "agent_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column("name", sa.String(length=120), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("updated_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("change_sequence", mysql.BIGINT(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id", "agent_id"],
            ["users.company_id", "users.id"],
            name=op.f("fk_run_lists_company_id_agent_id"),
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint(
            "company_id", "id", name=op.f("uq_run_lists_company_id_id")
        ),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
    op.create_index(
        op.f("ix_run_lists_company_id_agent_id_change_sequence"),
        "run_lists",
        ["company_id", "agent_id", "change_sequence"],
        unique=False,
    )
    op.create_index(
        op.f("ix_run_lists_company_id_change_sequence"),
        "run_lists",
        ["company_id", "change_sequence"],
        unique=False,
    )
    op.create_table(
        "tombstones",
        sa.Column(
            "company_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column(
            "change_sequence", mysql.BIGINT(), autoincrement=False, nullable=False
        ),
        sa.Column(
            "table",
            sa.Enum("assignments", "run_lists", "hold_alerts", native_enum=False),
            nullable=False,
        ),
        sa.Column(
            "record_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column(
            "agent_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=True,
        ),
        sa.Column("is_deletion", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id", "agent_id"],
            ["users.company_id", "users.id"],
            name=op.f("fk_tombstones_company_id_agent_id"),
        ),
        sa.PrimaryKeyConstraint("company_id", "change_sequence"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
    op.create_table(
        "user_sessions",
        sa.Column(
            "id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column(
            "company_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column(
            "user_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("last_seen_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("revoked_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.ForeignKeyConstraint(
            ["company_id", "user_id"],
            ["users.company_id", "users.id"],
            name=op.f("fk_user_sessions_company_id_user_id"),
        ),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
    op.create_table(
        "assignment_confirmations",
        sa.Column(
            "id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column(
            "company_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column(
            "assignment_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column(
            "created_by",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column(
            "method", sa.Enum("server", "phone", native_enum=False), nullable=False
        ),
        sa.Column(
            "result",
            sa.Enum(
                "active",
                "on_hold",
                "closed",
                "recovered",
                "reassigned",
                native_enum=False,
            ),
            nullable=False,
        ),
        sa.Column("confirmed_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("contact_name", sa.String(length=120), nullable=False),
        sa.Column("voided_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("received_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id", "assignment_id"],
            ["assignments.company_id", "assignments.id"],
            name=op.f("fk_assignment_confirmations_company_id_assignment_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "created_by"],
            ["users.company_id", "users.id"],
            name=op.f("fk_assignment_confirmations_company_id_created_by"),
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint(
            "company_id", "id", name=op.f("uq_assignment_confirmations_company_id_id")
        ),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
    op.create_table(
        "assignment_revisions",
        sa.Column(
            "assignment_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column("version", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column(
            "company_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column("device_id", sa.String(length=64), nullable=True),
        sa.Column(
            "created_by",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column(
            "agent_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=True,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "Open", "Located", "Recovered", "OnHold", "Closed", native_enum=False
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "assignment_id"],
            ["assignments.company_id", "assignments.id"],
            name=op.f("fk_assignment_revisions_company_id_assignment_id"),
        ),
        sa.PrimaryKeyConstraint("assignment_id", "version"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
    op.create_table(
        "condition_reports",
        sa.Column(
            "id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column(
            "company_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column(
            "assignment_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column(
            "created_by",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column("odometer", sa.Integer(), nullable=True),
        sa.Column("fuel_pct", sa.Integer(), nullable=True),
        sa.Column("keys_present", sa.Boolean(), nullable=True),
        sa.Column("personal_property", sa.Boolean(), nullable=True),
        sa.Column("property_list", sa.Text(), nullable=False),
        sa.Column("notes", sa.Text(), nullable=False),
        sa.Column(
            "state", sa.Enum("draft", "submitted", native_enum=False), nullable=False
        ),
        sa.Column("submitted_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("signature_ids", sa.JSON(), nullable=False),
        sa.Column("received_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id", "assignment_id"],
            ["assignments.company_id", "assignments.id"],
            name=op.f("fk_condition_reports_company_id_assignment_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "created_by"],
            ["users.company_id", "users.id"],
            name=op.f("fk_condition_reports_company_id_created_by"),
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint(
            "company_id", "id", name=op.f("uq_condition_reports_company_id_id")
        ),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
    op.create_table(
        "hold_alerts",
        sa.Column(
            "id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column(
            "company_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column(
            "agent_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column(
            "assignment_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column(
            "reason",
            sa.Enum("on_hold", "closed", "deleted", "reassigned", native_enum=False),
            nullable=False,
        ),
        sa.Column("case_number", sa.String(length=64), nullable=False),
        sa.Column("asset_summary", sa.String(length=255), nullable=False),
        sa.Column("plate", sa.String(length=16), nullable=True),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("updated_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("acknowledged_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("sms_attempted_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("sms_sent_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("change_sequence", mysql.BIGINT(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id", "agent_id"],
            ["users.company_id", "users.id"],
            name=op.f("fk_hold_alerts_company_id_agent_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "assignment_id"],
            ["assignments.company_id", "assignments.id"],
            name=op.f("fk_hold_alerts_company_id_assignment_id"),
        ),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
    op.create_index(
        op.f("ix_hold_alerts_company_id_agent_id_change_sequence"),
        "hold_alerts",
        ["company_id", "agent_id", "change_sequence"],
        unique=False,
    )
    op.create_index(
        op.f("ix_hold_alerts_company_id_change_sequence"),
        "hold_alerts",
        ["company_id", "change_sequence"],
        unique=False,
    )
    op.create_index(
        op.f("ix_hold_alerts_created_at"), "hold_alerts", ["created_at"], unique=False
    )
    op.create_table(
        "import_preview_rows",
        sa.Column(
            "import_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column(
            "outcome",
            sa.Enum(
                "new", "imported", "duplicate", "invalid", "skipped", native_enum=False
            ),
            nullable=False,
        ),
        sa.Column("case_number", sa.String(length=64), nullable=True),
        sa.Column("source_case_number", sa.String(length=64), nullable=True),
        sa.Column("field_values", sa.JSON(), nullable=False),
        sa.Column("issues", sa.JSON(), nullable=False),
        sa.Column(
            "sheet_row_number", sa.Integer(), autoincrement=False, nullable=False
        ),
        sa.ForeignKeyConstraint(
            ["import_id"],
            ["imports.id"],
            name=op.f("fk_import_preview_rows_import_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("import_id", "sheet_row_number"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
    op.create_index(
        op.f("ix_import_preview_rows_import_id_outcome_sheet_row_number"),
        "import_preview_rows",
        ["import_id", "outcome", "sheet_row_number"],
        unique=False,
    )
    op.create_table(
        "import_source_rows",
        sa.Column(
            "import_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column("sheet_index", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("cells", sa.JSON(), nullable=False),
        sa.Column("is_hidden", sa.Boolean(), nullable=False),
        sa.Column(
            "sheet_row_number", sa.Integer(), autoincrement=False, nullable=False
        ),
        sa.ForeignKeyConstraint(
            ["import_id"],
            ["imports.id"],
            name=op.f("fk_import_source_rows_import_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("import_id", "sheet_index", "sheet_row_number"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
    op.create_table(
        "police_notifications",
        sa.Column(
            "id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column(
            "company_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column(
            "assignment_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column(
            "created_by",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column("agency", sa.String(length=120), nullable=False),
        sa.Column("officer", sa.String(length=120), nullable=False),
        sa.Column("reference", sa.String(length=120), nullable=False),
        sa.Column("notified_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("received_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id", "assignment_id"],
            ["assignments.company_id", "assignments.id"],
            name=op.f("fk_police_notifications_company_id_assignment_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "created_by"],
            ["users.company_id", "users.id"],
            name=op.f("fk_police_notifications_company_id_created_by"),
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint(
            "company_id", "id", name=op.f("uq_police_notifications_company_id_id")
        ),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
    op.create_table(
        "run_stops",
        sa.Column(
            "run_list_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column(
            "assignment_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column(
            "id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column(
            "company_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("done", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id", "assignment_id"],
            ["assignments.company_id", "assignments.id"],
            name=op.f("fk_run_stops_company_id_assignment_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "run_list_id"],
            ["run_lists.company_id", "run_lists.id"],
            name=op.f("fk_run_stops_company_id_run_list_id"),
        ),
        sa.PrimaryKeyConstraint("run_list_id", "assignment_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
    op.create_table(
        "status_events",
        sa.Column(
            "id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column(
            "company_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column(
            "assignment_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column(
            "from_status",
            sa.Enum(
                "Open", "Located", "Recovered", "OnHold", "Closed", native_enum=False
            ),
            nullable=False,
        ),
        sa.Column(
            "to_status",
            sa.Enum(
                "Open", "Located", "Recovered", "OnHold", "Closed", native_enum=False
            ),
            nullable=False,
        ),
        sa.Column("at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column(
            "by",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column("note", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id", "assignment_id"],
            ["assignments.company_id", "assignments.id"],
            name=op.f("fk_status_events_company_id_assignment_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "by"],
            ["users.company_id", "users.id"],
            name=op.f("fk_status_events_company_id_by"),
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint(
            "company_id", "id", name=op.f("uq_status_events_company_id_id")
        ),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
    op.create_table(
        "timeline_notes",
        sa.Column(
            "id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column(
            "company_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column(
            "assignment_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column(
            "kind",
            sa.Enum(
                "conflict",
                "field_edit",
                "reassignment",
                "deleted_attempt",
                "rejected_recovery",
                "former_agent_operation",
                "restored_assignment",
                "late_tow_event",
                native_enum=False,
            ),
            nullable=False,
        ),
        sa.Column("source_table", sa.String(length=64), nullable=False),
        sa.Column(
            "source_record_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column("entries", sa.JSON(), nullable=False),
        sa.Column("at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column(
            "by",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column("is_flagged", sa.Boolean(), nullable=False),
        sa.Column("resolved_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column(
            "resolved_by",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=True,
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "assignment_id"],
            ["assignments.company_id", "assignments.id"],
            name=op.f("fk_timeline_notes_company_id_assignment_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "by"],
            ["users.company_id", "users.id"],
            name=op.f("fk_timeline_notes_company_id_by"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "resolved_by"],
            ["users.company_id", "users.id"],
            name=op.f("fk_timeline_notes_company_id_resolved_by"),
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint(
            "company_id", "id", name=op.f("uq_timeline_notes_company_id_id")
        ),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
    op.create_index(
        "ix_timeline_notes_flags",
        "timeline_notes",
        ["company_id", "is_flagged", "resolved_at", "assignment_id"],
        unique=False,
    )
    op.create_table(
        "vin_verifications",
        sa.Column(
            "id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column(
            "company_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column(
            "assignment_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column(
            "created_by",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column(
            "method", sa.Enum("scanned", "typed", native_enum=False), nullable=False
        ),
        sa.Column("observed_vin", sa.String(length=17), nullable=False),
        sa.Column("expected_vin", sa.String(length=17), nullable=False),
        sa.Column("is_match", sa.Boolean(), nullable=False),
        sa.Column("at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("received_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id", "assignment_id"],
            ["assignments.company_id", "assignments.id"],
            name=op.f("fk_vin_verifications_company_id_assignment_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "created_by"],
            ["users.company_id", "users.id"],
            name=op.f("fk_vin_verifications_company_id_created_by"),
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint(
            "company_id", "id", name=op.f("uq_vin_verifications_company_id_id")
        ),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
    op.create_table(
        "photos",
        sa.Column(
            "id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column(
            "company_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column(
            "assignment_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column(
            "created_by",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column(
            "report_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=True,
        ),
        sa.Column("caption", sa.String(length=200), nullable=False),
        sa.Column(
            "photo_type",
            sa.Enum("asset", "signature", native_enum=False),
            nullable=False,
        ),
        sa.Column(
            "capture_source",
            sa.Enum("camera", "gallery", native_enum=False),
            nullable=False,
        ),
        sa.Column("taken_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column(
            "upload_state",
            sa.Enum("queued", "uploading", "done", "failed", native_enum=False),
            nullable=False,
        ),
        sa.Column("remote_id", sa.String(length=64), nullable=True),
        sa.Column("sha256", sa.String(length=64), nullable=True),
        sa.Column("received_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id", "assignment_id"],
            ["assignments.company_id", "assignments.id"],
            name=op.f("fk_photos_company_id_assignment_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "created_by"],
            ["users.company_id", "users.id"],
            name=op.f("fk_photos_company_id_created_by"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "report_id"],
            ["condition_reports.company_id", "condition_reports.id"],
            name=op.f("fk_photos_company_id_report_id"),
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("company_id", "id", name=op.f("uq_photos_company_id_id")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
    op.create_table(
        "tow_events",
        sa.Column(
            "id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column(
            "company_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column(
            "assignment_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column(
            "created_by",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column(
            "event_type",
            sa.Enum("hooked", "released", native_enum=False),
            nullable=False,
        ),
        sa.Column("at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("location_text", sa.String(length=255), nullable=False),
        sa.Column(
            "confirmation_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=True,
        ),
        sa.Column("release_reason", sa.Text(), nullable=False),
        sa.Column("received_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id", "assignment_id"],
            ["assignments.company_id", "assignments.id"],
            name=op.f("fk_tow_events_company_id_assignment_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "confirmation_id"],
            ["assignment_confirmations.company_id", "assignment_confirmations.id"],
            name=op.f("fk_tow_events_company_id_confirmation_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "created_by"],
            ["users.company_id", "users.id"],
            name=op.f("fk_tow_events_company_id_created_by"),
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint(
            "company_id", "id", name=op.f("uq_tow_events_company_id_id")
        ),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
    op.create_table(
        "attempts",
        sa.Column(
            "id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column(
            "company_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column(
            "assignment_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column(
            "agent_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column(
            "result",
            sa.Enum(
                "no_contact",
                "asset_not_present",
                "asset_located",
                "refused",
                "other",
                native_enum=False,
            ),
            nullable=False,
        ),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("location_text", sa.String(length=255), nullable=False),
        sa.Column(
            "photo_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=True,
        ),
        sa.Column("received_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id", "agent_id"],
            ["users.company_id", "users.id"],
            name=op.f("fk_attempts_company_id_agent_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "assignment_id"],
            ["assignments.company_id", "assignments.id"],
            name=op.f("fk_attempts_company_id_assignment_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "photo_id"],
            ["photos.company_id", "photos.id"],
            name=op.f("fk_attempts_company_id_photo_id"),
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("company_id", "id", name=op.f("uq_attempts_company_id_id")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
    op.create_table(
        "damage_items",
        sa.Column(
            "report_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column(
            "id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column(
            "company_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("area", sa.String(length=120), nullable=False),
        sa.Column(
            "severity",
            sa.Enum("minor", "moderate", "severe", native_enum=False),
            nullable=False,
        ),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column(
            "photo_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=True,
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "photo_id"],
            ["photos.company_id", "photos.id"],
            name=op.f("fk_damage_items_company_id_photo_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "report_id"],
            ["condition_reports.company_id", "condition_reports.id"],
            name=op.f("fk_damage_items_company_id_report_id"),
        ),
        sa.PrimaryKeyConstraint("report_id", "id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
    op.create_table(
        "signatures",
        sa.Column(
            "id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column(
            "company_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column(
            "assignment_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column(
            "created_by",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column("signer_name", sa.String(length=120), nullable=False),
        sa.Column(
            "signer_role",
            sa.Enum("agent", "debtor", "tow_driver", "storage_lot", native_enum=False),
            nullable=False,
        ),
        sa.Column(
            "image_photo_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column("signed_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("received_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id", "assignment_id"],
            ["assignments.company_id", "assignments.id"],
            name=op.f("fk_signatures_company_id_assignment_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "created_by"],
            ["users.company_id", "users.id"],
            name=op.f("fk_signatures_company_id_created_by"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "image_photo_id"],
            ["photos.company_id", "photos.id"],
            name=op.f("fk_signatures_company_id_image_photo_id"),
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint(
            "company_id", "id", name=op.f("uq_signatures_company_id_id")
        ),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
    op.create_table(
        "recoveries",
        sa.Column(
            "id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column(
            "company_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column(
            "assignment_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column(
            "created_by",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column("recovered_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("location_text", sa.String(length=255), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("storage_destination", sa.String(length=255), nullable=False),
        sa.Column("tow_reference", sa.String(length=120), nullable=False),
        sa.Column(
            "report_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column(
            "agent_signature_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column("received_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id", "agent_signature_id"],
            ["signatures.company_id", "signatures.id"],
            name=op.f("fk_recoveries_company_id_agent_signature_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "assignment_id"],
            ["assignments.company_id", "assignments.id"],
            name=op.f("fk_recoveries_company_id_assignment_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "created_by"],
            ["users.company_id", "users.id"],
            name=op.f("fk_recoveries_company_id_created_by"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "report_id"],
            ["condition_reports.company_id", "condition_reports.id"],
            name=op.f("fk_recoveries_company_id_report_id"),
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("assignment_id", name=op.f("uq_recoveries_assignment_id")),
        sa.UniqueConstraint(
            "company_id", "id", name=op.f("uq_recoveries_company_id_id")
        ),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )


def downgrade() -> None:
    op.drop_table("recoveries")
    op.drop_table("signatures")
    op.drop_table("damage_items")
    op.drop_table("attempts")
    op.drop_table("tow_events")
    op.drop_table("photos")
    op.drop_table("vin_verifications")
    op.drop_table("timeline_notes")
    op.drop_table("status_events")
    op.drop_table("run_stops")
    op.drop_table("police_notifications")
    op.drop_table("import_source_rows")
    op.drop_table("import_preview_rows")
    op.drop_table("hold_alerts")
    op.drop_table("condition_reports")
    op.drop_table("assignment_revisions")
    op.drop_table("assignment_confirmations")
    op.drop_table("user_sessions")
    op.drop_table("tombstones")
    op.drop_table("run_lists")
    op.drop_table("password_reset_codes")
    op.drop_table("invitations")
    op.drop_table("imports")
    op.drop_table("assignments")
    op.drop_table("applied_operations")
    op.drop_table("users")
    op.drop_table("import_mappings")
    op.drop_table("unknown_usernames")
    op.drop_table("companies")
    op.drop_table("change_counters")
    op.drop_table("archive_search_terms")
    op.drop_table("agent_change_sequences")
