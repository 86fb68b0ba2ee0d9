from datetime import timedelta

import pytest
from sqlalchemy import func, select

from hookline.accounts.password_reset import purge_reset_codes
from hookline.database import db
from hookline.models.accounts import PasswordResetCode
from tests.support.accounts import request_reset
from tests.support.concurrency import run_concurrently
from tests.support.factories import create_user_fixture
from tests.support.statements import record_statements

pytestmark = pytest.mark.usefixtures("sent_messages")


@pytest.mark.parametrize(
    ("channel", "address", "expected_recipient"),
    [
        ("email", " Kim@Example.com ", "kim@example.com"),
        ("email", "kím@example.com", "kim@example.com"),
        ("mobile", "(602) 555-0142", "+16025550142"),
    ],
)
def test_code_goes_to_the_address_on_file(
    app, company, sent_messages, channel, address, expected_recipient
):
    user = create_user_fixture(
        app, company, email="kim@example.com", phone="+16025550142"
    )

    request_reset(app, address, channel)

    [message] = sent_messages
    assert (message.channel, message.recipient) == (channel, expected_recipient)
    assert user.username in message.body


def test_response_reveals_neither_the_account_nor_its_limit(app, agent):
    addresses = ["unknown@example.com"] + [agent.email] * 4

    responses = [request_reset(app, address) for address in addresses]

    assert {(response.status_code, response.text) for response in responses} == {
        (202, '{"message":"If an account matches, a code was sent"}')
    }


def test_request_runs_no_sql_statement(agent, create_app_variant):
    app_without_worker = create_app_variant()

    with record_statements(app_without_worker) as statements:
        response = request_reset(app_without_worker, agent.email)

    assert (response.status_code, statements) == (202, [])


def test_deactivated_user_gets_no_code(app, company, sent_messages):
    request_reset(app, create_user_fixture(app, company, active=False).email)

    assert sent_messages == []


def test_both_channels_share_three_codes_an_hour(app, agent, sent_messages):
    for _ in range(2):
        request_reset(app, agent.email)
        request_reset(app, agent.phone, "mobile")

    assert len(sent_messages) == 3


def test_concurrent_requests_get_three_codes(app, agent, sent_messages):
    run_concurrently(lambda _: request_reset(app, agent.email), range(10))

    assert len(sent_messages) == 3


@pytest.mark.parametrize(("minutes", "expected_count"), [(59, 3), (60, 4)])
@pytest.mark.usefixtures("frozen_time")
def test_limit_lasts_an_hour(
    app, agent, sent_messages, advance_time, minutes, expected_count
):
    for _ in range(3):
        request_reset(app, agent.email)
    advance_time(timedelta(minutes=minutes))

    request_reset(app, agent.email)

    assert len(sent_messages) == expected_count


@pytest.mark.parametrize(("minutes", "expected_count"), [(59, 1), (61, 0)])
@pytest.mark.usefixtures("frozen_time")
def test_purge_keeps_codes_that_count_toward_the_limit(
    app, agent, advance_time, minutes, expected_count
):
    request_reset(app, agent.email)
    advance_time(timedelta(minutes=minutes))

    with app.app_context():
        purge_reset_codes()
        row_count = db.session.scalar(select(func.count(PasswordResetCode.id)))

    assert row_count == expected_count


@pytest.mark.parametrize(
    ("channel", "address"),
    [("email", "6025550142"), ("email", ""), ("mobile", "kim@example.com")],
)
def test_address_format_must_match_the_channel(app, channel, address):
    assert list(request_reset(app, address, channel).json["fields"]) == ["address"]
