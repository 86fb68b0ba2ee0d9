"""SQLAlchemy models, one module per group of tables."""
