"""Create, edit and rename a client."""

from hookline.access.visibility import get_visible_client
from hookline.api.errors import DuplicateNameError
from hookline.assignments.client_lookup import add_client, find_name_owner
from hookline.changes.transaction import ChangeContext, begin_company_transaction
from hookline.clients.assignment_names import update_assignment_names
from hookline.clients.schemas import ClientChanges, ClientCreationRequest
from hookline.database import db
from hookline.models.accounts import User
from hookline.models.clients import Client

DUPLICATE_NAME_REASON = "is a current or former name of another client"


def create_client(manager: User, request: ClientCreationRequest) -> Client:
    with begin_company_transaction(manager.company_id) as transaction:
        if find_name_owner(manager.company_id, request.name):
            raise DuplicateNameError(request.name, DUPLICATE_NAME_REASON)
        return add_client(ChangeContext(transaction, manager), Client(**dict(request)))


def update_client(manager: User, client_id: str, changes: ClientChanges) -> Client:
    with begin_company_transaction(manager.company_id) as transaction:
        client = get_visible_client(manager, client_id)
        if "name" in changes:
            rename_client(ChangeContext(transaction, manager), client, changes["name"])
        for field_name, value in changes.items():
            setattr(client, field_name, value)
        transaction.mark_changed(client)
    update_assignment_names(client)
    return client


def rename_client(context: ChangeContext, client: Client, name: str) -> None:
    """Keep the previous name as a merged row, so that it still finds `client`."""
    previous_name = client.name
    owner = find_name_owner(client.company_id, name)
    if owner is client:
        client.name = name
    elif owner is None:
        store_name(client, name)
        add_client(context, Client(name=previous_name, merged_into_id=client.id))
    elif owner.merged_into_id == client.id:
        # MySQL checks the unique index after each row, so a swap needs a third value.
        store_name(owner, owner.id)
        store_name(client, name)
        store_name(owner, previous_name)
        context.transaction.mark_changed(owner)
    else:
        raise DuplicateNameError(name, DUPLICATE_NAME_REASON)


def store_name(client: Client, name: str) -> None:
    client.name = name
    db.session.flush()
