import pytest

from hookline.models.columns import generate_id
from hookline.statistics import samples
from tests.support.statistics import HOUR, get_figure_tuples


def test_an_empty_range_has_zero_counts_and_no_other_value(history):
    history.create_assignment("04-01 00:00", history.ana)

    statistics = history.fetch_statistics()

    assert (
        list(get_figure_tuples(statistics).values())
        == [(0, 0, 0)] * 2 + [(None, 0, 0)] * 6
    )
    assert statistics["clients"] == statistics["agents"] == []


def test_the_last_day_of_daylight_saving_time_has_25_hours(history):
    for time in ["10-31 23:59:59", "11-01 00:00", "11-01 23:59:59.999", "11-02 00:00"]:
        history.create_assignment(time, None, case_number=time)

    page = history.fetch_sample_page(
        "received", start_date="2026-11-01", end_date="2026-11-01"
    )

    case_numbers = [sample["case_number"] for sample in page["samples"]]
    assert case_numbers == ["11-01 23:59:59.999", "11-01 00:00"]


def test_a_median_over_several_months_is_not_a_median_of_medians(history):
    for date, hour in [("02-20", 1), ("02-21", 2), ("02-22", 3), ("04-05", 9)]:
        assignment_id = history.create_assignment(f"{date} 00:00", history.ana)
        history.log_attempt(f"{date} 0{hour}:00", history.ana, assignment_id)

    figures = history.fetch_figures(start_date="2026-02-20", end_date="2026-04-05")

    assert figures["time_to_first_attempt"] == (2.5 * HOUR, 4, 0)


def test_the_months_end_with_a_range_older_than_a_year(history):
    statistics = history.fetch_statistics(
        start_date="2024-02-03", end_date="2024-02-04"
    )

    months = statistics["months"]
    assert (months[0]["start_date"], months[-1]["end_date"]) == (
        "2023-03-01",
        "2024-02-29",
    )


def test_pages_list_each_sample_once_across_equal_times_and_months(
    history, monkeypatch
):
    monkeypatch.setattr(samples, "SAMPLE_PAGE_SIZE", 2)
    times = ["01-10 09:00", *["03-10 09:00"] * 3]
    sort_keys = [(time, history.create_assignment(time, None)) for time in times]

    first_page = history.fetch_sample_page("received", start_date="2026-01-01")
    last_sample = first_page["samples"][-1]
    second_page = history.fetch_sample_page(
        "received",
        start_date="2026-01-01",
        before_time=last_sample["occurred_at"],
        before_id=last_sample["id"],
    )

    listed_ids = [row["id"] for row in first_page["samples"] + second_page["samples"]]
    assert listed_ids == [key for _, key in sorted(sort_keys, reverse=True)]
    assert (first_page["has_more"], second_page["has_more"]) == (True, False)


@pytest.mark.parametrize("end_date", ["2026-02-28", "2036-03-01", "2026-03-32"])
def test_an_invalid_range_is_rejected(history, end_date):
    response = history.send_request(end_date=end_date)

    assert (response.status_code, list(response.json["fields"])) == (422, ["end_date"])


@pytest.mark.parametrize("parameter", ["client_id", "agent_id"])
def test_an_unknown_filter_id_is_not_found(history, parameter):
    assert history.send_request(**{parameter: generate_id()}).status_code == 404
