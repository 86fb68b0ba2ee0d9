"""Two companies with every kind of record, and a session for each kind of caller.

The records under test are those of `agent` and `manager`. `other_` callers belong to
the same company, and `foreign_` callers to another.
"""

from dataclasses import astuple, dataclass
from datetime import timedelta

from sqlalchemy import update

from hookline.access.authentication import decode_session_id
from hookline.access.sessions import SESSION_IDLE_TIMEOUT, create_session_token
from hookline.clock import get_current_time
from hookline.database import begin_transaction, db
from hookline.documents.notice_files import store_file
from hookline.models.accounts import UserSession
from hookline.models.assignments import Assignment
from hookline.models.columns import generate_id
from hookline.models.notices import NoticeEvent
from tests.support import client_updates, lots, notices, operations, releases, zones
from tests.support.accounts import (
    extract_invitation_code,
    extract_reset_code,
    request_reset,
    send_invitation,
)
from tests.support.addresses import build_address
from tests.support.attachments import attach_file
from tests.support.audit_exports import create_ready_export_fixture
from tests.support.contacts import build_contact
from tests.support.documents import recover_assignment
from tests.support.factories import (
    create_company_fixture,
    create_signed_in_client,
    create_user_fixture,
)
from tests.support.hold_links import HoldLinkDriver
from tests.support.images import create_jpeg, upload_photo
from tests.support.incidents import build_incident
from tests.support.spreadsheets import build_csv, create_single_row_table, preview_file
from tests.support.sync import (
    create_assignment,
    find_client_id,
    list_flagged_notes,
    pull_changes,
    push_accepted,
    push_rejected,
)
from tests.support.tow_requests import build_tow_request

SAME_COMPANY_CALLERS = ["manager", "other_manager", "agent", "other_agent"]
FOREIGN_CALLERS = ["foreign_manager", "foreign_agent"]
AGENTS = ["agent", "other_agent", "foreign_agent"]
MANAGERS = ["manager", "other_manager", "foreign_manager"]
INVALID_TOKEN_STATES = ["missing", "forged", "expired", "revoked"]
IMPORTED_DEBTOR_NAME = "Imported Debtor"


@dataclass(frozen=True)
class AgentRecords:
    agent_id: str
    debtor_name: str
    # Open and ready for a recovery. The child records below belong to it.
    assignment_id: str
    empty_assignment_id: str
    recovered_assignment_id: str
    archived_assignment_id: str
    # It belongs to the archived assignment.
    restriction_id: str
    uploaded_photo_id: str
    photo_id: str
    signature_image_id: str
    signature_id: str
    report_id: str
    draft_report_id: str
    address_id: str
    attempt_id: str
    contact_id: str
    incident_id: str
    tow_request_id: str
    confirmation_id: str
    flagged_note_id: str
    run_list_id: str
    hold_alert_id: str
    storage_lot_id: str
    # These belong to the recovered assignment.
    property_photo_id: str
    property_item_id: str
    notice_tow_id: str
    notice_id: str
    printed_event_id: str
    authorization_id: str
    handover_image_id: str


