"""Who may read users, and role checks."""

from sqlalchemy import Select, select

from hookline.api.errors import ForbiddenError, NotFoundError
from hookline.database.base import db
from hookline.users.models import User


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
