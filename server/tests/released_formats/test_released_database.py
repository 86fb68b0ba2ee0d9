"""The current server opens what Hookline 1.0.0 stored."""

import json
from io import BytesIO
from operator import itemgetter

import flask_migrate
import pytest

from dev.server.settings import DEV_SECRET_KEY
from hookline.app import create_app
from hookline.database import db
from tests.released_formats.released_database import (
    FIXTURE_DIRECTORY,
    INVITATION_CODE,
    PASSWORD,
    restore_released_storage,
)
from tests.support.documents import download_text
from tests.support.settings import create_test_settings

RELEASED_RESPONSES = json.loads((FIXTURE_DIRECTORY / "responses.json").read_bytes())
RELEASED_ASSIGNMENTS = {
    assignment["case_number"]: assignment
    for path in ("/sync?since=0", "/archive/assignments")
    for assignment in RELEASED_RESPONSES["nora"][path]["assignments"]
}
AGENT_DEVICE_ID = "864fb319-ef2c-4c07-9949-ef6758ca7d2b"
MANAGER_DEVICE_ID = "f731b9c4-33e2-4d19-b528-a670dbff594a"
# A request or a migration may advance these.
VOLATILE_FIELDS = {"change_sequence", "cursor", "last_sync_at", "server_time"}
# A pull returns the records of these tables in no defined order.
UNORDERED_LISTS = (".hold_alerts", ".run_lists", ".users", "since=0.assignments")


@pytest.fixture(scope="module")
def upgraded_app():
    """Shared by the tests that change no record."""
    yield from create_upgraded_app()


@pytest.fixture
def writable_app():
    yield from create_upgraded_app()


def create_upgraded_app(*statements):
    """`statements` change the released rows before the migrations run."""
    with restore_released_storage() as (database_url, media_directory):
        app = create_app(
            create_test_settings(
                database_url=database_url,
                media_directory=media_directory,
                secret_key=DEV_SECRET_KEY,
            )
        )
        with app.app_context():
            with db.engine.begin() as connection:
                for statement in statements:
                    connection.exec_driver_sql(statement)
            flask_migrate.upgrade()
        yield app
        with app.app_context():
            app.extensions["sqlalchemy"].engine.dispose()


def sign_in(app, username):
    client = app.test_client()
    response = client.post(
        "/auth/login", json={"username": username, "password": PASSWORD}
    )
    assert response.status_code == 200, response.text
    client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {response.json['token']}"
    return client


def assert_contains(actual, expected, path):
    """Assert equality, except that `actual` may have additional fields."""
    if isinstance(expected, dict):
        for name in expected.keys() - VOLATILE_FIELDS:
            assert name in actual, path
            assert_contains(actual[name], expected[name], f"{path}.{name}")
    elif isinstance(expected, list):
        assert len(actual) == len(expected), path
        if path.endswith(UNORDERED_LISTS):
            actual = sorted(actual, key=itemgetter("id"))
            expected = sorted(expected, key=itemgetter("id"))
        for index, expected_item in enumerate(expected):
            assert_contains(actual[index], expected_item, f"{path}[{index}]")
    else:
        assert actual == expected, path


@pytest.mark.parametrize(
    ("username", "path"),
    [(name, path) for name, paths in RELEASED_RESPONSES.items() for path in paths],
)
def test_response_has_every_value_that_the_release_returned(
    upgraded_app, username, path
):
    response = sign_in(upgraded_app, username).get(path)

    assert response.status_code == 200, response.text
    assert_contains(response.json, RELEASED_RESPONSES[username][path], path)


@pytest.mark.parametrize(
    ("case_number", "expected_device_id", "expected_version"),
    [("FX-103", AGENT_DEVICE_ID, 1), ("FX-108", MANAGER_DEVICE_ID, 0)],
)
def test_assignment_names_the_device_of_its_last_change(
    upgraded_app, case_number, expected_device_id, expected_version
):
    assignment_id = RELEASED_ASSIGNMENTS[case_number]["id"]

    assignment = sign_in(upgraded_app, "nora").get(f"/assignments/{assignment_id}").json

    assert assignment["updated_by_device_id"] == expected_device_id
    assert assignment["previous_author_version"] == expected_version


def test_visits_name_the_run_list_of_their_shift(upgraded_app):
    page = sign_in(upgraded_app, "owen").get("/sync?since=0").json

    [run_list] = [row for row in page["run_lists"] if row["name"] == "Mesa night run"]
    [record] = [row for row in page["assignments"] if row["case_number"] == "FX-103"]
    visits = [*record["attempts"], *record["tow_events"], record["recovery"]]
    assert {visit["run_list_id"] for visit in visits} == {run_list["id"]}


