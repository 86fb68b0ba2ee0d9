import pytest

from tests.support.documents import recover_assignment
from tests.support.operations import build_close, build_report
from tests.support.sync import create_assignment, push_accepted

pytestmark = pytest.mark.parametrize("name", ["recovery-report", "property-inventory"])


@pytest.fixture
def document_url(agent_client, assignment_id, name):
    recover_assignment(agent_client, assignment_id)
    return f"/assignments/{assignment_id}/{name}"


def test_response_is_an_uncacheable_pdf(agent_client, document_url):
    response = agent_client.get(document_url)

    assert response.mimetype == "application/pdf"
    assert response.headers["Cache-Control"] == "no-store"


def test_closed_assignment_keeps_its_document(
    manager_client, assignment_id, document_url
):
    push_accepted(manager_client, build_close(assignment_id, version=2))

    assert manager_client.get(document_url).status_code == 200


def test_download_requires_a_session(anonymous_client, document_url):
    assert anonymous_client.get(document_url).status_code == 401


def test_other_agent_gets_404(other_agent_client, document_url):
    assert other_agent_client.get(document_url).status_code == 404


def test_other_company_gets_404(foreign_manager_client, document_url):
    assert foreign_manager_client.get(document_url).status_code == 404


def test_assignment_with_only_a_draft_report_gets_409(
    agent_client, assignment_id, name
):
    push_accepted(agent_client, build_report(assignment_id))

    response = agent_client.get(f"/assignments/{assignment_id}/{name}")

    assert response.status_code == 409
    assert response.json["code"] == "nothing_to_report"


def test_company_without_settings_gets_its_document(foreign_manager_client, name):
    client = foreign_manager_client
    assignment_id = create_assignment(client, make="", model="", year=None)
    recover_assignment(client, assignment_id)

    assert client.get(f"/assignments/{assignment_id}/{name}").status_code == 200


def test_case_number_cannot_alter_the_header(manager_client, name):
    assignment_id = create_assignment(manager_client, case_number='é/1";\r\nX: 案')
    recover_assignment(manager_client, assignment_id)

    response = manager_client.get(f"/assignments/{assignment_id}/{name}")

    expected_header = f"attachment; filename={name}-e_1_X_.pdf"
    assert response.headers["Content-Disposition"] == expected_header
