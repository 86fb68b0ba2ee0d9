"""Add users and keep their usernames and contact details unique."""

from collections.abc import Iterable
from http import HTTPStatus

from sqlalchemy import Select, select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import InstrumentedAttribute

from hookline.accounts.field_types import EmailAddress, PhoneNumber
from hookline.api.errors import ApiError
from hookline.api.schema_types import RequestSchema, RequiredName, ResponseSchema
from hookline.changes.transaction import CompanyTransaction
from hookline.database import db
from hookline.models.accounts import User, UserRole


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
    require_unused_contact_details(user.company_id, user.email, user.phone)
    db.session.add(user)
    transaction.mark_changed(user)
    try:
        db.session.flush()
    except IntegrityError as error:
        # Usernames are unique across companies, so the company lock cannot guard them.
        raise DuplicateValueError(["username"]) from error


def require_unused_contact_details(
    company_id: str, email: str, phone: str, *, excluded_user_id: str | None = None
) -> None:
    other_users = select(User.id).where(
        User.company_id == company_id, User.id != excluded_user_id
    )
    require_unused_values(other_users, {User.email: email, User.phone: phone})


def require_unused_values(
    row_ids: Select[str], values: dict[InstrumentedAttribute[str], str]
) -> None:
    """Name every column in which one of the rows already has the given value."""
    duplicate_fields = [
        column.key
        for column, value in values.items()
        if db.session.scalar(row_ids.where(column == value))
    ]
    if duplicate_fields:
        raise DuplicateValueError(duplicate_fields)


def lock_user_row(user_id: str) -> User:
    """Reload the user under a row lock, which serializes changes to credentials."""
    return db.session.get_one(
        User, user_id, with_for_update=True, populate_existing=True
    )
