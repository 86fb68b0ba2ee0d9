"""The migration turns the list of lots that Hookline 1.0.0 stored into records."""

import pytest

from tests.released_formats.test_released_database import create_upgraded_app, sign_in
from tests.support.sync import pull_changes


@pytest.fixture
def upgraded_app():
    yield from create_upgraded_app()


def test_listed_lots_get_a_name_an_address_and_coordinates(upgraded_app):
    lots = pull_changes(sign_in(upgraded_app, "nora"))["company"]["lots"]

    assert [(lot["name"], lot["address"], lot["lat"]) for lot in lots] == [
        ("North lot", "10 Example Road, Mesa, AZ 85201", pytest.approx(33.4, abs=0.1)),
        ("South lot", "", None),
    ]
