"""Store assignment types, contacts, attachments, surrender forms and end points."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql
from sqlalchemy.schema import SchemaItem

revision = "0017"
down_revision = "0016"

UUID_TYPE = mysql.CHAR(36, charset="ascii", collation="ascii_bin")
TIMESTAMP_TYPE = mysql.DATETIME(fsp=6)
ASSIGNMENT_TYPE = sa.Enum("involuntary", "voluntary", "impound", native_enum=False)
CONTACT_TYPE = sa.Enum("co_borrower", "employer", "reference", native_enum=False)
FILE_FORMAT_TYPE = sa.Enum("pdf", "jpg", native_enum=False)


def upgrade() -> None:
    op.add_column(
        "assignments",
        sa.Column(
            "assignment_type",
            ASSIGNMENT_TYPE,
            nullable=False,
            server_default="involuntary",
        ),
    )
    op.alter_column("assignments", "assignment_type", server_default=None)
    op.add_column("assignments", sa.Column("appointment_at", TIMESTAMP_TYPE))
    op.add_column(
        "companies", sa.Column("surrender_form_text", sa.Text(), nullable=False)
    )
    op.add_column("run_lists", sa.Column("end_point", sa.JSON()))
    op.add_column(
        "signatures", sa.Column("surrender_statement", sa.Text(), nullable=False)
    )
    create_child_table(
        "assignment_contacts",
        sa.Column("contact_type", CONTACT_TYPE, nullable=False),
        sa.Column("name", sa.String(120), nullable=False),
        sa.Column("phone", sa.String(32), nullable=False),
        sa.Column("note", sa.String(200), nullable=False),
        sa.Column("received_at", TIMESTAMP_TYPE, nullable=False),
    )
    create_child_table(
        "assignment_attachments",
        sa.Column("file_format", FILE_FORMAT_TYPE, nullable=False),
        sa.Column("page_count", sa.Integer(), nullable=False),
        sa.Column("sha256", sa.String(64), nullable=False),
        sa.Column("created_at", TIMESTAMP_TYPE, nullable=False),
    )


def create_child_table(name: str, *columns: SchemaItem) -> None:
    op.create_table(
        name,
        sa.Column("id", UUID_TYPE, primary_key=True),
        sa.Column("company_id", UUID_TYPE, nullable=False),
        sa.Column("assignment_id", UUID_TYPE, nullable=False),
        *columns,
        sa.Column("created_by", UUID_TYPE, nullable=False),
        sa.Column("removed_at", TIMESTAMP_TYPE),
        sa.Column("removed_by", UUID_TYPE),
        sa.UniqueConstraint("company_id", "id"),
        create_company_foreign_key("assignment_id", "assignments"),
        create_company_foreign_key("created_by", "users"),
        create_company_foreign_key("removed_by", "users"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )


def create_company_foreign_key(column: str, table: str) -> sa.ForeignKeyConstraint:
    return sa.ForeignKeyConstraint(
        ["company_id", column], [f"{table}.company_id", f"{table}.id"]
    )
