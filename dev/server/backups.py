"""Back up and restore one company, while the server keeps serving the others."""

import shutil
from collections.abc import Iterator

from sqlalchemy import ColumnElement, Table, delete, insert, select, text

from hookline.accounts.restores import start_epoch
from hookline.database import Base, create_maintenance_engine, db
from hookline.media.storage import get_media_directory
from hookline.models.accounts import User

Backup = dict[Table, list[dict[str, object]]]


def list_row_filters(company_id: str) -> Iterator[tuple[Table, ColumnElement[bool]]]:
    user_ids = db.session.scalars(
        select(User.id).filter_by(company_id=company_id)
    ).all()
    for table in Base.metadata.tables.values():
        if table.name == "companies":
            yield table, table.c.id == company_id
        elif "company_id" in table.c:
            yield table, table.c.company_id == company_id
        elif "agent_id" in table.c:
            yield table, table.c.agent_id.in_(user_ids)


def create_backup(company_id: str) -> Backup:
    """The sessions are left out, so a restore ends them all."""
    backup: Backup = {}
    for table, condition in list_row_filters(company_id):
        if table.name != "user_sessions":
            columns = [column for column in table.c if column.computed is None]
            rows = db.session.execute(select(*columns).where(condition)).mappings()
            backup[table] = [dict(row) for row in rows]
    return backup


def restore_backup(company_id: str, backup: Backup, *, is_media_lost: bool) -> None:
    with create_maintenance_engine().begin() as connection:
        connection.execute(text("SET FOREIGN_KEY_CHECKS = 0"))
        for table, condition in list_row_filters(company_id):
            connection.execute(delete(table).where(condition))
            if rows := backup.get(table):
                connection.execute(insert(table), rows)
    if is_media_lost:
        shutil.rmtree(get_media_directory() / company_id, ignore_errors=True)
    start_epoch([company_id])
