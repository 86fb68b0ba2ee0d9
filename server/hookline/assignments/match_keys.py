"""Compare a typed account number or VIN with those of a client's assignments."""

import re
import unicodedata

from sqlalchemy import Select, or_

from hookline import limits
from hookline.database import db
from hookline.models.assignments import Assignment

LABEL_PATTERN = re.compile(r"^((ACCOUNT|ACCT|LOAN|VIN)(NUMBER|NO)?)+")
HOMOGLYPH_TRANSLATION = str.maketrans("OQI", "001")
VIN_SUFFIX_LENGTH = 8
# This suffix is all digits, so it can equal another order's account number.
SHORT_VIN_SUFFIX_LENGTH = 6


def remove_punctuation(identifier: str) -> str:
    characters = unicodedata.normalize("NFKD", identifier).upper()
    return "".join(filter(str.isalnum, characters))


def compute_match_key(identifier: str) -> str:
    """Ignore case, punctuation, a label such as `Acct #`, and leading zeros."""
    text = remove_punctuation(identifier)
    key = LABEL_PATTERN.sub("", text).translate(HOMOGLYPH_TRANSLATION).lstrip("0")
    return (key or text)[: limits.MAX_IDENTIFIER_LENGTH]


def can_be_short_vin_suffix(identifier: str) -> bool:
    """Leading zeros count here, so that account 4352 is not the suffix 004352."""
    text = LABEL_PATTERN.sub("", remove_punctuation(identifier))
    return len(text) == SHORT_VIN_SUFFIX_LENGTH


def compute_short_vin_key(vin: str | None) -> str | None:
    return compute_match_key(vin[-SHORT_VIN_SUFFIX_LENGTH:]) if vin else None


def compute_assignment_keys(client_reference: str, vin: str | None) -> set[str]:
    vin_forms = [vin, vin[-VIN_SUFFIX_LENGTH:]] if vin else []
    return set(map(compute_match_key, [client_reference, *vin_forms]))


def find_matching_assignments(
    statement: Select[Assignment], match_key: str, *, include_short_vin_suffix: bool
) -> list[Assignment]:
    """MySQL preselects by the characters that normalization cannot have replaced."""
    pattern = "%".join(["", *re.findall("[2-9A-Z]", match_key), ""])
    candidates = db.session.execute(
        statement.where(
            or_(Assignment.client_reference.like(pattern), Assignment.vin.like(pattern))
        ).with_only_columns(Assignment.id, Assignment.client_reference, Assignment.vin)
    )
    return [
        db.session.get_one(Assignment, assignment_id)
        for assignment_id, client_reference, vin in candidates.all()
        if match_key in compute_assignment_keys(client_reference, vin)
        or (include_short_vin_suffix and match_key == compute_short_vin_key(vin))
    ]
