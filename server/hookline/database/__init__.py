"""SQLAlchemy set-up, column types and the transaction boundary."""
