"""Write the ZIP: an index sheet, and the case files that it lists."""

from collections.abc import Mapping
from datetime import datetime
from pathlib import Path
from zipfile import ZipFile
from zoneinfo import ZoneInfo

from pydantic import BaseModel
from werkzeug.utils import secure_filename

from hookline.assignments.asset_description import describe_asset
from hookline.case_files.findings import collect_findings
from hookline.case_files.source import CaseFileSource
from hookline.case_files.tows import list_tows
from hookline.exports.workbook import STATUS_LABELS, SheetColumn, write_workbook

INDEX_FILE_NAME = "Index.xlsx"
FILE_COLUMN = SheetColumn("File", 24)
COLUMNS_BY_FIELD = {
    "client_reference": SheetColumn("Account", 18),
    "debtor_name": SheetColumn("Debtor", 24),
    "asset": SheetColumn("Vehicle", 28),
    "vin": SheetColumn("VIN", 22),
    "status": SheetColumn("Status", 11, labels=STATUS_LABELS),
    "created_at": SheetColumn("Received", 22),
    "towed_at": SheetColumn("Last tow", 22),
    "closed_at": SheetColumn("Closed", 22),
    "summary": SheetColumn("Were we allowed to take it?", 50),
    "contradictions": SheetColumn("Contradictory", 60),
    "gaps": SheetColumn("Missing", 60),
}


class IndexRow(BaseModel):
    client_reference: str
    debtor_name: str
    asset: str
    vin: str | None
    status: str
    created_at: datetime
    towed_at: datetime | None
    closed_at: datetime | None
    summary: str
    contradictions: str
    gaps: str


def build_index_row(source: CaseFileSource) -> IndexRow:
    assignment = source.assignment
    findings, tows = collect_findings(source), list_tows(assignment)
    return IndexRow(
        client_reference=assignment.client_reference,
        debtor_name=assignment.debtor_name,
        asset=describe_asset(assignment),
        vin=assignment.vin,
        status=assignment.status,
        created_at=assignment.created_at,
        towed_at=tows[-1].time if tows else None,
        closed_at=assignment.closed_at,
        summary=findings.summary,
        contradictions=" ".join(findings.contradictions),
        gaps=" ".join(findings.gaps),
    )


def write_zip(
    zip_path: Path, rows_by_pdf_path: Mapping[Path, IndexRow], time_zone: ZoneInfo
) -> None:
    """The entries are not compressed, because their formats already are."""
    sheet_rows = []
    with ZipFile(zip_path, "w") as zip_file:
        for number, (pdf_path, row) in enumerate(rows_by_pdf_path.items(), start=1):
            # A reopened account has several assignments with one reference.
            name = secure_filename(f"{number:04}-{row.client_reference}.pdf")
            zip_file.write(pdf_path, name)
            values = [getattr(row, field) for field in COLUMNS_BY_FIELD]
            sheet_rows.append([name, *values])
        columns = [FILE_COLUMN, *COLUMNS_BY_FIELD.values()]
        index = write_workbook("Index", columns, sheet_rows, time_zone)
        zip_file.writestr(INDEX_FILE_NAME, index)
