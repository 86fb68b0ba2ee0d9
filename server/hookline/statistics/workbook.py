"""The statistics as an XLSX workbook."""

from datetime import timedelta
from typing import NamedTuple

from hookline.exports.workbook import Sheet, SheetColumn, write_sheets
from hookline.statistics.schemas import (
    FigureName,
    FigureRecord,
    Figures,
    Statistics,
    StatisticsGroup,
)
from hookline.statistics.scope import Scope

NAME_WIDTH_CHARACTERS = 36
DATE_FORMAT = "mmm d, yyyy"


class FigureColumns(NamedTuple):
    header: str
    number_format: str = "#,##0"
    # The unit of a median.
    unit: timedelta | None = None
    # The headers of `sample_count` and `missed_count`, where they add information.
    sample_header: str | None = None
    missed_header: str | None = None


FIGURE_COLUMNS: dict[FigureName, FigureColumns] = {
    "received": FigureColumns("Received"),
    "recovered": FigureColumns("Recovered"),
    "recovery_rate": FigureColumns(
        "Recovery rate", "0.0%", missed_header="Closed, not recovered"
    ),
    "time_to_recover": FigureColumns(
        "Median days to recover", "0.0", timedelta(days=1)
    ),
    "time_to_first_attempt": FigureColumns(
        "Median hours to first attempt",
        "0.0",
        timedelta(hours=1),
        missed_header="Orders with no attempt",
    ),
    "updates_on_time": FigureColumns(
        "Updates on time", "0.0%", sample_header="Updates due"
    ),
    "tows_confirmed": FigureColumns(
        "Tows confirmed beforehand", "0.0%", sample_header="Tows"
    ),
    "time_to_acknowledge": FigureColumns(
        "Median minutes to acknowledge a hold",
        "0.0",
        timedelta(minutes=1),
        sample_header="Hold alerts",
        missed_header="Not acknowledged",
    ),
}


def create_number_column(header: str, number_format: str = "#,##0") -> SheetColumn:
    # The filter button covers about 3 characters.
    return SheetColumn(header, len(header) + 4, number_format=number_format)


def list_cells(figures: Figures) -> list[tuple[SheetColumn, float | None]]:
    cells = []
    for name, columns in FIGURE_COLUMNS.items():
        record: FigureRecord = getattr(figures, name)
        value = record.value
        if value is not None and columns.unit:
            value /= columns.unit.total_seconds()
        cells.append(
            (create_number_column(columns.header, columns.number_format), value)
        )
        if header := columns.sample_header:
            cells.append((create_number_column(header), record.sample_count))
        if header := columns.missed_header:
            cells.append((create_number_column(header), record.missed_count))
    return cells


def list_values(figures: Figures) -> list[float | None]:
    return [value for _, value in list_cells(figures)]


def list_group_rows(groups: list[StatisticsGroup]) -> list[list[object]]:
    return [[group.name, *list_values(group.figures)] for group in groups]


def build_statistics_workbook(scope: Scope, statistics: Statistics) -> bytes:
    figure_columns = [column for column, _ in list_cells(statistics.figures)]
    client_column = SheetColumn("Client", NAME_WIDTH_CHARACTERS)
    agent_column = SheetColumn("Agent", NAME_WIDTH_CHARACTERS)
    scope_columns = [
        SheetColumn("From", 14, number_format=DATE_FORMAT),
        SheetColumn("To", 14, number_format=DATE_FORMAT),
        SheetColumn("Time zone", 22),
        client_column,
        agent_column,
    ]
    summary_row = [
        *scope.dates,
        statistics.time_zone,
        scope.client_names[scope.client_id] if scope.client_id else "All clients",
        scope.agent_names[scope.agent_id] if scope.agent_id else "All agents",
        *list_values(statistics.figures),
    ]
    sheets = [
        Sheet("Summary", [*scope_columns, *figure_columns], [summary_row]),
        Sheet(
            "By client",
            [client_column, *figure_columns],
            list_group_rows(statistics.clients),
        ),
        Sheet(
            "By agent",
            [agent_column, *figure_columns],
            list_group_rows(statistics.agents),
        ),
        Sheet(
            "By month",
            [
                SheetColumn("Month", 18, number_format="mmmm yyyy"),
                create_number_column("Recovered"),
            ],
            [[month.start_date, month.recovery_count] for month in statistics.months],
        ),
        Sheet(
            "Definitions",
            [
                SheetColumn("Figure", NAME_WIDTH_CHARACTERS),
                SheetColumn("Definition", 150),
            ],
            [
                [FIGURE_COLUMNS[name].header, text]
                for name, text in statistics.definitions.items()
            ],
        ),
    ]
    return write_sheets(sheets, scope.time_zone)
