"""Match a search against `Assignment.search_text` in SQL."""

import re

from sqlalchemy import ColumnElement, and_, false, func, or_, true

from hookline.assignments.search_text import (
    DETAIL_SEPARATOR,
    NAME_SEPARATOR,
    normalize_text,
    split_details,
    split_name,
)
from hookline.models.assignments import Assignment

IDENTIFIER_TEXT = func.substring_index(Assignment.search_text, NAME_SEPARATOR, 1)
IDENTIFIER_AND_NAME_TEXT = func.substring_index(
    Assignment.search_text, DETAIL_SEPARATOR, 1
)
NAME_TEXT = func.substring_index(IDENTIFIER_AND_NAME_TEXT, NAME_SEPARATOR, -1)
DETAIL_TEXT = func.substring_index(Assignment.search_text, DETAIL_SEPARATOR, -1)
# The I that a door label's barcode puts before the 17 characters of a VIN.
VIN_PREFIX = re.compile(r"^i(?=[a-z\d]{17}$)")
# Fewer digits would also match the middle of unrelated numbers.
PHONE_DIGITS = re.compile("[0-9]{7,}")
HOMOGLYPHS = re.compile("[o0i1]")
# Homoglyphs, and the characters that are special in a LIKE pattern.
WILDCARDS = re.compile(r"[o0i1%_\\]")
# The upper bound limits the size of a word's regular expression.
SIMILAR_WORD_LENGTHS = range(4, 25)


def build_search_condition(search: str) -> ColumnElement[bool]:
    """Match exactly, or within one identifier with O for 0 and I for 1."""
    identifier = normalize_identifier(search)
    if not identifier:
        return true()
    return and_(
        *map(build_prefilter, split_details(search)),
        or_(
            build_exact_condition(search),
            func.instr(fold_homoglyphs(IDENTIFIER_TEXT), fold_homoglyphs(identifier))
            > 0,
        ),
    )


def build_prefilter(word: str) -> ColumnElement[bool]:
    """Return a cheap condition that every match of `word` meets, and few other rows."""
    fragments = WILDCARDS.split(word)
    return and_(
        func.instr(Assignment.search_text, max(fragments, key=len)) > 0,
        Assignment.search_text.like(f"%{'_'.join(fragments)}%"),
    )


def build_exact_condition(search: str) -> ColumnElement[bool]:
    """Match `search` in one identifier, or all its words in the name or the details."""
    identifier = normalize_identifier(search)
    words = split_name(search) or [identifier]
    detail_words = split_details(search) or words
    digits = "".join(detail_words)
    return or_(
        func.instr(IDENTIFIER_AND_NAME_TEXT, identifier) > 0,
        and_(*(func.instr(NAME_TEXT, word) > 0 for word in words)),
        and_(*(func.instr(DETAIL_TEXT, f" {word}") > 0 for word in detail_words)),
        func.instr(DETAIL_TEXT, digits) > 0
        if PHONE_DIGITS.fullmatch(digits)
        else false(),
    )


def has_homoglyphs(search: str) -> bool:
    return HOMOGLYPHS.search(normalize_identifier(search)) is not None


def normalize_identifier(search: str) -> str:
    return VIN_PREFIX.sub("", normalize_text(search))


def fold_homoglyphs(text: ColumnElement[str] | str) -> ColumnElement[str]:
    return func.replace(func.replace(text, "o", "0"), "i", "1")


def build_similar_name_condition(search: str) -> ColumnElement[bool]:
    """Match a debtor name that has each longer word of `search`, up to one typo."""
    words = [
        word
        for word in split_name(search)
        if word.isalpha() and len(word) in SIMILAR_WORD_LENGTHS
    ]
    if not words or any(map(str.isdigit, search)):
        return false()
    return and_(*map(build_similar_word_condition, words))


def build_similar_word_condition(word: str) -> ColumnElement[bool]:
    middle_index = len(word) // 2
    pattern = build_typo_pattern(word)
    return and_(
        # One typo leaves one half intact, which is cheaper to test than the pattern.
        or_(
            func.instr(Assignment.search_text, word[:middle_index]) > 0,
            func.instr(Assignment.search_text, word[middle_index + 1 :]) > 0,
        ),
        # A hyphenated name is stored as one word, so one boundary is enough.
        NAME_TEXT.regexp_match(f"(^| )({pattern})|({pattern})( |$)"),
    )


def build_typo_pattern(word: str) -> str:
    """Return a regular expression for `word`, all letters, with at most one typo."""
    alternatives = []
    for index, letter in enumerate(word):
        prefix, suffix = word[:index], word[index + 1 :]
        alternatives += [
            f"{prefix}.?{suffix}",  # Substitution or deletion
            f"{prefix}.{letter}{suffix}",  # Insertion
            f"{prefix}{suffix[:1]}{letter}{suffix[1:]}",  # Transposition
        ]
    return "|".join(alternatives)
