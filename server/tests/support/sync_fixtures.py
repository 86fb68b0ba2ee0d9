"""Fixtures that the tests of operations share."""

import pytest

from tests.support.factories import (
    create_company_fixture,
    create_signed_in_client,
    create_user_fixture,
)
from tests.support.operations import create_assignment


@pytest.fixture
def assignment_id(manager_client, agent):
    """An Open assignment of the `agent` fixture, at version 1."""
    return create_assignment(manager_client, agent)


@pytest.fixture
def foreign_manager_client(app):
    """The manager of another company."""
    foreign_manager = create_user_fixture(app, create_company_fixture(app), "manager")
    return create_signed_in_client(app, foreign_manager)
