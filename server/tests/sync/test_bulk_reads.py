"""The JSON that MySQL builds gives the same aggregates as the ORM."""

import json

import pytest

from hookline.access import visibility
from hookline.aggregates.reads import load_documents
from hookline.aggregates.schemas import AssignmentAggregate
from hookline.changes.alert_events import HoldAlertRecord
from hookline.database import db
from hookline.run_lists import RunListAggregate
from tests.support import operations
from tests.support.sync import create_assignment, push_accepted


@pytest.fixture(autouse=True)
def records_of_every_table(manager_client, agent_client, agent, assignment_id):
    damage_items = [
        operations.build_damage_item(area=area) for area in ("Roof", "Hood", "Trunk")
    ]
    push_accepted(
        agent_client,
        operations.build_run_list(
            [create_assignment(manager_client, agent), assignment_id]
        ),
        operations.build_attempt(assignment_id, result="asset_located"),
        operations.build_assignment_update(assignment_id, notes='Gate "4|7"\n\\ 🚗'),
        operations.build_report(assignment_id, damage_items=damage_items),
        operations.build_phone_confirmation(assignment_id),
        operations.build_vin_verification(assignment_id),
        operations.build_tow_event(assignment_id),
    )
    push_accepted(
        manager_client,
        operations.build_restriction(create_assignment(manager_client, agent)),
    )
    push_accepted(
        agent_client,
        *operations.build_recovery_operations(assignment_id),
        operations.build_police_notification(assignment_id),
    )


@pytest.mark.parametrize(
    ("schema", "select_visible_rows"),
    [
        (AssignmentAggregate, visibility.select_visible_assignments),
        (RunListAggregate, visibility.select_visible_run_lists),
        (HoldAlertRecord, visibility.select_visible_hold_alerts),
    ],
)
def test_bulk_read_equals_the_orm_result(app, manager, schema, select_visible_rows):
    statement = select_visible_rows(manager)
    with app.app_context():
        expected_records = {
            row.id: schema.model_validate(row) for row in db.session.scalars(statement)
        }

        documents = load_documents(manager, schema, statement, list(expected_records))

    assert documents.keys() == expected_records.keys() != set()
    for record_id, document in documents.items():
        expected_record = expected_records[record_id]
        assert json.loads(document) == expected_record.model_dump(mode="json")
        # Python's equality does not distinguish 1 from true.
        assert schema.model_validate_json(document, strict=True) == expected_record
