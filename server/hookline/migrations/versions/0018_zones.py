"""Store zones, and whether an import assigns by them."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0018"
down_revision = "0017"

UUID_TYPE = mysql.CHAR(36, charset="ascii", collation="ascii_bin")


def upgrade() -> None:
    op.create_table(
        "zones",
        sa.Column("id", UUID_TYPE, primary_key=True),
        sa.Column(
            "company_id", UUID_TYPE, sa.ForeignKey("companies.id"), nullable=False
        ),
        sa.Column("name", sa.String(64), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("radius_miles", sa.Integer(), nullable=False),
        sa.Column("agent_id", UUID_TYPE),
        sa.ForeignKeyConstraint(
            ["company_id", "agent_id"], ["users.company_id", "users.id"]
        ),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
    op.add_column("imports", sa.Column("assign_by_zone", sa.Boolean(), nullable=False))
