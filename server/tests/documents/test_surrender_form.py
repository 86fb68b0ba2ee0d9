from tests.support.documents import download_pdf, download_text, recover_assignment
from tests.support.images import create_jpeg, upload_photo
from tests.support.operations import build_assignment_update, build_signature_operations
from tests.support.sync import create_assignment, push_accepted

STATEMENT = "I am handing over this truck.\nKeys: <b>2</b> {{ 1 + 1 }}"


def sign_form(client, assignment_id, statement=STATEMENT):
    """Return the id of the signature's image."""
    image, signature = build_signature_operations(
        assignment_id,
        signer_name="Pat Doe",
        signer_role="debtor",
        surrender_statement=statement,
    )
    push_accepted(client, image, signature)
    return image["record_id"]


def test_form_prints_the_statement_as_text(agent_client, assignment_id):
    sign_form(agent_client, assignment_id)

    text = download_text(agent_client, assignment_id, "surrender-form")

    assert " ".join(STATEMENT.split()) in text
    assert "Pat Doe" in text


def test_form_prints_the_signature_image(agent_client, assignment_id):
    upload_photo(agent_client, sign_form(agent_client, assignment_id), create_jpeg())

    [page] = download_pdf(agent_client, assignment_id, "surrender-form").pages

    assert len(page.images) == 1


def test_later_edit_of_the_asset_is_not_printed(
    manager_client, agent_client, assignment_id
):
    sign_form(agent_client, assignment_id)
    push_accepted(manager_client, build_assignment_update(assignment_id, make="Volvo"))

    assert "Volvo" not in download_text(agent_client, assignment_id, "surrender-form")


def test_latest_form_replaces_an_earlier_one(agent_client, assignment_id):
    sign_form(agent_client, assignment_id, "First statement")
    sign_form(agent_client, assignment_id, "Second statement")

    text = download_text(agent_client, assignment_id, "surrender-form")

    assert "Second statement" in text
    assert "First statement" not in text


def test_other_signature_is_no_form(agent_client, assignment_id):
    sign_form(agent_client, assignment_id, statement="")

    response = agent_client.get(f"/assignments/{assignment_id}/surrender-form")

    assert (response.status_code, response.json["code"]) == (409, "nothing_to_report")


def test_recovery_report_names_the_type_and_the_form(manager_client):
    assignment_id = create_assignment(
        manager_client,
        assignment_type="voluntary",
        appointment_at="2027-01-08T03:00:00Z",
    )
    sign_form(manager_client, assignment_id)
    recover_assignment(manager_client, assignment_id)

    text = download_text(manager_client, assignment_id)

    assert "Voluntary" in text
    assert "Jan 7, 2027, 8:00 PM MST" in text
    assert "Signed the surrender form" in text
