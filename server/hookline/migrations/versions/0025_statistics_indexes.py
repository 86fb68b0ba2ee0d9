"""Index assignments, tows and hold alerts by time, for statistics."""

from alembic import op

revision = "0025"
down_revision = "0024"


def upgrade() -> None:
    op.create_index(
        "ix_assignments_time",
        "assignments",
        ["company_id", "created_at", "client_id", "agent_id", "deleted_at"],
    )
    op.create_index(
        "ix_hold_alerts_company_id_created_at",
        "hold_alerts",
        ["company_id", "created_at"],
    )
    op.create_index(
        "ix_recoveries_time",
        "recoveries",
        ["company_id", "received_at", "recovered_at"],
    )
    op.create_index(
        "ix_tow_events_time",
        "tow_events",
        ["company_id", "received_at", "at", "clock_offset_ms"],
    )
    op.create_index(
        "ix_client_updates_time",
        "client_updates",
        ["company_id", "due_at", "assignment_id", "sent_at", "canceled_at"],
    )
    op.drop_index("ix_client_updates_company_id_due_at", "client_updates")
