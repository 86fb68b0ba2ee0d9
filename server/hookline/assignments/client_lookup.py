"""Find a client by any of its names, and its assignments by reference."""

from collections.abc import Collection, Sequence

from sqlalchemy import Select, select

from hookline.changes.transaction import ChangeContext
from hookline.database import db
from hookline.models.assignments import Assignment
from hookline.models.clients import Client
from hookline.models.columns import generate_id


def find_name_owner(company_id: str, name: str) -> Client | None:
    """Return the row with `name`, merged or not, as its unique index compares it."""
    return db.session.scalar(select(Client).filter_by(company_id=company_id, name=name))


def resolve_merge(client: Client) -> Client:
    if client.merged_into_id is None:
        return client
    return db.session.get_one(Client, client.merged_into_id)


def find_client(company_id: str, name: str) -> Client | None:
    """Return the client whose current or former name is `name`."""
    client = find_name_owner(company_id, name)
    return client and resolve_merge(client)


def add_client(context: ChangeContext, client: Client) -> Client:
    client.id = generate_id()
    client.company_id = context.user.company_id
    context.transaction.mark_changed(client)
    db.session.add(client)
    db.session.flush()
    return client


def find_or_create_client(context: ChangeContext, name: str) -> Client:
    client = find_client(context.user.company_id, name)
    return client or add_client(context, Client(name=name))


def find_or_create_clients(
    context: ChangeContext, names: Collection[str]
) -> dict[str, Client]:
    """Return the client of each of `names`, with one query for those that exist."""
    rows = db.session.scalars(
        select(Client).where(
            Client.company_id == context.user.company_id, Client.name.in_(names)
        )
    )
    clients_by_key = {row.name.lower(): resolve_merge(row) for row in rows.all()}
    return {
        name: clients_by_key.get(name.lower()) or find_or_create_client(context, name)
        for name in names
    }


def select_unclosed_assignments(client: Client) -> Select[Assignment]:
    return select(Assignment).filter_by(
        company_id=client.company_id,
        client_id=client.id,
        closed_at=None,
        deleted_at=None,
    )


def find_unclosed_assignments(client: Client, reference: str) -> Sequence[Assignment]:
    return db.session.scalars(
        select_unclosed_assignments(client).filter_by(client_reference=reference)
    ).all()
