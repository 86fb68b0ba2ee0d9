"""Store each visit's run list, each list's selection and each Located's attempt."""

from datetime import UTC, date, datetime, timedelta
from itertools import groupby
from zoneinfo import ZoneInfo

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0003"
down_revision = "0002"

ID_TYPE = mysql.CHAR(36, charset="ascii", collation="ascii_bin")
TIME_COLUMNS = {"attempts": "at", "tow_events": "at", "recoveries": "recovered_at"}
# A list's shift ends at noon of the day after its date.
SHIFT_OVERLAP = timedelta(hours=12)


def upgrade() -> None:
    op.add_column("run_lists", sa.Column("selected_at", mysql.DATETIME(fsp=6)))
    for table, time_column in TIME_COLUMNS.items():
        op.add_column(table, sa.Column("run_list_id", ID_TYPE))
        backfill_visits(table, time_column)
    op.add_column("status_events", sa.Column("attempt_id", ID_TYPE))
    op.execute(
        """
        UPDATE status_events
        SET attempt_id = (
            SELECT attempts.id
            FROM attempts
            WHERE attempts.company_id = status_events.company_id
                AND attempts.assignment_id = status_events.assignment_id
                AND attempts.result = 'asset_located'
                AND attempts.received_at
                    BETWEEN status_events.at - INTERVAL 2 SECOND AND status_events.at
            ORDER BY attempts.received_at DESC
            LIMIT 1
        )
        WHERE to_status = 'Located'
        """
    )


def backfill_visits(table: str, time_column: str) -> None:
    """Give each visit one of the lists that existed and were in their shift.

    That is the earliest whose stop has no visit yet, or else the latest.
    """
    rows = op.get_bind().execute(
        sa.text(
            f"""
            SELECT
                visits.id, visits.assignment_id, visits.{time_column} AS visited_at,
                run_lists.id AS run_list_id, run_lists.date, companies.time_zone
            FROM {table} AS visits
            JOIN companies ON companies.id = visits.company_id
            JOIN run_stops
                ON run_stops.company_id = visits.company_id
                AND run_stops.assignment_id = visits.assignment_id
            JOIN run_lists ON run_lists.id = run_stops.run_list_id
            WHERE run_lists.created_at <= visits.received_at
                AND DATEDIFF(visits.{time_column}, run_lists.date) BETWEEN -1 AND 2
            ORDER BY visits.received_at, visits.id, run_lists.date, run_lists.created_at
            """
        )
    )
    matches = (
        row for row in rows if is_during_shift(row.visited_at, row.date, row.time_zone)
    )
    visited_stops: set[tuple[str, str]] = set()
    for visit_id, visit_matches in groupby(matches, key=lambda row: row.id):
        stops = [(row.run_list_id, row.assignment_id) for row in visit_matches]
        stop = next((stop for stop in stops if stop not in visited_stops), stops[-1])
        visited_stops.add(stop)
        op.get_bind().execute(
            sa.text(f"UPDATE {table} SET run_list_id = :run_list_id WHERE id = :id"),
            {"run_list_id": stop[0], "id": visit_id},
        )


def is_during_shift(utc_time: datetime, list_date: date, time_zone: str) -> bool:
    local_time = utc_time.replace(tzinfo=UTC).astimezone(ZoneInfo(time_zone))
    return list_date in (local_time.date(), (local_time - SHIFT_OVERLAP).date())
