"""Invitations, through which every user but the first joins a company."""

import re
import secrets
from datetime import datetime, timedelta
from http import HTTPStatus

from flask import Response
from sqlalchemy import Select, delete, select, update
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import selectinload

from hookline.access.authentication import get_current_user
from hookline.access.blueprints import create_manager_blueprint, create_public_blueprint
from hookline.access.sessions import create_session_token
from hookline.access.visibility import get_record
from hookline.accounts.credentials import LoginResponse
from hookline.accounts.field_types import NewPassword, Username
from hookline.accounts.invitation_delivery import enqueue_invitation_messages
from hookline.accounts.passwords import hash_password
from hookline.accounts.users import (
    ContactDetails,
    DuplicateValueError,
    add_user,
    require_unused_contact_details,
)
from hookline.api.errors import ErrorResponse, InvalidCodeError
from hookline.api.responses import create_json_response
from hookline.api.schema_types import (
    RecordId,
    RequestSchema,
    RequiredIdentifier,
    ResponseSchema,
)
from hookline.changes.transaction import begin_company_transaction
from hookline.clock import get_current_time
from hookline.database import begin_transaction, db
from hookline.keyed_hashes import compute_keyed_hash
from hookline.models.accounts import (
    Company,
    DeliveryStatus,
    Invitation,
    InvitationDelivery,
    User,
    UserRole,
)

public_blueprint = create_public_blueprint("invitation_acceptance")
blueprint = create_manager_blueprint("invitations")

INVITATION_LIFETIME = timedelta(days=7)
# An expired invitation stays listed for this long, so that a manager can resend it.
EXPIRED_INVITATION_RETENTION = timedelta(days=30)

INVITATION_CODE_LENGTH = 10
# Omits 0, O, 1, I and L, which are easily confused.
INVITATION_CODE_ALPHABET = "ABCDEFGHJKMNPQRSTUVWXYZ23456789"


class InvitationPath(RequestSchema):
    invitation_id: RecordId


class InvitationRequest(ContactDetails):
    role: UserRole


class InvitationAcceptanceRequest(RequestSchema):
    code: RequiredIdentifier
    username: Username
    password: NewPassword


class InvitationRecord(ResponseSchema):
    id: str
    display_name: str
    email: str
    phone: str
    role: UserRole
    sent_by: str
    sent_at: datetime
    expires_at: datetime
    is_canceled: bool
    email_status: DeliveryStatus
    sms_status: DeliveryStatus


class InvitationListResponse(ResponseSchema):
    invitations: list[InvitationRecord]


@blueprint.get("/invitations", responses={200: InvitationListResponse})
def list_invitations() -> Response:
    """List the company's unaccepted invitations, expired ones included."""
    invitations = db.session.scalars(
        select_visible_invitations(get_current_user())
        .options(selectinload(Invitation.deliveries))
        .order_by(Invitation.sent_at.desc())
    ).all()
    return create_json_response(InvitationListResponse(invitations=invitations))


@blueprint.post(
    "/invitations",
    responses={201: InvitationRecord, 409: ErrorResponse, 503: ErrorResponse},
)
def create_invitation(body: InvitationRequest) -> Response:
    """Send an invitation code by e-mail and text message."""
    invitation = invite_user(get_current_user(), body)
    return create_json_response(
        InvitationRecord.model_validate(invitation), HTTPStatus.CREATED
    )


@blueprint.post(
    "/invitations/<invitation_id>/resend",
    responses={200: InvitationRecord, 503: ErrorResponse},
)
def resend_invitation(path: InvitationPath) -> Response:
    """Send a new code, which replaces the previous one."""
    manager = get_current_user()
    with begin_transaction():
        invitation = lock_visible_invitation(manager, path.invitation_id)
        _send_new_code(manager, invitation)
    return create_json_response(InvitationRecord.model_validate(invitation))


@blueprint.delete("/invitations/<invitation_id>", responses={204: None})
def revoke_invitation(path: InvitationPath) -> Response:
    """Delete an invitation, so that its code no longer works."""
    with begin_transaction():
        invitation = lock_visible_invitation(get_current_user(), path.invitation_id)
        db.session.delete(invitation)
    return Response(status=HTTPStatus.NO_CONTENT)


