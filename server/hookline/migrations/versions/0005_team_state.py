"""Store role versions, phones' unsent counts and the delivery of invitations."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.add_column("users", sa.Column("role_version", sa.Integer(), nullable=False))
    op.add_column(
        "user_sessions", sa.Column("synced_role_version", sa.Integer(), nullable=False)
    )
    op.add_column("user_sessions", sa.Column("device_id", sa.String(64)))
    op.add_column("user_sessions", sa.Column("unsent_count", sa.Integer()))
    op.add_column("invitations", sa.Column("is_canceled", sa.Boolean(), nullable=False))
    op.create_table(
        "invitation_deliveries",
        sa.Column("code_hash", sa.String(64), primary_key=True),
        sa.Column(
            "channel", sa.Enum("email", "mobile", native_enum=False), primary_key=True
        ),
        sa.Column(
            "company_id",
            mysql.CHAR(36, charset="ascii", collation="ascii_bin"),
            sa.ForeignKey("companies.id", name="fk_invitation_deliveries_company_id"),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum("pending", "sent", "failed", native_enum=False),
            nullable=False,
        ),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
    # No job will report on the existing invitations, which would stay pending.
    op.execute(
        """
        INSERT INTO invitation_deliveries
            (code_hash, channel, company_id, status, created_at)
        SELECT code_hash, 'email', company_id, 'sent', sent_at FROM invitations
        UNION ALL
        SELECT code_hash, 'mobile', company_id, 'sent', sent_at FROM invitations
        """
    )
