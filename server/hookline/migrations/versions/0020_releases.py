"""Store release authorizations and handovers."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql
from sqlalchemy.schema import SchemaItem

revision = "0020"
down_revision = "0019"

UUID_TYPE = mysql.CHAR(36, charset="ascii", collation="ascii_bin")
TIMESTAMP_TYPE = mysql.DATETIME(fsp=6)


def upgrade() -> None:
    create_lot_record_table(
        "release_authorizations",
        sa.Column("tow_id", UUID_TYPE, nullable=False),
        sa.Column("recipient_type", sa.String(11), nullable=False),
        sa.Column("recipient_name", sa.String(120), nullable=False),
        sa.Column("reference", sa.String(64), nullable=False),
        sa.Column("expires_on", sa.Date(), nullable=False),
        sa.Column("known_hold_count", sa.Integer(), nullable=False),
        sa.Column("is_from_other_epoch", sa.Boolean(), nullable=False),
        sa.Column("revoked_at", TIMESTAMP_TYPE),
        sa.Column("revoked_by", UUID_TYPE),
        sa.Column("revocation_reason", sa.Text(), nullable=False),
        create_company_foreign_key("revoked_by", "users"),
    )
    create_lot_record_table(
        "handovers",
        sa.Column("authorization_id", UUID_TYPE, nullable=False),
        sa.Column("recipient_type", sa.String(11), nullable=False),
        sa.Column("recipient_name", sa.String(120), nullable=False),
        sa.Column("id_document_type", sa.String(15), nullable=False),
        sa.Column("asset_check_method", sa.String(13), nullable=False),
        sa.Column("observed_identifier", sa.String(64), nullable=False),
        sa.Column("signature_photo_id", UUID_TYPE, nullable=False),
        sa.Column("photo_ids", sa.JSON(), nullable=False),
        sa.Column("confirmed_at", TIMESTAMP_TYPE),
        create_company_foreign_key("signature_photo_id", "photos"),
    )


def create_lot_record_table(name: str, *schema_items: SchemaItem) -> None:
    op.create_table(
        name,
        sa.Column("id", UUID_TYPE, primary_key=True),
        sa.Column("company_id", UUID_TYPE, nullable=False),
        sa.Column("assignment_id", UUID_TYPE, nullable=False),
        *schema_items,
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("created_by", UUID_TYPE, nullable=False),
        sa.Column("received_at", TIMESTAMP_TYPE, nullable=False),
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
