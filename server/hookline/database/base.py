"""The declarative base and the Flask-SQLAlchemy extension."""

from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import ForeignKeyConstraint, MetaData
from sqlalchemy.orm import DeclarativeBase

from hookline.database.session import DisconnectTolerantSession

# Stated on every table, because MySQL and MariaDB builds differ in their defaults.
TABLE_OPTIONS = {"mysql_charset": "utf8mb4", "mysql_collate": "utf8mb4_unicode_ci"}


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
        }
    )


db = SQLAlchemy(
    metadata=Base.metadata,
    session_options={"class_": DisconnectTolerantSession, "expire_on_commit": False},
)


def create_company_foreign_key(column: str, table: str) -> ForeignKeyConstraint:
    """Reference `table` so that MySQL refuses a row of another company."""
    return ForeignKeyConstraint(
        ["company_id", column], [f"{table}.company_id", f"{table}.id"]
    )
