"""Store clients' updates, their e-mails, and which of them each client gets."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0021"
down_revision = "0020"

UUID_TYPE = mysql.CHAR(36, charset="ascii", collation="ascii_bin")
TIMESTAMP_TYPE = mysql.DATETIME(fsp=6)
KIND_TYPE = sa.Enum("updates", "hook", "release", "recovery_report", native_enum=False)
STATUS_TYPE = sa.Enum(
    "waiting",
    "queued",
    "sending",
    "accepted",
    "failed",
    "unknown",
    "canceled",
    native_enum=False,
)
REASON_TYPE = sa.Enum(
    "flagged",
    "photos_missing",
    "no_address",
    "rejected",
    "unreachable",
    "report_too_large",
    "render_failed",
    "interrupted",
    "restored",
    "outdated",
    "dismissed",
    native_enum=False,
)


def upgrade() -> None:
    op.add_column("clients", sa.Column("update_interval_days", sa.Integer()))
    op.add_column("clients", sa.Column("hook_emails_enabled_at", TIMESTAMP_TYPE))
    op.add_column("clients", sa.Column("report_emails_enabled_at", TIMESTAMP_TYPE))
    create_emails_table()
    create_updates_table()


def create_foreign_key(column: str, table: str) -> sa.ForeignKeyConstraint:
    return sa.ForeignKeyConstraint(
        ["company_id", column], [f"{table}.company_id", f"{table}.id"]
    )


def create_emails_table() -> None:
    op.create_table(
        "client_emails",
        sa.Column("id", UUID_TYPE, primary_key=True),
        sa.Column("company_id", UUID_TYPE, nullable=False),
        sa.Column("client_id", UUID_TYPE, nullable=False),
        sa.Column("kind", KIND_TYPE, nullable=False),
        sa.Column("assignment_id", UUID_TYPE),
        sa.Column("source_id", UUID_TYPE),
        sa.Column("update_count", sa.Integer(), nullable=False),
        sa.Column("recipient", sa.String(254)),
        sa.Column("status", STATUS_TYPE, nullable=False),
        sa.Column("reason", REASON_TYPE),
        sa.Column("smtp_reply", sa.String(300), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("approved_by", UUID_TYPE),
        sa.Column("created_at", TIMESTAMP_TYPE, nullable=False),
        sa.Column("status_changed_at", TIMESTAMP_TYPE, nullable=False),
        sa.Column("enqueue_at", TIMESTAMP_TYPE, nullable=False),
        sa.UniqueConstraint("company_id", "id"),
        sa.UniqueConstraint("source_id", "kind"),
        sa.Index(None, "status", "company_id"),
        sa.Index(None, "company_id", "created_at"),
        create_foreign_key("client_id", "clients"),
        create_foreign_key("assignment_id", "assignments"),
        create_foreign_key("approved_by", "users"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )


def create_updates_table() -> None:
    is_open = sa.Computed(
        "if(sent_at is null and canceled_at is null, 1, NULL)", persisted=True
    )
    op.create_table(
        "client_updates",
        sa.Column("id", UUID_TYPE, primary_key=True),
        sa.Column("company_id", UUID_TYPE, nullable=False),
        sa.Column("assignment_id", UUID_TYPE, nullable=False),
        sa.Column("client_id", UUID_TYPE, nullable=False),
        sa.Column("due_at", TIMESTAMP_TYPE, nullable=False),
        sa.Column("period_start", TIMESTAMP_TYPE),
        sa.Column("text", sa.Text()),
        sa.Column("source_digest", sa.String(16)),
        sa.Column("email_id", UUID_TYPE),
        sa.Column("approved_at", TIMESTAMP_TYPE),
        sa.Column("sent_at", TIMESTAMP_TYPE),
        sa.Column("canceled_at", TIMESTAMP_TYPE),
        sa.Column("is_open", sa.Boolean(), is_open),
        sa.UniqueConstraint("company_id", "is_open", "assignment_id"),
        sa.Index(None, "company_id", "assignment_id", "sent_at"),
        sa.Index(None, "company_id", "due_at"),
        create_foreign_key("assignment_id", "assignments"),
        create_foreign_key("client_id", "clients"),
        create_foreign_key("email_id", "client_emails"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
