"""Derive a case number from one that is taken."""

from collections.abc import Iterator
from itertools import count

from hookline import limits
from hookline.assignments.validation import is_case_number_reserved


def generate_case_numbers(
    base: str, suffix_prefix: str = "-C", first_number: int = 2
) -> Iterator[str]:
    """Yield `base`, and then `base` with each suffix, by default -C2, -C3..."""
    yield base
    for number in count(first_number):
        suffix = f"{suffix_prefix}{number}"
        yield base[: limits.MAX_IDENTIFIER_LENGTH - len(suffix)] + suffix


def find_available_case_number(company_id: str, candidates: Iterator[str]) -> str:
    return next(
        candidate
        for candidate in candidates
        if not is_case_number_reserved(company_id, candidate)
    )
