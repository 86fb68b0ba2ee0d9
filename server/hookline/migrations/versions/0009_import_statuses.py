"""Store the statuses and changes of imports. Uploads need a new preview."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0009"
down_revision = "0008"

UUID_TYPE = mysql.CHAR(36, charset="ascii", collation="ascii_bin")
TIMESTAMP_TYPE = mysql.DATETIME(fsp=6)


def upgrade() -> None:
    for name in ("client_confirmed_active_at", "client_confirmed_hold_at"):
        op.add_column("assignments", sa.Column(name, TIMESTAMP_TYPE))
    alter_staging_tables()
    create_changes_table()
    create_answers_table()


def alter_staging_tables() -> None:
    op.execute("DELETE FROM import_preview_rows")
    op.execute("UPDATE imports SET preview_request = NULL, is_confirmed = FALSE")
    op.drop_column("import_preview_rows", "source_case_number")
    op.add_column("imports", sa.Column("uploaded_at", TIMESTAMP_TYPE))
    op.execute("UPDATE imports SET uploaded_at = expires_at - INTERVAL 12 HOUR")
    op.alter_column(
        "imports", "uploaded_at", existing_type=TIMESTAMP_TYPE, nullable=False
    )
    for table, name in [
        ("imports", "statuses"),
        ("imports", "active_assignment_ids"),
        ("imports", "stopped_assignment_ids"),
        ("import_source_rows", "struck_columns"),
        ("import_preview_rows", "statuses"),
    ]:
        op.add_column(table, sa.Column(name, sa.JSON()))
        op.execute(f"UPDATE {table} SET {name} = '[]'")
        op.alter_column(table, name, existing_type=sa.JSON(), nullable=False)
    for name in ("is_active", "has_changes"):
        op.add_column(
            "import_preview_rows", sa.Column(name, sa.Boolean(), nullable=False)
        )


def create_changes_table() -> None:
    kinds = [
        "stop",
        "missing",
        "details",
        "vehicle",
        "release",
        "reopening",
        "second_address",
    ]
    blockers = [
        "changed_since_upload",
        "recovered_since_upload",
        "restricted",
        "history_full",
        "unsupported",
    ]
    op.create_table(
        "import_changes",
        sa.Column(
            "import_id",
            UUID_TYPE,
            sa.ForeignKey("imports.id", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column("number", sa.Integer(), primary_key=True, autoincrement=False),
        sa.Column("kind", sa.Enum(*kinds, native_enum=False), nullable=False),
        sa.Column("sheet_row_number", sa.Integer()),
        sa.Column("assignment_id", UUID_TYPE),
        sa.Column("case_number", sa.String(64), nullable=False),
        sa.Column("debtor_name", sa.String(120), nullable=False),
        sa.Column("statuses", sa.JSON(), nullable=False),
        sa.Column("edits", sa.JSON(), nullable=False),
        sa.Column("blocker", sa.Enum(*blockers, native_enum=False)),
        sa.Column("is_selected", sa.Boolean(), nullable=False),
        sa.Column("is_applied", sa.Boolean(), nullable=False),
        sa.Index(None, "import_id", "assignment_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )


def create_answers_table() -> None:
    answers = [
        *("active", "skip", "hold", "close_other", "close_cancelled", "close_paid"),
        *("other_legal", "tribal_land", "military_service", "bankruptcy"),
    ]
    op.create_table(
        "import_status_answers",
        sa.Column("company_id", UUID_TYPE, primary_key=True),
        sa.Column("client_id", UUID_TYPE, primary_key=True),
        sa.Column("mark_digest", sa.String(64), primary_key=True),
        sa.Column("answer", sa.Enum(*answers, native_enum=False), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id", "client_id"], ["clients.company_id", "clients.id"]
        ),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
