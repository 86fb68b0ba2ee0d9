from datetime import timedelta

import pytest

from hookline import rate_limits
from tests.support.accounts import get_sync_status
from tests.support.factories import create_signed_in_client
from tests.support.hold_links import HOLD_FIELDS, HoldLinkDriver


@pytest.fixture
def create_limited_app(create_app_variant, monkeypatch):
    """Build an application in which the named rate allows two requests."""

    def create_app(rate_name, **settings):
        monkeypatch.setattr(rate_limits, rate_name, "2 per hour")
        return create_app_variant(rate_limits_enabled=True, **settings)

    return create_app


def get_archive_status(client):
    return client.get("/archive/assignments").status_code


@pytest.mark.parametrize(
    ("rate_name", "path"),
    [
        ("SIGN_IN_RATE", "/auth/login"),
        ("CODE_RATE", "/auth/reset/request"),
        ("CODE_RATE", "/auth/reset/confirm"),
        ("CODE_RATE", "/auth/invitation/accept"),
        ("INVITATION_SENDING_RATE", "/invitations"),
    ],
)
def test_request_over_the_routes_rate_gets_429(
    create_limited_app, manager, rate_name, path
):
    client = create_signed_in_client(create_limited_app(rate_name), manager)

    responses = [client.post(path, json={}) for _ in range(3)]

    assert [response.status_code for response in responses] == [422, 422, 429]
    assert responses[-1].json["code"] == "rate_limited"


def test_listing_invitations_does_not_count_as_sending(create_limited_app, manager):
    limited_app = create_limited_app("INVITATION_SENDING_RATE")
    client = create_signed_in_client(limited_app, manager)

    assert [client.get("/invitations").status_code for _ in range(3)] == [200] * 3


def test_each_session_has_its_own_request_rate(create_limited_app, agent):
    limited_app = create_limited_app("REQUEST_RATE")
    first_client = create_signed_in_client(limited_app, agent)
    second_client = create_signed_in_client(limited_app, agent)

    assert [get_archive_status(first_client) for _ in range(3)] == [200, 200, 429]
    assert get_archive_status(second_client) == 200


def test_pulls_do_not_count_against_the_request_rate(create_limited_app, agent):
    client = create_signed_in_client(create_limited_app("REQUEST_RATE"), agent)

    assert [get_sync_status(client) for _ in range(3)] == [200] * 3


def test_pulls_without_a_valid_token_count_against_their_address(create_limited_app):
    client = create_limited_app("REQUEST_RATE").test_client()

    assert [get_sync_status(client) for _ in range(3)] == [401, 401, 429]


def test_request_count_restarts_after_the_window(
    create_limited_app, agent, time_machine
):
    client = create_signed_in_client(create_limited_app("REQUEST_RATE"), agent)
    assert [get_archive_status(client) for _ in range(3)][-1] == 429

    time_machine.move_to(timedelta(hours=1))

    assert get_archive_status(client) == 200


def test_invalid_tokens_share_the_rate_of_their_address(create_limited_app):
    client = create_limited_app("REQUEST_RATE").test_client()

    statuses = [
        client.get("/team", headers={"Authorization": f"Bearer {index}"}).status_code
        for index in range(3)
    ]

    assert statuses == [401, 401, 429]


@pytest.mark.parametrize(("proxy_count", "expected_status"), [(0, 429), (1, 422)])
def test_forwarded_address_counts_only_behind_a_trusted_proxy(
    create_limited_app, proxy_count, expected_status
):
    limited_app = create_limited_app("SIGN_IN_RATE", trusted_proxy_count=proxy_count)

    for index in range(3):
        response = limited_app.test_client().post(
            "/auth/login", json={}, headers={"X-Forwarded-For": f"192.0.2.{index}"}
        )

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    ("peer_address", "expected_status"), [("127.0.0.1", 422), ("198.51.100.7", 429)]
)
def test_by_default_only_a_proxy_on_loopback_is_trusted(
    create_limited_app, peer_address, expected_status
):
    client = create_limited_app("SIGN_IN_RATE").test_client()
    client.environ_base["REMOTE_ADDR"] = peer_address

    for index in range(3):
        response = client.post(
            "/auth/login", json={}, headers={"X-Forwarded-For": f"192.0.2.{index}"}
        )

    assert response.status_code == expected_status


def submit_holds(app, page_url, addresses):
    """Return the status of one form submission from each of `addresses`."""
    client = app.test_client()
    return [
        client.post(
            page_url, data=HOLD_FIELDS, environ_base={"REMOTE_ADDR": address}
        ).status_code
        for address in addresses
    ]


def test_each_hold_link_has_its_own_rate(create_limited_app, manager_client):
    limited_app = create_limited_app("HOLD_RATE_PER_LINK")
    addresses = ["192.0.2.1", "192.0.2.2", "192.0.2.3"]

    for link in [HoldLinkDriver(manager_client), HoldLinkDriver(manager_client)]:
        assert submit_holds(limited_app, link.page_url, addresses) == [303, 303, 429]


def test_page_and_json_route_share_a_rate(create_limited_app, manager):
    limited_app = create_limited_app("HOLD_RATE_PER_LINK")
    link = HoldLinkDriver(create_signed_in_client(limited_app, manager))
    assert [link.request_hold().status_code for _ in range(3)] == [200, 200, 429]

    response = limited_app.test_client().post(link.page_url, data=HOLD_FIELDS)

    assert response.status_code == 429
    assert "Your hold was not placed" in response.text


def test_one_address_cannot_exhaust_a_hold_link(
    create_limited_app, manager_client, monkeypatch
):
    monkeypatch.setattr(rate_limits, "HOLD_RATE_PER_LINK", "3 per hour")
    limited_app = create_limited_app("HOLD_RATE_PER_ADDRESS")
    link = HoldLinkDriver(manager_client)

    statuses = submit_holds(
        limited_app, link.page_url, ["192.0.2.1"] * 4 + ["192.0.2.2"]
    )

    assert statuses == [303, 303, 429, 429, 303]


@pytest.mark.parametrize(
    "rate_name",
    [
        "UNKNOWN_LINK_RATE",
        "REQUEST_RATE",
        "HOLD_RATE_PER_ADDRESS",
        "HOLD_RATE_PER_LINK",
    ],
)
def test_unknown_tokens_block_no_hold_from_their_address(
    create_limited_app, manager_client, rate_name
):
    limited_app = create_limited_app(rate_name)
    link = HoldLinkDriver(manager_client)

    statuses = submit_holds(limited_app, "/hold?token=1f2e", ["192.0.2.1"] * 3)

    assert statuses == [404, 404, 429]
    assert submit_holds(limited_app, link.page_url, ["192.0.2.1"]) == [303]
