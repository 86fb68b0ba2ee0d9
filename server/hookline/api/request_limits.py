"""Limits on a request's body. An upload route sets its own size limit."""

from itertools import chain

from flask import Request, request

from hookline.api.errors import InvalidFieldsError

# A batch of 50 reports with every note at its maximum length is 11 MB.
MAX_REQUEST_BYTES = 16 * 1024 * 1024
MAX_PUBLIC_REQUEST_BYTES = 8 * 1024
MAX_JSON_DEPTH = 16
MAX_JSON_VALUE_COUNT = 100_000


class JsonLimitError(InvalidFieldsError):
    def __init__(self) -> None:
        reason = (
            f"JSON must have at most {MAX_JSON_DEPTH} levels of nesting "
            f"and {MAX_JSON_VALUE_COUNT} values"
        )
        super().__init__({"body": reason})


class LimitedJsonRequest(Request):
    def get_json(
        self, force: bool = False, silent: bool = False, cache: bool = True
    ) -> object:
        try:
            document: object = super().get_json(force, silent, cache)
        except RecursionError as error:
            raise JsonLimitError from error
        _check_document_size(document)
        return document


def limit_public_request_size() -> None:
    request.max_content_length = MAX_PUBLIC_REQUEST_BYTES


def _check_document_size(document: object) -> None:
    """Walk `document` level by level, and stop at the first limit that it exceeds."""
    values = [document]
    value_count = 1
    for _ in range(MAX_JSON_DEPTH + 1):
        containers = [
            value.values() if isinstance(value, dict) else value
            for value in values
            if isinstance(value, dict | list)
        ]
        if not containers:
            return
        value_count += sum(map(len, containers))
        if value_count > MAX_JSON_VALUE_COUNT:
            raise JsonLimitError
        values = list(chain.from_iterable(containers))
    raise JsonLimitError
