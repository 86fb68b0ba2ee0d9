"""Generate a link's token, and find the link of a request."""

import hashlib
import secrets
from typing import NamedTuple

from flask import g
from sqlalchemy import select

from hookline.api.errors import UnauthenticatedError
from hookline.database import begin_transaction, db
from hookline.models.accounts import Company
from hookline.models.clients import Client
from hookline.models.hold_links import HoldLink

TOKEN_BYTE_COUNT = 20


class RequestLink(NamedTuple):
    """Plain values, which an error page can read while the database is down."""

    id: str
    company_id: str
    is_revoked: bool
    client_name: str
    company_name: str
    office_phone: str | None
    time_zone: str


class RevokedLinkError(UnauthenticatedError):
    def __init__(self, link: RequestLink) -> None:
        phone_suffix = f" at {link.office_phone}" if link.office_phone else ""
        message = f"the hold link is revoked; call {link.company_name}{phone_suffix}"
        super().__init__(message, {"token": "is revoked"})


def generate_token() -> str:
    """Hexadecimal, because mail programs drop punctuation from the end of a URL."""
    return secrets.token_hex(TOKEN_BYTE_COUNT)


def hash_token(token: str) -> str:
    """A random token needs no keyed hash, so a new SECRET_KEY breaks no link."""
    return hashlib.sha256(token.encode()).hexdigest()


def load_request_link(token: str) -> None:
    """The transaction ends here, so no connection is held while the body arrives."""
    statement = (
        select(
            HoldLink.id,
            HoldLink.company_id,
            HoldLink.revoked_at.is_not(None),
            Client.name,
            Company.name,
            Company.office_phone,
            Company.time_zone,
        )
        .join_from(HoldLink, Client)
        .join(Company)
        .where(HoldLink.token_hash == hash_token(token))
    )
    with begin_transaction():
        row = db.session.execute(statement).one_or_none()
    g.hold_link = RequestLink(*row) if row else None


def find_request_link() -> RequestLink | None:
    link: RequestLink | None = g.get("hold_link")
    return link


def get_live_link() -> RequestLink:
    link = find_request_link()
    if link is None:
        raise UnauthenticatedError("the hold link's token is missing or invalid")
    if link.is_revoked:
        raise RevokedLinkError(link)
    return link
