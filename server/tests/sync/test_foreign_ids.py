"""Operations that name a record of another assignment or company."""

from concurrent.futures import ThreadPoolExecutor

import pytest

from hookline.assignments import creation as assignment_creation
from tests.support.operations import (
    build_assignment,
    build_assignment_delete,
    build_attempt,
    build_delete,
    build_hold,
    build_phone_confirmation,
    build_photo,
    build_police_notification,
    build_recovery,
    build_report,
    build_retry,
    build_tow_event,
    build_vin_verification,
)
from tests.support.sync import (
    create_assignment,
    fetch_assignment,
    list_results,
    push_accepted,
    push_operations,
    push_rejected,
)


@pytest.mark.parametrize(
    "build_evidence_operation",
    [
        build_attempt,
        build_photo,
        build_report,
        build_recovery,
        build_phone_confirmation,
        build_tow_event,
        build_vin_verification,
        build_police_notification,
        build_hold,
        build_assignment_delete,
    ],
)
def test_other_company_cannot_change_an_assignment(
    manager_client, foreign_manager_client, assignment_id, build_evidence_operation
):
    expected = fetch_assignment(manager_client, assignment_id)

    error = push_rejected(
        foreign_manager_client, build_evidence_operation(assignment_id)
    )

    assert error["code"] == "not_found"
    assert fetch_assignment(manager_client, assignment_id) == expected


def test_assignment_id_of_another_company_cannot_be_reused(
    foreign_manager_client, assignment_id
):
    operation = build_assignment() | {"record_id": assignment_id}

    assert push_rejected(foreign_manager_client, operation)["code"] == "duplicate_id"


def test_evidence_id_cannot_be_reused_on_another_assignment(
    manager_client, assignment_id
):
    attempt = build_attempt(assignment_id)
    reuse = build_retry(attempt, assignment_id=create_assignment(manager_client))

    body = push_operations(manager_client, attempt, reuse)

    assert body["results"][1]["error"]["code"] == "duplicate_id"


@pytest.mark.parametrize(
    "build_evidence_operation", [build_attempt, build_photo, build_report]
)
def test_foreign_evidence_cannot_be_deleted_through_an_own_assignment(
    agent_client, foreign_manager_client, assignment_id, build_evidence_operation
):
    creation = build_evidence_operation(assignment_id)
    push_accepted(agent_client, creation)
    own_id = create_assignment(foreign_manager_client)

    deletion = build_retry(build_delete(creation), assignment_id=own_id)

    assert push_rejected(foreign_manager_client, deletion)["code"] == "not_found"


def test_id_that_another_company_commits_first_rejects_only_its_operation(
    manager_client, foreign_manager_client, monkeypatch
):
    creation = build_assignment()
    create_assignments = assignment_creation.create_assignments

    def create_after_foreign_commit(*arguments):
        monkeypatch.undo()
        with ThreadPoolExecutor() as executor:
            executor.submit(push_accepted, foreign_manager_client, creation).result()
        create_assignments(*arguments)

    monkeypatch.setattr(
        assignment_creation, "create_assignments", create_after_foreign_commit
    )

    body = push_operations(manager_client, creation, build_assignment())

    assert list_results(body) == ["rejected", "ok"]
    assert body["results"][0]["error"]["code"] == "duplicate_id"
