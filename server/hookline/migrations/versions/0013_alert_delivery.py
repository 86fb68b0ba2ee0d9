"""Store the delivery of hold alerts, service events and running password checks."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0013"
down_revision = "0012"

UUID_TYPE = mysql.CHAR(36, charset="ascii", collation="ascii_bin")
TIMESTAMP_TYPE = mysql.DATETIME(fsp=6)


def upgrade() -> None:
    for name in [
        "stored_at",
        "acknowledgement_received_at",
        "escalated_at",
        "manager_sms_sent_at",
    ]:
        op.add_column("hold_alerts", sa.Column(name, TIMESTAMP_TYPE))
    op.add_column(
        "hold_alerts", sa.Column("was_on_active_run_list", sa.Boolean(), nullable=False)
    )
    op.create_index(
        "ix_hold_alerts_acknowledged_at_created_at",
        "hold_alerts",
        ["acknowledged_at", "created_at"],
    )
    op.drop_index("ix_hold_alerts_created_at", "hold_alerts")
    op.create_table(
        "manager_texts",
        sa.Column("id", UUID_TYPE, primary_key=True),
        sa.Column("company_id", UUID_TYPE, nullable=False),
        sa.Column("manager_id", UUID_TYPE, nullable=False),
        sa.Column("escalated_at", TIMESTAMP_TYPE, nullable=False),
        sa.Column("attempted_at", TIMESTAMP_TYPE),
        sa.ForeignKeyConstraint(
            ["company_id", "manager_id"],
            ["users.company_id", "users.id"],
            name="fk_manager_texts_company_id_manager_id",
        ),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
    op.create_table(
        "service_events",
        sa.Column(
            "name",
            sa.Enum(
                "hold_queue_heartbeat",
                "default_queue_heartbeat",
                "sms_accepted",
                "sms_rejected",
                "sms_failed",
                native_enum=False,
            ),
            primary_key=True,
        ),
        sa.Column("occurred_at", TIMESTAMP_TYPE, nullable=False),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
    for table_name in ["users", "unknown_usernames"]:
        op.add_column(
            table_name, sa.Column("running_check_count", sa.Integer(), nullable=False)
        )
        op.add_column(table_name, sa.Column("last_check_started_at", TIMESTAMP_TYPE))
