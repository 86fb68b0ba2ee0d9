"""Limits on a request's body. An upload route sets its own size limit."""

from flask import Request, request

from hookline.api.errors import InvalidFieldsError

# A batch of 50 reports with every note at its maximum length is 11 MB.
MAX_REQUEST_BYTES = 16 * 1024 * 1024
MAX_PUBLIC_REQUEST_BYTES = 8 * 1024
MAX_JSON_DEPTH = 16
# Bounds the number of values before parsing, which takes seconds for millions.
MAX_JSON_DELIMITER_COUNT = 500_000


class JsonLimitError(InvalidFieldsError):
    def __init__(self) -> None:
        reason = (
            f"JSON must have at most {MAX_JSON_DEPTH} levels of nesting "
            f"and {MAX_JSON_DELIMITER_COUNT} commas and opening brackets"
        )
        super().__init__({"body": reason})


class LimitedJsonRequest(Request):
    def get_json(
        self, force: bool = False, silent: bool = False, cache: bool = True
    ) -> object:
        if sum(map(self.get_data().count, b",[{")) > MAX_JSON_DELIMITER_COUNT:
            raise JsonLimitError
        try:
            document: object = super().get_json(force, silent, cache)
        except RecursionError as error:
            raise JsonLimitError from error
        _check_nesting_depth(document, depth=1)
        return document


def limit_public_request_size() -> None:
    request.max_content_length = MAX_PUBLIC_REQUEST_BYTES


def _check_nesting_depth(value: object, depth: int) -> None:
    if not isinstance(value, (dict, list)):
        return
    if depth > MAX_JSON_DEPTH:
        raise JsonLimitError
    for child in value.values() if isinstance(value, dict) else value:
        _check_nesting_depth(child, depth + 1)
