"""Which records a user may read. Features load records only through this module."""

from typing import TypeVar

from sqlalchemy import Select, or_, select

from hookline.api.errors import ForbiddenError, NotFoundError
from hookline.api.schema_types import is_record_id
from hookline.database import Base, db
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

Record = TypeVar("Record", bound=Base)


def get_record(statement: Select[Record], record_id: str) -> Record:
    """Return the row of `statement` with `record_id`, or raise NotFoundError."""
    model = statement.column_descriptions[0]["entity"]
    record = None
    if is_record_id(record_id):
        record = db.session.scalar(statement.where(model.id == record_id))
    if record is None:
        raise NotFoundError(model.__tablename__, record_id)
    return record


def require_manager(user: User) -> None:
    if user.role != "manager":
        raise ForbiddenError(f"role must be manager, got {user.role}")


def select_visible_users(user: User) -> Select[User]:
    return select(User).where(User.company_id == user.company_id)


def get_visible_user(user: User, user_id: str) -> User:
    return get_record(select_visible_users(user), user_id)


def select_visible_clients(user: User) -> Select[Client]:
    return select(Client).where(Client.company_id == user.company_id)


def get_visible_client(user: User, client_id: str) -> Client:
    """A merged client is not found."""
    clients = select_visible_clients(user).filter_by(merged_into_id=None)
    return get_record(clients, client_id)


def get_visible_storage_lot(user: User, lot_id: str) -> StorageLot:
    """A removed lot is found too."""
    return get_record(select(StorageLot).filter_by(company_id=user.company_id), lot_id)


def select_visible_zones(user: User) -> Select[Zone]:
    require_manager(user)
    return select(Zone).where(Zone.company_id == user.company_id)


def get_visible_zone(user: User, zone_id: str) -> Zone:
    return get_record(select_visible_zones(user), zone_id)


def select_visible_hold_links(user: User) -> Select[HoldLink]:
    require_manager(user)
    return select(HoldLink).where(HoldLink.company_id == user.company_id)


def select_visible_client_holds(user: User) -> Select[ClientHold]:
    require_manager(user)
    return select(ClientHold).where(ClientHold.company_id == user.company_id)


def get_visible_client_hold(user: User, hold_id: str) -> ClientHold:
    return get_record(select_visible_client_holds(user), hold_id)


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
    is_visible = (
        select_visible_assignments(user)
        .where(Assignment.id == model.assignment_id)
        .exists()
    )
    return get_record(select(model).where(is_visible), record_id)


def get_visible_photo(user: User, photo_id: str) -> Photo:
    photo = get_visible_child(user, Photo, photo_id)
    if photo.withdrawn_at and user.role != "manager":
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
    is_visible = (
        select_synced_assignments(user)
        .where(Assignment.id == AssignmentAttachment.assignment_id)
        .exists()
    )
    statement = select(AssignmentAttachment).where(is_visible)
    attachment = get_record(statement, attachment_id)
    if attachment.removed_at and user.role != "manager":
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
    return get_record(select_visible_hold_alerts(user), alert_id)
