"""Record dated work through the API, and request its statistics."""

from datetime import UTC, datetime
from zoneinfo import ZoneInfo

from hookline.database import begin_transaction, db
from hookline.models.assignments import Assignment
from hookline.models.client_updates import ClientUpdate
from hookline.models.columns import generate_id
from tests.support.factories import (
    create_company_fixture,
    create_signed_in_client,
    create_user_fixture,
)
from tests.support.operations import (
    build_alert_acknowledgement,
    build_attempt,
    build_recovery_operations,
    build_tow_event,
)
from tests.support.restrictions import build_current_update
from tests.support.sync import create_assignment, pull_changes, push_accepted

# In 2026, daylight saving time lasts from March 8 to November 1.
TIME_ZONE = ZoneInfo("America/Chicago")
MARCH = {"start_date": "2026-03-01", "end_date": "2026-03-31"}
# Assignments closed in March are archived by then.
REQUEST_TIME = "12-15 12:00"
WRONG_DEVICE_TIME = "2001-01-01T00:00:00Z"
MINUTE = 60
HOUR = 60 * MINUTE


def parse_time(local_time):
    """Convert a time of 2026 in TIME_ZONE, such as "03-08 12:00", to UTC."""
    time = datetime.fromisoformat(f"2026-{local_time}").replace(tzinfo=TIME_ZONE)
    return time.astimezone(UTC)


def format_time(local_time):
    return parse_time(local_time).isoformat()


class HistoryRecorder:
    """A company whose every request is made at the local time in `time`."""

    def __init__(self, app, time_machine):
        self._app, self._time_machine = app, time_machine
        company = create_company_fixture(app, time_zone=TIME_ZONE.key)
        self.manager = create_user_fixture(app, company, "manager")
        self.ana = create_user_fixture(app, company, display_name="Ana")
        self.ben = create_user_fixture(app, company, display_name="Ben")

    def sign_in(self, time, user=None):
        self._time_machine.move_to(parse_time(time), tick=False)
        return create_signed_in_client(self._app, user or self.manager)

    def create_assignment(self, time, agent, client_name="Alder Bank", **fields):
        return create_assignment(
            self.sign_in(time), agent, client_name=client_name, **fields
        )

    def update_assignment(self, time, assignment_id, **changes):
        client = self.sign_in(time)
        push_accepted(client, build_current_update(client, assignment_id, **changes))

    def log_attempt(self, time, agent, assignment_id, at=None):
        attempt = build_attempt(assignment_id, at=at or format_time(time))
        push_accepted(self.sign_in(time, agent), attempt)

    def confirm_assignment(self, time, agent, assignment_id):
        response = self.sign_in(time, agent).post(
            f"/assignments/{assignment_id}/confirmations", json={"id": generate_id()}
        )
        return response.json["confirmation"]["id"]

    def hook_vehicle(self, time, agent, assignment_id, **fields):
        hook = build_tow_event(assignment_id, **{"at": format_time(time)} | fields)
        push_accepted(self.sign_in(time, agent), hook)

    def recover_vehicle(self, time, agent, assignment_id, at=None):
        operations = build_recovery_operations(
            assignment_id, recovered_at=at or format_time(time)
        )
        push_accepted(self.sign_in(time, agent), *operations)
        return operations[-1]["record_id"]

    def acknowledge_alert(self, time, agent, at=None):
        client = self.sign_in(time, agent)
        alerts = pull_changes(client)["hold_alerts"]
        alert = max(alerts, key=lambda alert: alert["created_at"])
        push_accepted(
            client, build_alert_acknowledgement(alert["id"], at or format_time(time))
        )

    def insert_update(self, assignment_id, due_date, **local_times):
        with self._app.app_context(), begin_transaction():
            assignment = db.session.get_one(Assignment, assignment_id)
            db.session.add(
                ClientUpdate(
                    company_id=assignment.company_id,
                    assignment_id=assignment_id,
                    client_id=assignment.client_id,
                    due_at=parse_time(f"{due_date} 23:59:59.999999"),
                    **{name: parse_time(time) for name, time in local_times.items()},
                )
            )

    def send_request(self, path="/statistics", **query):
        return self.sign_in(REQUEST_TIME).get(path, query_string=MARCH | query)

    def fetch_statistics(self, **query):
        response = self.send_request(**query)
        assert response.status_code == 200, response.text
        return response.json

    def fetch_figures(self, **query):
        return get_figure_tuples(self.fetch_statistics(**query))

    def fetch_sample_page(self, figure, **query):
        response = self.send_request("/statistics/samples", figure=figure, **query)
        assert response.status_code == 200, response.text
        return response.json


def get_figure_tuples(group):
    """Return (value, sample_count, missed_count) for each figure's name."""
    return {
        name: (figure["value"], figure["sample_count"], figure["missed_count"])
        for name, figure in group["figures"].items()
    }
