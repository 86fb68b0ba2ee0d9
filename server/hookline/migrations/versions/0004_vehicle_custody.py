"""Store who has each vehicle, the order of tow records, and superseded alerts."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0004"
down_revision = "0003"

UUID_TYPE = mysql.CHAR(36, charset="ascii", collation="ascii_bin")
TOW_RECORD_TABLES = ["tow_events", "recoveries", "police_notifications"]


def upgrade() -> None:
    upgrade_tow_records()
    add_custodians()
    upgrade_hold_alerts()
    mark_automatic_holds()


def upgrade_tow_records() -> None:
    op.add_column("tow_events", sa.Column("clock_offset_ms", sa.BigInteger()))
    op.add_column("tow_events", sa.Column("is_implied", sa.Boolean(), nullable=False))
    for table in TOW_RECORD_TABLES:
        op.add_column(table, sa.Column("position", sa.Integer(), nullable=False))
        op.add_column(table, sa.Column("tow_id", UUID_TYPE))
        op.execute(
            f"""
            UPDATE {table}
            JOIN (
                SELECT id, ROW_NUMBER() OVER (
                    PARTITION BY assignment_id ORDER BY received_at, id
                ) AS arrival_number
                FROM (
                    SELECT id, assignment_id, received_at FROM tow_events
                    UNION ALL
                    SELECT id, assignment_id, received_at FROM recoveries
                    UNION ALL
                    SELECT id, assignment_id, received_at FROM police_notifications
                ) AS tow_records
            ) AS numbered USING (id)
            SET position = arrival_number
            """
        )
    op.execute(
        """
        UPDATE recoveries
        SET tow_id = (
            SELECT IF(event_type = 'hooked', tow_events.id, NULL)
            FROM tow_events
            WHERE tow_events.company_id = recoveries.company_id
                AND tow_events.assignment_id = recoveries.assignment_id
                AND tow_events.position < recoveries.position
            ORDER BY tow_events.position DESC
            LIMIT 1
        )
        """
    )


def add_custodians() -> None:
    op.add_column("assignments", sa.Column("custodian_id", UUID_TYPE))
    op.create_index(
        "ix_assignments_company_id_custodian_id_change_sequence",
        "assignments",
        ["company_id", "custodian_id", "change_sequence"],
    )
    op.create_foreign_key(
        "fk_assignments_company_id_custodian_id",
        "assignments",
        "users",
        ["company_id", "custodian_id"],
        ["company_id", "id"],
    )
    op.execute(
        """
        UPDATE assignments
        JOIN (
            SELECT assignment_id, created_by, event_type, ROW_NUMBER() OVER (
                PARTITION BY assignment_id ORDER BY position DESC
            ) AS recency
            FROM (
                SELECT assignment_id, created_by, position, event_type FROM tow_events
                UNION ALL
                SELECT assignment_id, created_by, position, 'recovery' FROM recoveries
            ) AS tow_records
        ) AS latest ON latest.assignment_id = assignments.id AND recency = 1
        SET custodian_id = latest.created_by
        WHERE event_type = 'hooked' OR (event_type = 'recovery' AND status != 'Closed')
        """
    )


def upgrade_hold_alerts() -> None:
    op.alter_column(
        "hold_alerts", "reason", type_=sa.String(11), existing_nullable=False
    )
    for name in ["superseded_at", "sms_failed_at", "release_sms_sent_at"]:
        op.add_column("hold_alerts", sa.Column(name, mysql.DATETIME(fsp=6)))
    op.create_index("ix_hold_alerts_superseded_at", "hold_alerts", ["superseded_at"])
    op.execute(
        """
        UPDATE hold_alerts
        SET superseded_at = (
            SELECT MIN(resumed.created_at)
            FROM assignment_revisions AS resumed
            JOIN assignment_revisions AS earlier
                ON earlier.assignment_id = resumed.assignment_id
                AND earlier.version = resumed.version - 1
            WHERE resumed.assignment_id = hold_alerts.assignment_id
                AND resumed.created_at > hold_alerts.created_at
                AND resumed.agent_id = hold_alerts.agent_id
                AND resumed.status NOT IN ('OnHold', 'Closed')
                AND (
                    earlier.status = 'OnHold'
                    OR NOT (earlier.agent_id <=> resumed.agent_id)
                )
        )
        """
    )


def mark_automatic_holds() -> None:
    """An agent cannot place a hold, so each one in their name is a restoration's."""
    op.add_column(
        "status_events", sa.Column("is_automatic", sa.Boolean(), nullable=False)
    )
    op.execute(
        """
        UPDATE status_events
        JOIN timeline_notes USING (company_id, assignment_id, `by`)
        SET is_automatic = TRUE
        WHERE kind = 'restored_assignment' AND to_status = 'OnHold'
        """
    )
