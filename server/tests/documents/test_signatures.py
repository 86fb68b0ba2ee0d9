import pytest

from tests.support.documents import download_text, recover_assignment
from tests.support.operations import build_signature_operations
from tests.support.sync import push_accepted


def test_signature_has_signer_role_and_time(agent_client, assignment_id):
    recover_assignment(agent_client, assignment_id)

    text = download_text(agent_client, assignment_id)

    assert "Ray Ortiz Agent Jan 7, 2027, 8:15 PM MST" in text


@pytest.mark.parametrize(
    ("fields", "is_printed"),
    [
        ({"signer_role": "debtor"}, True),
        ({"signer_role": "debtor", "is_for_report": True}, False),
        ({"signer_role": "agent"}, False),
    ],
    ids=["taken for the recovery", "detached from a report", "unused by the recovery"],
)
def test_signature_on_no_report(agent_client, assignment_id, fields, is_printed):
    push_accepted(
        agent_client,
        *build_signature_operations(assignment_id, signer_name="Pat Doe", **fields),
    )
    recover_assignment(agent_client, assignment_id)

    assert ("Pat Doe" in download_text(agent_client, assignment_id)) == is_printed
