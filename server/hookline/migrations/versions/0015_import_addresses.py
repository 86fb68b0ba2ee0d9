"""Stage the addresses with which an import creates each assignment."""

import sqlalchemy as sa
from alembic import op

revision = "0015"
down_revision = "0014"


def upgrade() -> None:
    table = "import_preview_rows"
    op.add_column(table, sa.Column("addresses", sa.JSON()))
    op.execute(f"UPDATE {table} SET addresses = '[]'")
    op.alter_column(table, "addresses", existing_type=sa.JSON(), nullable=False)
