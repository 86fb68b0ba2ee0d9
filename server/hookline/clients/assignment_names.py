"""Copy a client's name to its assignments after a rename or merge."""

from collections.abc import Sequence

from sqlalchemy import Select, case, or_, select, update

from hookline.assignments.client_lookup import resolve_merge
from hookline.changes.transaction import AggregateKey, begin_company_transaction
from hookline.database import db
from hookline.models.assignments import Assignment
from hookline.models.clients import Client

# Other writes of the company proceed between batches.
RENAME_BATCH_SIZE = 500


def update_assignment_names(client: Client) -> None:
    """No version is made, so that no queued edit conflicts with a rename.

    After an interruption, the next change of `client` updates the remaining rows.
    """
    ids = db.session.scalars(
        select_outdated_assignments(client)
        .with_only_columns(Assignment.id)
        .order_by(Assignment.closed_at.is_not(None))
    ).all()
    for start in range(0, len(ids), RENAME_BATCH_SIZE):
        update_batch(client, ids[start : start + RENAME_BATCH_SIZE])


def select_outdated_assignments(client: Client) -> Select[Assignment]:
    client_ids = select(Client.id).where(
        Client.company_id == client.company_id,
        or_(Client.id == client.id, Client.merged_into_id == client.id),
    )
    return select(Assignment).where(
        Assignment.company_id == client.company_id,
        Assignment.client_id.in_(client_ids),
        or_(
            Assignment.client_id != client.id,
            Assignment.client_name.collate("utf8mb4_bin") != client.name,
        ),
    )


def update_batch(client: Client, assignment_ids: Sequence[str]) -> None:
    with begin_company_transaction(client.company_id) as transaction:
        # Another request can have renamed or merged it since the last batch.
        db.session.expire_all()
        client = resolve_merge(client)
        rows = db.session.execute(
            select_outdated_assignments(client)
            .where(Assignment.id.in_(assignment_ids))
            .with_only_columns(
                Assignment.id,
                Assignment.agent_id,
                Assignment.custodian_id,
                Assignment.spotter_id,
            )
        )
        sequences_by_id = {
            assignment_id: transaction.allocate_sequence(
                AggregateKey("assignments", assignment_id), *agent_ids
            )
            for assignment_id, *agent_ids in rows
        }
        if sequences_by_id:
            db.session.connection().execute(
                update(Assignment)
                .where(Assignment.id.in_(sequences_by_id))
                .values(
                    client_id=client.id,
                    client_name=client.name,
                    change_sequence=case(sequences_by_id, value=Assignment.id),
                )
            )
