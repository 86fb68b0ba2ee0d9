"""Send, revoke and accept invitations."""

from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy import delete, select
from sqlalchemy.exc import IntegrityError

from hookline.api.errors import InvalidCodeError
from hookline.auth.passwords import hash_password
from hookline.clock import get_current_time
from hookline.companies.models import Company
from hookline.database.base import db
from hookline.database.transaction import begin_transaction
from hookline.invitations.access import (
    lock_visible_invitation,
    select_visible_invitations,
)
from hookline.invitations.codes import generate_invitation_code, hash_invitation_code
from hookline.invitations.models import Invitation
from hookline.invitations.schemas import InvitationAcceptanceRequest, InvitationRequest
from hookline.messaging.delivery import MessageChannel, OutgoingMessage, enqueue_message
from hookline.sync.company_transaction import begin_company_transaction
from hookline.users.models import User
from hookline.users.service import (
    DuplicateValueError,
    add_user,
    require_unused_contact_details,
    require_unused_values,
)

INVITATION_LIFETIME = timedelta(days=7)
# An expired invitation stays listed for this long, so that a manager can resend it.
EXPIRED_INVITATION_RETENTION = timedelta(days=30)


def list_invitations(manager: User) -> Sequence[Invitation]:
    return db.session.scalars(
        select_visible_invitations(manager).order_by(Invitation.sent_at.desc())
    ).all()


def create_invitation(manager: User, request: InvitationRequest) -> Invitation:
    invitation = Invitation(company_id=manager.company_id, **request.model_dump())
    with begin_transaction():
        require_unused_contact_details(manager.company_id, request.email, request.phone)
        require_unused_values(
            select_visible_invitations(manager).with_only_columns(Invitation.id),
            {Invitation.email: request.email, Invitation.phone: request.phone},
        )
        try:
            _send_new_code(manager, invitation)
        except IntegrityError as error:
            # A concurrent request invited the same person.
            raise DuplicateValueError(["email", "phone"]) from error
    return invitation


def resend_invitation(manager: User, invitation_id: str) -> Invitation:
    with begin_transaction():
        invitation = lock_visible_invitation(manager, invitation_id)
        _send_new_code(manager, invitation)
    return invitation


def revoke_invitation(manager: User, invitation_id: str) -> None:
    with begin_transaction():
        db.session.delete(lock_visible_invitation(manager, invitation_id))


def revoke_invitations_sent_by(user: User) -> None:
    """Runs in the caller's transaction."""
    db.session.execute(
        delete(Invitation).where(
            Invitation.company_id == user.company_id, Invitation.sent_by == user.id
        )
    )


def accept_invitation(request: InvitationAcceptanceRequest) -> User:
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
        add_user(transaction, user)
        db.session.delete(invitation)
    return user


def purge_expired_invitations() -> None:
    cutoff = get_current_time() - EXPIRED_INVITATION_RETENTION
    with begin_transaction():
        db.session.execute(delete(Invitation).where(Invitation.expires_at < cutoff))


def _get_valid_invitation(code: str, *, for_update: bool = False) -> Invitation:
    statement = select(Invitation).where(
        Invitation.code_hash == hash_invitation_code(code),
        Invitation.expires_at > get_current_time(),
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
    db.session.add(invitation)
    db.session.flush()

    company = db.session.get_one(Company, invitation.company_id)
    body = (
        f"{manager.display_name} invited you to join {company.name} on Hookline. "
        f"Open the app and enter the invitation code {code}. "
        f"It expires in {INVITATION_LIFETIME.days} days."
    )
    recipients: dict[MessageChannel, str] = {
        "email": invitation.email,
        "mobile": invitation.phone,
    }
    for channel, recipient in recipients.items():
        message = OutgoingMessage(
            channel=channel,
            recipient=recipient,
            email_subject="Your invitation to Hookline",
            body=body,
        )
        enqueue_message(message, invitation.expires_at)
