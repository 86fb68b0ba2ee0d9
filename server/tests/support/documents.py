"""Create recovered assignments, and read their PDF documents."""

from io import BytesIO

from pypdf import PdfReader

from tests.support.operations import build_recovery_operations
from tests.support.sync import push_accepted


def recover_assignment(client, assignment_id, **payload_changes_by_table):
    """Return the ids of the four asset photos, then that of the signature image."""
    operations = build_recovery_operations(assignment_id)
    for operation in operations:
        operation["payload"] |= payload_changes_by_table.get(operation["table"], {})
    push_accepted(client, *operations)
    return [item["record_id"] for item in operations if item["table"] == "photos"]


def download_pdf(client, assignment_id, document_name="recovery-report", **query):
    path = f"/assignments/{assignment_id}/{document_name}"
    response = client.get(path, query_string=query)
    assert response.status_code == 200, response.text
    return PdfReader(BytesIO(response.data), strict=True)


def extract_text(pdf):
    """Return the text of all pages, with each run of white space as one space."""
    text = " ".join(page.extract_text() for page in pdf.pages)
    return " ".join(text.split())


def download_text(client, assignment_id, document_name="recovery-report", **query):
    return extract_text(download_pdf(client, assignment_id, document_name, **query))
