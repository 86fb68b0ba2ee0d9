"""Store each assignment's last device, and drop the archive's search terms."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.add_column("assignments", sa.Column("updated_by_device_id", sa.String(64)))
    op.add_column(
        "assignments",
        sa.Column("previous_author_version", sa.Integer(), nullable=False),
    )
    op.execute(
        """
        UPDATE assignments
        JOIN assignment_revisions AS latest
            ON latest.assignment_id = assignments.id
            AND latest.version = assignments.version
        SET
            updated_by_device_id = latest.device_id,
            previous_author_version = (
                SELECT COALESCE(MAX(earlier.version), 0)
                FROM assignment_revisions AS earlier
                WHERE earlier.assignment_id = latest.assignment_id
                    AND NOT (
                        earlier.created_by = latest.created_by
                        AND earlier.device_id <=> latest.device_id
                    )
            )
        """
    )
    op.drop_table("archive_search_terms")
