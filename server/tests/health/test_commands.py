import pytest

from tests.support.message_servers import (
    build_messaging_environment,
    run_sms_gateway,
    run_smtp_server,
)

BOTH_RECIPIENTS = ["--phone", "(602) 555-0142", "--email", "kim@example.com"]


@pytest.fixture
def mailbox():
    with run_smtp_server() as running_mailbox:
        yield running_mailbox


@pytest.fixture
def gateway():
    with run_sms_gateway() as running_gateway:
        yield running_gateway


@pytest.fixture
def send_test_messages(app, mailbox, gateway):
    def run_command(arguments, **variables):
        return app.test_cli_runner().invoke(
            args=["send-test-messages", *arguments],
            env=build_messaging_environment(mailbox, gateway) | variables,
        )

    return run_command


def test_text_and_email_are_sent(send_test_messages, mailbox, gateway):
    result = send_test_messages(BOTH_RECIPIENTS)

    assert result.exit_code == 0
    assert [message["to"] for message in gateway.messages] == ["+16025550142"]
    assert [message["To"] for message in mailbox.messages] == ["kim@example.com"]


def test_rejection_prints_the_gateways_reply(send_test_messages):
    result = send_test_messages(BOTH_RECIPIENTS, SMS_BODY_FIELD="text")

    assert result.exit_code == 1
    assert result.output.splitlines() == [
        "+16025550142: SMS gateway returned HTTP 400. Required: to, body",
        "kim@example.com: accepted",
    ]


def test_rejection_prints_the_mail_servers_reply(send_test_messages, mailbox):
    mailbox.failure_replies.append("554 Sender is not verified")

    result = send_test_messages(["--email", "kim@example.com"])

    assert result.exit_code == 1
    assert "Sender is not verified" in result.output


@pytest.mark.parametrize(
    ("arguments", "expected_error"),
    [([], "give --phone, --email or both"), (["--phone", "12"], "Error: phone: ")],
)
def test_invalid_recipients_are_named(send_test_messages, arguments, expected_error):
    result = send_test_messages(arguments)

    assert result.exit_code != 0
    assert expected_error in result.output
