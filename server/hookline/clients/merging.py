"""Merge one client into another."""

from sqlalchemy import delete, func, select, update

from hookline.access.visibility import get_visible_client
from hookline.api.errors import InvalidFieldsError
from hookline.assignments.client_holds import apply_earlier_holds
from hookline.assignments.client_lookup import select_unclosed_assignments
from hookline.changes.transaction import (
    ChangeContext,
    CompanyTransaction,
    begin_company_transaction,
)
from hookline.clients.assignment_names import update_assignment_names
from hookline.database import Base, db
from hookline.models.accounts import User
from hookline.models.assignments import Assignment
from hookline.models.audit_exports import AuditExport
from hookline.models.client_updates import ClientEmail, ClientUpdate
from hookline.models.clients import Client
from hookline.models.hold_links import ClientHold, HoldLink
from hookline.models.imports import SavedStatusAnswer

# Every model with a `client_id`, other than Assignment and ClientUpdate.
CLIENT_OWNED_MODELS: list[type[Base]] = [
    AuditExport,
    ClientEmail,
    ClientHold,
    HoldLink,
    SavedStatusAnswer,
]


def merge_clients(manager: User, source_id: str, target_id: str) -> Client:
    """Make the source a former name of the target. A repeat returns the same result."""
    if source_id == target_id:
        raise InvalidFieldsError(
            {"target_id": f"must not be client_id, got {target_id}"}
        )
    with begin_company_transaction(manager.company_id) as transaction:
        target = get_visible_client(manager, target_id)
        if all(row.id != source_id for row in list_merged_clients(target)):
            apply_merge(transaction, get_visible_client(manager, source_id), target)
            apply_merged_holds(ChangeContext(transaction, manager), target)
    update_assignment_names(target)
    return target


def list_merged_clients(client: Client) -> list[Client]:
    statement = select(Client).filter_by(
        company_id=client.company_id, merged_into_id=client.id
    )
    return list(db.session.scalars(statement))


def apply_merge(
    transaction: CompanyTransaction, source: Client, target: Client
) -> None:
    delete_conflicting_answers(source, target)
    move_client_rows(source, target)
    for client in [source, *list_merged_clients(source)]:
        client.merged_into_id = target.id
        transaction.mark_changed(client)
    target.address = target.address or source.address
    target.phone = target.phone or source.phone
    target.email = target.email or source.email
    target.active = target.active or source.active
    target.update_interval_days = (
        target.update_interval_days or source.update_interval_days
    )
    target.gets_hook_emails = target.gets_hook_emails or source.gets_hook_emails
    target.gets_report_emails = target.gets_report_emails or source.gets_report_emails
    transaction.mark_changed(target)


def apply_merged_holds(context: ChangeContext, target: Client) -> None:
    """A hold of either client can match an assignment of the other."""
    statement = select_unclosed_assignments(target).with_only_columns(
        Assignment.id, Assignment.client_id, Assignment.client_reference, Assignment.vin
    )
    apply_earlier_holds(context, db.session.execute(statement).all())


def delete_conflicting_answers(source: Client, target: Client) -> None:
    """The next import asks again about a status with two meanings."""
    conditions = [
        SavedStatusAnswer.company_id == source.company_id,
        SavedStatusAnswer.client_id.in_([source.id, target.id]),
    ]
    digests = db.session.scalars(
        select(SavedStatusAnswer.mark_digest)
        .where(*conditions)
        .group_by(SavedStatusAnswer.mark_digest)
        .having(func.count(SavedStatusAnswer.answer.distinct()) > 1)
    ).all()
    db.session.connection().execute(
        delete(SavedStatusAnswer).where(
            *conditions, SavedStatusAnswer.mark_digest.in_(digests)
        )
    )


def move_client_rows(source: Client, target: Client) -> None:
    """Move all that a client's next hold depends on. Closed assignments follow later.

    Where both clients have a row with the same unique key, the target's stays.
    """
    source_key = {"company_id": source.company_id, "client_id": source.id}
    connection = db.session.connection()
    connection.execute(
        update(Assignment)
        .filter_by(**source_key, closed_at=None)
        .values(client_id=target.id)
    )
    connection.execute(
        update(ClientUpdate)
        .filter_by(**source_key, is_open=True)
        .values(client_id=target.id)
    )
    for model in CLIENT_OWNED_MODELS:
        statement = update(model).filter_by(**source_key).values(client_id=target.id)
        connection.execute(statement.prefix_with("IGNORE"))
        connection.execute(delete(model).filter_by(**source_key))
