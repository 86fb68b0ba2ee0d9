from io import BytesIO

import pytest
from pypdf import PdfWriter

from hookline import limits
from hookline.attachments.pages import PAGE_EDGE_PIXELS, render_pdf_pages
from tests.support.attachments import (
    attach_file,
    create_pdf,
    list_attachments,
    upload_attachment,
)
from tests.support.images import (
    create_jpeg,
    create_oriented_jpeg,
    decode_image,
    is_upright,
    list_files,
)
from tests.support.operations import build_assignment_delete, build_close
from tests.support.sync import pull_changes, push_accepted


def serialize_pdf(writer):
    output = BytesIO()
    writer.write(output)
    return output.getvalue()


def create_encrypted_pdf():
    writer = PdfWriter(clone_from=BytesIO(create_pdf()))
    writer.encrypt("secret", algorithm="AES-128")
    return serialize_pdf(writer)


def download_page(client, attachment_id, page_number):
    return client.get(f"/attachments/{attachment_id}?page={page_number}")


def test_agent_pulls_the_attachment(manager_client, agent_client, assignment_id):
    cursor = pull_changes(agent_client)["cursor"]

    attach_file(manager_client, assignment_id, create_pdf(["white", "black"]))

    [assignment] = pull_changes(agent_client, cursor)["assignments"]
    [attachment] = assignment["assignment_attachments"]
    assert (attachment["file_format"], attachment["page_count"]) == ("pdf", 2)


def test_each_page_is_a_jpeg(manager_client, agent_client, assignment_id):
    pdf = create_pdf(["white", "black"])
    attachment_id = attach_file(manager_client, assignment_id, pdf)

    responses = [download_page(agent_client, attachment_id, page) for page in (1, 2)]

    assert {response.content_type for response in responses} == {"image/jpeg"}
    pages = [decode_image(response.data).convert("L") for response in responses]
    assert [page.getpixel((500, 500)) for page in pages] == [255, 0]


def test_page_past_the_last_is_not_found(manager_client, assignment_id):
    attachment_id = attach_file(manager_client, assignment_id, create_pdf())

    assert download_page(manager_client, attachment_id, 2).status_code == 404


def test_original_is_kept_unchanged(manager_client, agent_client, assignment_id):
    pdf = create_pdf()
    attachment_id = attach_file(manager_client, assignment_id, pdf)

    response = agent_client.get(f"/attachments/{attachment_id}")

    assert (response.content_type, response.data) == ("application/pdf", pdf)
    assert response.headers["Cache-Control"] == "no-store"


def test_photo_becomes_one_upright_page(manager_client, assignment_id):
    attachment_id = attach_file(manager_client, assignment_id, create_oriented_jpeg(6))

    page = download_page(manager_client, attachment_id, 1)

    assert is_upright(decode_image(page.data))


@pytest.mark.parametrize("size_points", [(14_400, 14_400), (14_400, 1), (3, 3)])
def test_page_size_does_not_change_the_image_size(size_points):
    writer = PdfWriter()
    writer.add_blank_page(*size_points)

    [page] = render_pdf_pages(serialize_pdf(writer))

    assert max(decode_image(page).size) == PAGE_EDGE_PIXELS


@pytest.mark.parametrize(
    ("create_content", "expected_cause"),
    [
        (lambda: b"", "unsupported_format"),
        (lambda: b"<html>Order</html>", "unsupported_format"),
        (lambda: create_pdf()[:200], "damaged_file"),
        (create_encrypted_pdf, "password_protected"),
        (
            lambda: create_pdf(["white"] * (limits.MAX_ATTACHMENT_PAGES + 1), (9, 9)),
            "too_many_pages",
        ),
    ],
)
def test_invalid_file_leaves_the_current_attachment(
    manager_client, assignment_id, create_content, expected_cause
):
    attach_file(manager_client, assignment_id, create_jpeg())
    expected_attachments = list_attachments(manager_client, assignment_id)

    response = upload_attachment(manager_client, assignment_id, create_content())

    assert response.status_code == 422
    assert response.json["fields"] == {"file": expected_cause}
    assert list_attachments(manager_client, assignment_id) == expected_attachments


def test_oversized_file_gets_413(manager_client, assignment_id):
    content = bytes(limits.MAX_ATTACHMENT_BYTES + 1)

    assert upload_attachment(manager_client, assignment_id, content).status_code == 413


def test_repeated_upload_stores_nothing(app, company, manager_client, assignment_id):
    directory = app.extensions["settings"].media_directory / company.id
    expected_id = attach_file(manager_client, assignment_id, create_jpeg())

    assert attach_file(manager_client, assignment_id, create_jpeg()) == expected_id
    assert len(list_files(directory)) == 2


def test_replacement_removes_the_previous_attachment(manager_client, assignment_id):
    attach_file(manager_client, assignment_id, create_jpeg())

    attach_file(manager_client, assignment_id, create_pdf())

    previous, current = list_attachments(manager_client, assignment_id)
    assert previous["removed_at"] == current["created_at"]
    assert current["removed_at"] is None


def test_only_managers_download_a_removed_attachment(
    manager_client, agent_client, assignment_id
):
    path = f"/attachments/{attach_file(manager_client, assignment_id, create_jpeg())}"

    assert manager_client.delete(path).status_code == 204

    assert agent_client.get(path).status_code == 404
    assert manager_client.get(path).status_code == 200


def test_late_removal_leaves_the_replacement(manager_client, assignment_id):
    previous_id = attach_file(manager_client, assignment_id, create_jpeg())
    attach_file(manager_client, assignment_id, create_pdf())
    expected_attachments = list_attachments(manager_client, assignment_id)

    manager_client.delete(f"/attachments/{previous_id}")

    assert list_attachments(manager_client, assignment_id) == expected_attachments


def test_closed_assignment_rejects_an_upload(manager_client, assignment_id):
    push_accepted(manager_client, build_close(assignment_id))

    response = upload_attachment(manager_client, assignment_id, create_pdf())

    assert response.json["code"] == "assignment_closed"


def test_attachment_is_deleted_with_its_assignment(manager_client, assignment_id):
    attachment_id = attach_file(manager_client, assignment_id, create_jpeg())

    push_accepted(manager_client, build_assignment_delete(assignment_id))

    assert download_page(manager_client, attachment_id, 1).status_code == 404
