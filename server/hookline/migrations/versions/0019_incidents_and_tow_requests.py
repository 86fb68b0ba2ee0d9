"""Store incidents, tow requests and each assignment's spotter."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql
from sqlalchemy.schema import SchemaItem

revision = "0019"
down_revision = "0018"

UUID_TYPE = mysql.CHAR(36, charset="ascii", collation="ascii_bin")
TIMESTAMP_TYPE = mysql.DATETIME(fsp=6)
INCIDENT_TYPE = sa.Enum(
    "objection", "threat", "damage", "police_contact", "complaint", native_enum=False
)
REQUEST_STATE_TYPE = sa.Enum(
    "requested",
    "dispatched",
    "accepted",
    "completed",
    "canceled",
    "superseded",
    "expired",
    native_enum=False,
)


def upgrade() -> None:
    create_child_table(
        "incidents",
        sa.Column("incident_type", INCIDENT_TYPE, nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("at", TIMESTAMP_TYPE, nullable=False),
        sa.Column("lat", sa.Double()),
        sa.Column("lng", sa.Double()),
        sa.Column("location_text", sa.String(255), nullable=False),
        sa.Column("address_id", UUID_TYPE),
        sa.Column("was_on_hook", sa.Boolean(), nullable=False),
        sa.Column("witnesses", sa.Text(), nullable=False),
        sa.Column("photo_ids", sa.JSON(), nullable=False),
        sa.Column("resolved_at", TIMESTAMP_TYPE),
        sa.Column("resolved_by", UUID_TYPE),
        sa.Column("resolution_note", sa.Text(), nullable=False),
        create_company_foreign_key("resolved_by", "users"),
        sa.Index(
            "ix_incidents_company_id_resolved_at_assignment_id",
            "company_id",
            "resolved_at",
            "assignment_id",
        ),
    )
    create_child_table(
        "tow_requests",
        sa.Column("state", REQUEST_STATE_TYPE, nullable=False),
        sa.Column("at", TIMESTAMP_TYPE, nullable=False),
        sa.Column("note", sa.String(200), nullable=False),
        sa.Column("driver_id", UUID_TYPE),
        sa.Column("declined_driver_ids", sa.JSON(), nullable=False),
        sa.Column("updated_at", TIMESTAMP_TYPE, nullable=False),
        sa.Column("sms_attempted_at", TIMESTAMP_TYPE),
        sa.Column("driver_sms_sent_at", TIMESTAMP_TYPE),
        sa.Column("spotter_sms_sent_at", TIMESTAMP_TYPE),
        create_company_foreign_key("driver_id", "users"),
        sa.Index("ix_tow_requests_state_updated_at", "state", "updated_at"),
    )
    op.add_column("assignments", sa.Column("spotter_id", UUID_TYPE))
    op.create_index(
        "ix_assignments_company_id_spotter_id",
        "assignments",
        ["company_id", "spotter_id"],
    )
    op.create_foreign_key(
        "fk_assignments_company_id_spotter_id",
        "assignments",
        "users",
        ["company_id", "spotter_id"],
        ["company_id", "id"],
    )


def create_child_table(name: str, *schema_items: SchemaItem) -> None:
    op.create_table(
        name,
        sa.Column("id", UUID_TYPE, primary_key=True),
        sa.Column("company_id", UUID_TYPE, nullable=False),
        sa.Column("assignment_id", UUID_TYPE, nullable=False),
        sa.Column("created_by", UUID_TYPE, nullable=False),
        sa.Column("received_at", TIMESTAMP_TYPE, nullable=False),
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
