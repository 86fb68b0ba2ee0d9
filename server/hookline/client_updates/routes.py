"""The routes under /client-updates and /client-emails. Phones cache none of it."""

from datetime import datetime
from http import HTTPStatus

from flask import Response
from sqlalchemy import case, func

from hookline.access.authentication import get_current_user
from hookline.access.blueprints import create_manager_blueprint
from hookline.api.responses import create_json_response
from hookline.assignments.asset_description import describe_asset
from hookline.client_updates import outbox
from hookline.client_updates.approval import approve_drafts, edit_draft
from hookline.client_updates.drafts import Draft, load_drafts, select_draft_updates
from hookline.client_updates.schedule import get_company_time, refresh_updates
from hookline.client_updates.schemas import (
    ApprovedUpdatesResponse,
    ClientEmailActionRequest,
    ClientEmailActionResponse,
    ClientEmailPath,
    ClientEmailsResponse,
    ClientUpdateApprovalRequest,
    ClientUpdateApprovalResponse,
    ClientUpdateDraft,
    ClientUpdateDraftsResponse,
    ClientUpdateEditRequest,
    ClientUpdatePath,
    ClientUpdateSummary,
)
from hookline.clock import get_current_time
from hookline.database import db
from hookline.models.client_updates import ClientUpdate

blueprint = create_manager_blueprint("client_updates")


@blueprint.get("/client-updates", responses={200: ClientUpdateDraftsResponse})
def get_drafts() -> Response:
    """Draft the updates that are due, and list the first 5,000 by client."""
    company_id = get_current_user().company_id
    refresh_updates(company_id)
    now = get_company_time(company_id)
    drafts = [build_draft_record(draft, now) for draft in load_drafts(company_id)]
    return create_json_response(ClientUpdateDraftsResponse(drafts=drafts))


def build_draft_record(draft: Draft, now: datetime) -> ClientUpdateDraft:
    due_day = draft.update.due_at.astimezone(now.tzinfo).date()
    return ClientUpdateDraft(
        id=draft.update.id,
        assignment_id=draft.assignment.id,
        client_id=draft.update.client_id,
        case_number=draft.assignment.case_number,
        debtor_name=draft.assignment.debtor_name,
        asset_description=describe_asset(draft.assignment),
        due_at=draft.update.due_at,
        due_in_days=(due_day - now.date()).days,
        text=draft.outgoing_text,
        text_digest=draft.text_digest,
        generated_text=draft.generated_text,
        source_digest=draft.source_digest,
        is_edit_outdated=draft.is_edit_outdated,
    )


@blueprint.get("/client-updates/summary", responses={200: ClientUpdateSummary})
def get_summary() -> Response:
    """Count the drafts, and the e-mails that need a manager."""
    manager = get_current_user()
    refresh_updates(manager.company_id)
    draft_count, overdue_count = db.session.execute(
        select_draft_updates(manager.company_id).with_only_columns(
            func.count(),
            func.count(case((ClientUpdate.due_at < get_current_time(), 1))),
        )
    ).one()
    return create_json_response(
        ClientUpdateSummary(
            draft_count=draft_count,
            overdue_count=overdue_count,
            action_required_email_count=outbox.count_action_required_emails(manager),
        )
    )


@blueprint.put("/client-updates/<update_id>/text", responses={204: None})
def change_draft_text(
    path: ClientUpdatePath, body: ClientUpdateEditRequest
) -> Response:
    """Replace a draft's text. An approved or canceled update is not found."""
    edit_draft(get_current_user(), path.update_id, body)
    return Response(status=HTTPStatus.NO_CONTENT)


@blueprint.post(
    "/client-updates/approvals", responses={200: ClientUpdateApprovalResponse}
)
def approve_updates(body: ClientUpdateApprovalRequest) -> Response:
    """Queue one e-mail per client. A draft is approved once, so a repeat is safe."""
    emails = approve_drafts(get_current_user(), body.drafts)
    return create_json_response(
        ClientUpdateApprovalResponse(
            approved_count=sum(email.update_count for email in emails),
            email_count=len(emails),
        )
    )


@blueprint.get("/client-emails", responses={200: ClientEmailsResponse})
def get_emails() -> Response:
    """List up to 100 e-mails that need a manager, then the latest 100."""
    emails = outbox.list_emails(get_current_user())
    return create_json_response(ClientEmailsResponse(emails=emails))


@blueprint.get(
    "/client-emails/<email_id>/updates", responses={200: ApprovedUpdatesResponse}
)
def get_email_updates(path: ClientEmailPath) -> Response:
    """List the first 50 updates of an e-mail, as they were approved."""
    email = outbox.get_visible_email(get_current_user(), path.email_id)
    updates = outbox.list_approved_updates(email)
    return create_json_response(ApprovedUpdatesResponse(updates=updates))


@blueprint.post(
    "/client-emails/<email_id>/actions", responses={200: ClientEmailActionResponse}
)
def add_email_action(path: ClientEmailPath, body: ClientEmailActionRequest) -> Response:
    """Send or cancel an e-mail that is not accepted, or record that it arrived."""
    manager = get_current_user()
    email = outbox.get_visible_email(manager, path.email_id)
    is_applied = outbox.apply_email_action(manager, email, body)
    return create_json_response(ClientEmailActionResponse(is_applied=is_applied))
