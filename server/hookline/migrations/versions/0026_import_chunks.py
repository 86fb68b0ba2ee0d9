"""Stage a file's rows in chunks, and index preview rows in the order of import."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0026"
down_revision = "0025"

UUID_TYPE = mysql.CHAR(36, charset="ascii", collation="ascii_bin")


def upgrade() -> None:
    op.create_table(
        "import_source_chunks",
        sa.Column(
            "import_id",
            UUID_TYPE,
            sa.ForeignKey("imports.id", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column("sheet_index", sa.Integer(), primary_key=True, autoincrement=False),
        sa.Column("position", sa.Integer(), primary_key=True, autoincrement=False),
        sa.Column("content", mysql.MEDIUMBLOB(), nullable=False),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
    op.execute(
        """
        INSERT INTO import_source_chunks (import_id, sheet_index, position, content)
        SELECT import_id, sheet_index, sheet_row_number, CONCAT(
            '[[', sheet_row_number, ',', cells, ',', IF(is_hidden, 'true', 'false'),
            ',', struck_columns, ']]'
        )
        FROM import_source_rows
        """
    )
    op.drop_table("import_source_rows")

    table = "import_preview_rows"
    op.create_index(
        "ix_import_preview_rows_batches",
        table,
        ["import_id", "outcome", "is_active", "sheet_row_number", "has_changes"],
    )
    op.drop_index("ix_import_preview_rows_import_id_outcome_sheet_row_number", table)
