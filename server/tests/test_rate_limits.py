from datetime import timedelta

import pytest

from hookline import rate_limits
from tests.support.accounts import get_sync_status
from tests.support.factories import create_signed_in_client


@pytest.fixture
def create_limited_app(create_app_variant, monkeypatch):
    """Build an application in which the named rate allows two requests."""

    def create_app(rate_name, **settings):
        monkeypatch.setattr(rate_limits, rate_name, "2 per hour")
        return create_app_variant(rate_limits_enabled=True, **settings)

    return create_app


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

    assert [get_sync_status(first_client) for _ in range(3)] == [200, 200, 429]
    assert get_sync_status(second_client) == 200


def test_request_count_restarts_after_the_window(
    create_limited_app, agent, time_machine
):
    client = create_signed_in_client(create_limited_app("REQUEST_RATE"), agent)
    assert [get_sync_status(client) for _ in range(3)][-1] == 429

    time_machine.move_to(timedelta(hours=1))

    assert get_sync_status(client) == 200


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
