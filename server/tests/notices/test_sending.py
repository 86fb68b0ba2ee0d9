from datetime import timedelta

import pytest

from hookline import limits
from tests.support.factories import create_signed_in_client
from tests.support.notices import (
    RECIPIENT,
    build_notice_event,
    build_print_request,
    build_sending,
    confirm_rule,
    print_notices,
)
from tests.support.operations import build_close, build_retry
from tests.support.sync import (
    fetch_assignment,
    list_ids,
    pull_changes,
    push_accepted,
    push_rejected,
)

pytestmark = pytest.mark.usefixtures("frozen_time")


@pytest.fixture
def notice(notices):
    return notices["seizure"]


def list_event_types(client, notice):
    events = fetch_assignment(client, notice["assignment_id"])["notice_events"]
    return [event["event_type"] for event in events]


def download_sent_file(client, sending):
    return client.get(f"/notice-events/{sending['record_id']}/file")


def get_print_status(client, notice):
    body = build_print_request([notice["id"]])
    return client.post("/notices/print", json=body).status_code


def build_reversal(notice, sending):
    return build_notice_event(
        notice["assignment_id"],
        notice["id"],
        "reverted",
        reverted_event_id=sending["record_id"],
    )


def test_second_print_is_the_same_file(manager_client, notice):
    files = [print_notices(manager_client, notice) for _ in range(2)]

    assert files[0] == files[1]
    assert list_event_types(manager_client, notice) == ["printed"]


def test_sent_file_survives_later_edits(frozen_time, manager_client, notice):
    print_notices(manager_client, notice, recipient_name="Wrong Name")
    expected_file = print_notices(manager_client, notice)
    sending = build_sending(notice, at=frozen_time.isoformat())
    push_accepted(manager_client, sending)

    confirm_rule(manager_client, seizure_notice_text="New wording.")

    assert download_sent_file(manager_client, sending).data == expected_file


def test_late_sending_keeps_the_file_of_its_time(
    frozen_time, time_machine, manager_client, other_manager_client, notice
):
    expected_file = print_notices(manager_client, notice)
    sending = build_sending(notice, at=frozen_time.isoformat())
    time_machine.shift(timedelta(minutes=5))
    print_notices(other_manager_client, notice, recipient_name="Someone Else")

    push_accepted(manager_client, sending)

    assert download_sent_file(manager_client, sending).data == expected_file


def test_notice_sent_without_a_print_has_no_file(manager_client, notice):
    sending = build_sending(notice, delivery_method="in_person")
    push_accepted(manager_client, sending)

    assert download_sent_file(manager_client, sending).status_code == 404


def test_print_for_a_replaced_address_is_not_the_sent_file(
    manager_client, assignment_id, notice
):
    print_notices(manager_client, notice, recipient_address="1 Wrong St")
    addressing = build_notice_event(
        assignment_id, notice["id"], "addressed", **RECIPIENT
    )
    sending = build_sending(notice)

    push_accepted(manager_client, addressing, sending)

    assert download_sent_file(manager_client, sending).status_code == 404


def test_repeated_sending_is_stored_once(manager_client, notice):
    sending = build_sending(notice)

    push_accepted(manager_client, sending, build_retry(sending))

    assert list_event_types(manager_client, notice) == ["sent"]


def test_sending_is_stored_at_the_child_limit(monkeypatch, manager_client, notice):
    monkeypatch.setattr(limits, "MAX_CHILDREN_PER_ASSIGNMENT", 0)

    push_accepted(manager_client, build_sending(notice))

    assert list_event_types(manager_client, notice) == ["sent"]


def test_reverted_notice_is_open_again(manager_client, notice):
    sending = build_sending(notice)

    push_accepted(manager_client, sending, build_reversal(notice, sending))

    assert get_print_status(manager_client, notice) == 200


def test_reversal_keeps_the_sending_of_another_manager(
    manager_client, other_manager_client, notice
):
    sending = build_sending(notice)
    push_accepted(manager_client, sending)
    push_accepted(other_manager_client, build_sending(notice))

    push_accepted(manager_client, build_reversal(notice, sending))

    assert get_print_status(manager_client, notice) == 409


@pytest.mark.parametrize(
    ("event_type", "expected_fields"),
    [
        ("addressed", {"recipient_name", "recipient_address"}),
        ("sent", {"delivery_method"}),
        ("waived", {"note"}),
        ("reverted", {"reverted_event_id"}),
    ],
)
def test_incomplete_event_is_rejected(
    manager_client, assignment_id, notice, event_type, expected_fields
):
    event = build_notice_event(assignment_id, notice["id"], event_type)

    assert push_rejected(manager_client, event)["fields"].keys() == expected_fields


def test_only_the_address_of_an_agency_is_saved(manager_client, assignment_id, notices):
    agency = RECIPIENT | {"recipient_name": "Needles PD"}

    push_accepted(
        manager_client,
        build_notice_event(
            assignment_id, notices["police"]["id"], "addressed", **agency
        ),
        build_notice_event(
            assignment_id, notices["seizure"]["id"], "addressed", **RECIPIENT
        ),
    )

    [row] = pull_changes(manager_client)["company"]["police_agencies"]
    assert [row["name"], row["address"]] == list(agency.values())


@pytest.mark.parametrize(("sent_count", "is_kept"), [(2, True), (3, False)])
def test_closed_assignment_stays_on_phones_while_a_notice_is_open(
    app,
    advance_time,
    manager,
    manager_client,
    assignment_id,
    notices,
    sent_count,
    is_kept,
):
    sendings = [build_sending(notice) for notice in notices.values()]
    push_accepted(manager_client, build_close(assignment_id), *sendings[:sent_count])
    advance_time(timedelta(days=40))

    page = pull_changes(create_signed_in_client(app, manager))

    assert (assignment_id in list_ids(page["assignments"])) == is_kept
