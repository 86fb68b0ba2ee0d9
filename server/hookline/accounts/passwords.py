"""Password hashing. Call it with no transaction open: scrypt is slow by design."""

from werkzeug.security import check_password_hash, generate_password_hash

from hookline.blocking import run_in_thread_pool


def hash_password(password: str) -> str:
    return run_in_thread_pool(generate_password_hash, password, "scrypt")


def verify_password(password: str, password_hash: str | None) -> bool:
    """A `password_hash` of None never matches, and takes as long as a real one."""
    if password_hash is None:
        hash_password(password)
        return False
    return run_in_thread_pool(check_password_hash, password_hash, password)
