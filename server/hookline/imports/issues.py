"""Describe why a row is not imported."""

from hookline import limits
from hookline.imports.schemas import ImportRowIssue, IssueReason
from hookline.models.imports import ImportField


def create_issue(
    reason: IssueReason,
    field: ImportField | None,
    value: str,
    *,
    max_length: int | None = None,
    related_row_number: int | None = None,
    assignment_id: str | None = None,
) -> ImportRowIssue:
    if len(value) > limits.MAX_NAME_LENGTH:
        value = value[: limits.MAX_NAME_LENGTH] + "…"
    return ImportRowIssue(
        reason=reason,
        field=field,
        value=value,
        max_length=max_length,
        related_row_number=related_row_number,
        assignment_id=assignment_id,
    )


def create_row_issue(
    reason: IssueReason, cells: list[str], related_row_number: int | None = None
) -> ImportRowIssue:
    value = ", ".join(filter(None, cells))
    return create_issue(reason, None, value, related_row_number=related_row_number)
