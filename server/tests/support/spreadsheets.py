"""Build spreadsheet files and drive the import routes."""

import csv
import io

import openpyxl
from sqlalchemy import select
from sqlalchemy.orm import selectinload

from hookline.database import db
from hookline.models.assignments import Assignment

ROW_DEFAULTS = {"Borrower": "Ana Ruiz", "Address": "12 Elm St, Mesa, AZ 85201"}
PREVIEW_DEFAULTS = {"client_name": "Fixture Finance", "default_asset_type": "car"}


def create_rows(row_count):
    """Return a header and `row_count` valid rows, numbered from A-1."""
    return [
        ["Account #", *ROW_DEFAULTS],
        *([f"A-{index + 1}", *ROW_DEFAULTS.values()] for index in range(row_count)),
    ]


def create_single_row_table(cells_by_header):
    """Return a header and one row. A value of None removes a default column."""
    cells = {"Account #": "A-1"} | ROW_DEFAULTS | cells_by_header
    cells = {header: cell for header, cell in cells.items() if cell is not None}
    return [list(cells), list(cells.values())]


def create_table(cells_by_header):
    """Return valid rows, numbered from A-1, with added or replaced columns."""
    row_count = len(next(iter(cells_by_header.values())))
    columns = {
        header: cells for header, *cells in zip(*create_rows(row_count), strict=True)
    }
    columns |= cells_by_header
    return [list(columns), *map(list, zip(*columns.values(), strict=True))]


def build_csv(rows, encoding="utf-8", delimiter=","):
    output = io.StringIO()
    csv.writer(output, delimiter=delimiter).writerows(rows)
    return output.getvalue().encode(encoding)


def create_workbook(**rows_by_sheet_name):
    workbook = openpyxl.Workbook()
    workbook.remove(workbook.active)
    for name, rows in rows_by_sheet_name.items():
        sheet = workbook.create_sheet(name)
        for row in rows:
            sheet.append(row)
    return workbook


def serialize_workbook(workbook):
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()


def build_xlsx(rows):
    return serialize_workbook(create_workbook(Orders=rows))


def upload_file(client, content, **form_fields):
    data = {"file": (io.BytesIO(content), "orders")} | form_fields
    return client.post("/imports", data=data)


class ImportDriver:
    """An uploaded file, and the requests that the app makes for it."""

    def __init__(self, client, content, **form_fields):
        response = upload_file(client, content, **form_fields)
        assert response.status_code == 201, response.json
        self.client = client
        self.file = response.json
        self.url = f"/imports/{self.file['id']}"
        self.sheet = self.file["sheets"][self.file["suggested_sheet_index"]]

    def request_preview(self, **overrides):
        body = PREVIEW_DEFAULTS | {
            "sheet_index": self.file["suggested_sheet_index"],
            "column_fields": self.sheet["suggestion"]["column_fields"],
        }
        response = self.client.put(f"{self.url}/preview", json=body | overrides)
        self.preview = response.json
        return response

    def answer_statuses(self, answers_by_value=None):
        """Accept the suggestion for each value that is not in `answers_by_value`."""
        answers = [
            {"id": row["id"], "answer": answer}
            for row in self.preview["statuses"]
            if (answer := (answers_by_value or {}).get(row["value"], row["suggestion"]))
        ]
        assert self.request_preview(status_answers=answers).status_code == 200
        return self

    def find_change(self, kind):
        group = "missing" if kind == "missing" else "changed"
        changes = self.client.get(f"{self.url}/changes?group={group}").json["changes"]
        [change] = [row for row in changes if row["kind"] == kind]
        return change

    def request_rows(self, outcome, **query):
        query_string = {"outcome": outcome} | query
        return self.client.get(f"{self.url}/rows", query_string=query_string)

    def list_rows(self, outcome):
        return self.request_rows(outcome).json["rows"]

    def list_reasons(self, outcome):
        return [
            (row["row_number"], issue["reason"])
            for row in self.list_rows(outcome)
            for issue in row["issues"]
        ]

    def request_confirmation(self, agent_id=None, **fields):
        body = {"agent_id": agent_id} | fields
        return self.client.put(f"{self.url}/confirmation", json=body)

    def request_batch(self):
        return self.client.post(f"{self.url}/batches")

    def import_rows(self, agent_id=None, **fields):
        counts = self.request_confirmation(agent_id, **fields).json
        while counts["new_count"] or counts["pending_change_count"]:
            counts = self.request_batch().json
        return counts

    def apply_changes(self, *selected_kinds):
        """Import with the preselected changes and those of `selected_kinds`."""
        numbers = [self.find_change(kind)["number"] for kind in selected_kinds]
        return self.import_rows(selection={"selected_numbers": numbers})


def preview_file(client, content, **overrides):
    driver = ImportDriver(client, content)
    response = driver.request_preview(**overrides)
    assert response.status_code == 200, response.json
    return driver


def preview_table(client, cells_by_header):
    return preview_file(client, build_csv(create_table(cells_by_header)))


def import_table(client, cells_by_header, answers_by_value=None):
    driver = preview_table(client, cells_by_header)
    return driver.answer_statuses(answers_by_value).apply_changes()


def load_assignments(app):
    with app.app_context():
        statement = (
            select(Assignment)
            .options(selectinload(Assignment.assignment_addresses))
            .order_by(Assignment.change_sequence)
        )
        return db.session.scalars(statement).all()


def load_statuses(app):
    """Return each assignment's status, ordered by case number."""
    return dict(sorted((row.case_number, row.status) for row in load_assignments(app)))
