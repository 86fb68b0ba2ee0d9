"""Store audit exports and their progress."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0023"
down_revision = "0022"

UUID_TYPE = mysql.CHAR(36, charset="ascii", collation="ascii_bin")
TIME_TYPE = mysql.DATETIME(fsp=6)


def upgrade() -> None:
    op.create_table(
        "audit_exports",
        sa.Column("id", UUID_TYPE, primary_key=True),
        sa.Column("company_id", UUID_TYPE, nullable=False),
        sa.Column("client_id", UUID_TYPE, nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
        sa.Column("state", sa.String(9), nullable=False),
        sa.Column("total_count", sa.Integer(), nullable=False),
        sa.Column("completed_count", sa.Integer(), nullable=False),
        sa.Column("byte_count", sa.BigInteger()),
        sa.Column("restart_count", sa.Integer(), nullable=False),
        sa.Column("created_at", TIME_TYPE, nullable=False),
        sa.Column("heartbeat_at", TIME_TYPE, nullable=False),
        sa.Column("expires_at", TIME_TYPE, nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id", "client_id"], ["clients.company_id", "clients.id"]
        ),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
    op.create_table(
        "audit_export_items",
        sa.Column(
            "export_id",
            UUID_TYPE,
            sa.ForeignKey("audit_exports.id", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column("position", sa.Integer(), primary_key=True, autoincrement=False),
        sa.Column("assignment_id", UUID_TYPE, nullable=False),
        sa.Column("state", sa.String(7), nullable=False),
        sa.Column("index_values", sa.JSON(), nullable=False),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
