"""Which records a user may read. Features load records only through this module."""

from sqlalchemy import Select, or_, select

from hookline.api.errors import ForbiddenError, NotFoundError
from hookline.api.schema_types import is_record_id
from hookline.database import db
from hookline.models.accounts import User
from hookline.models.assignments import Assignment, Child
from hookline.models.attachments import AssignmentAttachment
from hookline.models.clients import Client
from hookline.models.evidence import Photo
from hookline.models.hold_alerts import HoldAlert
from hookline.models.hold_links import ClientHold, HoldLink
from hookline.models.run_lists import RunList
from hookline.models.storage_lots import StorageLot
from hookline.models.zones import Zone


def require_manager(user: User) -> None:
    if user.role != "manager":
        raise ForbiddenError(f"role must be manager, got {user.role}")


def select_visible_users(user: User) -> Select[User]:
    return select(User).where(User.company_id == user.company_id)


def get_visible_user(user: User, user_id: str) -> User:
    visible_user = db.session.scalar(
        select_visible_users(user).where(User.id == user_id)
    )
    if visible_user is None:
        raise NotFoundError("users", user_id)
    return visible_user


def select_visible_clients(user: User) -> Select[Client]:
    return select(Client).where(Client.company_id == user.company_id)


def get_visible_client(user: User, client_id: str) -> Client:
    """A merged client is not found."""
    client = db.session.scalar(
        select_visible_clients(user).filter_by(id=client_id, merged_into_id=None)
    )
    if client is None:
        raise NotFoundError("clients", client_id)
    return client


def get_visible_storage_lot(user: User, lot_id: str) -> StorageLot:
    """A removed lot is found too."""
    lot = db.session.scalar(
        select(StorageLot).filter_by(company_id=user.company_id, id=lot_id)
    )
    if lot is None:
        raise NotFoundError("storage_lots", lot_id)
    return lot


def select_visible_zones(user: User) -> Select[Zone]:
    require_manager(user)
    return select(Zone).where(Zone.company_id == user.company_id)


def get_visible_zone(user: User, zone_id: str) -> Zone:
    zone = db.session.scalar(select_visible_zones(user).filter_by(id=zone_id))
    if zone is None:
        raise NotFoundError("zones", zone_id)
    return zone


def select_visible_hold_links(user: User) -> Select[HoldLink]:
    require_manager(user)
    return select(HoldLink).where(HoldLink.company_id == user.company_id)


def select_visible_client_holds(user: User) -> Select[ClientHold]:
    require_manager(user)
    return select(ClientHold).where(ClientHold.company_id == user.company_id)


def get_visible_client_hold(user: User, hold_id: str) -> ClientHold:
    hold = db.session.scalar(select_visible_client_holds(user).filter_by(id=hold_id))
    if hold is None:
        raise NotFoundError("client_holds", hold_id)
    return hold


def select_visible_assignments(user: User) -> Select[Assignment]:
    statement = select(Assignment).where(
        Assignment.company_id == user.company_id, Assignment.deleted_at.is_(None)
    )
    if user.role == "manager":
        return statement
    return statement.where(Assignment.agent_id == user.id)


def select_synced_assignments(user: User) -> Select[Assignment]:
    """Select the visible assignments, and those whose vehicle `user` has or spotted.

    A former agent reads the latter only to record their release or police call, or to
    follow their tow request.
    """
    if user.role == "manager":
        return select_visible_assignments(user)
    return select(Assignment).where(
        Assignment.company_id == user.company_id,
        Assignment.deleted_at.is_(None),
        or_(
            Assignment.agent_id == user.id,
            Assignment.custodian_id == user.id,
            Assignment.spotter_id == user.id,
        ),
    )


def find_visible_assignment(user: User, assignment_id: str) -> Assignment | None:
    if not is_record_id(assignment_id):
        return None
    return db.session.scalar(
        select_visible_assignments(user).where(Assignment.id == assignment_id)
    )


