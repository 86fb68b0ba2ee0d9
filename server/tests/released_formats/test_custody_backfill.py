"""The migration derives what Hookline 1.0.0 did not store about tows and alerts."""

import flask_migrate
import pytest
from sqlalchemy import select, text

from hookline.app import create_app
from hookline.database import db
from hookline.models.assignments import Assignment, StatusEvent
from hookline.models.hold_alerts import HoldAlert
from tests.released_formats.released_database import restore_released_storage
from tests.support.settings import create_test_settings

# As 1.0.0 stored them: the release of a hold, and the restoration of an assignment.
ADDITIONAL_HISTORY = [
    """
    INSERT INTO assignment_revisions
        (assignment_id, version, company_id, created_by, created_at, agent_id, status)
    SELECT id, 3, company_id, updated_by, '2027-01-10', agent_id, 'Open'
    FROM assignments WHERE case_number = 'FX-108'
    """,
    """
    INSERT INTO timeline_notes (id, company_id, assignment_id, kind, source_table,
        source_record_id, entries, at, `by`, is_flagged)
    SELECT id, company_id, id, 'restored_assignment', 'assignments',
        id, '[]', '2027-01-10', agent_id, TRUE
    FROM assignments WHERE case_number = 'FX-102'
    """,
    """
    INSERT INTO status_events
        (id, company_id, assignment_id, from_status, to_status, at, `by`, note)
    SELECT id, company_id, id, 'Open', 'OnHold', '2027-01-10', agent_id, ''
    FROM assignments WHERE case_number = 'FX-102'
    """,
]


@pytest.fixture(scope="module", autouse=True)
def upgrade_database():
    with restore_released_storage() as (database_url, media_directory):
        settings = create_test_settings(
            database_url=database_url, media_directory=media_directory
        )
        with create_app(settings).app_context():
            for statement in ADDITIONAL_HISTORY:
                db.session.execute(text(statement))
            db.session.commit()
            flask_migrate.upgrade()
            yield
            db.session.close()
            db.engine.dispose()


def test_towed_and_recovered_vehicles_get_their_custodian():
    assignments = db.session.scalars(
        select(Assignment).where(Assignment.custodian_id.is_not(None))
    )

    assert {
        row.case_number: row.custodian_id == row.agent_id for row in assignments
    } == {"FX-103": True, "FX-104": True}


def test_tow_records_are_numbered_and_linked():
    assignment = db.session.scalar(select(Assignment).filter_by(case_number="FX-103"))

    [hook], [notification] = assignment.tow_events, assignment.police_notifications
    records = [hook, assignment.recovery, notification]
    assert [
        record.position for record in sorted(records, key=lambda row: row.received_at)
    ] == [1, 2, 3]
    assert assignment.recovery.tow_id == hook.id


def test_only_the_alert_of_a_released_hold_is_superseded():
    case_numbers = db.session.scalars(
        select(HoldAlert.case_number).where(HoldAlert.superseded_at.is_not(None))
    )

    assert case_numbers.all() == ["FX-108"]


def test_only_the_hold_of_a_restoration_is_automatic():
    events = db.session.scalars(select(StatusEvent).where(StatusEvent.is_automatic))

    assert [event.assignment.case_number for event in events] == ["FX-102"]
