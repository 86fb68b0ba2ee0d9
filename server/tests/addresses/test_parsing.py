import pytest

from hookline.assignments.address_parsing import Locality, parse_locality
from tests.support.operations import build_assignment_update
from tests.support.sync import create_assignment, fetch_assignment, push_accepted

MESA_CENTROID = pytest.approx((33.43, -111.85), abs=0.05)


def find_centroid(address):
    locality = parse_locality(address)
    return locality.centroid_lat, locality.centroid_lng


@pytest.mark.parametrize(
    "address",
    [
        "410 W Main St, Mesa, AZ 85201",
        "10001 W Main St, Mesa, AZ 85201-1234",
        "410 W Main St, Mesa, AZ,85201, USA",
        "410 W Main St, Mesa, AZ 85201 (gate code 10001)",
    ],
)
def test_zip_code_at_the_end_gives_its_centroid(address):
    assert find_centroid(address) == MESA_CENTROID


@pytest.mark.parametrize(
    "address",
    [
        "10001 W Main St, Mesa",
        "PO Box 10001",
        "410 W Main St Unit 10001",
        "410 W Main St 00000",
        "4100 County Road 10001",
        "12 Madison Ct",
        "PSC 2, APO, AE 09012",
    ],
)
def test_address_without_a_located_zip_code_has_no_centroid(address):
    assert find_centroid(address) == (None, None)


@pytest.mark.parametrize(
    ("address", "expected"),
    [
        ("12 Elm St, Mesa, AZ 85204 Apt 4", ("Mesa", "AZ", "85204")),
        ("12 Oak Ct 85204", ("Mesa", "AZ", "85204")),
        ("12 Elm St, Mesa, Arizona 85204", ("Mesa", "AZ", "85204")),
        ("9 Bay St, San Diego 92101 CA", ("San Diego", "CA", "92101")),
        ("PO Box 10001, Mesa, AZ 85204", ("Mesa", "AZ", "85204")),
        ("12 Elm St, Mesa, AZ", ("Mesa", "AZ", "")),
        ("12 elm st mesa az", ("Mesa", "AZ", "")),
        ("410 W Main St, Mesa, AZ 00000", ("Mesa", "AZ", "")),
        ("12 Elm St, Mesa, AZ 10001", ("Mesa", "AZ", "")),
        ("4 Pine St, St. Louis, Missouri", ("Saint Louis", "MO", "")),
        ("4 Pine St, North Las Vegas, NV", ("North Las Vegas", "NV", "")),
        ("4 Pine St, Charleston, West Virginia", ("Charleston", "WV", "")),
    ],
)
def test_city_state_and_zip_code_are_parsed(address, expected):
    locality = parse_locality(address)

    assert (locality.city, locality.state, locality.zip_code) == expected
    assert locality.centroid_lat is not None


@pytest.mark.parametrize("address", ["Behind the tire shop", ",", "()", "東京都", "AZ"])
def test_text_without_a_locality_is_not_placed(address):
    assert parse_locality(address, default_state="AZ") == Locality()


def test_new_assignment_has_the_centroid(manager_client):
    assignment_id = create_assignment(manager_client, address="Mesa, AZ 85201")

    assignment = fetch_assignment(manager_client, assignment_id)

    assert (assignment["zip_lat"], assignment["zip_lng"]) == MESA_CENTROID


def test_address_edit_replaces_the_centroid(manager_client, assignment_id):
    body = push_accepted(
        manager_client, build_assignment_update(assignment_id, address="Unknown")
    )

    assert body["assignments"][0]["zip_lat"] is None
