"""Store each agent's latest shift and position."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0010"
down_revision = "0009"

UUID_TYPE = mysql.CHAR(36, charset="ascii", collation="ascii_bin")
TIMESTAMP_TYPE = mysql.DATETIME(fsp=6)


def upgrade() -> None:
    op.create_table(
        "shifts",
        sa.Column("user_id", UUID_TYPE, primary_key=True),
        sa.Column("company_id", UUID_TYPE, nullable=False),
        sa.Column("shift_id", UUID_TYPE, nullable=False),
        sa.Column("session_id", UUID_TYPE, nullable=False),
        sa.Column("started_at", TIMESTAMP_TYPE, nullable=False),
        sa.Column("reported_at", TIMESTAMP_TYPE, nullable=False),
        sa.Column("expires_at", TIMESTAMP_TYPE, nullable=False),
        sa.Column("has_ended", sa.Boolean(), nullable=False),
        sa.Column("can_alert", sa.Boolean(), nullable=False),
        sa.Column("lat", sa.Double()),
        sa.Column("lng", sa.Double()),
        sa.Column("located_at", TIMESTAMP_TYPE),
        sa.ForeignKeyConstraint(
            ["company_id", "user_id"], ["users.company_id", "users.id"]
        ),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
