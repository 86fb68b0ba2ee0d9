"""Store rules by state, police agencies and notices.

`companies.police_deadline_minutes` remains, as the default for states without a rule.
"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql
from sqlalchemy.schema import SchemaItem

revision = "0022"
down_revision = "0021"

UUID_TYPE = mysql.CHAR(36, charset="ascii", collation="ascii_bin")
TIMESTAMP_TYPE = mysql.DATETIME(fsp=6)


def upgrade() -> None:
    create_company_table(
        "jurisdiction_rules",
        sa.Column("state_code", sa.String(2), primary_key=True),
        sa.Column("police_deadline_minutes", sa.Integer()),
        sa.Column("police_notice_business_days", sa.Integer()),
        sa.Column("seizure_notice_hours", sa.Integer()),
        sa.Column("inventory_notice_hours", sa.Integer()),
        sa.Column("has_weekend_extension", sa.Boolean(), nullable=False),
        sa.Column("property_retention_days", sa.Integer(), nullable=False),
        sa.Column("licence_number", sa.String(64), nullable=False),
        sa.Column("seizure_notice_text", sa.Text(), nullable=False),
        sa.Column("inventory_notice_text", sa.Text(), nullable=False),
        sa.Column("police_notice_text", sa.Text(), nullable=False),
        sa.Column("confirmed_by", UUID_TYPE, nullable=False),
        sa.Column("confirmed_at", TIMESTAMP_TYPE, nullable=False),
        create_company_foreign_key("confirmed_by", "users"),
    )
    create_company_table(
        "police_agencies",
        sa.Column("name", sa.String(120), primary_key=True),
        sa.Column("phone", sa.String(32)),
        sa.Column("address", sa.String(255), nullable=False),
        sa.Column("lat", sa.Double()),
        sa.Column("lng", sa.Double()),
        sa.Column("updated_at", TIMESTAMP_TYPE, nullable=False),
    )
    create_evidence_table(
        "tow_jurisdictions",
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("tow_id", UUID_TYPE, nullable=False),
        sa.Column("state_code", sa.String(2), nullable=False),
        sa.Column("time_zone", sa.String(64), nullable=False),
        sa.Column("police_deadline_minutes", sa.Integer()),
        sa.Column("property_retention_days", sa.Integer(), nullable=False),
    )
    create_evidence_table(
        "notices",
        sa.Column("tow_id", UUID_TYPE, nullable=False),
        sa.Column("notice_type", sa.String(9), nullable=False),
        sa.Column("due_at", TIMESTAMP_TYPE, nullable=False),
        sa.Column("is_required", sa.Boolean(), nullable=False),
        sa.Column("canceled_at", TIMESTAMP_TYPE),
    )
    create_evidence_table(
        "notice_events",
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("notice_id", UUID_TYPE, nullable=False),
        sa.Column("event_type", sa.String(9), nullable=False),
        sa.Column("at", TIMESTAMP_TYPE, nullable=False),
        sa.Column("recipient_name", sa.String(120), nullable=False),
        sa.Column("recipient_address", sa.String(255), nullable=False),
        sa.Column("delivery_method", sa.String(16)),
        sa.Column("tracking_number", sa.String(64), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("reverted_event_id", UUID_TYPE),
        sa.Column("file_sha256", sa.String(64)),
        sa.Column("content_sha256", sa.String(64)),
        create_company_foreign_key("notice_id", "notices"),
    )


def create_company_table(name: str, *schema_items: SchemaItem) -> None:
    company_key = sa.ForeignKey("companies.id")
    create_table(
        name,
        sa.Column("company_id", UUID_TYPE, company_key, primary_key=True),
        *schema_items,
    )


def create_evidence_table(name: str, *schema_items: SchemaItem) -> None:
    create_table(
        name,
        sa.Column("id", UUID_TYPE, primary_key=True),
        sa.Column("company_id", UUID_TYPE, nullable=False),
        sa.Column("assignment_id", UUID_TYPE, nullable=False),
        *schema_items,
        sa.Column("created_by", UUID_TYPE, nullable=False),
        sa.Column("received_at", TIMESTAMP_TYPE, nullable=False),
        sa.UniqueConstraint("company_id", "id"),
        create_company_foreign_key("assignment_id", "assignments"),
        create_company_foreign_key("created_by", "users"),
    )


def create_table(name: str, *schema_items: SchemaItem) -> None:
    op.create_table(
        name, *schema_items, mysql_charset="utf8mb4", mysql_collate="utf8mb4_unicode_ci"
    )


def create_company_foreign_key(column: str, table: str) -> sa.ForeignKeyConstraint:
    return sa.ForeignKeyConstraint(
        ["company_id", column], [f"{table}.company_id", f"{table}.id"]
    )
