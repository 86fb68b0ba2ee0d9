"""Simulate the passing of time for one company."""

from sqlalchemy import func, text, update

from hookline.database import Base, begin_transaction, db
from hookline.models.columns import UtcDateTime


def shift_company_timestamps(company_id: str, seconds: int) -> None:
    """Move every stored timestamp of the company `seconds` into the past.

    No record is marked as changed, so a phone sees the new times after a full sync.
    """
    with begin_transaction():
        for table in Base.metadata.tables.values():
            company_column = table.c.get(
                "id" if table.name == "companies" else "company_id"
            )
            shifted_values = {
                column: func.timestampadd(text("SECOND"), -seconds, column)
                for column in table.columns
                if isinstance(column.type, UtcDateTime)
            }
            if company_column is not None and shifted_values:
                db.session.execute(
                    update(table)
                    .where(company_column == company_id)
                    .values(shifted_values)
                )
