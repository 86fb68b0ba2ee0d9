"""Why a whole file cannot be imported."""

from typing import Literal

RefusalCause = Literal[
    "damaged_file",
    "empty_file",
    "file_too_large",
    "legacy_xls",
    "malformed_csv",
    "no_data_rows",
    "no_header",
    "password_protected",
    "pdf_file",
    "sheet_too_large",
    "too_many_columns",
    "too_many_rows",
    "too_many_sheets",
    "unknown_delimiter",
    "unpacked_too_large",
    "unsupported_format",
    "wrong_code_page",
]


class SpreadsheetRefusedError(Exception):
    def __init__(
        self,
        cause: RefusalCause,
        message: str,
        *,
        limit: int | None = None,
        row_number: int | None = None,
    ) -> None:
        # Unpickling calls the constructor with these arguments.
        super().__init__(cause, message)
        self.cause = cause
        self.message = message
        self.limit = limit
        self.row_number = row_number


def enforce_limit(cause: RefusalCause, name: str, value: int, limit: int) -> None:
    if value > limit:
        message = f"{name} must be at most {limit}, got {value}"
        raise SpreadsheetRefusedError(cause, message, limit=limit)
