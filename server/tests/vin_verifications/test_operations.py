import pytest

from tests.support.operations import VALID_VIN, build_vin_verification
from tests.support.sync import push_accepted, push_rejected


@pytest.mark.parametrize(
    ("observed_vin", "expected_is_match"),
    [
        (VALID_VIN, True),
        (VALID_VIN[-8:], True),
        (VALID_VIN[-6:], True),
        (VALID_VIN[:8], False),
        ("2" + VALID_VIN[1:], False),
    ],
)
def test_server_derives_is_match(
    agent_client, assignment_id, observed_vin, expected_is_match
):
    operation = build_vin_verification(
        assignment_id, observed_vin=observed_vin, is_match=not expected_is_match
    )

    [assignment] = push_accepted(agent_client, operation)["assignments"]

    assert assignment["vin_verifications"][0]["is_match"] is expected_is_match


def test_suffix_of_five_characters_is_rejected(agent_client, assignment_id):
    operation = build_vin_verification(assignment_id, observed_vin=VALID_VIN[-5:])

    assert list(push_rejected(agent_client, operation)["fields"]) == ["observed_vin"]
