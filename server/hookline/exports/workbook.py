"""The exported columns and their XLSX form, with headers that the import recognizes."""

import io
from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from datetime import date, datetime
from itertools import compress
from typing import get_args
from zoneinfo import ZoneInfo

from sqlalchemy import JSON, func, select
from sqlalchemy.sql import SQLColumnExpression
from xlsxwriter import Workbook

from hookline.documents.formatting import format_enum
from hookline.models.accounts import User
from hookline.models.addresses import AssignmentAddress
from hookline.models.assignments import (
    AssetType,
    Assignment,
    AssignmentType,
    CloseReason,
)
from hookline.models.evidence import Attempt
from hookline.models.towing import Recovery

STATUS_LABELS = {"OnHold": "On hold"}
ASSET_TYPE_LABELS = {value: format_enum(value) for value in get_args(AssetType)}
ASSIGNMENT_TYPE_LABELS = {
    value: format_enum(value) for value in get_args(AssignmentType)
}
CLOSE_REASON_LABELS = {
    **{value: format_enum(value) for value in get_args(CloseReason)},
    "cancelled_by_client": "Canceled by client",
}

XLSX_MEDIA_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
HEADER_FORMAT = {"bold": True, "font_color": "#FFFFFF", "bg_color": "#111111"}
# Keeps a value such as =1+1 or 00123 as text after someone edits the cell, too.
TEXT_FORMAT = {"quote_prefix": True}
TIME_FORMAT = {"num_format": "mmm d, yyyy h:mm AM/PM"}


@dataclass(frozen=True)
class SheetColumn:
    header: str
    width_characters: int
    labels: Mapping[str, str] = field(default_factory=dict)
    # For the column's numbers and dates.
    number_format: str = "General"


@dataclass(frozen=True)
class Sheet:
    name: str
    columns: Sequence[SheetColumn]
    rows: Sequence[Sequence[object]]


@dataclass(frozen=True)
class ExportColumn:
    header: str
    width_characters: int
    expression: SQLColumnExpression[object]
    labels: Mapping[str, str] = field(default_factory=dict)
    is_internal: bool = False


def select_child_value(
    model: type[Attempt | Recovery], expression: SQLColumnExpression[object]
) -> SQLColumnExpression[object]:
    return (
        select(expression)
        .where(model.company_id == Assignment.company_id)
        .where(model.assignment_id == Assignment.id)
        .scalar_subquery()
    )


def select_primary_address_value(
    expression: SQLColumnExpression[object],
) -> SQLColumnExpression[object]:
    return (
        select(expression)
        .where(AssignmentAddress.id == Assignment.id)
        .scalar_subquery()
    )


AGENT_NAME = (
    select(User.display_name).where(User.id == Assignment.agent_id).scalar_subquery()
)
ATTEMPT_COUNT = select_child_value(Attempt, func.count(Attempt.id))
LAST_ATTEMPT_TIME = select_child_value(Attempt, func.max(Attempt.at))
RECOVERY_TIME = select_child_value(Recovery, Recovery.recovered_at)
RECOVERY_AUTHOR_NAME = select_child_value(
    Recovery,
    select(User.display_name).where(User.id == Recovery.created_by).scalar_subquery(),
)
ADDITIONAL_ADDRESSES = (
    select(func.json_arrayagg(AssignmentAddress.address_text, type_=JSON))
    .where(AssignmentAddress.company_id == Assignment.company_id)
    .where(AssignmentAddress.assignment_id == Assignment.id)
    .where(AssignmentAddress.id != Assignment.id)
    .where(AssignmentAddress.verification_status != "bad")
    .scalar_subquery()
)
STORAGE_DESTINATION = select_child_value(Recovery, Recovery.storage_destination)

