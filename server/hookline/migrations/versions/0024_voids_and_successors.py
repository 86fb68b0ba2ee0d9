"""Store voided recoveries, each assignment's predecessor and its warnings."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql
from sqlalchemy.schema import SchemaItem

revision = "0024"
down_revision = "0023"

UUID_TYPE = mysql.CHAR(36, charset="ascii", collation="ascii_bin")
TIMESTAMP_TYPE = mysql.DATETIME(fsp=6)
INCIDENT_TYPE = sa.Enum(
    "objection", "threat", "damage", "police_contact", "complaint", native_enum=False
)


def upgrade() -> None:
    create_child_table(
        "voided_recoveries",
        sa.Column("recovered_at", TIMESTAMP_TYPE, nullable=False),
        sa.Column("location_text", sa.String(255), nullable=False),
        sa.Column("lat", sa.Double()),
        sa.Column("lng", sa.Double()),
        sa.Column("storage_destination", sa.String(255), nullable=False),
        sa.Column("tow_reference", sa.String(120), nullable=False),
        sa.Column("report_id", UUID_TYPE, nullable=False),
        sa.Column("agent_signature_id", UUID_TYPE, nullable=False),
        sa.Column("run_list_id", UUID_TYPE),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("tow_id", UUID_TYPE),
        sa.Column("received_at", TIMESTAMP_TYPE, nullable=False),
        sa.Column("voided_at", TIMESTAMP_TYPE, nullable=False),
        sa.Column("voided_by", UUID_TYPE, nullable=False),
        sa.Column("void_reason", sa.String(200), nullable=False),
        sa.Column("was_vehicle_taken", sa.Boolean(), nullable=False),
        sa.Column("evidence_ids", sa.JSON(), nullable=False),
        sa.Column("assignment_version", sa.Integer(), nullable=False),
        create_company_foreign_key("report_id", "condition_reports"),
        create_company_foreign_key("agent_signature_id", "signatures"),
        create_company_foreign_key("voided_by", "users"),
    )
    create_child_table(
        "inherited_warnings",
        sa.Column("incident_type", INCIDENT_TYPE, nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("at", TIMESTAMP_TYPE, nullable=False),
        sa.Column("location_text", sa.String(255), nullable=False),
    )
    op.add_column("assignments", sa.Column("previous_assignment_id", UUID_TYPE))
    op.create_index(
        "ix_assignments_previous_assignment_id",
        "assignments",
        ["previous_assignment_id"],
    )


def create_child_table(name: str, *schema_items: SchemaItem) -> None:
    op.create_table(
        name,
        sa.Column("id", UUID_TYPE, primary_key=True),
        sa.Column("company_id", UUID_TYPE, nullable=False),
        sa.Column("assignment_id", UUID_TYPE, nullable=False),
        sa.Column("created_by", UUID_TYPE, nullable=False),
        *schema_items,
        sa.UniqueConstraint("company_id", "id"),
        create_company_foreign_key("assignment_id", "assignments"),
        create_company_foreign_key("created_by", "users"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )


def create_company_foreign_key(column: str, table: str) -> sa.ForeignKeyConstraint:
    return sa.ForeignKeyConstraint(
        ["company_id", column], [f"{table}.company_id", f"{table}.id"]
    )
