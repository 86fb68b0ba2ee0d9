"""Edit drafts, and approve them into one e-mail per client."""

from collections import defaultdict
from datetime import datetime
from http import HTTPStatus

from sqlalchemy import update

from hookline.api.errors import ApiError
from hookline.client_updates.drafts import (
    Draft,
    compute_digest,
    load_drafts,
    select_draft_updates,
)
from hookline.client_updates.schedule import cancel_obsolete_updates
from hookline.client_updates.schemas import ApprovedDraft, ClientUpdateEditRequest
from hookline.clock import get_current_time
from hookline.database import begin_transaction, db
from hookline.models.accounts import User
from hookline.models.client_updates import ClientEmail, ClientUpdate
from hookline.models.clients import Client


def edit_draft(manager: User, update_id: str, request: ClientUpdateEditRequest) -> None:
    with begin_transaction():
        draft_update = db.session.scalar(
            select_draft_updates(manager.company_id)
            .filter_by(id=update_id)
            .with_for_update()
        )
        if draft_update is None:
            reason = f"belongs to no visible draft, got update_id {update_id}"
            raise ApiError(
                "not_found",
                f"text {reason}",
                fields={"text": reason},
                status=HTTPStatus.NOT_FOUND,
            )
        draft_update.text = request.text
        draft_update.source_digest = request.source_digest
        clear_unedited_text(draft_update)


def clear_unedited_text(draft_update: ClientUpdate) -> None:
    """Without its own text, a draft follows its assignment again."""
    if compute_digest(draft_update.text or "") == draft_update.source_digest:
        draft_update.text = draft_update.source_digest = None


def approve_drafts(manager: User, approvals: list[ApprovedDraft]) -> list[ClientEmail]:
    """Skip a draft that is gone, has no recipient, or is not what the manager read."""
    approved_at = get_current_time()
    digests_by_id = {approval.id: approval.text_digest for approval in approvals}
    with begin_transaction():
        cancel_obsolete_updates(manager.company_id)
    with begin_transaction():
        # A concurrent approval waits here, and then finds that these are not drafts.
        locked_ids = db.session.scalars(
            select_draft_updates(manager.company_id)
            .with_only_columns(ClientUpdate.id)
            .where(ClientUpdate.id.in_(digests_by_id))
            .with_hint(ClientUpdate, "FORCE INDEX (PRIMARY)")
            .with_for_update()
        ).all()
        drafts_by_client_id = defaultdict(list)
        for draft in load_drafts(manager.company_id, list(locked_ids)):
            is_unchanged = draft.text_digest == digests_by_id[draft.update.id]
            if is_unchanged and not draft.is_edit_outdated:
                drafts_by_client_id[draft.update.client_id].append(draft)
        return [
            create_updates_email(manager, client_id, drafts, approved_at)
            for client_id, drafts in drafts_by_client_id.items()
            if db.session.get_one(Client, client_id).email
        ]


def create_updates_email(
    manager: User, client_id: str, drafts: list[Draft], approved_at: datetime
) -> ClientEmail:
    email = ClientEmail(
        company_id=manager.company_id,
        client_id=client_id,
        kind="updates",
        status="queued",
        update_count=len(drafts),
        approved_by=manager.id,
    )
    db.session.add(email)
    db.session.flush()
    db.session.execute(
        update(ClientUpdate),
        [
            {
                "id": draft.update.id,
                "email_id": email.id,
                "approved_at": approved_at,
                "text": draft.outgoing_text,
                "source_digest": draft.source_digest,
            }
            for draft in drafts
        ],
    )
    return email
