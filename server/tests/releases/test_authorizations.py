from datetime import datetime

import pytest

from hookline.lots.handovers import check_release
from tests.support.hold_links import HoldLinkDriver
from tests.support.lots import build_custody_event
from tests.support.operations import (
    build_close,
    build_hold,
    build_hold_release,
    build_restriction,
)
from tests.support.releases import (
    build_authorization,
    build_revocation,
    fetch_release_state,
    request_release_check,
)
from tests.support.restores import build_resend, start_company_epoch
from tests.support.restrictions import OTHER_VIN
from tests.support.sync import (
    create_assignment,
    list_flag_kinds,
    push_accepted,
    push_operations,
)


def test_authorized_stored_vehicle_may_leave(manager_client, authorization):
    assert fetch_release_state(manager_client, authorization) == "valid"


def test_close_keeps_it_valid(manager_client, assignment_id, authorization):
    push_accepted(manager_client, build_close(assignment_id, version=2))

    assert fetch_release_state(manager_client, authorization) == "valid"


def test_vehicle_in_transit_may_not_leave(
    manager_client, assignment_id, tow_id, lot_id, authorization
):
    transfer = build_custody_event(assignment_id, tow_id, lot_id, event_type="transfer")
    push_accepted(manager_client, transfer)

    assert fetch_release_state(manager_client, authorization) == "not_stored"


def test_newer_authorization_replaces_it(
    manager_client, assignment_id, tow_id, authorization
):
    push_accepted(manager_client, build_authorization(assignment_id, tow_id))

    assert fetch_release_state(manager_client, authorization) == "replaced"


def test_revocation_does_not_revive_a_replaced_authorization(
    manager_client, assignment_id, tow_id, authorization
):
    replacement = build_authorization(assignment_id, tow_id)
    revocation = build_revocation(assignment_id, replacement["record_id"])
    push_accepted(manager_client, replacement, revocation)

    assert fetch_release_state(manager_client, replacement) == "revoked"
    assert fetch_release_state(manager_client, authorization) == "held"


@pytest.mark.parametrize(
    ("checked_at", "expected_state"),
    [("2027-01-18T23:59:59-07:00", "valid"), ("2027-01-19T07:00:00Z", "expired")],
)
def test_it_expires_at_the_company_midnight(
    app, manager, manager_client, assignment_id, tow_id, checked_at, expected_state
):
    assert (
        manager_client.patch(
            "/company", json={"time_zone": "America/Phoenix"}
        ).status_code
        == 200
    )
    operation = build_authorization(assignment_id, tow_id, expires_on="2027-01-18")
    push_accepted(manager_client, operation)

    with app.app_context():
        state = check_release(
            manager,
            assignment_id,
            operation["record_id"],
            datetime.fromisoformat(checked_at),
        )

    assert state == expected_state


def test_released_hold_still_invalidates_it(
    manager_client, assignment_id, authorization
):
    push_accepted(
        manager_client,
        build_hold(assignment_id, version=2),
        build_hold_release(assignment_id, version=3),
    )

    assert fetch_release_state(manager_client, authorization) == "held"


def test_authorization_recorded_after_a_hold_counts(
    manager_client, assignment_id, tow_id
):
    operation = build_authorization(assignment_id, tow_id, known_hold_count=1)
    push_accepted(manager_client, build_hold(assignment_id, version=2), operation)

    assert fetch_release_state(manager_client, operation) == "valid"


def test_second_hold_without_a_note_invalidates_it(
    manager_client, other_manager_client, assignment_id, tow_id
):
    operation = build_authorization(assignment_id, tow_id, known_hold_count=1)
    push_accepted(manager_client, build_hold(assignment_id, version=2), operation)

    push_accepted(other_manager_client, build_hold(assignment_id, version=2))

    assert fetch_release_state(manager_client, operation) == "held"


@pytest.mark.parametrize("is_closed", [False, True])
def test_repeated_client_hold_invalidates_it(
    manager_client, assignment_id, tow_id, is_closed
):
    if is_closed:
        push_accepted(manager_client, build_close(assignment_id, version=2))
    link = HoldLinkDriver(manager_client)
    link.place_hold()
    operation = build_authorization(
        assignment_id, tow_id, version=3, known_hold_count=1
    )
    push_accepted(manager_client, operation)
    assert fetch_release_state(manager_client, operation) == "valid"

    link.place_hold()

    assert fetch_release_state(manager_client, operation) == "held"


