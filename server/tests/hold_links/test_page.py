import re

import pytest

from tests.support.hold_links import HOLD_FIELDS, HoldLinkDriver
from tests.support.sync import pull_changes

MARKUP = '"><script>alert(1)</script>'


def test_double_submit_redirects_to_one_status_page(
    link, assignment_id, anonymous_client, get_status
):
    first, second = (
        anonymous_client.post(link.page_url, data=HOLD_FIELDS) for _ in range(2)
    )

    assert (first.status_code, first.location) == (303, second.location)
    assert get_status(assignment_id) == "OnHold"


def test_invalid_form_keeps_its_input_and_places_nothing(
    link, anonymous_client, manager_client
):
    fields = HOLD_FIELDS | {"reason": "a" * 301, "clerk_name": " "}

    response = anonymous_client.post(link.page_url, data=fields)

    assert response.status_code == 422
    for text in ["Use at most 300 characters.", "Enter your name.", *fields.values()]:
        assert text in response.text
    assert pull_changes(manager_client)["client_holds"] == []


def test_oversized_form_gets_a_page(link, anonymous_client):
    response = anonymous_client.post(link.page_url, data={"reason": "a" * 10_000})

    assert response.status_code == 413
    assert "Your hold was not placed" in response.text


@pytest.mark.parametrize("reason", [MARKUP, ""], ids=["status", "form"])
def test_markup_stays_text(manager_client, anonymous_client, reason):
    link = HoldLinkDriver(manager_client, MARKUP)
    fields = dict.fromkeys(HOLD_FIELDS, MARKUP) | {"reason": reason}

    page = anonymous_client.post(link.page_url, data=fields, follow_redirects=True).text

    assert "&lt;script&gt;alert" in page
    assert "<script>alert" not in page


def test_revoked_link_gives_the_office_phone(
    link, assignment_id, manager_client, anonymous_client, get_status
):
    manager_client.patch("/company", json={"office_phone": "+14805550100"})
    manager_client.delete(f"/hold-links/{link.id}")

    response = anonymous_client.post(link.page_url, data=HOLD_FIELDS)

    assert response.status_code == 410
    assert "Your hold was not placed" in response.text
    assert "(480) 555-0100" in response.text
    assert get_status(assignment_id) == "Open"


@pytest.mark.parametrize("query", ["", "token=1f2e", "token=é", "token={token}&id=é"])
def test_invalid_address_gets_a_page(link, anonymous_client, query):
    response = anonymous_client.get("/hold?" + query.format(token=link.token))

    assert response.status_code == 404
    assert "This link doesn’t work" in response.text


def test_page_is_not_cached_and_sends_no_referrer(link, anonymous_client):
    headers = anonymous_client.get(link.page_url).headers

    assert headers["Cache-Control"] == "no-store"
    assert headers["Referrer-Policy"] == "no-referrer"


def test_assets_of_the_page_are_served(link, anonymous_client):
    page = anonymous_client.get(f"{link.page_url}&id={link.place_hold()['id']}").text

    media_types = {
        anonymous_client.get(path, buffered=True).mimetype
        for path in re.findall(r'"(/hold/assets/.+?)"', page)
    }

    assert media_types == {"image/svg+xml", "text/css", "text/javascript"}


def test_other_files_are_not_served(anonymous_client):
    assert anonymous_client.get("/hold/assets/document.css").status_code == 404
