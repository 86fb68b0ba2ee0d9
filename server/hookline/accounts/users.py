"""Add users and keep their usernames and contact details unique."""

from collections.abc import Iterable, Mapping
from http import HTTPStatus

from sqlalchemy import select
from sqlalchemy.exc import IntegrityError

from hookline.accounts.field_types import EmailAddress, PhoneNumber
from hookline.api.errors import ApiError
from hookline.api.schema_types import RequestSchema, RequiredName, ResponseSchema
from hookline.changes.transaction import CompanyTransaction
from hookline.database import db
from hookline.models.accounts import Invitation, User, UserRole


class ContactDetails(RequestSchema):
    display_name: RequiredName
    email: EmailAddress
    phone: PhoneNumber


class UserRecord(ResponseSchema):
    id: str
    company_id: str
    username: str
    display_name: str
    email: str
    phone: str
    role: UserRole
    active: bool


class DuplicateValueError(ApiError):
    def __init__(self, field_names: Iterable[str]) -> None:
        fields = dict.fromkeys(field_names, "is already in use")
        super().__init__(
            "duplicate_value",
            f"already in use: {', '.join(fields)}",
            fields=fields,
            status=HTTPStatus.CONFLICT,
        )


def add_user(transaction: CompanyTransaction, user: User) -> None:
    require_unused_contact_details(
        user.company_id, {"email": user.email, "phone": user.phone}
    )
    db.session.add(user)
    transaction.mark_changed(user)
    try:
        db.session.flush()
    except IntegrityError as error:
        # Usernames are unique across companies, so the company lock cannot guard them.
        raise DuplicateValueError(["username"]) from error


def require_unused_contact_details(
    company_id: str, details: Mapping[str, object], *, owner_id: str | None = None
) -> None:
    """Reject an `email` or `phone` of any user or invitation but `owner_id`."""

    def is_used(model: type[User] | type[Invitation], field_name: str) -> bool:
        statement = select(model.id).where(
            model.company_id == company_id,
            model.id != owner_id,
            getattr(model, field_name) == details[field_name],
        )
        return db.session.scalar(statement) is not None

    duplicate_fields = [
        name
        for name in ("email", "phone")
        if name in details and (is_used(User, name) or is_used(Invitation, name))
    ]
    if duplicate_fields:
        raise DuplicateValueError(duplicate_fields)


def lock_user_row(user_id: str) -> User:
    """Reload the user under a row lock, which serializes changes to credentials."""
    return db.session.get_one(
        User, user_id, with_for_update=True, populate_existing=True
    )
