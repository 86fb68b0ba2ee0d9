"""Compare a typed account number or VIN with those of a client's assignments."""

import re
import unicodedata

from sqlalchemy import Select, or_

from hookline import limits
from hookline.database import db
from hookline.models.assignments import Assignment

LABEL_PATTERN = re.compile(r"^((ACCOUNT|ACCT|LOAN|VIN)(NUMBER|NO)?)+")
HOMOGLYPH_TRANSLATION = str.maketrans("OQI", "001")
# A shorter suffix is all digits, and could be another order's account number.
VIN_SUFFIX_LENGTH = 8


def compute_match_key(identifier: str) -> str:
    """Ignore case, punctuation, a label such as `Acct #`, and leading zeros."""
    characters = unicodedata.normalize("NFKD", identifier).upper()
    text = "".join(filter(str.isalnum, characters))
    key = LABEL_PATTERN.sub("", text).translate(HOMOGLYPH_TRANSLATION).lstrip("0")
    return (key or text)[: limits.MAX_IDENTIFIER_LENGTH]


def compute_assignment_keys(client_reference: str, vin: str | None) -> set[str]:
    vin_forms = [vin, vin[-VIN_SUFFIX_LENGTH:]] if vin else []
    return set(map(compute_match_key, [client_reference, *vin_forms]))


def find_matching_assignments(
    statement: Select[Assignment], match_key: str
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
    ]