EXPORT_COLUMNS = [
    ExportColumn("Case number", 18, Assignment.case_number),
    ExportColumn("Status", 11, Assignment.status, STATUS_LABELS),
    ExportColumn("Client", 26, Assignment.client_name),
    ExportColumn("Client's account number", 25, Assignment.client_reference),
    ExportColumn("Debtor", 24, Assignment.debtor_name),
    ExportColumn(
        "Address", 44, select_primary_address_value(AssignmentAddress.address_text)
    ),
    ExportColumn("Asset type", 13, Assignment.asset_type, ASSET_TYPE_LABELS),
    ExportColumn("Year", 8, Assignment.year),
    ExportColumn("Make", 15, Assignment.make),
    ExportColumn("Model", 18, Assignment.model),
    ExportColumn("Color", 11, Assignment.colour),
    ExportColumn("VIN", 22, Assignment.vin),
    ExportColumn("Serial number", 17, Assignment.serial_number),
    ExportColumn("Plate", 11, Assignment.plate),
    ExportColumn("Agent", 20, AGENT_NAME),
    ExportColumn("Created", 22, Assignment.created_at),
    ExportColumn("Attempts", 12, ATTEMPT_COUNT),
    ExportColumn("Last attempt", 22, LAST_ATTEMPT_TIME),
    ExportColumn("Recovered", 22, RECOVERY_TIME),
    ExportColumn("Recovered by", 20, RECOVERY_AUTHOR_NAME),
    ExportColumn("Storage destination", 28, STORAGE_DESTINATION),
    ExportColumn("Closed", 22, Assignment.closed_at),
    ExportColumn("Close reason", 20, Assignment.close_reason, CLOSE_REASON_LABELS),
    ExportColumn("Latitude", 12, select_primary_address_value(AssignmentAddress.lat)),
    ExportColumn("Longitude", 13, select_primary_address_value(AssignmentAddress.lng)),
    ExportColumn("More addresses", 44, ADDITIONAL_ADDRESSES),
    ExportColumn(
        "Assignment type", 18, Assignment.assignment_type, ASSIGNMENT_TYPE_LABELS
    ),
    ExportColumn("Appointment", 22, Assignment.appointment_at),
    ExportColumn("Notes", 60, Assignment.notes, is_internal=True),
]


def build_workbook(
    rows: Sequence[Sequence[object]], time_zone: ZoneInfo, include_internal_notes: bool
) -> bytes:
    """Each row has a value for every one of EXPORT_COLUMNS."""
    selectors = [
        include_internal_notes or not column.is_internal for column in EXPORT_COLUMNS
    ]
    columns = [
        SheetColumn(column.header, column.width_characters, column.labels)
        for column in compress(EXPORT_COLUMNS, selectors)
    ]
    selected_rows = [list(compress(row, selectors)) for row in rows]
    return write_workbook("Assignments", columns, selected_rows, time_zone)


def write_workbook(
    sheet_name: str,
    columns: Sequence[SheetColumn],
    rows: Sequence[Sequence[object]],
    time_zone: ZoneInfo,
) -> bytes:
    return write_sheets([Sheet(sheet_name, columns, rows)], time_zone)


def write_sheets(sheets: Sequence[Sheet], time_zone: ZoneInfo) -> bytes:
    output = io.BytesIO()
    # `in_memory` keeps debtor details out of temporary files.
    with Workbook(output, {"in_memory": True, "remove_timezone": True}) as workbook:
        for sheet in sheets:
            add_sheet(workbook, sheet, time_zone)
    return output.getvalue()


def add_sheet(workbook: Workbook, sheet: Sheet, time_zone: ZoneInfo) -> None:
    header_format = workbook.add_format(HEADER_FORMAT)
    text_format = workbook.add_format(TEXT_FORMAT)
    time_format = workbook.add_format(TIME_FORMAT)
    worksheet = workbook.add_worksheet(sheet.name)
    worksheet.freeze_panes(1, 1)
    worksheet.autofilter(0, 0, len(sheet.rows), len(sheet.columns) - 1)
    worksheet.ignore_errors({"number_stored_as_text": "A1:XFD1048576"})

    for column_index, column in enumerate(sheet.columns):
        number_format = workbook.add_format({"num_format": column.number_format})
        worksheet.set_column(column_index, column_index, column.width_characters)
        worksheet.write_string(0, column_index, column.header, header_format)
        for row_index, row in enumerate(sheet.rows, start=1):
            value = row[column_index]
            if isinstance(value, list):
                value = "; ".join(sorted(value))
            if isinstance(value, datetime):
                time = value.astimezone(time_zone)
                worksheet.write_datetime(row_index, column_index, time, time_format)
            elif isinstance(value, int | float | date):
                worksheet.write(row_index, column_index, value, number_format)
            elif isinstance(value, str) and value:
                text = column.labels.get(value, value)
                worksheet.write_string(row_index, column_index, text, text_format)
