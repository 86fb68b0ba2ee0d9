"""Convert the text of an archive search to a SQL condition."""

from sqlalchemy import ColumnElement, Select, and_, func, or_, select, true

from hookline.archive.models import MAX_TERM_LENGTH, ArchiveSearchTerm
from hookline.archive.search_index import NAME_SEPARATOR, normalize_text, split_name
from hookline.assignments.models import Assignment
from hookline.database.base import db

# With more matches than this, reading the newest assignments until the page is full
# is quicker than fetching and sorting all matches.
MAX_CANDIDATE_COUNT = 500


def build_search_condition(company_id: str, search: str) -> ColumnElement[bool]:
    """Match `search` within one identifier, or all its words within the debtor name."""
    whole_text = normalize_text(search)
    if not whole_text:
        return true()
    words = split_name(search) or [whole_text]
    name_text = func.substring_index(Assignment.search_text, NAME_SEPARATOR, -1)
    is_match = or_(
        func.instr(Assignment.search_text, whole_text) > 0,
        and_(*(func.instr(name_text, word) > 0 for word in words)),
    )
    candidate_ids = find_candidate_ids(company_id, whole_text, words)
    if candidate_ids is None:
        return is_match
    return and_(Assignment.id.in_(candidate_ids), is_match)


def find_candidate_ids(
    company_id: str, whole_text: str, words: list[str]
) -> set[str] | None:
    """Return a superset of the matching ids, or None if it would be too large."""
    counts_by_text = {
        text: count_candidates(company_id, text) for text in {whole_text, *words}
    }
    rarest_word = min(words, key=lambda word: counts_by_text[word])
    texts = {whole_text, rarest_word}
    if any(counts_by_text[text] > MAX_CANDIDATE_COUNT for text in texts):
        return None
    return {
        assignment_id
        for text in texts
        for assignment_id in db.session.scalars(select_candidates(company_id, text))
    }


def count_candidates(company_id: str, text: str) -> int:
    """Stop counting just past `MAX_CANDIDATE_COUNT`."""
    candidates = select_candidates(company_id, text).limit(MAX_CANDIDATE_COUNT + 1)
    statement = select(func.count()).select_from(candidates.subquery())
    return db.session.execute(statement).scalar_one()


def select_candidates(company_id: str, text: str) -> Select[str]:
    # The end of a long identifier, such as a VIN, is its most selective part.
    prefix = text[-MAX_TERM_LENGTH:]
    return select(ArchiveSearchTerm.assignment_id).where(
        ArchiveSearchTerm.company_id == company_id,
        ArchiveSearchTerm.term.startswith(prefix, autoescape=True),
    )
