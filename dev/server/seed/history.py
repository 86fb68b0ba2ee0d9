"""Replay the `history` column of assignments.csv.

A step is `action[=argument][@time]`. The time is `3d` (three days ago) or `40m`
(forty minutes ago); a step without one follows the previous step.
"""

from sqlalchemy import select

from dev.server.seed.accounts import MANAGER_USERNAME
from dev.server.seed.clock import NIGHT_SHIFT_HOUR, OFFICE_HOUR
from dev.server.seed.data_files import TEXTS, SeedAssignment
from dev.server.seed.device import SeedDevice
from dev.server.seed.evidence import EvidenceRecorder
from dev.server.seed.manager_actions import ManagerActions
from dev.server.seed.run_lists import find_visited_run_list_id
from hookline.database import db
from hookline.models.hold_alerts import HoldAlert

OFFICE_ACTIONS = (
    "attach_order",
    "close",
    "reassign",
    "release_hold",
    "reopen",
    "resolve_incident",
    "restrict",
    "void",
)
STALE_VERSION = 1


class AssignmentHistory:
    def __init__(
        self, assignment: SeedAssignment, devices: dict[str, SeedDevice]
    ) -> None:
        self._assignment = assignment
        self._devices = devices
        self._manager = ManagerActions(assignment, devices[MANAGER_USERNAME])
        self._clock = devices[MANAGER_USERNAME].clock

    def replay_steps(self) -> None:
        recorder = EvidenceRecorder(
            self._assignment, self._devices[self._assignment.agent_username]
        )
        for step in self._assignment.history:
            command, _, time = step.partition("@")
            action, _, argument = command.partition("=")
            if time:
                self._set_time(
                    time, OFFICE_HOUR if action in OFFICE_ACTIONS else NIGHT_SHIFT_HOUR
                )
                recorder.run_list_id = find_visited_run_list_id(
                    recorder.device, self._assignment, time
                )
            self._apply_action(recorder, action, argument)
            recorder.device.flush_queue()

    def _apply_action(
        self, recorder: EvidenceRecorder, action: str, argument: str
    ) -> None:
        match action:
            case "tow":
                recorder.confirm_and_tow()
            case "tow_offline":
                recorder.add_tow_event("hooked")
            case "release_tow":
                recorder.add_tow_event(
                    "released", release_reason=TEXTS["release_reason"]
                )
            case "photograph":
                recorder.take_photos(is_locked=True)
            case "draft_report":
                recorder.save_draft_report()
            case "recover":
                is_locked = argument == "locked"
                recorder.confirm_and_tow()
                recorder.take_photos(is_locked=is_locked)
                recorder.submit_report(is_locked=is_locked)
                recorder.mark_recovered()
            case "notify_police":
                recorder.notify_police()
            case "edit_stale_notes":
                changes = {"notes": TEXTS["stale_note"]}
                recorder.device.enqueue_update(
                    "assignments", self._assignment.id, changes, STALE_VERSION
                )
            case "incident":
                recorder.report_incident(argument)
            case "request_truck":
                recorder.request_tow()
            case "acknowledge":
                self._acknowledge_alerts(recorder.device)
            case attempt_result if attempt_result in TEXTS["attempt_notes"]:
                recorder.log_attempt(attempt_result)
            case _:
                self._apply_manager_action(recorder, action, argument)

    def _apply_manager_action(
        self, recorder: EvidenceRecorder, action: str, argument: str
    ) -> None:
        match action:
            case "attach_order":
                self._manager.attach_order()
            case "hold":
                self._manager.hold_assignment()
            case "client_hold":
                self._manager.place_client_hold()
            case "restrict":
                self._manager.add_restriction(argument)
            case "resolve_incident":
                self._manager.resolve_incidents()
            case "void":
                self._manager.void_recovery()
            case "reopen":
                self._manager.create_successor(recorder.device.user.id)
            case "release_hold":
                self._manager.update_assignment(status="Open")
            case "close":
                reason = {"close_reason": argument} if argument else {}
                self._manager.update_assignment(status="Closed", **reason)
                self._acknowledge_alerts(recorder.device)
            case "reassign":
                new_device = self._devices[argument]
                self._manager.update_assignment(agent_id=new_device.user.id)
                self._acknowledge_alerts(recorder.device)
                recorder.device = new_device
            case _:
                raise ValueError(f"unknown history action {action}")

    def _set_time(self, time: str, start_hour: int) -> None:
        count, unit = int(time[:-1]), time[-1]
        if unit == "m":
            self._clock.set_minutes_ago(count)
        else:
            self._clock.set_days_ago(
                count, start_hour + self._assignment.random.uniform(0, 4)
            )

    def _acknowledge_alerts(self, device: SeedDevice) -> None:
        statement = select(HoldAlert).filter_by(
            assignment_id=self._assignment.id, acknowledged_at=None
        )
        for alert in db.session.scalars(statement):
            alert.stored_at = self._clock.advance_minutes(0.02)
            payload = {"acknowledged_at": self._clock.advance_minutes(0.3)}
            device.enqueue_update("hold_alerts", alert.id, payload)
        device.flush_queue()
