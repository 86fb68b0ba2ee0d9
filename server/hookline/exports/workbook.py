"""Write rows of `EXPORT_COLUMNS` values as an XLSX workbook."""

import io
from collections.abc import Sequence
from datetime import datetime
from zoneinfo import ZoneInfo

from xlsxwriter import Workbook

from hookline.exports.columns import EXPORT_COLUMNS

XLSX_MEDIA_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
HEADER_FORMAT = {"bold": True, "font_color": "#FFFFFF", "bg_color": "#111111"}
# Keeps a value such as =1+1 or 00123 as text after someone edits the cell, too.
TEXT_FORMAT = {"quote_prefix": True}
TIME_FORMAT = {"num_format": "mmm d, yyyy h:mm AM/PM"}


def build_workbook(rows: Sequence[Sequence[object]], time_zone: ZoneInfo) -> bytes:
    output = io.BytesIO()
    # `in_memory` keeps debtor details out of temporary files.
    with Workbook(output, {"in_memory": True, "remove_timezone": True}) as workbook:
        header_format = workbook.add_format(HEADER_FORMAT)
        text_format = workbook.add_format(TEXT_FORMAT)
        time_format = workbook.add_format(TIME_FORMAT)
        sheet = workbook.add_worksheet("Assignments")
        sheet.freeze_panes(1, 1)
        sheet.autofilter(0, 0, len(rows), len(EXPORT_COLUMNS) - 1)
        sheet.ignore_errors({"number_stored_as_text": "A1:XFD1048576"})

        for column_index, column in enumerate(EXPORT_COLUMNS):
            sheet.set_column(column_index, column_index, column.width_characters)
            sheet.write_string(0, column_index, column.header, header_format)
            for row_index, row in enumerate(rows, start=1):
                value = row[column_index]
                if isinstance(value, datetime):
                    time = value.astimezone(time_zone)
                    sheet.write_datetime(row_index, column_index, time, time_format)
                elif isinstance(value, int | float):
                    sheet.write_number(row_index, column_index, value)
                elif isinstance(value, str) and value:
                    text = column.labels.get(value, value)
                    sheet.write_string(row_index, column_index, text, text_format)
    return output.getvalue()