@pytest.fixture
def overlapping_lists_app():
    """Spare run becomes the previous night's list, with FX-103 as its stop."""
    yield from create_upgraded_app(
        f"""
        UPDATE run_lists JOIN run_stops ON run_stops.run_list_id = run_lists.id
        SET date = '2027-01-08',
            assignment_id = '{RELEASED_ASSIGNMENTS["FX-103"]["id"]}'
        WHERE name = 'Spare run'
        """
    )


def test_visit_during_two_shifts_names_the_earlier_list(overlapping_lists_app):
    page = sign_in(overlapping_lists_app, "owen").get("/sync?since=0").json

    [run_list] = [row for row in page["run_lists"] if row["name"] == "Spare run"]
    [record] = [row for row in page["assignments"] if row["case_number"] == "FX-103"]
    assert record["attempts"][0]["run_list_id"] == run_list["id"]


def test_located_event_names_its_attempt(upgraded_app):
    assignment_id = RELEASED_ASSIGNMENTS["FX-103"]["id"]

    record = sign_in(upgraded_app, "nora").get(f"/assignments/{assignment_id}").json

    assert record["status_events"][0]["attempt_id"] == record["attempts"][0]["id"]


def test_every_photo_file_is_served_unchanged(upgraded_app):
    client = sign_in(upgraded_app, "nora")

    served_files = {
        photo["remote_id"] + suffix: client.get(
            f"/photos/{photo['id']}?size={size}", buffered=True
        ).data
        for assignment in RELEASED_ASSIGNMENTS.values()
        for photo in assignment["photos"]
        if photo["remote_id"]
        for size, suffix in [("full", ".jpg"), ("thumbnail", ".thumbnail.jpg")]
    }

    assert len(served_files) == 24
    assert served_files == {
        path.name: path.read_bytes() for path in FIXTURE_DIRECTORY.rglob("*.jpg")
    }


@pytest.mark.parametrize(
    ("document_name", "expected_text"),
    [
        ("recovery-report", "Cracked below the plate"),
        ("property-inventory", "Blue gym bag, 2 phone chargers"),
    ],
)
def test_document_prints_the_stored_report(upgraded_app, document_name, expected_text):
    client = sign_in(upgraded_app, "nora")

    text = download_text(client, RELEASED_ASSIGNMENTS["FX-103"]["id"], document_name)

    assert expected_text in text


def test_stored_report_is_in_miles_and_owns_its_signature(upgraded_app):
    path = f"/assignments/{RELEASED_ASSIGNMENTS['FX-103']['id']}"

    assignment = sign_in(upgraded_app, "nora").get(path).json

    [report] = assignment["condition_reports"]
    assert report["odometer_unit"] == "miles"
    assert report["signature_ids"] == [
        signature["id"]
        for signature in assignment["signatures"]
        if signature["is_for_report"]
    ]


def test_pull_from_a_stored_cursor_reports_the_deleted_assignment(upgraded_app):
    page = sign_in(upgraded_app, "nora").get("/sync?since=1").json

    [alert] = [item for item in page["hold_alerts"] if item["case_number"] == "FX-102"]
    assert page["tombstones"] == [
        {"table": "assignments", "record_id": alert["assignment_id"]}
    ]


def test_saved_import_mapping_is_suggested(writable_app):
    content = (
        b"Ref,Who,Where,Tag,Unit\nFX-200,Uma Invented,2 Example St,,2020 Kia Rio\n"
    )

    response = sign_in(writable_app, "nora").post(
        "/imports", data={"file": (BytesIO(content), "orders.csv")}
    )

    suggestion = response.json["sheets"][0]["suggestion"]
    assert suggestion["client_name"] == "Placeholder Bank"
    assert suggestion["column_fields"] == [
        "case_number",
        "debtor_name",
        "address",
        "vin",
        "year_make_model",
    ]


@pytest.fixture
def unexpired_imports_app():
    yield from create_upgraded_app("UPDATE imports SET expires_at = '2999-01-01'")


def test_staged_file_can_be_previewed_again(unexpired_imports_app):
    client = sign_in(unexpired_imports_app, "nora")
    url = "/imports/b165f2f5-263c-42eb-8410-9f9a539e65af"
    suggestion = client.get(url).json["sheets"][0]["suggestion"]

    client.put(f"{url}/preview", json=suggestion | {"sheet_index": 0})

    [row] = client.get(f"{url}/rows?outcome=new").json["rows"]
    assert (row["row_number"], row["field_values"]["debtor_name"]) == (
        2,
        "Pam O’Fictional",
    )


def test_invitation_is_not_reported_as_unsent(upgraded_app):
    [invitation] = sign_in(upgraded_app, "nora").get("/invitations").json["invitations"]

    assert (invitation["email_status"], invitation["sms_status"]) == ("sent", "sent")


def test_invitation_can_be_accepted(writable_app):
    response = writable_app.test_client().post(
        "/auth/invitation/accept",
        json={"code": INVITATION_CODE, "username": "ravi", "password": PASSWORD},
    )

    assert response.json["user"]["display_name"] == "Ravi Invented"
