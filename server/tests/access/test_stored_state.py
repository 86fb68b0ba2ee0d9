"""The support code that the access tests rely on detects and undoes a change."""

import pytest

from hookline.models.accounts import User
from tests.access.stored_state import (
    assert_state_unchanged,
    describe_state,
    list_media_files,
)


def deactivate_agent(scenario):
    scenario.update_row(User, scenario.users["agent"].id, active=False)


def delete_media_file(scenario):
    list_media_files(scenario.app)[0].unlink()


@pytest.mark.parametrize("change_state", [deactivate_agent, delete_media_file])
def test_change_fails_the_assertion(scenario, change_state):
    with pytest.raises(AssertionError), assert_state_unchanged(scenario.app):
        change_state(scenario)


@pytest.mark.parametrize("change_state", [deactivate_agent, delete_media_file])
def test_reset_undoes_a_change(scenario, reset_scenario, change_state):
    expected_state = describe_state(scenario.app)
    change_state(scenario)

    reset_scenario()

    assert describe_state(scenario.app) == expected_state
