"""A client's file stops the release of a Closed assignment's vehicle."""

import pytest

from tests.support.operations import build_close
from tests.support.releases import build_authorization, fetch_release_state
from tests.support.spreadsheets import PREVIEW_DEFAULTS, import_table
from tests.support.sync import create_assignment, push_accepted


@pytest.fixture
def assignment_id(manager_client, agent):
    return create_assignment(
        manager_client,
        agent,
        case_number="A-1",
        client_name=PREVIEW_DEFAULTS["client_name"],
    )


@pytest.fixture(autouse=True)
def close_assignment(manager_client, assignment_id, authorization):
    push_accepted(manager_client, build_close(assignment_id, version=2))


@pytest.mark.parametrize(
    ("status", "expected_state"),
    [("STOP", "held"), ("Ch 13", "held"), ("Reinstated", "valid")],
)
def test_hold_or_restriction_invalidates_the_authorization(
    manager_client, authorization, status, expected_state
):
    import_table(manager_client, {"Status": [status, "Active"]})

    assert fetch_release_state(manager_client, authorization) == expected_state


@pytest.mark.parametrize("status", ["STOP", "Ch 13"])
def test_repeated_row_keeps_a_later_authorization_valid(
    manager_client, assignment_id, tow_id, status
):
    import_table(manager_client, {"Status": [status]})
    operation = build_authorization(assignment_id, tow_id, known_hold_count=1)
    push_accepted(manager_client, operation)

    import_table(manager_client, {"Status": [status, "Active"]})

    assert fetch_release_state(manager_client, operation) == "valid"
