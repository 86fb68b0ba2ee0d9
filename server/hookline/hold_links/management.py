"""A manager's routes: create and revoke links, and review or dismiss their holds."""

from collections.abc import Sequence
from http import HTTPStatus

from flask import Response

from hookline import limits
from hookline.access.authentication import get_current_user
from hookline.access.blueprints import create_manager_blueprint
from hookline.access.visibility import (
    get_visible_client,
    get_visible_client_hold,
    select_visible_hold_links,
)
from hookline.api.errors import ApiError, ErrorResponse, NotFoundError
from hookline.api.responses import create_json_response
from hookline.changes.transaction import ChangeContext, begin_company_transaction
from hookline.clients.schemas import ClientPath
from hookline.clock import get_current_time
from hookline.database import db
from hookline.hold_links.schemas import (
    HoldLinkCreationResponse,
    HoldLinkListResponse,
    HoldLinkPath,
    HoldLinkRecord,
    HoldPath,
    HoldReviewRequest,
)
from hookline.hold_links.tokens import generate_token, hash_token
from hookline.models.accounts import User
from hookline.models.hold_links import ClientHold, HoldLink

blueprint = create_manager_blueprint("hold_links")


@blueprint.get("/clients/<client_id>/hold-links", responses={200: HoldLinkListResponse})
def list_hold_links(path: ClientPath) -> Response:
    """List the client's links that are not revoked, oldest first."""
    links = load_live_links(get_current_user(), path.client_id)
    records = list(map(HoldLinkRecord.model_validate, links))
    return create_json_response(HoldLinkListResponse(hold_links=records))


@blueprint.post(
    "/clients/<client_id>/hold-links", responses={200: HoldLinkCreationResponse}
)
def create_hold_link(path: ClientPath) -> Response:
    """Create a link. The client's other links work until they are revoked."""
    manager = get_current_user()
    token = generate_token()
    with begin_company_transaction(manager.company_id):
        link_count = len(load_live_links(manager, path.client_id))
        if link_count >= limits.MAX_HOLD_LINKS_PER_CLIENT:
            raise ApiError(
                "limit_exceeded",
                f"client {path.client_id} has reached the limit of "
                f"{limits.MAX_HOLD_LINKS_PER_CLIENT} hold links",
            )
        link = HoldLink(
            company_id=manager.company_id,
            client_id=path.client_id,
            token_hash=hash_token(token),
            created_by=manager.id,
        )
        db.session.add(link)
    return create_json_response(HoldLinkCreationResponse(id=link.id, token=token))


@blueprint.delete("/hold-links/<hold_link_id>", responses={204: None})
def revoke_hold_link(path: HoldLinkPath) -> Response:
    """Revoke a link. The holds that it has placed remain."""
    manager = get_current_user()
    with begin_company_transaction(manager.company_id):
        link = db.session.scalar(
            select_visible_hold_links(manager).filter_by(id=path.hold_link_id)
        )
        if link is None:
            raise NotFoundError("hold_links", path.hold_link_id)
        if link.revoked_at is None:
            link.revoked_at = get_current_time()
            link.revoked_by = manager.id
    return Response(status=HTTPStatus.NO_CONTENT)


@blueprint.post("/client-holds/review", responses={204: None})
def review_client_holds(body: HoldReviewRequest) -> Response:
    """Mark holds as seen, which removes them from every manager's Dispatch."""
    manager = get_current_user()
    with begin_company_transaction(manager.company_id) as transaction:
        for hold_id in body.hold_ids:
            hold = get_visible_client_hold(manager, hold_id)
            mark_seen(ChangeContext(transaction, manager), hold)
    return Response(status=HTTPStatus.NO_CONTENT)


@blueprint.post(
    "/client-holds/<hold_id>/dismiss", responses={204: None, 409: ErrorResponse}
)
def dismiss_client_hold(path: HoldPath) -> Response:
    """End an unmatched hold, so that a later assignment does not start on hold."""
    manager = get_current_user()
    with begin_company_transaction(manager.company_id) as transaction:
        hold = get_visible_client_hold(manager, path.hold_id)
        if hold.assignment_ids:
            raise ApiError(
                "assignment_on_hold",
                f"hold {hold.id} has already matched an assignment",
                status=HTTPStatus.CONFLICT,
            )
        if hold.is_pending:
            hold.dismissed_at = get_current_time()
            hold.dismissed_by = manager.id
            transaction.mark_changed(hold)
            mark_seen(ChangeContext(transaction, manager), hold)
    return Response(status=HTTPStatus.NO_CONTENT)


def load_live_links(manager: User, client_id: str) -> Sequence[HoldLink]:
    client = get_visible_client(manager, client_id)
    return db.session.scalars(
        select_visible_hold_links(manager)
        .filter_by(client_id=client.id, revoked_at=None)
        .order_by(HoldLink.created_at)
    ).all()


def mark_seen(context: ChangeContext, hold: ClientHold) -> None:
    if hold.seen_at is None:
        hold.seen_at = get_current_time()
        hold.seen_by = context.user.id
        context.transaction.mark_changed(hold)
