"""Managers learn of each use of a link, from their pulls and by e-mail."""

from datetime import timedelta

from sqlalchemy import update

from hookline.changes.retention import RETENTION_PERIOD
from hookline.clock import get_current_time
from hookline.database import begin_transaction, db
from hookline.models.hold_links import ClientHold
from hookline.sync import pull
from tests.support.factories import create_user_fixture
from tests.support.hold_links import run_email_scan
from tests.support.sync import list_ids, pull_changes


def test_only_managers_pull_a_hold(link, manager_client, agent_client):
    cursor = pull_changes(manager_client)["cursor"]

    hold = link.place_hold()

    assert list_ids(pull_changes(manager_client, cursor)["client_holds"]) == [
        hold["id"]
    ]
    assert pull_changes(agent_client)["client_holds"] == []


def test_holds_count_toward_the_page_size(link, manager_client, monkeypatch):
    monkeypatch.setattr(pull, "PULL_PAGE_SIZE", 2)
    for index in range(3):
        link.place_hold(account_or_vin=f"A-{index}")

    first_page = pull_changes(manager_client)
    second_page = pull_changes(manager_client, first_page["cursor"])

    assert [len(page["client_holds"]) for page in (first_page, second_page)] == [2, 1]


def test_review_reaches_the_other_managers(link, manager_client, other_manager_client):
    hold = link.place_hold()
    cursor = pull_changes(other_manager_client)["cursor"]

    manager_client.post("/client-holds/review", json={"hold_ids": [hold["id"]]})

    [record] = pull_changes(other_manager_client, cursor)["client_holds"]
    assert record["seen_at"] is not None
    assert record["is_pending"]


def test_old_hold_is_pulled_while_unseen_or_pending(
    link, assignment_id, manager_client, app
):
    unseen_hold = link.place_hold()
    finished_hold = link.place_hold(reason="Reinstated")
    pending_hold = link.place_hold(account_or_vin="77")
    hold_ids = list_ids([finished_hold, pending_hold])
    manager_client.post("/client-holds/review", json={"hold_ids": hold_ids})
    updated_at = get_current_time() - RETENTION_PERIOD - timedelta(days=1)
    with app.app_context(), begin_transaction():
        db.session.execute(update(ClientHold).values(updated_at=updated_at))

    records = pull_changes(manager_client)["client_holds"]

    assert set(list_ids(records)) == {unseen_hold["id"], pending_hold["id"]}


def test_each_active_manager_gets_one_email(
    app,
    link,
    company,
    manager,
    other_manager,
    agent,
    foreign_manager_client,
    sent_messages,
):
    create_user_fixture(app, company, "manager", active=False)
    link.place_hold()

    run_email_scan(app)
    run_email_scan(app)

    recipients = [message.recipient for message in sent_messages]
    assert sorted(recipients) == sorted([manager.email, other_manager.email])


def test_email_lists_matched_and_unmatched_holds(
    app, link, create_matching_assignment, sent_messages
):
    create_matching_assignment(case_number="27-01142")
    link.place_hold()
    link.place_hold(account_or_vin="B-77")

    run_email_scan(app)

    matched_text, unmatched_text, _ = sent_messages[0].body.split("\n\n")
    assert "Joan Reyes at Mesa Credit Union" in matched_text
    assert "Put on hold: 27-01142." in matched_text
    assert "B-77" in unmatched_text
    assert "No order matches" in unmatched_text
