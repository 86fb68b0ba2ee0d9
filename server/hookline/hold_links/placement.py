"""Place a hold through a link."""

from datetime import timedelta

from sqlalchemy import Select, select

from hookline.assignments.client_holds import (
    apply_client_hold,
    create_clerk_context,
    is_hold_effective,
)
from hookline.assignments.client_lookup import select_unclosed_assignments
from hookline.assignments.late_holds import flag_hold_after_close, select_open_stay_ids
from hookline.assignments.match_keys import (
    can_be_short_vin_suffix,
    compute_match_key,
    find_matching_assignments,
)
from hookline.assignments.release_state import has_unheld_authorization
from hookline.changes.transaction import ChangeContext, begin_company_transaction
from hookline.clock import get_current_time
from hookline.database import db
from hookline.hold_links.schemas import HoldRequest
from hookline.hold_links.tokens import RequestLink, RevokedLinkError
from hookline.models.accounts import User
from hookline.models.assignments import WITHDRAWN_STATUSES, Assignment
from hookline.models.clients import Client
from hookline.models.columns import generate_id
from hookline.models.hold_links import ClientHold, HoldLink

DEDUPLICATION_WINDOW = timedelta(minutes=10)


def place_hold(request_link: RequestLink, request: HoldRequest) -> ClientHold:
    """A repeat that would change nothing returns the earlier hold."""
    match_key = compute_match_key(request.account_or_vin)
    with begin_company_transaction(request_link.company_id) as transaction:
        # A revocation or merge can have committed while this waited for the lock.
        link = db.session.get_one(HoldLink, request_link.id)
        if link.revoked_at is not None:
            raise RevokedLinkError(request_link)
        client = db.session.get_one(Client, link.client_id)
        assignments = find_stoppable_assignments(
            select_unclosed_assignments(client), request
        )
        closed_lot_assignments = find_closed_lot_assignments(client, request)
        is_already_held = all(map(is_fully_held, assignments + closed_lot_assignments))
        if is_already_held and (duplicate := find_duplicate(link, request, match_key)):
            return duplicate

        hold = ClientHold(
            **dict(request),
            id=generate_id(),
            company_id=link.company_id,
            client_id=client.id,
            hold_link_id=link.id,
            match_key=match_key,
            assignment_ids=[],
            created_at=get_current_time(),
        )
        if not assignments:
            hold.closed_assignment_id = find_closed_assignment_id(client, match_key)
        context = ChangeContext(transaction, db.session.get_one(User, link.created_by))
        for assignment in assignments:
            apply_client_hold(context, hold, assignment)
        clerk_context = create_clerk_context(context, hold)
        for assignment in closed_lot_assignments:
            flag_hold_after_close(clerk_context, assignment, hold.reason)
        link.last_used_at = hold.created_at
        transaction.mark_changed(hold)
        db.session.add(hold)
    return hold


def is_fully_held(assignment: Assignment) -> bool:
    """Return whether neither a recovery nor a handover is allowed."""
    is_withdrawn = assignment.status in WITHDRAWN_STATUSES
    return is_withdrawn and not has_unheld_authorization(assignment)


def find_stoppable_assignments(
    statement: Select[Assignment], request: HoldRequest
) -> list[Assignment]:
    """Six characters match both an account number and the end of a VIN."""
    return find_matching_assignments(
        statement,
        compute_match_key(request.account_or_vin),
        include_short_vin_suffix=can_be_short_vin_suffix(request.account_or_vin),
    )


def find_duplicate(
    link: HoldLink, request: HoldRequest, match_key: str
) -> ClientHold | None:
    hold = db.session.scalar(
        select(ClientHold)
        .filter_by(
            **dict(request),
            company_id=link.company_id,
            hold_link_id=link.id,
            match_key=match_key,
        )
        .where(ClientHold.created_at > get_current_time() - DEDUPLICATION_WINDOW)
        .order_by(ClientHold.created_at.desc())
        .limit(1)
    )
    return hold if hold and is_hold_effective(hold) else None


def select_closed_assignments(client: Client) -> Select[Assignment]:
    return select(Assignment).filter_by(
        company_id=client.company_id, client_id=client.id, status="Closed"
    )


def find_closed_assignment_id(client: Client, match_key: str) -> str | None:
    """A mistyped account number too often equals a short VIN suffix in the archive."""
    statement = select_closed_assignments(client).order_by(Assignment.closed_at.desc())
    assignments = find_matching_assignments(
        statement, match_key, include_short_vin_suffix=False
    )
    return assignments[0].id if assignments else None


def find_closed_lot_assignments(
    client: Client, request: HoldRequest
) -> list[Assignment]:
    is_in_lot = Assignment.id.in_(select_open_stay_ids(client.company_id))
    return find_stoppable_assignments(
        select_closed_assignments(client).where(is_in_lot), request
    )
