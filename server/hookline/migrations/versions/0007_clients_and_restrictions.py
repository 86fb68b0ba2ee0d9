"""Make clients records, and restrict the VIN of each close for bankruptcy."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0007"
down_revision = "0006"

UUID_TYPE = mysql.CHAR(36, charset="ascii", collation="ascii_bin")


def upgrade() -> None:
    create_clients_table()
    insert_clients()
    link_assignments()
    create_restrictions_table()
    insert_restrictions()
    hold_restricted_assignments()


def create_company_foreign_key(column: str, table: str) -> sa.ForeignKeyConstraint:
    return sa.ForeignKeyConstraint(
        ["company_id", column], [f"{table}.company_id", f"{table}.id"]
    )


def create_clients_table() -> None:
    op.create_table(
        "clients",
        sa.Column("id", UUID_TYPE, primary_key=True),
        sa.Column(
            "company_id", UUID_TYPE, sa.ForeignKey("companies.id"), nullable=False
        ),
        sa.Column("name", sa.String(120), nullable=False),
        sa.Column("address", sa.String(255), nullable=False),
        sa.Column("phone", sa.String(32)),
        sa.Column("email", sa.String(254)),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("merged_into_id", UUID_TYPE),
        sa.Column("change_sequence", mysql.BIGINT(), nullable=False),
        sa.UniqueConstraint("company_id", "id"),
        sa.UniqueConstraint("company_id", "name"),
        create_company_foreign_key("merged_into_id", "clients"),
        sa.Index(None, "company_id", "change_sequence"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )


def insert_clients() -> None:
    """Names that differ in letter case or accents take their most frequent spelling."""
    op.execute("UPDATE change_counters SET value = value + 1")
    op.execute("UPDATE change_counters SET company_wide_value = value")
    op.execute(
        """
        INSERT INTO clients (id, company_id, name, address, active, change_sequence)
        SELECT UUID(), company_id, spelling, '', TRUE, change_counters.value
        FROM (
            SELECT company_id, spelling, ROW_NUMBER() OVER (
                PARTITION BY company_id, spelling COLLATE utf8mb4_unicode_ci
                ORDER BY row_count DESC, spelling
            ) AS frequency_rank
            FROM (
                SELECT company_id, client_name COLLATE utf8mb4_bin AS spelling,
                    COUNT(*) AS row_count
                FROM assignments
                GROUP BY company_id, spelling
            ) AS spellings
        ) AS ranked
        JOIN change_counters USING (company_id)
        WHERE frequency_rank = 1
        """
    )


def link_assignments() -> None:
    op.add_column("assignments", sa.Column("client_id", UUID_TYPE, nullable=False))
    op.add_column(
        "assignments", sa.Column("client_reference", sa.String(64), nullable=False)
    )
    op.add_column("assignments", sa.Column("lienholder_name", sa.String(120)))
    op.execute(
        """
        UPDATE assignments
        JOIN clients ON clients.company_id = assignments.company_id
            AND clients.name = assignments.client_name
        SET client_id = clients.id, client_reference = case_number
        """
    )
    # The client does not know the suffix that a restoration gave a case number.
    op.execute(
        """
        UPDATE assignments
        JOIN timeline_notes ON timeline_notes.company_id = assignments.company_id
            AND timeline_notes.assignment_id = assignments.id
        SET client_reference = REGEXP_REPLACE(case_number, '(?<=.)-R[0-9]+$', '')
        WHERE kind = 'restored_assignment' AND JSON_LENGTH(entries) > 0
        """
    )
    op.create_index(
        None, "assignments", ["company_id", "client_id", "client_reference"]
    )
    op.create_index(None, "assignments", ["company_id", "vin"])
    op.create_foreign_key(
        None,
        "assignments",
        "clients",
        ["company_id", "client_id"],
        ["company_id", "id"],
    )


def create_restrictions_table() -> None:
    kinds = ["bankruptcy", "military_service", "tribal_land", "other_legal"]
    op.create_table(
        "assignment_restrictions",
        sa.Column("id", UUID_TYPE, primary_key=True),
        sa.Column("company_id", UUID_TYPE, nullable=False),
        sa.Column("assignment_id", UUID_TYPE, nullable=False),
        sa.Column("kind", sa.Enum(*kinds, native_enum=False), nullable=False),
        sa.Column("vin", sa.String(17)),
        sa.Column("is_inherited", sa.Boolean(), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("cleared_at", mysql.DATETIME(fsp=6)),
        sa.Column("cleared_by", UUID_TYPE),
        sa.Column("authority", sa.Text(), nullable=False),
        sa.Column("created_by", UUID_TYPE, nullable=False),
        sa.Column("received_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.UniqueConstraint("company_id", "id"),
        create_company_foreign_key("assignment_id", "assignments"),
        create_company_foreign_key("created_by", "users"),
        create_company_foreign_key("cleared_by", "users"),
        sa.Index(None, "company_id", "vin"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )


def insert_restrictions() -> None:
    op.execute(
        """
        INSERT INTO assignment_restrictions (id, company_id, assignment_id, kind, vin,
            is_inherited, note, authority, created_by, received_at)
        SELECT UUID(), company_id, id, 'bankruptcy', vin, closed_at IS NULL, '', '',
            IF(closed_at IS NULL, closed_by, updated_by),
            COALESCE(closed_at, UTC_TIMESTAMP(6))
        FROM assignments
        JOIN (
            SELECT company_id, vin, MIN(updated_by) AS closed_by
            FROM assignments
            WHERE close_reason = 'bankruptcy'
            GROUP BY company_id, vin
        ) AS restricted_vins USING (company_id, vin)
        WHERE close_reason = 'bankruptcy' OR (closed_at IS NULL AND deleted_at IS NULL)
        """
    )
    op.execute(
        """
        UPDATE assignments
        JOIN assignment_restrictions ON assignment_id = assignments.id
        SET child_count = child_count + 1
        """
    )


# The effects of a hold on the assignment `id`, in order.
HOLD_STATEMENTS = [
    """
    INSERT INTO status_events (id, company_id, assignment_id, from_status, to_status,
        at, `by`, note, is_automatic)
    SELECT UUID(), company_id, id, status, 'OnHold',
        UTC_TIMESTAMP(6), :manager_id, '', TRUE
    FROM assignments WHERE id = :id
    """,
    """
    UPDATE assignment_confirmations SET voided_at = UTC_TIMESTAMP(6)
    WHERE company_id = :company_id AND assignment_id = :id
        AND result = 'active' AND voided_at IS NULL
    """,
    """
    INSERT INTO hold_alerts (id, company_id, agent_id, assignment_id, reason,
        case_number, asset_summary, plate, note, created_at, updated_at,
        change_sequence)
    SELECT UUID(), company_id, users.id, assignments.id, 'on_hold', case_number,
        CONCAT_WS(' ', year,
            COALESCE(NULLIF(TRIM(CONCAT(make, ' ', model)), ''), 'Asset')),
        plate, '', UTC_TIMESTAMP(6), UTC_TIMESTAMP(6),
        change_counters.value + IF(users.id <=> agent_id, 1, 2)
    FROM assignments
    JOIN users USING (company_id)
    JOIN change_counters USING (company_id)
    WHERE assignments.id = :id
        AND (users.id = custodian_id OR (users.id = agent_id AND status != 'Recovered'))
    """,
    # Two sequences for the alerts, and one for the assignment.
    "UPDATE change_counters SET value = value + 3 WHERE company_id = :company_id",
    """
    UPDATE assignments JOIN change_counters USING (company_id)
    SET change_sequence = value, company_wide_value = value
    WHERE id = :id
    """,
    """
    UPDATE assignments
    SET status = 'OnHold', previous_author_version = version, version = version + 1,
        updated_at = UTC_TIMESTAMP(6), updated_by = :manager_id,
        updated_by_device_id = NULL, child_count = child_count + 1
    WHERE id = :id
    """,
    """
    INSERT INTO assignment_revisions
        (assignment_id, version, company_id, created_by, created_at, agent_id, status)
    SELECT id, version, company_id, updated_by, updated_at, agent_id, status
    FROM assignments WHERE id = :id
    """,
]


def hold_restricted_assignments() -> None:
    connection = op.get_bind()
    assignments = connection.exec_driver_sql(
        """
        SELECT assignments.id, assignments.company_id, created_by AS manager_id
        FROM assignments
        JOIN assignment_restrictions ON assignment_id = assignments.id
        WHERE status NOT IN ('OnHold', 'Closed')
        """
    )
    for parameters in assignments.mappings().all():
        for statement in HOLD_STATEMENTS:
            connection.execute(sa.text(statement), dict(parameters))
