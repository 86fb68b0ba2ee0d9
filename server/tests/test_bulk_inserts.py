from datetime import datetime
from zoneinfo import ZoneInfo

import pytest
from sqlalchemy import select
from sqlalchemy.exc import DataError

from hookline.database import db
from hookline.models import bulk_inserts
from hookline.models.addresses import AssignmentAddress
from hookline.models.bulk_inserts import encode_rows, insert_rows
from hookline.models.columns import generate_id
from hookline.models.imports import ImportChange
from tests.support.spreadsheets import ImportDriver, build_csv, create_rows
from tests.support.sync import create_assignment

SPECIAL_TEXT = 'Peña "20\\" rims"\n\t\x00 %s :name 🚗'


@pytest.fixture
def insert_addresses(app, manager, manager_client):
    """Return a function that inserts an address per argument, and reads them back."""
    assignment_id = create_assignment(manager_client)

    def insert_and_load(*overrides):
        rows = [
            {"id": generate_id(), "position": position, "city": ""} | values
            for position, values in enumerate(overrides, start=1)
        ]
        insert_rows(
            encode_rows(AssignmentAddress, rows),
            company_id=manager.company_id,
            assignment_id=assignment_id,
            created_by=manager.id,
            address_type="work",
            address_text="1 Mill Rd",
            state="",
            zip_code="",
        )
        return db.session.scalars(
            select(AssignmentAddress)
            .where(AssignmentAddress.position > 0)
            .order_by(AssignmentAddress.position)
        ).all()

    with app.app_context():
        yield insert_and_load


@pytest.mark.parametrize(
    ("key", "value"),
    [
        ("notes", SPECIAL_TEXT),
        ("notes", "null"),
        ("notes", ""),
        ("bad_reason", None),
        ("lat", None),
        ("lat", 0.9999999999999999),
        ("lat", 1e-7),
        ("lng", -111.82999999999993),
        ("replaced_at", None),
        ("replaced_at", datetime(2027, 1, 2, 3, 4, 5, 6, ZoneInfo("America/Phoenix"))),
    ],
)
def test_value_is_stored_exactly(insert_addresses, key, value):
    [address] = insert_addresses({key: value})

    assert getattr(address, key) == value


def test_omitted_column_takes_its_default(insert_addresses):
    [address] = insert_addresses({})

    assert address.verification_status == "unverified"


def test_text_longer_than_its_column_is_rejected(insert_addresses):
    with pytest.raises(DataError):
        insert_addresses({"city": "x" * 65})


@pytest.mark.parametrize("row_count", [0, 3, 4])
def test_rows_of_every_chunk_are_inserted(insert_addresses, monkeypatch, row_count):
    monkeypatch.setattr(bulk_inserts, "MAX_CHUNK_BYTES", 60)

    addresses = insert_addresses(*[{}] * row_count)

    assert [row.position for row in addresses] == list(range(1, row_count + 1))


@pytest.mark.parametrize("is_selected", [True, False])
def test_json_and_boolean_values_are_stored_exactly(app, manager_client, is_selected):
    import_id = ImportDriver(manager_client, build_csv(create_rows(1))).file["id"]
    row = {
        "statuses": [],
        "edits": [{"value": SPECIAL_TEXT, "previous_value": None}],
        "is_selected": is_selected,
    }

    with app.app_context():
        insert_rows(
            encode_rows(ImportChange, [row]),
            import_id=import_id,
            number=1,
            kind="details",
            case_number="A-1",
            debtor_name="Ana Ruiz",
        )
        change = db.session.get_one(ImportChange, (import_id, 1))

    assert {key: getattr(change, key) for key in row} == row
