from datetime import timedelta

import pytest
from sqlalchemy import update

from hookline.case_files.findings import collect_findings
from hookline.case_files.history import list_history_events
from hookline.case_files.source import load_case_file_source
from hookline.clock import get_current_time
from hookline.database import begin_transaction, db
from hookline.models.columns import generate_id
from tests.support.factories import create_company_fixture
from tests.support.lots import recover_vehicle
from tests.support.operations import (
    VALID_VIN,
    build_recovery_void,
    build_tow_event,
    build_vin_verification,
)
from tests.support.reopening import close_and_reopen
from tests.support.restrictions import build_current_update
from tests.support.sync import create_assignment, push_accepted

STEP_DURATION = timedelta(minutes=5)


class CaseDriver:
    """Works on one assignment from 12:00 UTC. Each step first advances the clock."""

    def __init__(self, manager, manager_client, agent, agent_client, time_machine):
        self.manager, self.time_machine = manager, time_machine
        self.manager_client, self.agent_client = manager_client, agent_client
        self.agent_id = agent.id
        self.id = create_assignment(manager_client, agent, vin=VALID_VIN)

    def advance_clock(self, duration=STEP_DURATION):
        self.time_machine.shift(duration)
        return get_current_time().isoformat()

    def push_as_agent(self, *operations):
        self.advance_clock()
        push_accepted(self.agent_client, *operations)

    def push_as_manager(self, *operations):
        self.advance_clock()
        push_accepted(self.manager_client, *operations)

    def update_assignment(self, **changes):
        self.push_as_manager(
            build_current_update(self.manager_client, self.id, **changes)
        )

    def confirm_assignment(self):
        self.advance_clock()
        body = {"id": generate_id()}
        self.agent_client.post(f"/assignments/{self.id}/confirmations", json=body)
        return body["id"]

    def verify_vin(self, **fields):
        at = self.advance_clock()
        push_accepted(
            self.agent_client, build_vin_verification(self.id, at=at, **fields)
        )

    def build_hook(self, **fields):
        defaults = {
            "at": self.advance_clock(),
            "clock_offset_ms": 0,
            "location_text": "Driveway",
        }
        return build_tow_event(self.id, **defaults | fields)

    def hook_vehicle(self, **fields):
        hook = self.build_hook(**fields)
        push_accepted(self.agent_client, hook)
        return hook["record_id"]

    def void_new_recovery(self, **fields):
        recovery_id = recover_vehicle(self.agent_client, self.id)
        self.push_as_manager(build_recovery_void(self.id, recovery_id, **fields))

    def reopen_assignment(self):
        """Close the assignment, and continue with its successor."""
        self.id = close_and_reopen(
            self.manager_client, self.id, agent_id=self.agent_id
        )["id"]

    def update_row(self, model, row_id, **values):
        with self.manager_client.application.app_context(), begin_transaction():
            db.session.execute(update(model).filter_by(id=row_id).values(values))

    def load_source(self):
        with self.manager_client.application.app_context():
            return load_case_file_source(self.manager, self.id)

    def list_contradictions(self):
        return collect_findings(self.load_source()).contradictions

    def list_gaps(self):
        return collect_findings(self.load_source()).gaps

    def list_history_titles(self):
        return [event.title for event in list_history_events(self.load_source())]


@pytest.fixture
def company(app, frozen_time):
    return create_company_fixture(app, time_zone="UTC")


@pytest.fixture
def case(manager, manager_client, agent, agent_client, time_machine):
    return CaseDriver(manager, manager_client, agent, agent_client, time_machine)
