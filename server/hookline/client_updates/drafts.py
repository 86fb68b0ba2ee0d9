"""Load the updates that await approval, with their text."""

from dataclasses import dataclass
from hashlib import sha256

from sqlalchemy import Select, select
from sqlalchemy.orm import load_only

from hookline.client_updates.wording import (
    AddressFacts,
    AttemptFacts,
    generate_text,
    load_facts,
)
from hookline.database import db
from hookline.models.accounts import Company
from hookline.models.addresses import AssignmentAddress
from hookline.models.assignments import Assignment
from hookline.models.client_updates import DIGEST_LENGTH, ClientUpdate
from hookline.models.evidence import Attempt

MAX_DRAFT_COUNT = 5000

# Reading another column, such as `notes`, raises.
LOAD_CLIENT_VISIBLE_COLUMNS = load_only(
    Assignment.company_id,
    Assignment.case_number,
    Assignment.client_reference,
    Assignment.debtor_name,
    Assignment.asset_type,
    Assignment.make,
    Assignment.model,
    Assignment.year,
    Assignment.vin,
    Assignment.status,
    Assignment.appointment_at,
    raiseload=True,
)


@dataclass(frozen=True)
class Draft:
    update: ClientUpdate
    assignment: Assignment
    generated_text: str

    @property
    def outgoing_text(self) -> str:
        return self.update.text or self.generated_text

    @property
    def source_digest(self) -> str:
        return compute_digest(self.generated_text)

    @property
    def text_digest(self) -> str:
        return compute_digest(self.outgoing_text)

    @property
    def is_edit_outdated(self) -> bool:
        return self.update.source_digest not in (None, self.source_digest)


def compute_digest(text: str) -> str:
    return sha256(text.encode()).hexdigest()[:DIGEST_LENGTH]


def select_draft_updates(company_id: str) -> Select[ClientUpdate]:
    return select(ClientUpdate).filter_by(
        company_id=company_id, is_open=True, email_id=None
    )


def load_drafts(company_id: str, update_ids: list[str] | None = None) -> list[Draft]:
    statement = (
        select_draft_updates(company_id)
        .add_columns(Assignment)
        .join(Assignment, Assignment.id == ClientUpdate.assignment_id)
        .order_by(Assignment.client_name, ClientUpdate.due_at, Assignment.case_number)
        .limit(MAX_DRAFT_COUNT)
        .options(LOAD_CLIENT_VISIBLE_COLUMNS)
    )
    if update_ids is not None:
        statement = statement.where(ClientUpdate.id.in_(update_ids))
    rows = db.session.execute(statement).all()
    ids = [assignment.id for _, assignment in rows]
    attempts_by_id = load_facts(Attempt, AttemptFacts, company_id, ids)
    addresses_by_id = load_facts(AssignmentAddress, AddressFacts, company_id, ids)
    time_zone = db.session.get_one(Company, company_id).time_zone
    drafts = []
    for update, assignment in rows:
        text = generate_text(
            assignment,
            attempts_by_id[assignment.id],
            addresses_by_id[assignment.id],
            update.period_start,
            time_zone,
        )
        drafts.append(Draft(update, assignment, text))
    return drafts
