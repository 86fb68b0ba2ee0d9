"""Write what an archive search reads. Closed is final, so it is written once."""

import re
import unicodedata

from sqlalchemy import insert

from hookline.archive.models import MAX_TERM_LENGTH, ArchiveSearchTerm
from hookline.assignments.models import MAX_SEARCH_TEXT_LENGTH, Assignment
from hookline.database.base import db

# In `search_text`, identifiers come before this separator and name words after it.
NAME_SEPARATOR = "\n"
# Whitespace, hyphens and dashes, apostrophes, and the accents that NFKD splits off.
IGNORED_CHARACTERS = re.compile(r"[\s\-\u2010-\u2015'\u2019\u0300-\u036f]")


def normalize_text(text: str) -> str:
    return IGNORED_CHARACTERS.sub("", unicodedata.normalize("NFKD", text).casefold())


def split_name(name: str) -> list[str]:
    words = map(normalize_text, name.replace(",", " ").split())
    return [word for word in words if word]


def build_search_text(assignment: Assignment) -> str:
    identifiers = filter(
        None,
        [
            assignment.case_number,
            assignment.vin,
            assignment.plate,
            assignment.serial_number,
        ],
    )
    search_text = (
        " ".join(map(normalize_text, identifiers))
        + NAME_SEPARATOR
        + " ".join(split_name(assignment.debtor_name))
    )
    return search_text[:MAX_SEARCH_TEXT_LENGTH]


def list_terms(search_text: str) -> set[str]:
    return {
        word[start : start + MAX_TERM_LENGTH]
        for word in search_text.split()
        for start in range(len(word))
    }


def index_closed_assignment(assignment: Assignment) -> None:
    assignment.search_text = build_search_text(assignment)
    key = {"company_id": assignment.company_id, "assignment_id": assignment.id}
    rows = [key | {"term": term} for term in list_terms(assignment.search_text)]
    if rows:
        db.session.connection().execute(insert(ArchiveSearchTerm), rows)
