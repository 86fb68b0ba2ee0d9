"""Requests that the tests of accounts share."""

import re

from tests.support.factories import USER_PASSWORD

NEW_PASSWORD = "replacement-password-2"
WRONG_PASSWORD = "wrong-password-3"


def sign_in(app, username, password=USER_PASSWORD):
    body = {"username": username, "password": password}
    return app.test_client().post("/auth/login", json=body)


def fail_sign_in(app, username, attempt_count):
    """Return the status of each attempt with a wrong password."""
    return [
        sign_in(app, username, WRONG_PASSWORD).status_code for _ in range(attempt_count)
    ]


def get_sync_status(client):
    return client.get("/sync?since=0").status_code


def request_reset(app, address, channel="email"):
    body = {"channel": channel, "address": address}
    return app.test_client().post("/auth/reset/request", json=body)


def confirm_reset(app, address, code, channel="email", new_password=NEW_PASSWORD):
    body = {
        "channel": channel,
        "address": address,
        "code": code,
        "new_password": new_password,
    }
    return app.test_client().post("/auth/reset/confirm", json=body)


def extract_reset_code(message_body):
    return re.search(r"(\d{6}) is your Hookline code", message_body)[1]


def send_invitation(manager_client, **fields):
    defaults = {
        "display_name": "Nia Calloway",
        "email": "nia@example.com",
        "phone": "+16025550142",
        "role": "agent",
    }
    return manager_client.post("/invitations", json=defaults | fields)


def accept_invitation(app, code, username="nia", password=NEW_PASSWORD):
    body = {"code": code, "username": username, "password": password}
    return app.test_client().post("/auth/invitation/accept", json=body)


def extract_invitation_code(message_body):
    return re.search(r"code ([A-Z0-9]{10})\.", message_body)[1]
