import io
from datetime import date

from python_calamine import CalamineWorkbook

from tests.support.sync import find_client_id


def export_sheets(history, **query):
    response = history.send_request("/statistics/export", **query)
    assert response.status_code == 200, response.text
    workbook = CalamineWorkbook.from_filelike(io.BytesIO(response.data))
    return {
        name: workbook.get_sheet_by_name(name, load_merged_cells=False).to_python()
        for name in workbook.sheet_names
    }


def test_the_summary_has_each_figure_in_the_unit_of_its_header(history):
    ana = history.ana
    assignment_id = history.create_assignment("03-10 09:00", ana)
    history.log_attempt("03-10 10:30", ana, assignment_id)
    history.recover_vehicle("03-12 21:00", ana, assignment_id)
    held_id = history.create_assignment("03-13 09:00", ana)
    history.update_assignment("03-14 09:00", held_id, status="OnHold")
    history.acknowledge_alert("03-14 09:03", ana)

    headers, values = export_sheets(history)["Summary"]

    assert dict(zip(headers, values, strict=True)) == {
        "From": date(2026, 3, 1),
        "To": date(2026, 3, 31),
        "Time zone": "America/Chicago",
        "Client": "All clients",
        "Agent": "All agents",
        "Received": 2,
        "Recovered": 1,
        "Recovery rate": 1,
        "Closed, not recovered": 0,
        "Median days to recover": 2.5,
        "Median hours to first attempt": 1.5,
        "Orders with no attempt": 1,
        "Updates on time": "",
        "Updates due": 0,
        "Tows confirmed beforehand": 0,
        "Tows": 1,
        "Median minutes to acknowledge a hold": 3,
        "Hold alerts": 1,
        "Not acknowledged": 0,
    }


def test_a_name_like_a_formula_stays_text(history):
    history.create_assignment("03-10 09:00", history.ana, "=1+1")

    assert export_sheets(history)["By client"][1][:2] == ["=1+1", 1]


def test_the_export_for_one_client_has_nothing_of_another(history):
    history.create_assignment("03-10 09:00", history.ana, "Alder Bank")
    other_id = history.create_assignment("03-10 09:00", history.ben, "Birch Credit")
    history.recover_vehicle("03-11 09:00", history.ben, other_id)
    client_id = find_client_id(history.sign_in("03-11 09:00"), "Alder Bank")

    sheets = export_sheets(history, client_id=client_id)

    assert [row[:3] for row in sheets["By client"][1:]] == [["Alder Bank", 1, 0]]
    assert [row[:3] for row in sheets["By agent"][1:]] == [["Ana", 1, 0]]
    assert [count for _, count in sheets["By month"][1:]] == [0] * 12
