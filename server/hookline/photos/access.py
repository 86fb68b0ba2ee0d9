"""Who may download and upload a photo's file."""

from sqlalchemy import select

from hookline.api.errors import ForbiddenError, NotFoundError
from hookline.api.schema_types import is_record_id
from hookline.assignments.access import select_visible_assignments
from hookline.assignments.models import Assignment
from hookline.database.base import db
from hookline.photos.models import Photo
from hookline.users.models import User


def get_visible_photo(user: User, photo_id: str) -> Photo:
    if not is_record_id(photo_id):
        raise NotFoundError("photos", photo_id)
    is_visible = (
        select_visible_assignments(user)
        .where(Assignment.id == Photo.assignment_id)
        .exists()
    )
    photo = db.session.scalar(select(Photo).where(Photo.id == photo_id, is_visible))
    if photo is None:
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


def get_photo_assignment(photo: Photo) -> Assignment:
    return db.session.get_one(Assignment, photo.assignment_id, populate_existing=True)