@public_blueprint.post(
    "/auth/invitation/accept", responses={200: LoginResponse, 409: ErrorResponse}
)
def accept_invitation(body: InvitationAcceptanceRequest) -> Response:
    """Create the invited user's account and sign it in."""
    user = create_invited_user(body)
    token = create_session_token(user)
    return create_json_response(LoginResponse(token=token, user=user))


def invite_user(manager: User, request: InvitationRequest) -> Invitation:
    invitation = Invitation(company_id=manager.company_id, **request.model_dump())
    with begin_transaction():
        require_unused_contact_details(manager.company_id, dict(request))
        try:
            _send_new_code(manager, invitation)
        except IntegrityError as error:
            # A concurrent request invited the same person.
            raise DuplicateValueError(["email", "phone"]) from error
    return invitation


def cancel_invitations_sent_by(user: User) -> None:
    """Stop the codes with which a former manager could regain access.

    Runs in the caller's transaction. The invitations stay listed, for a resend.
    """
    now = get_current_time()
    db.session.execute(
        update(Invitation)
        .filter_by(company_id=user.company_id, sent_by=user.id)
        .where(Invitation.expires_at > now)
        .values(is_canceled=True, expires_at=now)
    )


def create_invited_user(request: InvitationAcceptanceRequest) -> User:
    password_hash = hash_password(request.password)
    company_id = _get_valid_invitation(request.code).company_id
    with begin_company_transaction(company_id) as transaction:
        invitation = _get_valid_invitation(request.code, for_update=True)
        user = User(
            company_id=company_id,
            username=request.username,
            display_name=invitation.display_name,
            email=invitation.email,
            phone=invitation.phone,
            role=invitation.role,
            password_hash=password_hash,
        )
        # Deleted first, which frees its e-mail address and phone number.
        db.session.delete(invitation)
        add_user(transaction, user)
    return user


def purge_expired_invitations() -> None:
    cutoff = get_current_time() - EXPIRED_INVITATION_RETENTION
    with begin_transaction():
        db.session.execute(delete(Invitation).where(Invitation.expires_at < cutoff))
        db.session.execute(
            delete(InvitationDelivery).where(
                InvitationDelivery.created_at < cutoff - INVITATION_LIFETIME
            )
        )


def _get_valid_invitation(code: str, *, for_update: bool = False) -> Invitation:
    statement = select(Invitation).where(
        Invitation.code_hash == hash_invitation_code(code),
        Invitation.expires_at > get_current_time(),
        ~Invitation.is_canceled,
    )
    if for_update:
        statement = statement.with_for_update()
    invitation = db.session.scalar(statement)
    if invitation is None:
        raise InvalidCodeError
    return invitation


def _send_new_code(manager: User, invitation: Invitation) -> None:
    """Queue the messages before the commit, so that an unsent code is never stored."""
    code = generate_invitation_code()
    invitation.code_hash = hash_invitation_code(code)
    invitation.sent_by = manager.id
    invitation.sent_at = get_current_time()
    invitation.expires_at = invitation.sent_at + INVITATION_LIFETIME
    invitation.is_canceled = False
    db.session.add(invitation)
    db.session.flush()

    company = db.session.get_one(Company, invitation.company_id)
    body = (
        f"{manager.display_name} invited you to join {company.name} on Hookline. "
        f"Open the app and enter the invitation code {code}. "
        f"It expires in {INVITATION_LIFETIME.days} days."
    )
    enqueue_invitation_messages(invitation, body)


def select_visible_invitations(manager: User) -> Select[Invitation]:
    return select(Invitation).where(Invitation.company_id == manager.company_id)


def lock_visible_invitation(manager: User, invitation_id: str) -> Invitation:
    invitations = select_visible_invitations(manager).with_for_update()
    return get_record(invitations, invitation_id)


def generate_invitation_code() -> str:
    return "".join(
        secrets.choice(INVITATION_CODE_ALPHABET) for _ in range(INVITATION_CODE_LENGTH)
    )


def hash_invitation_code(code: str) -> str:
    """Letter case, spaces and hyphens in `code` are ignored."""
    return compute_keyed_hash("invitation_code", re.sub(r"[\s-]", "", code).upper())
