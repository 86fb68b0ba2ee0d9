"""Who may read users, and role checks."""

from sqlalchemy import Select, bindparam, select

from hookline.api.errors import ForbiddenError, NotFoundError
from hookline.database.base import db
from hookline.database.column_types import UUID_TYPE
from hookline.users.models import User, UserRole


def require_manager(user: User) -> None:
    if user.role != "manager":
        raise ForbiddenError(f"role must be manager, got {user.role}")


def create_parameterized_user(role: UserRole) -> User:
    """Return a user whose ids are bind parameters, set by `get_user_parameters`.

    Passed to a `select_visible_*` function, it gives a statement that can be built
    once per role. Building a statement can cost more than running it.
    """
    return User(
        id=bindparam("user_id", type_=UUID_TYPE),
        company_id=bindparam("company_id", type_=UUID_TYPE),
        role=role,
    )


def get_user_parameters(user: User) -> dict[str, object]:
    return {"user_id": user.id, "company_id": user.company_id}


def select_visible_users(user: User) -> Select[User]:
    return select(User).where(User.company_id == user.company_id)


def get_visible_user(user: User, user_id: str) -> User:
    visible_user = db.session.scalar(
        select_visible_users(user).where(User.id == user_id)
    )
    if visible_user is None:
        raise NotFoundError("users", user_id)
    return visible_user