@pytest.mark.parametrize("queued_hold_count", [0, 1])
def test_authorization_received_after_an_unseen_hold_does_not_count(
    manager_client, other_manager_client, assignment_id, tow_id, queued_hold_count
):
    operation = build_authorization(
        assignment_id, tow_id, known_hold_count=queued_hold_count
    )
    push_accepted(other_manager_client, build_hold(assignment_id, version=2))
    push_accepted(manager_client, operation)

    assert fetch_release_state(manager_client, operation) == "held"


def test_late_authorization_does_not_replace_one_that_follows_the_hold(
    manager_client, other_manager_client, assignment_id, tow_id
):
    current = build_authorization(assignment_id, tow_id, known_hold_count=1)
    push_accepted(manager_client, build_hold(assignment_id, version=2), current)
    push_accepted(other_manager_client, build_authorization(assignment_id, tow_id))

    assert fetch_release_state(manager_client, current) == "valid"


def test_excessive_known_hold_count_covers_no_later_hold(
    manager_client, assignment_id, tow_id
):
    operation = build_authorization(assignment_id, tow_id, known_hold_count=10**12)
    push_accepted(manager_client, operation, build_hold(assignment_id, version=2))

    assert fetch_release_state(manager_client, operation) == "held"


class TestAfterClose:
    @pytest.fixture(autouse=True)
    def close_assignment(self, manager_client, assignment_id, authorization):
        push_accepted(manager_client, build_close(assignment_id, version=2))

    def test_restriction_invalidates_it(
        self, manager_client, assignment_id, authorization
    ):
        push_accepted(manager_client, build_restriction(assignment_id))

        assert fetch_release_state(manager_client, authorization) == "held"

    def test_bankruptcy_on_another_assignment_with_the_vin_invalidates_it(
        self, manager_client, authorization
    ):
        other_id = create_assignment(manager_client, vin=OTHER_VIN)
        push_accepted(manager_client, build_restriction(other_id))

        assert fetch_release_state(manager_client, authorization) == "held"

    def test_client_hold_invalidates_it_with_a_flag(
        self, manager_client, assignment_id, authorization
    ):
        HoldLinkDriver(manager_client).place_hold()

        assert fetch_release_state(manager_client, authorization) == "held"
        assert list_flag_kinds(manager_client, assignment_id) == ["hold_after_close"]

    def test_queued_hold_invalidates_it(
        self, other_manager_client, assignment_id, authorization
    ):
        push_operations(other_manager_client, build_hold(assignment_id, version=2))

        assert fetch_release_state(other_manager_client, authorization) == "held"

    def test_hold_resent_after_a_restore_invalidates_it(
        self, app, company, manager_client, assignment_id, authorization
    ):
        start_company_epoch(app, company)

        push_operations(manager_client, build_resend(build_hold(assignment_id)))

        assert fetch_release_state(manager_client, authorization) == "held"


def test_unreviewed_restore_confirms_nothing(
    app, company, manager_client, assignment_id, tow_id
):
    epoch = start_company_epoch(app, company)
    authorization = build_authorization(assignment_id, tow_id) | {"epoch": epoch}
    push_accepted(manager_client, authorization)

    response = request_release_check(manager_client, authorization)

    assert (response.status_code, response.json["code"]) == (409, "restore_unreviewed")


def test_resent_authorization_does_not_count(
    app, company, manager_client, assignment_id, tow_id
):
    operation = build_authorization(assignment_id, tow_id)
    start_company_epoch(app, company)
    push_accepted(manager_client, build_resend(operation))

    assert fetch_release_state(manager_client, operation) == "other_epoch"


def test_resent_authorization_does_not_duplicate_a_repeated_hold(
    app, company, manager_client, assignment_id, tow_id
):
    operation = build_authorization(assignment_id, tow_id, known_hold_count=1)
    push_accepted(manager_client, build_hold(assignment_id, version=2), operation)
    start_company_epoch(app, company)

    body = push_accepted(manager_client, build_resend(build_hold(assignment_id)))

    statuses = [row["to_status"] for row in body["assignments"][0]["status_events"]]
    assert statuses.count("OnHold") == 1


def test_resent_revocation_applies(
    app, company, manager_client, assignment_id, authorization
):
    start_company_epoch(app, company)
    revocation = build_revocation(assignment_id, authorization["record_id"])
    push_accepted(manager_client, build_resend(revocation))

    assert fetch_release_state(manager_client, authorization) == "revoked"
