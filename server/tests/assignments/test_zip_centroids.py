import pytest

from hookline.assignments.zip_centroids import find_zip_centroid
from tests.support.operations import build_assignment_update
from tests.support.sync import create_assignment, fetch_assignment, push_accepted

MESA_CENTROID = pytest.approx((33.43, -111.85), abs=0.05)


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
    assert find_zip_centroid(address) == MESA_CENTROID


@pytest.mark.parametrize(
    "address",
    [
        "10001 W Main St, Mesa",
        "PO Box 10001",
        "410 W Main St Unit 10001",
        "410 W Main St, Mesa, AZ 00000",
        "PSC 2, APO, AE 09012",
    ],
)
def test_address_without_a_located_zip_code_has_no_centroid(address):
    assert find_zip_centroid(address) == (None, None)


def test_new_assignment_has_the_centroid(manager_client):
    assignment_id = create_assignment(manager_client, address="Mesa, AZ 85201")

    assignment = fetch_assignment(manager_client, assignment_id)

    assert (assignment["zip_lat"], assignment["zip_lng"]) == MESA_CENTROID


def test_address_edit_replaces_the_centroid(manager_client, assignment_id):
    body = push_accepted(
        manager_client, build_assignment_update(assignment_id, address="Unknown")
    )

    assert body["assignments"][0]["zip_lat"] is None
