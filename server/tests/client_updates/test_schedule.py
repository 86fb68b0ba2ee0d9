from datetime import UTC, datetime

import pytest
from sqlalchemy import select

from hookline.client_updates.schedule import scan_due_updates
from hookline.database import db
from hookline.models.client_updates import (
    build_on_time_condition,
    build_scored_condition,
)
from tests.support.client_updates import (
    approve_drafts,
    enable_updates,
    list_drafts,
    run_mail_scans,
    update_client,
)
from tests.support.factories import create_signed_in_client
from tests.support.operations import build_hold
from tests.support.sync import pull_changes, push_accepted

# The clock starts on January 8 at 7:00 in New York, the company's time zone.
pytestmark = pytest.mark.usefixtures("frozen_time", "mailbox")


@pytest.fixture
def sign_in_at(app, manager, time_machine):
    def create_client(local_time):
        time_machine.move_to(
            datetime.fromisoformat(f"2027-{local_time}-05:00").astimezone(UTC),
            tick=False,
        )
        return create_signed_in_client(app, manager)

    return create_client


def list_scores(app):
    with app.app_context():
        is_scored = build_scored_condition(datetime.now(UTC))
        return db.session.scalars(
            select(build_on_time_condition()).where(is_scored)
        ).all()


def test_client_without_an_interval_has_no_drafts(manager_client, assignment_id):
    assert list_drafts(manager_client) == []


def test_first_update_is_due_one_interval_after_receipt(manager_client, client_id):
    [draft] = list_drafts(manager_client)

    assert draft["due_at"] == "2027-01-10T04:59:59.999999Z"
    assert draft["due_in_days"] == 1


def test_opting_in_makes_an_old_assignment_due_today(assignment_id, sign_in_at):
    api_client = sign_in_at("01-20T09:00")
    enable_updates(api_client)

    assert list_drafts(api_client)[0]["due_at"] == "2027-01-21T04:59:59.999999Z"


@pytest.mark.parametrize(
    ("interval_days", "local_time", "expected_count"),
    [
        (1, "01-08T23:59", 0),
        (1, "01-09T00:00", 1),
        (2, "01-09T23:59", 0),
        (2, "01-10T00:00", 1),
    ],
)
def test_next_update_is_drafted_at_local_midnight(
    app,
    manager_client,
    assignment_id,
    sign_in_at,
    interval_days,
    local_time,
    expected_count,
):
    enable_updates(manager_client, update_interval_days=interval_days)
    approve_drafts(manager_client)
    run_mail_scans(app)

    assert len(list_drafts(sign_in_at(local_time))) == expected_count


@pytest.mark.parametrize(
    ("local_time", "is_on_time"), [("01-09T23:59", True), ("01-10T00:00", False)]
)
def test_update_is_on_time_until_its_day_ends(
    app, manager_client, client_id, sign_in_at, local_time, is_on_time
):
    drafts = list_drafts(manager_client)

    approve_drafts(sign_in_at(local_time), drafts)
    run_mail_scans(app)

    assert list_scores(app) == [is_on_time]


@pytest.mark.parametrize(
    ("hold_time", "expected_scores"), [("01-09T12:00", []), ("01-10T12:00", [False])]
)
def test_unsent_update_is_late_unless_held_first(
    app, client_id, assignment_id, sign_in_at, hold_time, expected_scores
):
    with app.app_context():
        scan_due_updates()

    push_accepted(sign_in_at(hold_time), build_hold(assignment_id))
    with app.app_context():
        scan_due_updates()

    sign_in_at("01-20T12:00")
    assert list_scores(app) == expected_scores


def test_summary_counts_overdue_drafts(manager_client, client_id, sign_in_at):
    list_drafts(manager_client)

    summary = sign_in_at("01-10T00:00").get("/client-updates/summary").json

    assert summary == {
        "draft_count": 1,
        "overdue_count": 1,
        "action_required_email_count": 0,
    }


def test_removing_the_interval_removes_the_drafts(manager_client, client_id):
    list_drafts(manager_client)

    update_client(manager_client, update_interval_days=None)

    assert list_drafts(manager_client) == []


def test_sent_update_changes_nothing_that_phones_pull(app, manager_client, client_id):
    expected_pull = pull_changes(manager_client)

    approve_drafts(manager_client)
    run_mail_scans(app)

    assert pull_changes(manager_client) == expected_pull
