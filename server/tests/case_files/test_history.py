from datetime import timedelta

import pytest

from tests.support.client_updates import approve_drafts, enable_updates, run_mail_scans
from tests.support.factories import create_signed_in_client
from tests.support.incidents import build_incident
from tests.support.lots import build_custody_event, create_lot
from tests.support.notices import (
    build_notice_event,
    build_sending,
    confirm_rule,
    fetch_notices,
    hook_vehicle,
)


@pytest.fixture
def sent_update(app, case, manager, message_sender):
    enable_updates(case.manager_client)
    case.advance_clock(timedelta(days=2))
    case.manager_client = create_signed_in_client(app, manager)
    approve_drafts(case.manager_client)
    run_mail_scans(app)
    return message_sender.messages[0]


@pytest.mark.usefixtures("sent_update")
def test_sent_update_is_listed(case):
    assert case.list_history_titles() == ["Order received", "Update sent to the client"]


@pytest.mark.usefixtures("sent_update")
def test_update_to_a_former_client_is_omitted(case):
    case.update_assignment(client_name="Copper State Bank")

    assert case.list_history_titles() == ["Order received"]


def test_successor_lists_nothing_of_its_predecessor(case):
    case.push_as_agent(build_incident(case.id))
    case.reopen_assignment()

    assert case.list_history_titles() == ["Account reopened"]


def test_predecessor_of_a_former_client_is_not_mentioned(case):
    case.reopen_assignment()
    case.update_assignment(client_name="Copper State Bank")

    assert case.list_history_titles() == ["Order received"]


def test_void_of_an_untaken_vehicle_lists_no_hook_or_release(case):
    case.void_new_recovery(was_vehicle_taken=False)

    assert case.list_history_titles() == [
        "Order received",
        "Put on hold",
        "Recorded as recovered, later voided",
        "Recovery voided",
    ]


def test_reverted_sending_of_a_notice_is_omitted(case, manager_client, agent_client):
    confirm_rule(manager_client)
    hook_vehicle(agent_client, case.id)
    notices = fetch_notices(manager_client, case.id)
    sending = build_sending(notices["police"])
    reversal = build_notice_event(
        case.id,
        notices["police"]["id"],
        "reverted",
        reverted_event_id=sending["record_id"],
        note="Mistake",
    )
    case.push_as_manager(build_sending(notices["seizure"]), sending, reversal)

    assert [title for title in case.list_history_titles() if "notice" in title] == [
        "Seizure notice sent"
    ]


def test_undone_check_in_is_listed(case):
    references = case.id, case.hook_vehicle(), create_lot(case.manager_client)
    case.push_as_manager(
        build_custody_event(*references),
        build_custody_event(*references, event_type="reversal"),
    )

    assert case.list_history_titles()[-2:] == [
        "Checked in to storage",
        "Check-in undone",
    ]
