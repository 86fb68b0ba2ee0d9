"""Managers see the invitations of their own company."""

from sqlalchemy import Select, select

from hookline.api.errors import NotFoundError
from hookline.database.base import db
from hookline.invitations.models import Invitation
from hookline.users.models import User


def select_visible_invitations(manager: User) -> Select[Invitation]:
    return select(Invitation).where(Invitation.company_id == manager.company_id)


def lock_visible_invitation(manager: User, invitation_id: str) -> Invitation:
    invitation = db.session.scalar(
        select_visible_invitations(manager)
        .where(Invitation.id == invitation_id)
        .with_for_update()
    )
    if invitation is None:
        raise NotFoundError("invitations", invitation_id)
    return invitation
