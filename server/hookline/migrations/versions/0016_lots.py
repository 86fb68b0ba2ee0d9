"""Store lots as rows, with their custody events and personal property."""

from uuid import uuid4

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql
from sqlalchemy.schema import SchemaItem

from hookline.assignments.address_parsing import parse_locality

revision = "0016"
down_revision = "0015"

UUID_TYPE = mysql.CHAR(36, charset="ascii", collation="ascii_bin")
TIMESTAMP_TYPE = mysql.DATETIME(fsp=6)


def upgrade() -> None:
    copy_listed_lots(create_storage_lots())
    create_lot_record_tables()
    create_table(
        "lot_stays",
        sa.Column("assignment_id", UUID_TYPE, primary_key=True),
        sa.Column("company_id", UUID_TYPE, nullable=False),
        sa.Column("ended_at", TIMESTAMP_TYPE),
        create_company_foreign_key("assignment_id", "assignments"),
        sa.Index(None, "company_id", "ended_at"),
    )
    op.drop_column("companies", "storage_lots")


def create_storage_lots() -> sa.Table:
    return create_table(
        "storage_lots",
        sa.Column("id", UUID_TYPE, primary_key=True),
        sa.Column(
            "company_id", UUID_TYPE, sa.ForeignKey("companies.id"), nullable=False
        ),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("name", sa.String(255), nullable=False),
        sa.Column("address", sa.String(255), nullable=False),
        sa.Column("phone", sa.String(32)),
        sa.Column("hours", sa.String(200), nullable=False),
        sa.Column("lat", sa.Double()),
        sa.Column("lng", sa.Double()),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.UniqueConstraint("company_id", "id"),
    )


def copy_listed_lots(storage_lots: sa.Table) -> None:
    companies = sa.table(
        "companies", sa.column("id"), sa.column("storage_lots", sa.JSON)
    )
    rows = [
        {"company_id": company_id, "position": position} | build_lot_values(label)
        for company_id, labels in op.get_bind().execute(sa.select(companies))
        for position, label in enumerate(labels)
    ]
    if rows:
        op.bulk_insert(storage_lots, rows)


def build_lot_values(label: str) -> dict[str, object]:
    """The list asked for "Name and address". A leading digit means only an address."""
    name, _, address = label.partition(", ")
    if label[0].isdigit() or not name:
        name = address = label
    locality = parse_locality(address)
    return {
        "id": str(uuid4()),
        "name": name,
        "address": address,
        "hours": "",
        "lat": locality.centroid_lat,
        "lng": locality.centroid_lng,
        "active": True,
    }


def create_lot_record_tables() -> None:
    create_lot_record_table(
        "custody_events",
        sa.Column("event_type", sa.String(8), nullable=False),
        sa.Column("at", TIMESTAMP_TYPE, nullable=False),
        sa.Column("tow_id", UUID_TYPE, nullable=False),
        sa.Column("storage_lot_id", UUID_TYPE, nullable=False),
        sa.Column("space", sa.String(12), nullable=False),
        sa.Column("key_count", sa.Integer(), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        create_company_foreign_key("storage_lot_id", "storage_lots"),
    )
    create_lot_record_table(
        "property_inventories",
        sa.Column("taken_at", TIMESTAMP_TYPE, nullable=False),
        sa.Column("tow_id", UUID_TYPE, nullable=False),
    )
    create_lot_record_table(
        "property_items",
        sa.Column("description", sa.String(200), nullable=False),
        sa.Column("category", sa.String(11), nullable=False),
        sa.Column("quantity", sa.Integer(), nullable=False),
        sa.Column("bin", sa.String(12), nullable=False),
        sa.Column("photo_id", UUID_TYPE),
        create_company_foreign_key("photo_id", "photos"),
    )
    create_lot_record_table(
        "property_dispositions",
        sa.Column("outcome", sa.String(16), nullable=False),
        sa.Column("item_ids", sa.JSON(), nullable=False),
        sa.Column("at", TIMESTAMP_TYPE, nullable=False),
        sa.Column("recipient_name", sa.String(120), nullable=False),
        sa.Column("receipt_number", sa.String(120), nullable=False),
        sa.Column("photo_id", UUID_TYPE),
        sa.Column("note", sa.Text(), nullable=False),
        create_company_foreign_key("photo_id", "photos"),
    )


def create_lot_record_table(name: str, *schema_items: SchemaItem) -> None:
    create_table(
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
    )


def create_table(name: str, *schema_items: SchemaItem) -> sa.Table:
    return op.create_table(
        name, *schema_items, mysql_charset="utf8mb4", mysql_collate="utf8mb4_unicode_ci"
    )


def create_company_foreign_key(column: str, table: str) -> sa.ForeignKeyConstraint:
    return sa.ForeignKeyConstraint(
        ["company_id", column], [f"{table}.company_id", f"{table}.id"]
    )
