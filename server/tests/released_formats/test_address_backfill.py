"""The migration turns the address that Hookline 1.0.0 stored into the primary one."""

import pytest

from tests.released_formats.test_released_database import create_upgraded_app, sign_in
from tests.support.sync import pull_changes


@pytest.fixture(scope="module")
def upgraded_app():
    yield from create_upgraded_app(
        "UPDATE assignments SET address = '9 Quarry Rd, Tempe, AZ', lat = NULL,"
        " lng = NULL WHERE case_number = 'FX-101'"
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
