"""Generate invitation codes, and hash them as people type them."""

import re
import secrets

from hookline.auth.keyed_hashes import compute_keyed_hash

INVITATION_CODE_LENGTH = 10
# Omits 0, O, 1, I and L, which are easily confused.
INVITATION_CODE_ALPHABET = "ABCDEFGHJKMNPQRSTUVWXYZ23456789"


def generate_invitation_code() -> str:
    return "".join(
        secrets.choice(INVITATION_CODE_ALPHABET) for _ in range(INVITATION_CODE_LENGTH)
    )


def hash_invitation_code(code: str) -> str:
    """Letter case, spaces and hyphens in `code` are ignored."""
    return compute_keyed_hash("invitation_code", re.sub(r"[\s-]", "", code).upper())
