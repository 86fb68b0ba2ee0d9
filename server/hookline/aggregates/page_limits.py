"""Limit the size of a response that holds many aggregates.

Each function returns a prefix of `ids`. The first id is always part of it, so an
aggregate of any size arrives.
"""

from bisect import bisect_right
from collections.abc import Mapping, Sequence
from itertools import accumulate

from sqlalchemy import JSON, func, select

from hookline import limits
from hookline.aggregates.reads import Documents
from hookline.database import db
from hookline.models.assignments import Assignment


def limit_by_child_count(company_id: str, ids: Sequence[str]) -> Sequence[str]:
    """Bound the rows to read, before their size is known."""
    counts = func.json_objectagg(Assignment.id, Assignment.child_count, type_=JSON)
    counts_by_id = db.session.scalar(
        select(counts).where(
            Assignment.company_id == company_id, Assignment.id.in_(ids)
        )
    )
    return take_prefix(ids, counts_by_id or {}, limits.MAX_PAGE_CHILD_COUNT)


def limit_by_byte_count(ids: Sequence[str], *tables: Documents) -> Sequence[str]:
    sizes_by_id = {
        record_id: len(document.encode())
        for documents in tables
        for record_id, document in documents.items()
    }
    return take_prefix(ids, sizes_by_id, limits.MAX_PAGE_BYTES)


def take_prefix(
    ids: Sequence[str], sizes_by_id: Mapping[str, int], max_total: int
) -> Sequence[str]:
    totals = list(accumulate(sizes_by_id.get(record_id, 0) for record_id in ids))
    return ids[: max(bisect_right(totals, max_total), 1)]
