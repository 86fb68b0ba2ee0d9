"""Store hold links, their holds, and the clerk of a status event."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0008"
down_revision = "0007"

UUID_TYPE = mysql.CHAR(36, charset="ascii", collation="ascii_bin")
TIMESTAMP_TYPE = mysql.DATETIME(fsp=6)


def upgrade() -> None:
    op.add_column("status_events", sa.Column("clerk_name", sa.String(120)))
    op.create_table(
        "hold_links",
        sa.Column("id", UUID_TYPE, primary_key=True),
        sa.Column("company_id", UUID_TYPE, nullable=False),
        sa.Column("client_id", UUID_TYPE, nullable=False),
        sa.Column("token_hash", sa.String(64), nullable=False),
        sa.Column("created_at", TIMESTAMP_TYPE, nullable=False),
        sa.Column("created_by", UUID_TYPE, nullable=False),
        sa.Column("last_used_at", TIMESTAMP_TYPE),
        sa.Column("revoked_at", TIMESTAMP_TYPE),
        sa.Column("revoked_by", UUID_TYPE),
        sa.UniqueConstraint("company_id", "id"),
        sa.UniqueConstraint("token_hash"),
        create_company_foreign_key("client_id", "clients"),
        create_company_foreign_key("created_by", "users"),
        create_company_foreign_key("revoked_by", "users"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
    op.create_table(
        "client_holds",
        sa.Column("id", UUID_TYPE, primary_key=True),
        sa.Column("company_id", UUID_TYPE, nullable=False),
        sa.Column("client_id", UUID_TYPE, nullable=False),
        sa.Column("hold_link_id", UUID_TYPE, nullable=False),
        sa.Column("account_or_vin", sa.String(64), nullable=False),
        sa.Column("match_key", sa.String(64), nullable=False),
        sa.Column("reason", sa.String(300), nullable=False),
        sa.Column("clerk_name", sa.String(120), nullable=False),
        sa.Column("assignment_ids", sa.JSON(), nullable=False),
        sa.Column("closed_assignment_id", UUID_TYPE),
        sa.Column("created_at", TIMESTAMP_TYPE, nullable=False),
        sa.Column("updated_at", TIMESTAMP_TYPE, nullable=False),
        sa.Column("email_queued_at", TIMESTAMP_TYPE),
        sa.Column("seen_at", TIMESTAMP_TYPE),
        sa.Column("seen_by", UUID_TYPE),
        sa.Column("dismissed_at", TIMESTAMP_TYPE),
        sa.Column("dismissed_by", UUID_TYPE),
        sa.Column("change_sequence", mysql.BIGINT(), nullable=False),
        create_company_foreign_key("client_id", "clients"),
        create_company_foreign_key("hold_link_id", "hold_links"),
        create_company_foreign_key("closed_assignment_id", "assignments"),
        create_company_foreign_key("seen_by", "users"),
        create_company_foreign_key("dismissed_by", "users"),
        sa.Index(None, "company_id", "match_key"),
        sa.Index(None, "company_id", "change_sequence"),
        sa.Index(None, "email_queued_at"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )


def create_company_foreign_key(column: str, table: str) -> sa.ForeignKeyConstraint:
    return sa.ForeignKeyConstraint(
        ["company_id", column], [f"{table}.company_id", f"{table}.id"]
    )
