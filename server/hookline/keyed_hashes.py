"""Hashes of short secrets. Without SECRET_KEY, a database dump cannot be searched."""

import hmac
import json

from hookline.settings import get_settings


def compute_keyed_hash(purpose: str, *values: str) -> str:
    """Return the hexadecimal HMAC-SHA-256 of `values`, distinct for each `purpose`."""
    key = get_settings().secret_key.get_secret_value().encode()
    return hmac.new(key, json.dumps([purpose, *values]).encode(), "sha256").hexdigest()