def get_visible_assignment(user: User, assignment_id: str) -> Assignment:
    assignment = find_visible_assignment(user, assignment_id)
    if assignment is None:
        raise NotFoundError("assignments", assignment_id)
    return assignment


def find_former_assignment(user: User, assignment_id: str) -> Assignment | None:
    """Return an assignment that `user` once held, even if reassigned or deleted since.

    It is for recording the user's late work. Never send it to that user.
    """
    if not is_record_id(assignment_id):
        return None
    return db.session.scalar(
        select(Assignment).where(
            Assignment.company_id == user.company_id,
            Assignment.id == assignment_id,
            Assignment.revisions.any(agent_id=user.id),
        )
    )


def find_deleted_assignment(user: User, assignment_id: str) -> Assignment | None:
    """Return a deleted assignment for a manager's tow record to restore."""
    if user.role != "manager":
        return None
    return db.session.scalar(
        select(Assignment).where(
            Assignment.company_id == user.company_id,
            Assignment.id == assignment_id,
            Assignment.deleted_at.is_not(None),
        )
    )


def get_visible_child(user: User, model: type[Child], record_id: str) -> Child:
    if not is_record_id(record_id):
        raise NotFoundError(model.__tablename__, record_id)
    is_visible = (
        select_visible_assignments(user)
        .where(Assignment.id == model.assignment_id)
        .exists()
    )
    child = db.session.scalar(select(model).where(model.id == record_id, is_visible))
    if child is None:
        raise NotFoundError(model.__tablename__, record_id)
    return child


def get_visible_photo(user: User, photo_id: str) -> Photo:
    if not is_record_id(photo_id):
        raise NotFoundError("photos", photo_id)
    is_visible = (
        select_visible_assignments(user)
        .where(Assignment.id == Photo.assignment_id)
        .exists()
    )
    photo = db.session.scalar(select(Photo).where(Photo.id == photo_id, is_visible))
    if photo is None or (photo.withdrawn_at and user.role != "manager"):
        raise NotFoundError("photos", photo_id)
    return photo


def get_authored_photo(user: User, photo_id: str) -> Photo:
    """Return the current row, even if its assignment has since been reassigned."""
    photo = db.session.scalar(
        select(Photo)
        .where(Photo.id == photo_id, Photo.created_by == user.id)
        .execution_options(populate_existing=True)
    )
    if photo is None:
        visible_photo = get_visible_photo(user, photo_id)
        raise ForbiddenError(f"only its author may upload photo {visible_photo.id}")
    return photo


def get_visible_attachment(user: User, attachment_id: str) -> AssignmentAttachment:
    """A former agent who still has the vehicle may be asked to show it."""
    if not is_record_id(attachment_id):
        raise NotFoundError("assignment_attachments", attachment_id)
    is_visible = (
        select_synced_assignments(user)
        .where(Assignment.id == AssignmentAttachment.assignment_id)
        .exists()
    )
    attachment = db.session.scalar(
        select(AssignmentAttachment).filter_by(id=attachment_id).where(is_visible)
    )
    if attachment is None or (attachment.removed_at and user.role != "manager"):
        raise NotFoundError("assignment_attachments", attachment_id)
    return attachment


def select_visible_run_lists(user: User) -> Select[RunList]:
    statement = select(RunList).where(RunList.company_id == user.company_id)
    if user.role == "manager":
        return statement
    return statement.where(RunList.agent_id == user.id)


def select_visible_hold_alerts(user: User) -> Select[HoldAlert]:
    statement = select(HoldAlert).where(HoldAlert.company_id == user.company_id)
    if user.role == "manager":
        return statement
    return statement.where(HoldAlert.agent_id == user.id)


def get_visible_hold_alert(user: User, alert_id: str) -> HoldAlert:
    alert = db.session.scalar(
        select_visible_hold_alerts(user).where(HoldAlert.id == alert_id)
    )
    if alert is None:
        raise NotFoundError("hold_alerts", alert_id)
    return alert
