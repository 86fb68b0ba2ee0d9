"""The one place that commits."""

from collections.abc import Iterator
from contextlib import contextmanager

from hookline.database.base import db


@contextmanager
def begin_transaction() -> Iterator[None]:
    """Commit the session when the block ends, or roll it back if the block raises.

    A write to a synced record needs `begin_company_transaction` instead.
    `db.session.info` caches rows for one transaction, and is emptied with it.
    """
    try:
        yield
        db.session.commit()
    except BaseException:
        db.session.rollback()
        raise
    finally:
        db.session.info.clear()
