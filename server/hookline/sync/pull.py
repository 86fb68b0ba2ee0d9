"""Return one page of the changes after a pull's cursor."""

from datetime import datetime
from itertools import takewhile

from pydantic import Field
from sqlalchemy.orm import joinedload

from hookline.access.sessions import LastSequences
from hookline.access.visibility import (
    select_visible_client_holds,
    select_visible_clients,
    select_visible_users,
)
from hookline.accounts.companies import CompanyRecord
from hookline.accounts.users import UserRecord
from hookline.api.responses import add_json_members
from hookline.api.schema_types import (
    QuerySchema,
    RequiredIdentifier,
    ResponseSchema,
)
from hookline.assignments.client_holds import ClientHoldRecord
from hookline.clients.schemas import ClientRecord
from hookline.clock import get_current_time
from hookline.database import db
from hookline.models.accounts import Company, User
from hookline.models.clients import Client
from hookline.models.hold_links import ClientHold
from hookline.sync.change_sets import EMPTY_CHANGE_SET, ChangeSet, load_change_set
from hookline.sync.visible_changes import VisibleChange, list_changes

PULL_PAGE_SIZE = 250
# The column's range, so that no phone's count can fail its pull.
MAX_UNSENT_COUNT = 2**31 - 1


class PullQuery(QuerySchema):
    since: int = Field(default=0, ge=0, description="The last pull's cursor")
    epoch: RequiredIdentifier | None = Field(
        default=None, description="The last pull's epoch"
    )
    device_id: RequiredIdentifier | None = None
    unsent_count: int | None = Field(
        default=None,
        ge=0,
        le=MAX_UNSENT_COUNT,
        description="The items that exist only on that device, for managers to see",
    )


class PullEnvelope(ResponseSchema):
    epoch: str = Field(description="Changes when the database is restored")
    cursor: int
    has_more: bool
    requires_full_sync: bool
    server_time: datetime
    company: CompanyRecord | None
    users: list[UserRecord]
    clients: list[ClientRecord]
    client_holds: list[ClientHoldRecord] = Field(description="Only managers get these")


class PullResponse(PullEnvelope, ChangeSet):
    """`company`, `users` and `clients` are sent only when they changed."""


def pull_page(user: User, sequences: LastSequences, since: int) -> str:
    """Return `PullResponse` JSON for `since` < change_sequence <= cursor.

    `sequences` is read first. A record that changes after that moves past the
    cursor, so a later page has it.
    """
    if since > sequences.any_change:
        return create_empty_response(sequences.epoch, cursor=0, requires_full_sync=True)
    if since > 0 and since >= sequences.visible_change:
        return create_empty_response(
            sequences.epoch, cursor=since, requires_full_sync=False
        )

    changes = list_changes(user, since, sequences.any_change, limit=PULL_PAGE_SIZE + 1)
    page = changes[:PULL_PAGE_SIZE]
    change_set, omitted_keys = load_change_set(user, [change.key for change in page])
    page = list(takewhile(lambda change: change.key not in omitted_keys, page))
    has_more = len(changes) > len(page)
    cursor = page[-1].sequence if has_more else sequences.any_change
    has_company_wide_change = since < sequences.company_wide_change
    envelope = PullEnvelope(
        epoch=sequences.epoch,
        cursor=cursor,
        has_more=has_more,
        requires_full_sync=False,
        server_time=get_current_time(),
        company=load_changed_company(user, since) if has_company_wide_change else None,
        users=load_changed_users(user, since) if has_company_wide_change else [],
        clients=(
            load_changed_clients(user, since, cursor) if has_company_wide_change else []
        ),
        client_holds=load_client_holds(user, page),
    )
    return add_json_members(envelope.model_dump_json(), change_set)


def load_changed_company(user: User, since: int) -> CompanyRecord | None:
    company = db.session.get_one(
        Company, user.company_id, options=[joinedload(Company.lots)]
    )
    if company.change_sequence <= since:
        return None
    return CompanyRecord.model_validate(company)


def load_changed_users(user: User, since: int) -> list[UserRecord]:
    """Users are not paged, so that the first page can already show every name."""
    statement = select_visible_users(user).where(User.change_sequence > since)
    return [UserRecord.model_validate(row) for row in db.session.scalars(statement)]


def load_changed_clients(user: User, since: int, until: int) -> list[ClientRecord]:
    statement = select_visible_clients(user).where(
        Client.change_sequence > since, Client.change_sequence <= until
    )
    return [ClientRecord.model_validate(row) for row in db.session.scalars(statement)]


def load_client_holds(user: User, page: list[VisibleChange]) -> list[ClientHoldRecord]:
    hold_ids = [key.record_id for _, key in page if key.table == "client_holds"]
    if not hold_ids:
        return []
    holds = db.session.scalars(
        select_visible_client_holds(user).where(ClientHold.id.in_(hold_ids))
    )
    return [ClientHoldRecord.model_validate(hold) for hold in holds]


def create_empty_response(epoch: str, *, cursor: int, requires_full_sync: bool) -> str:
    envelope = PullEnvelope(
        epoch=epoch,
        cursor=cursor,
        has_more=False,
        requires_full_sync=requires_full_sync,
        server_time=get_current_time(),
        company=None,
        users=[],
        clients=[],
        client_holds=[],
    )
    return add_json_members(envelope.model_dump_json(), EMPTY_CHANGE_SET)
