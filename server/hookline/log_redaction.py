"""Keep request data out of logged errors.

An exception's message can quote its input: a password, a code or a debtor's name. A
logged exception therefore keeps only its type, error number and stack frames.
"""

import logging
import re
from traceback import format_tb
from types import TracebackType

from gevent import get_hub, monkey
from pymysql import MySQLError

QUERY_STRING_PATTERN = re.compile(r"\?\S+")
# They quote request lines, whose query string can hold a hold link's token.
GUNICORN_LOGGER_NAMES = ("gunicorn.access", "gunicorn.error")
MAX_CAUSE_COUNT = 10
STACK_FRAME_PREFIX = '  File "'

logger = logging.getLogger(__name__)


def install_log_redaction() -> None:
    """Apply to every logger of the process, including gunicorn's and Celery's."""
    create_record = logging.getLogRecordFactory()
    logging.setLogRecordFactory(
        lambda *args, **kwargs: redact_record(create_record(*args, **kwargs))
    )
    if monkey.is_module_patched("socket"):
        # gevent writes the errors of greenlets and pool threads straight to stderr.
        get_hub().print_exception = _log_greenlet_error  # type: ignore[method-assign,assignment]


def redact_record(record: logging.LogRecord) -> logging.LogRecord:
    _, error, traceback = record.exc_info or (None, None, None)
    if error is None:
        if record.name in GUNICORN_LOGGER_NAMES:
            _remove_query_strings(record)
        return record
    # Celery repeats the exception in its message, and gunicorn the request's URL.
    if isinstance(record.args, dict):
        record.args = record.args | {"exc": describe_error(error)}
    _remove_query_strings(record)
    record.exc_info = None
    record.exc_text = _format_error_chain(error, traceback)
    return record


def describe_error(error: BaseException) -> str:
    """Return the type, and the error number of a system call or MySQL statement."""
    name = type(error).__name__
    number = error.args[0] if error.args else None
    if isinstance(error, OSError | MySQLError) and isinstance(number, int):
        return f"{name} {number}"
    return name


def _remove_query_strings(record: logging.LogRecord) -> None:
    record.msg = QUERY_STRING_PATTERN.sub("", record.getMessage())
    record.args = ()


def _format_error_chain(error: BaseException, traceback: TracebackType | None) -> str:
    lines = [f"{describe_error(error)} at:\n", *format_tb(traceback)]
    # An error from a child process carries that process's frames as a note.
    notes = getattr(error, "__notes__", [])
    lines += [note for note in notes if note.startswith(STACK_FRAME_PREFIX)]
    for _ in range(MAX_CAUSE_COUNT):
        cause = error.__cause__ or error.__context__
        if cause is None:
            break
        lines += [f"Caused by {describe_error(cause)} at:\n"]
        lines += format_tb(cause.__traceback__)
        error = cause
    return "".join(lines).rstrip()


def _log_greenlet_error(
    _context: object,
    error_type: type[BaseException],
    error: BaseException,
    traceback: TracebackType | None,
) -> None:
    logger.error("a background call raised", exc_info=(error_type, error, traceback))
