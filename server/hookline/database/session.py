"""The session class of requests and jobs."""

import logging

from flask_sqlalchemy.session import Session
from sqlalchemy.exc import OperationalError

logger = logging.getLogger(__name__)


class DisconnectTolerantSession(Session):
    """Closes without raising if MySQL has dropped the connection.

    Flask closes the session after the response is complete. An error there would
    replace the response by a 500, and leave the session to a later request.
    """

    def close(self) -> None:
        try:
            super().close()
        except OperationalError:
            logger.warning("database connection lost before its final rollback")
