"""The transaction in which every synced record is written."""

from collections.abc import Iterator
from contextlib import contextmanager

from hookline.assignments.models import Assignment
from hookline.companies.models import Company
from hookline.database.base import db
from hookline.database.transaction import begin_transaction
from hookline.hold_alerts.models import HoldAlert
from hookline.run_lists.models import RunList
from hookline.sync.models import ChangeCounter
from hookline.users.models import User

SyncedRecord = Assignment | RunList | HoldAlert | User | Company


class CompanyTransaction:
    def __init__(self, counter: ChangeCounter) -> None:
        self._counter = counter

    def mark_changed(self, record: SyncedRecord) -> None:
        """Give `record` the next change sequence, so that phones pull it again."""
        self._counter.value += 1
        record.change_sequence = self._counter.value


@contextmanager
def begin_company_transaction(company_id: str) -> Iterator[CompanyTransaction]:
    """Lock the company's change counter, so that sequence order is commit order.

    Load the records to change inside the block, and do no file, image or network
    work in it.
    """
    with begin_transaction():
        counter = db.session.get_one(
            ChangeCounter, company_id, with_for_update=True, populate_existing=True
        )
        yield CompanyTransaction(counter)
