"""Each figure's samples, aggregation and definition."""

from collections import Counter
from collections.abc import Callable
from dataclasses import dataclass
from statistics import median
from typing import Literal

from sqlalchemy import SelectBase

from hookline.statistics import sample_queries
from hookline.statistics.schemas import FigureName, FigureRecord

Aggregation = Literal["count", "ratio", "median"]
# The number of samples with each value.
ValueCounts = Counter[int | None]


@dataclass(frozen=True)
class Figure:
    select_samples: Callable[[], SelectBase]
    aggregation: Aggregation
    # Shown to users, on the screen and in the workbook.
    definition: str

    @property
    def missed_value(self) -> int | None:
        return None if self.aggregation == "median" else 0


FIGURES: dict[FigureName, Figure] = {
    "received": Figure(
        sample_queries.select_received,
        "count",
        "Orders entered or imported in this period. A reopened order counts as a new "
        "one, and a deleted order counts nowhere.",
    ),
    "recovered": Figure(
        sample_queries.select_recovered,
        "count",
        "Vehicles recovered in this period, whenever the order came in. Each counts "
        "for the agent who recovered it. Void recoveries are left out.",
    ),
    "recovery_rate": Figure(
        sample_queries.select_outcomes,
        "ratio",
        "Of the orders recovered or closed without a recovery in this period, the "
        "share recovered. Orders still being worked are left out.",
    ),
    "time_to_recover": Figure(
        sample_queries.select_recovery_durations,
        "median",
        "From receiving an order to its recovery in this period, days on hold "
        "included. Median: half took less, and half took longer.",
    ),
    "time_to_first_attempt": Figure(
        sample_queries.select_first_visit_durations,
        "median",
        "For orders received in this period, the median time to the first attempt, "
        "hook or recovery. It counts for the agent who made it.",
    ),
    "updates_on_time": Figure(
        sample_queries.select_due_updates,
        "ratio",
        "Of the client updates due in this period, the share sent by the end of their "
        "due day. One never sent is late, unless its order was held, recovered or "
        "closed first.",
    ),
    "tows_confirmed": Figure(
        sample_queries.select_tows,
        "ratio",
        "Of the tows begun in this period, the share whose order the agent confirmed, "
        "online or by phone, before tapping On hook. A recovery without On hook is "
        "not confirmed.",
    ),
    "time_to_acknowledge": Figure(
        sample_queries.select_acknowledgement_durations,
        "median",
        "For hold alerts sent in this period, the median time until the "
        "acknowledgement reached the office. It counts for the agent who was alerted.",
    ),
}


def aggregate_values(aggregation: Aggregation, counts: ValueCounts) -> float | None:
    if aggregation == "count":
        return counts.total()
    if aggregation == "ratio":
        return counts[1] / counts.total() if counts else None
    durations = [value for value in counts.elements() if value is not None]
    return median(durations) if durations else None


def build_figure_record(figure: Figure, counts: ValueCounts) -> FigureRecord:
    return FigureRecord(
        value=aggregate_values(figure.aggregation, counts),
        sample_count=counts.total(),
        missed_count=counts[figure.missed_value],
    )
