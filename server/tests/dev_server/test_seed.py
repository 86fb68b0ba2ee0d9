"""The development seed, as its users see it. It runs once for the whole module."""

import json
from datetime import UTC, datetime, timedelta
from typing import get_args

import pytest
import time_machine
from sqlalchemy import func, select

from dev.server.seed import seed_database
from dev.server.seed.accounts import ACCOUNTS_PATH
from hookline.database import Base, db
from hookline.models.accounts import User
from hookline.models.assignments import Assignment, AssignmentStatus, TimelineNote
from hookline.models.columns import UtcDateTime
from hookline.models.evidence import Photo
from hookline.models.hold_alerts import HoldAlert
from hookline.models.notices import Notice
from hookline.models.towing import PoliceNotification, Recovery
from tests.support.database import delete_all_rows

ACCOUNTS = json.loads(ACCOUNTS_PATH.read_text())
SEED_TIME = datetime(2027, 1, 8, 21, tzinfo=UTC)


@pytest.fixture(scope="module")
def seeded_app(migrated_app):
    with time_machine.travel(SEED_TIME):
        with migrated_app.app_context():
            seed_database()
        yield migrated_app
    with migrated_app.app_context():
        delete_all_rows(db.engine)


@pytest.fixture
def session(seeded_app):
    with seeded_app.app_context():
        yield db.session


@pytest.mark.parametrize("account", ACCOUNTS, ids=lambda account: account["username"])
def test_account_signs_in(seeded_app, account):
    response = seeded_app.test_client().post("/auth/login", json=account)

    assert response.json["user"]["role"] == account["role"]


def test_has_every_status(session):
    assert set(session.scalars(select(Assignment.status))) == set(
        get_args(AssignmentStatus)
    )


@pytest.mark.parametrize(
    "table_name",
    [
        "assignment_attachments",
        "assignment_contacts",
        "assignment_restrictions",
        "client_holds",
        "handovers",
        "hold_links",
        "incidents",
        "notices",
        "property_items",
        "release_authorizations",
        "tow_requests",
        "voided_recoveries",
        "zones",
    ],
)
def test_feature_has_records(session, table_name):
    assert session.execute(select(Base.metadata.tables[table_name])).first()


def test_has_a_successor(session):
    assert session.scalar(select(func.count(Assignment.previous_assignment_id))) == 1


def test_recoveries_span_five_months(session):
    times = session.scalars(select(Recovery.recovered_at))

    assert len({time.month for time in times}) >= 5


def test_no_notice_is_overdue(session):
    assert session.scalar(select(func.min(Notice.due_at))) > datetime.now(UTC)


def test_has_assignments_closed_over_30_days_ago(session):
    oldest_closed_at = session.scalar(select(func.min(Assignment.closed_at)))

    assert oldest_closed_at < datetime.now(UTC) - timedelta(days=30)


def test_every_photo_has_its_file(session):
    assert set(session.scalars(select(Photo.upload_state))) == {"done"}


def test_has_one_conflict_note(session):
    assert session.scalars(select(TimelineNote.kind)).all().count("conflict") == 1


def test_has_one_flagged_note(session):
    statement = select(TimelineNote.kind).where(TimelineNote.is_flagged)

    assert session.scalars(statement).all() == ["late_tow_event"]


def test_one_police_notification_is_due(session):
    notified_ids = select(PoliceNotification.assignment_id)
    statement = select(Recovery).where(Recovery.assignment_id.not_in(notified_ids))

    [recovery] = session.scalars(statement)

    assert recovery.recovered_at > datetime.now(UTC) - timedelta(hours=1)


def test_only_one_agent_has_an_unacknowledged_alert(session):
    [alert] = session.scalars(select(HoldAlert).filter_by(acknowledged_at=None))

    assert session.get_one(User, alert.agent_id).username == "t.rivera"


def test_no_history_is_in_the_future(session):
    latest_times = [
        session.scalar(select(func.max(column)))
        for table in Base.metadata.tables.values()
        for column in table.columns
        if "assignment_id" in table.columns and isinstance(column.type, UtcDateTime)
        if not column.name.endswith("due_at")
    ]

    assert max(filter(None, latest_times)) <= datetime.now(UTC)
