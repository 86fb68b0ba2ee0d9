"""Store when a user's phones were last told to erase their records."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0014"
down_revision = "0013"


def upgrade() -> None:
    op.add_column("users", sa.Column("devices_revoked_at", mysql.DATETIME(fsp=6)))
    op.execute("UPDATE users SET devices_revoked_at = UTC_TIMESTAMP() WHERE NOT active")
