"""Alembic environment; Flask-Migrate runs it inside the application context."""

from typing import Literal

from alembic import context
from alembic.autogenerate.api import AutogenContext

from hookline.database import Base, create_maintenance_engine
from hookline.models.columns import UtcDateTime


def render_item(
    item_type: str, item: object, autogen_context: AutogenContext
) -> str | Literal[False]:
    """Write UtcDateTime as its SQL type, so migrations import no application code."""
    if isinstance(item, UtcDateTime):
        autogen_context.imports.add("from sqlalchemy.dialects import mysql")
        return "mysql.DATETIME(fsp=6)"
    return False


with create_maintenance_engine().connect() as connection:
    context.configure(
        connection=connection, target_metadata=Base.metadata, render_item=render_item
    )
    with context.begin_transaction():
        context.run_migrations()
