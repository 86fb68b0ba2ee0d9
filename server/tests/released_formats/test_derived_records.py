"""The migrations derive addresses, lots and revocations from Hookline 1.0.0's data."""

import pytest
from sqlalchemy import select

from hookline.database import db
from hookline.models.accounts import User
from tests.released_formats.test_released_database import create_upgraded_app, sign_in
from tests.support.sync import pull_changes


@pytest.fixture(scope="module")
def upgraded_app():
    yield from create_upgraded_app(
        "UPDATE assignments SET address = '9 Quarry Rd, Tempe, AZ', lat = NULL,"
        " lng = NULL WHERE case_number = 'FX-101'",
        "UPDATE users SET active = (role = 'manager')",
    )


def test_each_assignment_has_its_address_with_its_attempts(upgraded_app):
    assignments = pull_changes(sign_in(upgraded_app, "nora"))["assignments"]

    assert any(assignment["attempts"] for assignment in assignments)
    for assignment in assignments:
        [address] = assignment["assignment_addresses"]
        assert (address["id"], address["city"]) == (assignment["id"], "Mesa")
        assert {row["address_id"] for row in assignment["attempts"]} <= {address["id"]}


def test_archived_assignment_is_found_by_its_address(upgraded_app):
    response = sign_in(upgraded_app, "nora").get("/archive/assignments?search=Quarry")

    [assignment] = response.json["assignments"]
    assert assignment["assignment_addresses"][0]["coordinate_precision"] == "city"


def test_listed_lots_get_a_name_an_address_and_coordinates(upgraded_app):
    lots = pull_changes(sign_in(upgraded_app, "nora"))["company"]["lots"]

    assert [(lot["name"], lot["address"], lot["lat"]) for lot in lots] == [
        ("North lot", "10 Example Road, Mesa, AZ 85201", pytest.approx(33.4, abs=0.1)),
        ("South lot", "", None),
    ]


def test_only_the_devices_of_deactivated_users_are_revoked(upgraded_app):
    statement = select(User.active, User.devices_revoked_at.is_not(None))

    with upgraded_app.app_context():
        assert set(db.session.execute(statement)) == {(True, False), (False, True)}
