"""Options of the SQLAlchemy engine."""

# Every wait is shorter than the app's 15-second timeout, so a phone gets a 503.
ENGINE_OPTIONS = {
    # Under REPEATABLE READ, the authentication query makes later reads stale.
    "isolation_level": "READ COMMITTED",
    # Keeps debtor details out of logged exceptions.
    "hide_parameters": True,
    # All requests of a gevent worker share the pool. Overflow connections would be
    # opened and closed for each request, exactly when the load is highest.
    "pool_size": 20,
    "max_overflow": 0,
    "pool_timeout": 10,
    # Replaces connections that a MySQL restart or idle timeout has closed.
    "pool_pre_ping": True,
    "connect_args": {
        "connect_timeout": 5,
        "init_command": "SET SESSION innodb_lock_wait_timeout = 10",
    },
}
