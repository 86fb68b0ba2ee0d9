"""Tell a user's phones to erase their cached records.

The reason is stored on the user, so that it also reaches a phone whose session had
already expired, or whose session row has been purged.
"""

from collections.abc import Sequence
from datetime import datetime
from http import HTTPStatus

from sqlalchemy import select

from hookline.accounts.revocation import revoke_user_sessions
from hookline.api.errors import ApiError
from hookline.clock import get_current_time
from hookline.database import db
from hookline.models.accounts import User


def revoke_user_devices(user: User) -> Sequence[str]:
    """Revoke in the caller's transaction; return the sessions to disconnect."""
    user.devices_revoked_at = get_current_time()
    # Locks the user's row, so that a concurrent sign-in wholly precedes or follows.
    db.session.flush()
    return revoke_user_sessions(user)


def require_unrevoked_device(user_id: str, known_revoked_at: datetime | None) -> None:
    """Raise after a revocation later than `known_revoked_at`.

    A restore can only remove the user or make their value earlier, so it never raises.
    """
    revoked_at = db.session.scalar(
        select(User.devices_revoked_at).filter_by(id=user_id)
    )
    if revoked_at and (known_revoked_at is None or revoked_at > known_revoked_at):
        raise ApiError(
            "device_revoked",
            f"the devices of user {user_id} were revoked after this one signed in",
            status=HTTPStatus.UNAUTHORIZED,
        )
