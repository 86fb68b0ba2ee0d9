"""Load the previewed rows that are still to be imported."""

from typing import NamedTuple

from sqlalchemy import select

from hookline.database import db
from hookline.models.imports import ImportPreviewRow, JsonObject


class NewRow(NamedTuple):
    """The columns of `ImportPreviewRow` from which an assignment is created."""

    row_number: int
    field_values: dict[str, str]
    addresses: list[JsonObject]
    statuses: list[JsonObject]
    is_active: bool

    @property
    def reference(self) -> str:
        return self.field_values["case_number"]


def load_new_rows(import_id: str, limit: int | None = None) -> list[NewRow]:
    """Return the stopped rows, then the active ones, each in the sheet's order."""
    statement = (
        select(*(getattr(ImportPreviewRow, name) for name in NewRow._fields))
        .filter_by(import_id=import_id, outcome="new")
        .order_by(ImportPreviewRow.is_active, ImportPreviewRow.row_number)
        .limit(limit)
    )
    rows = db.session.connection().execute(statement).all()
    return list(map(NewRow._make, rows))
