import logging

import pytest

from hookline.log_redaction import redact_record

DEBTOR_SURNAME = "Quillfeather"


def raise_chained_error():
    try:
        int(DEBTOR_SURNAME)
    except ValueError as error:
        raise PermissionError(13, DEBTOR_SURNAME) from error


def format_logged_error(message, *arguments):
    with pytest.raises(PermissionError) as raised:
        raise_chained_error()
    exc_info = (raised.type, raised.value, raised.tb)
    record = logging.makeLogRecord(
        {"msg": message, "args": arguments, "exc_info": exc_info}
    )
    return logging.Formatter().format(redact_record(record))


def test_error_chain_keeps_types_and_frames_but_no_message():
    text = format_logged_error("request failed")

    assert "PermissionError 13 at:" in text
    assert "Caused by ValueError at:" in text
    assert "in raise_chained_error" in text
    assert DEBTOR_SURNAME not in text


def test_query_string_is_removed_from_a_logged_url():
    url = f"/archive/assignments?search={DEBTOR_SURNAME}"

    text = format_logged_error("Error handling request %s %s", "GET", url)

    assert text.startswith("Error handling request GET /archive/assignments\n")


@pytest.mark.parametrize("logger_name", ["gunicorn.access", "gunicorn.error"])
def test_query_string_is_removed_from_a_request_line_without_an_error(logger_name):
    record = logging.makeLogRecord(
        {"name": logger_name, "msg": "%s", "args": ("GET /hold?token=1f2e HTTP/1.1",)}
    )

    assert redact_record(record).getMessage() == "GET /hold HTTP/1.1"