class Scenario:
    def __init__(self, app, sent_messages):
        self.app = app
        self.company = create_company_fixture(app, name="Target Recovery")
        foreign_company = create_company_fixture(app)
        self.users = {
            caller: create_user_fixture(
                app,
                self.company if caller in SAME_COMPANY_CALLERS else foreign_company,
                "agent" if caller in AGENTS else "manager",
            )
            for caller in SAME_COMPANY_CALLERS + FOREIGN_CALLERS
        }
        self.clients = {
            caller: create_signed_in_client(app, user)
            for caller, user in self.users.items()
        }
        self.storage_lot_ids = {
            manager: lots.create_lot(self.clients[manager])
            for manager in ("manager", "foreign_manager")
        }
        for manager in ("manager", "foreign_manager"):
            notices.confirm_rule(self.clients[manager], "AZ")
        self.records = {caller: self._create_records(caller) for caller in AGENTS}

        manager_client = self.clients["manager"]
        rows = create_single_row_table({"Borrower": IMPORTED_DEBTOR_NAME})
        self.import_driver = preview_file(manager_client, build_csv(rows))
        self.import_driver.request_confirmation()
        self.invitation = send_invitation(manager_client).json
        self.invitation_code = extract_invitation_code(sent_messages[-1].body)
        request_reset(app, self.users["agent"].email)
        self.reset_code = extract_reset_code(sent_messages[-1].body)
        self.other_client_id = manager_client.post(
            "/clients", json={"name": "Target Bank"}
        ).json["id"]
        self.hold_link = HoldLinkDriver(manager_client)
        self.hold_id = self.hold_link.place_hold()["id"]
        self.clients["hold_link"] = self.hold_link.api_client
        self.zone_id = zones.create_zone(manager_client, name="Target Valley")
        client_updates.enable_updates(manager_client)
        self.update_draft, *other_drafts = client_updates.list_drafts(manager_client)
        client_updates.approve_drafts(manager_client, other_drafts)
        [self.client_email] = client_updates.list_emails(manager_client)
        self.audit_export_id = create_ready_export_fixture(
            app, self.users["manager"].company_id, self.other_client_id
        )
        self.path_parameters = {
            "audit_export_id": self.audit_export_id,
            "update_id": self.update_draft["id"],
            "email_id": self.client_email["id"],
            "state_code": "AZ",
            "notice_event_id": self.records["agent"].printed_event_id,
            "zone_id": self.zone_id,
            "hold_link_id": self.hold_link.id,
            "hold_id": self.hold_id,
            "storage_lot_id": self.storage_lot_ids["manager"],
            "client_id": find_client_id(manager_client, "Mesa Credit Union"),
            "assignment_id": self.records["agent"].recovered_assignment_id,
            "photo_id": self.records["agent"].uploaded_photo_id,
            "attachment_id": attach_file(
                manager_client, self.records["agent"].assignment_id, create_jpeg()
            ),
            "user_id": self.users["agent"].id,
            "import_id": self.import_driver.file["id"],
            "invitation_id": self.invitation["id"],
        }

    def list_hidden_values(self, caller):
        """Return the ids and texts that no response to `caller` may contain."""
        agent = self.users["agent"]
        lot_id = self.storage_lot_ids["manager"]
        readers_and_values = [
            (["manager"], [self.import_driver.file["id"], IMPORTED_DEBTOR_NAME]),
            (
                ["manager", "other_manager"],
                [self.invitation["id"], self.invitation["email"]],
            ),
            (["manager", "other_manager"], [self.hold_link.id, self.hold_id]),
            (
                ["manager", "other_manager"],
                [self.update_draft["id"], self.client_email["id"]],
            ),
            (["manager", "other_manager"], [self.audit_export_id]),
            (["manager", "other_manager"], [self.zone_id, "Target Valley"]),
            (
                ["manager", "other_manager", "agent"],
                set(astuple(self.records["agent"])) - {lot_id, agent.id},
            ),
            (
                SAME_COMPANY_CALLERS,
                [self.company.id, self.company.name, agent.id, agent.email],
            ),
            (SAME_COMPANY_CALLERS, [self.other_client_id, "Target Bank", lot_id]),
        ]
        return [
            value
            for readers, values in readers_and_values
            if caller not in readers
            for value in values
        ]

    def create_token(self, caller, **session_values):
        if caller == "hold_link":
            return self.hold_link.token
        with self.app.app_context():
            token = create_session_token(self.users[caller])
            session_id = decode_session_id(token)
        if session_values:
            self.update_row(UserSession, session_id, **session_values)
        return token

    def create_invalid_tokens(self, caller):
        """Return tokens that each differ from a valid one of `caller` in one way."""
        now = get_current_time()
        unsigned_token, _, _ = self.create_token(caller).rpartition(".")
        _, _, other_signature = self.create_token("foreign_agent").rpartition(".")
        return {
            "missing": "",
            "forged": f"{unsigned_token}.{other_signature}",
            "expired": self.create_token(
                caller, last_seen_at=now - SESSION_IDLE_TIMEOUT
            ),
            "revoked": self.create_token(caller, revoked_at=now),
        }

    def update_row(self, model, record_id, **values):
        with self.app.app_context(), begin_transaction():
            db.session.execute(update(model).filter_by(id=record_id).values(values))

    def _store_notice_print(self, manager, assignment_id):
        """Store a file without rendering one, which would slow down every test."""
        notice = notices.fetch_notices(self.clients[manager], assignment_id)["seizure"]
        event = notices.build_notice_event(
            assignment_id, notice["id"], "addressed", **notices.RECIPIENT
        )
        push_accepted(self.clients[manager], event)
        with self.app.app_context():
            file_sha256 = store_file(self.users[manager].company_id, b"%PDF-")
        self.update_row(
            NoticeEvent,
            event["record_id"],
            event_type="printed",
            file_sha256=file_sha256,
        )
        return {
            "notice_tow_id": notice["tow_id"],
            "notice_id": notice["id"],
            "printed_event_id": event["record_id"],
        }

    def _create_records(self, caller):
        agent, client = self.users[caller], self.clients[caller]
        manager = "manager" if caller in SAME_COMPANY_CALLERS else "foreign_manager"
        manager_client = self.clients[manager]
        debtor_name = f"Debtor ({agent.username})"
        open_id, empty_id, recovered_id, archived_id = (
            create_assignment(manager_client, agent, debtor_name=debtor_name)
            for _ in range(4)
        )
        recover_assignment(
            client, recovered_id, signatures={"surrender_statement": "Voluntary"}
        )
        authorization = releases.build_authorization(recovered_id, generate_id())
        handover_image, handover = releases.build_handover_operations(
            authorization, self.storage_lot_ids[manager]
        )
        push_accepted(manager_client, authorization, handover_image, handover)
        restriction = operations.build_restriction(archived_id)
        push_accepted(manager_client, operations.build_close(archived_id), restriction)
        closed_at = get_current_time() - timedelta(days=60)
        self.update_row(Assignment, archived_id, closed_at=closed_at)
        predecessor_id = create_assignment(manager_client, debtor_name=debtor_name)
        self.update_row(Assignment, recovered_id, previous_assignment_id=predecessor_id)

        push_rejected(client, operations.build_recovery(open_id))
        *photos, image, signature, report, _ = operations.build_recovery_operations(
            open_id
        )
        creations = {
            "property_photo_id": operations.build_photo(
                recovered_id, photo_type="property"
            ),
            "property_item_id": lots.build_property_item(recovered_id),
            "uploaded_photo_id": photos[0],
            "photo_id": photos[1],
            "signature_image_id": image,
            "signature_id": signature,
            "report_id": report,
            "draft_report_id": operations.build_report(open_id),
            "address_id": build_address(open_id),
            "contact_id": build_contact(open_id),
            "incident_id": build_incident(open_id),
            "tow_request_id": build_tow_request(open_id),
            "attempt_id": operations.build_attempt(open_id),
            "confirmation_id": operations.build_phone_confirmation(open_id),
            "run_list_id": operations.build_run_list([open_id]),
        }
        push_accepted(client, *photos[2:], *creations.values())
        upload_photo(client, photos[0]["record_id"], create_jpeg())
        return AgentRecords(
            **self._store_notice_print(manager, recovered_id),
            agent_id=agent.id,
            debtor_name=debtor_name,
            assignment_id=open_id,
            empty_assignment_id=empty_id,
            recovered_assignment_id=recovered_id,
            archived_assignment_id=archived_id,
            storage_lot_id=self.storage_lot_ids[manager],
            authorization_id=authorization["record_id"],
            handover_image_id=handover_image["record_id"],
            restriction_id=restriction["record_id"],
            flagged_note_id=list_flagged_notes(client, open_id)[0]["id"],
            hold_alert_id=pull_changes(client)["hold_alerts"][0]["id"],
            **{name: creation["record_id"] for name, creation in creations.items()},
        )
