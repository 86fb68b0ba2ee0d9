import json
from datetime import timedelta

import pytest

from hookline import archive, limits
from tests.support.factories import create_signed_in_client
from tests.support.operations import (
    VALID_VIN,
    build_assignment_update,
    build_close,
    build_recovery_operations,
)
from tests.support.sync import create_assignment, push_accepted


@pytest.fixture
def archive_assignments(app, manager, manager_client, agent, advance_time):
    """Create assignments closed 31 days ago, and return a signed-in manager client."""

    def create_archived_assignments(*field_sets):
        for fields in field_sets:
            assignment_id = create_assignment(manager_client, agent, **fields)
            push_accepted(manager_client, build_close(assignment_id))
        advance_time(timedelta(days=31))
        return create_signed_in_client(app, manager)

    return create_archived_assignments


def fetch_page(client, **query):
    response = client.get("/archive/assignments", query_string=query)
    assert response.status_code == 200, response.text
    return response.json


def list_case_numbers(page):
    return [assignment["case_number"] for assignment in page["assignments"]]


def test_archive_omits_active_and_recently_closed(archive_assignments, assignment_id):
    client = archive_assignments({"case_number": "OLD"})
    push_accepted(client, build_close(create_assignment(client)))

    assert list_case_numbers(fetch_page(client)) == ["OLD"]


def test_pages_continue_newest_first(monkeypatch, archive_assignments):
    monkeypatch.setattr(archive, "ARCHIVE_PAGE_SIZE", 2)
    client = archive_assignments(*[{"case_number": number} for number in "ABCD"])

    first_page = fetch_page(client)
    second_page = fetch_page(client, cursor=first_page["next_cursor"])

    assert list_case_numbers(first_page) == ["D", "C"]
    assert list_case_numbers(second_page) == ["B", "A"]
    assert second_page["next_cursor"] is None


@pytest.mark.parametrize(
    ("search", "expected_case_numbers"),
    [
        ("hl 2041", ["HL-2041"]),
        ("l20", ["HL-2041"]),
        (VALID_VIN.lower(), ["HL-2041"]),
        ("2" + VALID_VIN[1:], []),
        ("82633", ["HL-2041"]),
        ("AOO4352", ["HL-2041"]),
        ("HL-2O4I", ["HL-2041"]),
        ("I" + VALID_VIN, ["HL-2041"]),
        ("ru1z", []),
        ("abc-123", ["HL-2041"]),
        ("abc", ["50%_X", "HL-2041"]),
        ("abc 2041", []),
        ("oneil, jose", ["HL-2041"]),
        ("RUIZ", ["HL-2041"]),
        ("dana whit", ["50%_X"]),
        ("dana ruiz", []),
        ("%", ["50%_X"]),
        ("_", ["50%_X"]),
        ("hl_041", []),
        ("\\", []),
        ("🚚\x00", []),
        (",", []),
    ],
)
def test_search_matches_identifiers_and_names(
    archive_assignments, search, expected_case_numbers
):
    client = archive_assignments(
        {
            "case_number": "HL-2041",
            "vin": VALID_VIN,
            "plate": "ABC 123",
            "debtor_name": "José A. O'Neil-Ruiz",
        },
        {"case_number": "50%_X", "plate": "ABC 999", "debtor_name": "Whitlock, Dana"},
    )

    assert list_case_numbers(fetch_page(client, search=search)) == expected_case_numbers


def test_exact_matches_come_first_across_pages(monkeypatch, archive_assignments):
    monkeypatch.setattr(archive, "ARCHIVE_PAGE_SIZE", 1)
    plates = {"A": "B0X 1I7", "B": "BOX 117", "C": "BOX 117", "D": "B0X 1I7"}
    client = archive_assignments(
        *[{"case_number": number, "plate": plate} for number, plate in plates.items()]
    )

    pages = [fetch_page(client, search="box117")]
    while cursor := pages[-1]["next_cursor"]:
        pages.append(fetch_page(client, search="box117", cursor=cursor))

    assert list(map(list_case_numbers, pages)) == [["C"], ["B"], ["D"], ["A"]]


