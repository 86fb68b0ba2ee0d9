"""Load what a case file prints."""

from datetime import datetime

from sqlalchemy import select, union

from hookline.access.visibility import (
    get_visible_assignment,
    select_visible_hold_alerts,
)
from hookline.api.schema_types import ResponseSchema
from hookline.changes.alert_events import HoldAlertRecord
from hookline.database import begin_transaction, db
from hookline.documents.redaction import find_client_correction_time, redact_for_client
from hookline.documents.service import load_document_source
from hookline.documents.source import DocumentSource
from hookline.documents.voided_evidence import omit_voided_evidence
from hookline.models.accounts import User
from hookline.models.assignments import Assignment
from hookline.models.client_updates import ClientEmail, ClientEmailKind, ClientUpdate
from hookline.models.hold_alerts import HoldAlert


class SentEmail(ResponseSchema):
    kind: ClientEmailKind
    status_changed_at: datetime


class CaseFileSource(DocumentSource):
    hold_alerts: list[HoldAlertRecord]
    # The upload times of the current client's last files with each status.
    listed_active_at: datetime | None
    listed_stopped_at: datetime | None
    sent_emails: list[SentEmail]


def load_case_file_source(manager: User, assignment_id: str) -> CaseFileSource:
    source = omit_voided_evidence(
        redact_for_client(load_document_source(manager, assignment_id))
    )
    corrected_at = find_client_correction_time(source.assignment)

    def omit_before_correction(time: datetime | None) -> datetime | None:
        return None if time and corrected_at and time < corrected_at else time

    with begin_transaction():
        row = get_visible_assignment(manager, assignment_id)
        alerts = db.session.scalars(
            select_visible_hold_alerts(manager)
            .filter_by(assignment_id=assignment_id)
            .order_by(HoldAlert.created_at)
        )
        return CaseFileSource(
            **dict(source),
            hold_alerts=[HoldAlertRecord.model_validate(alert) for alert in alerts],
            listed_active_at=omit_before_correction(row.client_confirmed_active_at),
            listed_stopped_at=omit_before_correction(row.client_confirmed_hold_at),
            sent_emails=list_sent_emails(row),
        )


def list_sent_emails(assignment: Assignment) -> list[SentEmail]:
    """Return the updates and automatic e-mails that went to the current client."""
    emails = select(ClientEmail.kind, ClientEmail.status_changed_at).filter_by(
        company_id=assignment.company_id,
        client_id=assignment.client_id,
        status="accepted",
    )
    statement = union(
        emails.where(ClientEmail.assignment_id == assignment.id),
        emails.join(ClientUpdate).where(ClientUpdate.assignment_id == assignment.id),
    )
    return [SentEmail.model_validate(row) for row in db.session.execute(statement)]
