"""Store photo withdrawals, odometer units and each signature's use by a report."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    add_photo_columns()
    add_report_columns()
    add_signature_columns()


def add_photo_columns() -> None:
    id_type = mysql.CHAR(36, charset="ascii", collation="ascii_bin")
    op.add_column("photos", sa.Column("withdrawn_at", mysql.DATETIME(fsp=6)))
    op.add_column("photos", sa.Column("withdrawn_by", id_type))
    op.add_column(
        "photos", sa.Column("withdrawal_reason", sa.String(200), nullable=False)
    )
    op.create_foreign_key(
        op.f("fk_photos_company_id_withdrawn_by"),
        "photos",
        "users",
        ["company_id", "withdrawn_by"],
        ["company_id", "id"],
    )


def add_report_columns() -> None:
    unit_type = sa.Enum("miles", "kilometers", "hours", "none", native_enum=False)
    op.add_column(
        "condition_reports", sa.Column("odometer_unit", unit_type, nullable=False)
    )
    op.execute("UPDATE condition_reports SET odometer_unit = 'miles'")
    for name in ("is_odometer_unreadable", "is_fuel_unreadable"):
        op.add_column(
            "condition_reports", sa.Column(name, sa.Boolean(), nullable=False)
        )


def add_signature_columns() -> None:
    op.add_column(
        "signatures", sa.Column("is_for_report", sa.Boolean(), nullable=False)
    )
    op.add_column("signatures", sa.Column("attached_at", mysql.DATETIME(fsp=6)))
    op.execute(
        """
        UPDATE signatures
        JOIN condition_reports AS reports
            ON reports.company_id = signatures.company_id
            AND reports.assignment_id = signatures.assignment_id
            AND JSON_CONTAINS(
                reports.signature_ids, JSON_QUOTE(CONVERT(signatures.id USING utf8mb4))
            )
        SET is_for_report = TRUE, attached_at = signatures.received_at
        """
    )
