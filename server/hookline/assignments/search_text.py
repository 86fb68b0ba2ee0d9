"""Build the text that an archive search matches."""

import re
import unicodedata

from hookline.models.assignments import MAX_SEARCH_TEXT_LENGTH, Assignment

# In `search_text`, identifiers come before this separator and name words after it.
NAME_SEPARATOR = "\n"
# The words of `list_detail_texts` follow this one, each after a space.
DETAIL_SEPARATOR = "\t"
# Whitespace, hyphens and dashes, apostrophes, and the accents that NFKD splits off.
IGNORED_CHARACTERS = re.compile(r"[\s\-\u2010-\u2015'\u2019\u0300-\u036f]")


def normalize_text(text: str) -> str:
    return IGNORED_CHARACTERS.sub("", unicodedata.normalize("NFKD", text).casefold())


def split_name(name: str) -> list[str]:
    words = map(normalize_text, name.replace(",", " ").split())
    return [word for word in words if word]


def split_details(text: str) -> list[str]:
    return split_name(re.sub("[.#()+]", " ", text))


def list_detail_texts(assignment: Assignment) -> list[str]:
    """Return the texts that match a search by the beginnings of their words."""
    addresses, contacts = assignment.assignment_addresses, assignment.current_contacts
    return [
        *(f"{row.address_text} {row.city}" for row in addresses),
        *(f"{row.name} {row.phone}" for row in contacts),
    ]


def build_detail_text(texts: list[str]) -> str:
    distinct_words = dict.fromkeys(split_details(" ".join(texts)))
    return " ".join([DETAIL_SEPARATOR, *distinct_words])


def refresh_search_text(assignment: Assignment) -> None:
    """Include a detail that arrives after the assignment was closed."""
    if assignment.status == "Closed":
        assignment.search_text = build_search_text(assignment)


def build_search_text(assignment: Assignment) -> str:
    reference = assignment.client_reference
    identifiers = filter(
        None,
        [
            assignment.case_number,
            assignment.vin,
            assignment.plate,
            assignment.serial_number,
            reference if reference != assignment.case_number else None,
        ],
    )
    search_text = (
        " ".join(map(normalize_text, identifiers))
        + NAME_SEPARATOR
        + " ".join(split_name(assignment.debtor_name))
        + build_detail_text(list_detail_texts(assignment))
    )
    return search_text[:MAX_SEARCH_TEXT_LENGTH]