@pytest.mark.parametrize(
    ("similar_name", "expected_case_numbers"),
    [
        ("Gonzales", ["A"]),
        ("Jaun Gonzallez", ["A"]),
        ("Castilo", ["B"]),
        ("Reyez", ["B"]),
        ("Maria Gonzales", []),
        ("Gonzales 1", []),
        ("(.*)[", []),
        ("a" * 100, []),
    ],
)
def test_similar_name_allows_one_typo_in_each_word(
    archive_assignments, similar_name, expected_case_numbers
):
    client = archive_assignments(
        {"case_number": "A", "debtor_name": "Juan González Lopez"},
        {"case_number": "B", "debtor_name": "Pat Castillo-Reyes"},
    )

    page = fetch_page(client, similar_name=similar_name)

    assert list_case_numbers(page) == expected_case_numbers


@pytest.mark.parametrize("search", ["", "old"])
def test_archive_is_limited_to_visible_assignments(
    app, archive_assignments, agent, other_agent, foreign_manager_client, search
):
    archive_assignments({"case_number": "OLD"})
    clients = [
        create_signed_in_client(app, agent),
        create_signed_in_client(app, other_agent),
        foreign_manager_client,
    ]

    results = [
        list_case_numbers(fetch_page(client, search=search)) for client in clients
    ]

    assert results == [["OLD"], [], []]


@pytest.mark.parametrize("cursor", ["é", "00000000-0000-0000-0000-000000000000"])
def test_unknown_cursor_is_rejected(manager_client, cursor):
    response = manager_client.get(
        "/archive/assignments", query_string={"cursor": cursor}
    )

    assert (response.status_code, list(response.json["fields"])) == (422, ["cursor"])


def test_search_matches_a_serial_number(archive_assignments):
    client = archive_assignments(
        {"case_number": "A", "serial_number": "BWC-55019"}, {"case_number": "B"}
    )

    assert list_case_numbers(fetch_page(client, search="bwc 55")) == ["A"]


def test_agent_id_restricts_the_page(archive_assignments, manager_client, agent):
    push_accepted(manager_client, build_close(create_assignment(manager_client)))
    client = archive_assignments({"case_number": "A"})

    assert list_case_numbers(fetch_page(client, agent_id=agent.id)) == ["A"]


def test_agent_id_matches_a_recovery_by_its_author(
    archive_assignments, manager_client, agent_client, agent, other_agent
):
    assignment_id = create_assignment(manager_client, agent, case_number="A")
    push_accepted(agent_client, *build_recovery_operations(assignment_id))
    push_accepted(
        manager_client,
        build_assignment_update(assignment_id, version=2, agent_id=other_agent.id),
        build_assignment_update(assignment_id, version=3, status="Closed"),
    )
    client = archive_assignments()

    assert list_case_numbers(fetch_page(client, agent_id=agent.id)) == ["A"]
    assert list_case_numbers(fetch_page(client, agent_id=other_agent.id)) == []


def test_client_name_restricts_the_page(archive_assignments):
    client = archive_assignments(
        {"case_number": "A", "client_name": "Copper State"},
        {"case_number": "B", "client_name": "Copper State Bank"},
    )

    assert list_case_numbers(fetch_page(client, client_name="copper state")) == ["A"]


def test_client_name_ignores_accents(archive_assignments):
    client = archive_assignments(
        {"case_number": "A", "client_name": "Peña Motors"},
        {"case_number": "B", "client_name": "Pena Motors"},
    )

    assert list_case_numbers(fetch_page(client, client_name="PEÑA motors")) == [
        "B",
        "A",
    ]


def test_page_ends_at_its_size_limit(monkeypatch, archive_assignments):
    client = archive_assignments(
        *[{"case_number": number, "notes": "a" * 4000} for number in "ABC"]
    )
    aggregate_bytes = len(json.dumps(fetch_page(client)["assignments"][0]))
    monkeypatch.setattr(limits, "MAX_PAGE_BYTES", 2.5 * aggregate_bytes)

    first_page = fetch_page(client)
    second_page = fetch_page(client, cursor=first_page["next_cursor"])

    assert list_case_numbers(first_page) == ["C", "B"]
    assert list_case_numbers(second_page) == ["A"]
