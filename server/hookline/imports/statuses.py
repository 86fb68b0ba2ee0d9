"""Give each mark the manager's answer, and derive what a row's answers require."""

import hashlib
from collections.abc import Iterable, Mapping, Sequence
from typing import get_args

from hookline.assignments.initial_holds import Hold
from hookline.assignments.withdrawal_requests import Close
from hookline.imports.cell_values import get_match_key
from hookline.imports.rows import ClassifiedRow, Mark
from hookline.imports.schemas import ImportRowStatus, ImportStatus
from hookline.models.imports import CLOSE_REASONS_BY_ANSWER, StatusAnswer
from hookline.models.restrictions import RestrictionKind

# By the match key of the client's name and the digest of the mark.
SavedAnswers = Mapping[tuple[str, str], StatusAnswer]

# An unanswered status opens nothing, and overrides no stop.
ANSWERS_BY_RESTRICTIVENESS = ["active", None, *get_args(StatusAnswer)[1:]]
RESTRICTION_KINDS_BY_ANSWER: dict[StatusAnswer | None, RestrictionKind] = {
    kind: kind for kind in get_args(RestrictionKind)
}
CLIENT_DIGEST_LENGTH = 16


def create_status_id(client_key: str, mark: Mark) -> str:
    client_digest = hashlib.sha256(client_key.encode()).hexdigest()
    return client_digest[:CLIENT_DIGEST_LENGTH] + mark.digest


def get_mark_digest(status_id: str) -> str:
    return status_id[CLIENT_DIGEST_LENGTH:]


def resolve_statuses(
    rows: Sequence[ClassifiedRow],
    answers_by_id: Mapping[str, StatusAnswer],
    saved_answers: SavedAnswers,
) -> list[ImportStatus]:
    """Set each row's `statuses`, and return the distinct ones of each client."""
    statuses: dict[tuple[str, str], ImportStatus] = {}
    for row in rows:
        client_key = get_match_key(row.client_name)
        for mark in row.marks:
            key = (client_key, mark.digest)
            if key not in statuses:
                status_id = create_status_id(client_key, mark)
                statuses[key] = ImportStatus(
                    id=status_id,
                    client_name=row.client_name,
                    source=mark.source,
                    header=mark.header,
                    value=mark.value,
                    label=mark.label,
                    row_count=0,
                    suggestion=mark.suggestion,
                    answer=answers_by_id.get(status_id, saved_answers.get(key)),
                    is_remembered=key in saved_answers,
                )
            status = statuses[key]
            status.row_count += 1
            row.statuses.append(ImportRowStatus(label=mark.label, answer=status.answer))
    return list(statuses.values())


def sort_statuses(statuses: Iterable[ImportRowStatus]) -> list[ImportRowStatus]:
    """Return the first status with each answer, the most restrictive first."""
    statuses_by_answer: dict[StatusAnswer | None, ImportRowStatus] = {}
    for status in statuses:
        statuses_by_answer.setdefault(status.answer, status)
    return sorted(
        statuses_by_answer.values(),
        key=lambda status: -ANSWERS_BY_RESTRICTIVENESS.index(status.answer),
    )


def is_active(statuses: Sequence[ImportRowStatus]) -> bool:
    return all(status.answer == "active" for status in statuses)


def create_status_note(status: ImportRowStatus) -> str:
    return f"From the client's file: {status.label}"


def list_withdrawals(statuses: Sequence[ImportRowStatus]) -> list[Hold | Close]:
    """Return every restriction of the sorted `statuses`, or else their first stop."""
    restrictions: list[Hold | Close] = [
        Hold(create_status_note(status), kind)
        for status in statuses
        if (kind := RESTRICTION_KINDS_BY_ANSWER.get(status.answer))
    ]
    if restrictions or not statuses:
        return restrictions
    status = statuses[0]
    if reason := CLOSE_REASONS_BY_ANSWER.get(status.answer):
        return [Close(reason, create_status_note(status))]
    return [Hold(create_status_note(status))] if status.answer == "hold" else []
