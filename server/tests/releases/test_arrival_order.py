"""Holds and lot records that arrive late, incomplete or after a restore."""

import pytest

from dev.server.backups import create_backup, restore_backup
from hookline.clock import get_current_time
from hookline.lots.handovers import check_release
from tests.support.hold_links import HoldLinkDriver
from tests.support.lots import build_custody_event
from tests.support.operations import (
    build_close,
    build_hold,
    build_tow_event,
    build_vehicle_release,
)
from tests.support.releases import (
    build_authorization,
    build_handover_operations,
    fetch_release_state,
)
from tests.support.restores import start_company_epoch
from tests.support.sync import (
    list_flag_kinds,
    push_accepted,
    push_operations,
    push_rejected,
)


@pytest.fixture
def hook_id(agent_client, assignment_id):
    hook = build_tow_event(assignment_id)
    push_accepted(agent_client, hook)
    return hook["record_id"]


def test_hold_of_a_closed_order_whose_vehicle_was_given_back_is_rejected(
    manager_client, assignment_id, hook_id, lot_id
):
    push_accepted(
        manager_client,
        build_custody_event(assignment_id, hook_id, lot_id),
        build_vehicle_release(assignment_id, tow_id=hook_id),
        build_close(assignment_id),
    )

    error = push_rejected(manager_client, build_hold(assignment_id))

    assert error["code"] == "assignment_closed"


def test_second_hold_of_a_closed_order_after_its_handover_is_rejected(
    manager_client, assignment_id, build_release
):
    push_accepted(manager_client, *build_release(), build_close(assignment_id, 2))
    push_operations(manager_client, build_hold(assignment_id))

    error = push_rejected(manager_client, build_hold(assignment_id))

    assert error["code"] == "assignment_closed"


def test_hold_after_the_handover_of_an_unrecovered_vehicle_is_flagged(
    manager_client, assignment_id, hook_id, lot_id
):
    authorization = build_authorization(assignment_id, hook_id)
    push_accepted(
        manager_client,
        build_custody_event(assignment_id, hook_id, lot_id),
        authorization,
        *build_handover_operations(authorization, lot_id),
    )

    push_accepted(manager_client, build_hold(assignment_id))

    assert "hold_after_handover" in list_flag_kinds(manager_client, assignment_id)


def test_rejected_hold_covers_no_unseen_hold_of_a_closed_order(
    manager_client, assignment_id, hook_id, lot_id
):
    stops = [build_hold(assignment_id), build_close(assignment_id)]
    push_accepted(manager_client, *stops, device_id="other-device")
    push_rejected(manager_client, build_hold(assignment_id))
    check_in = build_custody_event(assignment_id, hook_id, lot_id)
    authorization = build_authorization(
        assignment_id, hook_id, version=1, known_hold_count=1
    )

    push_accepted(manager_client, check_in, authorization)

    assert fetch_release_state(manager_client, authorization) == "held"


@pytest.mark.parametrize("release_index", [0, 1, 2])
def test_release_from_the_hook_and_check_ins_get_one_flag_in_any_order(
    manager_client, assignment_id, hook_id, lot_id, release_index
):
    operations = [build_custody_event(assignment_id, hook_id, lot_id) for _ in range(2)]
    release = build_vehicle_release(assignment_id, tow_id=hook_id)
    operations.insert(release_index, release)

    push_accepted(manager_client, *operations)

    assert list_flag_kinds(manager_client, assignment_id) == ["unauthorized_handover"]


def test_release_from_the_hook_is_flagged_although_another_tow_was_checked_in_first(
    manager_client, assignment_id, hook_id, lot_id
):
    other_hook = build_tow_event(assignment_id)
    push_accepted(
        manager_client,
        other_hook,
        build_custody_event(assignment_id, other_hook["record_id"], lot_id),
        build_custody_event(assignment_id, hook_id, lot_id),
    )

    push_accepted(manager_client, build_vehicle_release(assignment_id, tow_id=hook_id))

    assert "unauthorized_handover" in list_flag_kinds(manager_client, assignment_id)


def test_handover_without_its_signature_is_flagged(
    manager_client, assignment_id, build_release
):
    _signature, handover = build_release()

    push_rejected(manager_client, handover)

    assert list_flag_kinds(manager_client, assignment_id) == ["rejected_handover"]


def test_unsent_check_in_awaits_a_hook_that_a_restore_lost(
    app, company, manager_client, assignment_id, lot_id
):
    hook_id = build_tow_event(assignment_id)["record_id"]
    check_in = build_custody_event(assignment_id, hook_id, lot_id)
    start_company_epoch(app, company)

    assert push_rejected(manager_client, check_in)["code"] == "missing_after_restore"


def test_restore_that_loses_a_link_hold_revives_no_authorization(
    app, company, manager, manager_client, assignment_id, authorization
):
    push_accepted(manager_client, build_close(assignment_id, 2))
    with app.app_context():
        backup = create_backup(company.id)
    HoldLinkDriver(manager_client).place_hold()

    with app.app_context():
        restore_backup(company.id, backup, is_media_lost=False)
        state = check_release(
            manager, assignment_id, authorization["record_id"], get_current_time()
        )

    assert state == "other_epoch"
