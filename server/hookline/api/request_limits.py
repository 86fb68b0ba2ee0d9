"""Limits on a request's body. An upload route sets its own size limit."""

from flask import Request, request

from hookline.api.errors import InvalidFieldsError

# A batch of 50 reports with every note at its maximum length is 11 MB.
MAX_REQUEST_BYTES = 16 * 1024 * 1024
MAX_PUBLIC_REQUEST_BYTES = 8 * 1024
MAX_JSON_DEPTH = 16
# Bounds the number of values before parsing, which takes seconds for millions.
MAX_JSON_DELIMITER_COUNT = 100_000
# Bounds validation, which reports each unknown field of an update.
MAX_JSON_FIELD_COUNT = 100


class JsonLimitError(InvalidFieldsError):
    def __init__(self) -> None:
        reason = (
            f"JSON must have at most {MAX_JSON_DEPTH} levels of nesting, "
            f"{MAX_JSON_FIELD_COUNT} fields per object, "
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
        if isinstance(document, str):
            # flask-openapi3 would parse the string as JSON, without these limits.
            raise InvalidFieldsError({"body": "must be a JSON object, got a string"})
        _check_structure_limits(document, depth=1)
        return document


def limit_public_request_size() -> None:
    request.max_content_length = MAX_PUBLIC_REQUEST_BYTES


def _check_structure_limits(value: object, depth: int) -> None:
    if not isinstance(value, (dict, list)):
        return
    if depth > MAX_JSON_DEPTH:
        raise JsonLimitError
    if isinstance(value, dict) and len(value) > MAX_JSON_FIELD_COUNT:
        raise JsonLimitError
    for child in value.values() if isinstance(value, dict) else value:
        _check_structure_limits(child, depth + 1)
