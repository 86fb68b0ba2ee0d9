"""Remember what each status means for its client."""

from collections.abc import Collection, Sequence

from sqlalchemy import select
from sqlalchemy.dialects.mysql import insert

from hookline.assignments.client_lookup import find_or_create_clients
from hookline.changes.transaction import ChangeContext
from hookline.database import db
from hookline.imports.cell_values import get_match_key
from hookline.imports.schemas import ImportStatus
from hookline.imports.statuses import SavedAnswers, get_mark_digest
from hookline.models.clients import Client
from hookline.models.imports import SavedStatusAnswer


def load_saved_answers(company_id: str, clients: Collection[Client]) -> SavedAnswers:
    keys_by_client_id = {client.id: get_match_key(client.name) for client in clients}
    rows = db.session.scalars(
        select(SavedStatusAnswer)
        .filter_by(company_id=company_id)
        .where(SavedStatusAnswer.client_id.in_(keys_by_client_id))
    )
    return {
        (keys_by_client_id[row.client_id], row.mark_digest): row.answer for row in rows
    }


def save_answers(context: ChangeContext, statuses: Sequence[ImportStatus]) -> None:
    if not statuses:
        return
    client_names = dict.fromkeys(status.client_name for status in statuses)
    clients_by_name = find_or_create_clients(context, client_names)
    statement = insert(SavedStatusAnswer)
    db.session.connection().execute(
        statement.on_duplicate_key_update(answer=statement.inserted.answer),
        [
            {
                "company_id": context.user.company_id,
                "client_id": clients_by_name[status.client_name].id,
                "mark_digest": get_mark_digest(status.id),
                "answer": status.answer,
            }
            for status in statuses
        ],
    )
