"""Store the database's epoch, and each company's review of its last restore."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0012"
down_revision = "0011"


def upgrade() -> None:
    uuid_type = mysql.CHAR(36, charset="ascii", collation="ascii_bin")
    op.add_column("change_counters", sa.Column("epoch", uuid_type, nullable=False))
    op.execute(
        "UPDATE change_counters SET epoch = '00000000-0000-0000-0000-000000000000'"
    )
    op.add_column("companies", sa.Column("restored_at", mysql.DATETIME(fsp=6)))
    op.add_column("companies", sa.Column("restore_reviewed_at", mysql.DATETIME(fsp=6)))
