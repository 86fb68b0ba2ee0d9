"""Move each assignment's address to `assignment_addresses`, as its primary one."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

# Both are functions of a text alone, so they depend on no later schema.
from hookline.assignments.address_parsing import parse_locality
from hookline.assignments.search_text import build_detail_text

revision = "0011"
down_revision = "0010"

ID_TYPE = mysql.CHAR(36, charset="ascii", collation="ascii_bin")
BATCH_SIZE = 2000
SEARCH_TEXT_LENGTH = 600


def upgrade() -> None:
    addresses = create_address_table()
    copy_addresses(addresses)
    op.alter_column(
        "assignments",
        "search_text",
        type_=sa.String(SEARCH_TEXT_LENGTH, collation="utf8mb4_bin"),
        existing_nullable=False,
    )
    op.execute(
        f"""
        UPDATE assignments JOIN assignment_addresses USING (id)
        SET search_text = LEFT(CONCAT(search_text, detail_text), {SEARCH_TEXT_LENGTH})
        WHERE closed_at IS NOT NULL
        """
    )
    op.drop_column("assignment_addresses", "detail_text")
    op.add_column("run_stops", sa.Column("address_id", ID_TYPE))
    op.add_column("attempts", sa.Column("address_id", ID_TYPE))
    op.execute("UPDATE attempts SET address_id = assignment_id")
    op.execute(
        "ALTER TABLE assignments"
        " DROP address, DROP lat, DROP lng, DROP zip_lat, DROP zip_lng"
    )


def create_address_table() -> sa.Table:
    return op.create_table(
        "assignment_addresses",
        sa.Column("id", ID_TYPE, primary_key=True),
        sa.Column("company_id", ID_TYPE, nullable=False),
        sa.Column("assignment_id", ID_TYPE, nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column(
            "address_type",
            sa.Enum("home", "work", "relative", "other", native_enum=False),
            nullable=False,
        ),
        sa.Column("address_text", sa.String(255), nullable=False),
        sa.Column("city", sa.String(64), nullable=False),
        sa.Column("state", sa.String(2), nullable=False),
        sa.Column("zip_code", sa.String(5), nullable=False),
        sa.Column("lat", sa.Double()),
        sa.Column("lng", sa.Double()),
        sa.Column("centroid_lat", sa.Double()),
        sa.Column("centroid_lng", sa.Double()),
        sa.Column(
            "coordinate_precision",
            sa.Enum("pin", "given", "zip_code", "city", native_enum=False),
        ),
        sa.Column("notes", sa.Text(), nullable=False),
        sa.Column(
            "verification_status",
            sa.Enum("unverified", "verified", "bad", native_enum=False),
            nullable=False,
        ),
        sa.Column(
            "bad_reason",
            sa.Enum(
                "vacant",
                "moved",
                "debtor_unknown",
                "no_such_address",
                "other",
                native_enum=False,
            ),
        ),
        sa.Column("replaced_at", mysql.DATETIME(fsp=6)),
        sa.Column("created_by", ID_TYPE, nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        # Temporary, so that one statement can extend every `search_text`.
        sa.Column("detail_text", sa.Text(collation="utf8mb4_bin")),
        sa.UniqueConstraint("company_id", "id"),
        sa.ForeignKeyConstraint(
            ["company_id", "assignment_id"],
            ["assignments.company_id", "assignments.id"],
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "created_by"], ["users.company_id", "users.id"]
        ),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )


def copy_addresses(addresses: sa.Table) -> None:
    connection = op.get_bind()
    next_batch = sa.text(
        f"""
        SELECT id, company_id, address, lat, lng, created_at,
            COALESCE(
                (
                    SELECT created_by FROM assignment_revisions
                    WHERE assignment_id = assignments.id AND version = 1
                ),
                updated_by
            ) AS created_by
        FROM assignments WHERE id > :last_id ORDER BY id LIMIT {BATCH_SIZE}
        """
    )
    last_id = ""
    while rows := connection.execute(next_batch, {"last_id": last_id}).mappings().all():
        connection.execute(addresses.insert(), list(map(convert_assignment, rows)))
        last_id = rows[-1]["id"]


def convert_assignment(row: sa.RowMapping) -> dict[str, object]:
    locality = parse_locality(row["address"])
    precision = None
    if row["lat"] is not None:
        precision = "given"
    elif locality.centroid_lat is not None:
        precision = "zip_code" if locality.zip_code else "city"
    return {
        **{name: value for name, value in row.items() if name != "address"},
        **locality._asdict(),
        "assignment_id": row["id"],
        "position": 0,
        "address_type": "home",
        "address_text": row["address"],
        "coordinate_precision": precision,
        "notes": "",
        "verification_status": "unverified",
        "detail_text": build_detail_text([f"{row['address']} {locality.city}"]),
    }
