import re

from tests.support.documents import download_text, recover_assignment
from tests.support.operations import build_report, build_signature_operations
from tests.support.sync import push_accepted


def test_correction_precedes_the_report_that_it_replaces(agent_client, assignment_id):
    recover_assignment(agent_client, assignment_id)
    correction = build_report(assignment_id, state="submitted", odometer=48_210)
    push_accepted(agent_client, correction)

    text = download_text(agent_client, assignment_id)

    assert re.search("48,210 mi .* Replaced condition report .* 84,210 mi", text)


def test_draft_is_omitted(agent_client, assignment_id):
    recover_assignment(agent_client, assignment_id)
    push_accepted(agent_client, build_report(assignment_id, odometer=48_210))

    assert "48,210 mi" not in download_text(agent_client, assignment_id)


def test_unsigned_report_replaced_before_the_recovery_is_omitted(
    agent_client, assignment_id
):
    report = build_report(assignment_id, state="submitted", odometer=48_210)
    push_accepted(agent_client, report)
    recover_assignment(agent_client, assignment_id)

    assert "48,210 mi" not in download_text(agent_client, assignment_id)


def test_signature_stays_with_the_replaced_report(agent_client, assignment_id):
    image, signature = build_signature_operations(
        assignment_id, signer_name="Pat Doe", signer_role="debtor"
    )
    report = build_report(
        assignment_id, state="submitted", signature_ids=[signature["record_id"]]
    )
    push_accepted(agent_client, image, signature, report)
    recover_assignment(agent_client, assignment_id)

    text = download_text(agent_client, assignment_id)

    current_text, replaced_text = text.split("Replaced condition report")
    assert "Pat Doe" not in current_text
    assert "Pat Doe" in replaced_text


def test_corrected_inventory_says_so(agent_client, assignment_id):
    reports = [build_report(assignment_id, state="submitted") for _ in range(2)]
    push_accepted(agent_client, *reports)

    text = download_text(agent_client, assignment_id, "property-inventory")

    assert "This list replaces any earlier one" in text
