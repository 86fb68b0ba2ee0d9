"""Apply a manager's or a client's changes to one assignment."""

from dev.server.seed.data_files import TEXTS, SeedAssignment
from dev.server.seed.device import SeedDevice
from dev.server.seed.pictures.client_order import draw_client_order
from hookline.access.visibility import get_visible_assignment
from hookline.assignments.reopening import reopen_assignment
from hookline.attachments.service import store_attachment
from hookline.database import begin_transaction, db
from hookline.hold_links.placement import place_hold
from hookline.hold_links.schemas import HoldRequest
from hookline.hold_links.tokens import RequestLink, generate_token, hash_token
from hookline.models.accounts import Company
from hookline.models.assignments import Assignment
from hookline.models.columns import generate_id
from hookline.models.hold_links import HoldLink


class ManagerActions:
    def __init__(self, assignment: SeedAssignment, device: SeedDevice) -> None:
        self._assignment = assignment
        self._device = device
        self._parent = {"assignment_id": assignment.id}

    def update_assignment(self, **changes: str) -> None:
        row = self._load_assignment()
        self._device.enqueue_update("assignments", row.id, changes, row.version)
        self._device.flush_queue()

    def hold_assignment(self) -> None:
        note = self._assignment.random.choice(TEXTS["hold_notes"])
        self.update_assignment(status="OnHold", status_note=note)

    def add_restriction(self, kind: str) -> None:
        fields = {"kind": kind, "note": TEXTS["restriction_notes"][kind]}
        self._device.enqueue_create("assignment_restrictions", self._parent | fields)
        self._device.flush_queue()

    def resolve_incidents(self) -> None:
        fields = {"resolution_note": TEXTS["incident_resolution_note"]}
        for incident in self._load_assignment().incidents:
            self._device.enqueue_update("incidents", incident.id, self._parent | fields)
        self._device.flush_queue()

    def void_recovery(self) -> None:
        recovery = self._load_assignment().recovery
        if recovery is None:
            raise ValueError(f"{self._assignment.fields.case_number} has no recovery")
        fields = {"void_reason": TEXTS["void_reason"], "was_vehicle_taken": False}
        self._device.enqueue_create(
            "voided_recoveries", self._parent | fields, recovery.id
        )
        self._device.flush_queue()

    def create_successor(self, agent_id: str) -> None:
        with self._device.clock.patch_system_time():
            reopen_assignment(
                self._device.user, self._assignment.id, generate_id(), agent_id
            )

    def attach_order(self) -> None:
        content = draw_client_order(self._assignment.fields)
        with self._device.clock.patch_system_time():
            store_attachment(self._device.user, self._assignment.id, content)

    def place_client_hold(self) -> None:
        """Create a hold link for the assignment's client, and hold through it."""
        request = HoldRequest(
            account_or_vin=self._assignment.fields.case_number, **TEXTS["client_hold"]
        )
        with self._device.clock.patch_system_time():
            place_hold(self._create_hold_link(), request)

    def _create_hold_link(self) -> RequestLink:
        manager = self._device.user
        with begin_transaction():
            company = db.session.get_one(Company, manager.company_id)
            link = HoldLink(
                company_id=company.id,
                client_id=self._load_assignment().client_id,
                token_hash=hash_token(generate_token()),
                created_by=manager.id,
            )
            db.session.add(link)
        return RequestLink(
            id=link.id,
            company_id=company.id,
            is_revoked=False,
            client_name=self._assignment.fields.client_name,
            company_name=company.name,
            office_phone=company.office_phone,
            time_zone=company.time_zone,
        )

    def _load_assignment(self) -> Assignment:
        return get_visible_assignment(self._device.user, self._assignment.id)
