"""The migration derives clients and restrictions from what Hookline 1.0.0 stored."""

import flask_migrate
import pytest
from sqlalchemy import select, text

from hookline.app import create_app
from hookline.database import db
from hookline.models.accounts import User
from tests.released_formats.released_database import restore_released_storage
from tests.support.factories import create_signed_in_client
from tests.support.operations import VALID_VIN
from tests.support.restrictions import get_restriction_state
from tests.support.settings import create_test_settings
from tests.support.sync import pull_changes

# FX-101 is closed, FX-102 deleted, FX-103 recovered, FX-108 on hold and FX-112 open.
ADDITIONAL_HISTORY = [
    "UPDATE assignments SET close_reason = 'bankruptcy' WHERE case_number = 'FX-101'",
    f"""
    UPDATE assignments SET vin = '{VALID_VIN}'
    WHERE case_number IN ('FX-101', 'FX-102', 'FX-103', 'FX-108', 'FX-112')
    """,
    "UPDATE change_counters SET value = 1000",
]
RELEASED_CURSOR = 1000


@pytest.fixture(scope="module")
def upgraded_app():
    with restore_released_storage() as (database_url, media_directory):
        app = create_app(
            create_test_settings(
                database_url=database_url, media_directory=media_directory
            )
        )
        with app.app_context():
            for statement in ADDITIONAL_HISTORY:
                db.session.execute(text(statement))
            db.session.commit()
            flask_migrate.upgrade()
        yield app
        with app.app_context():
            db.engine.dispose()


def sign_in(app, username):
    with app.app_context():
        user = db.session.scalar(select(User).filter_by(username=username))
    return create_signed_in_client(app, user)


def test_spellings_of_one_name_become_one_client(upgraded_app):
    page = pull_changes(sign_in(upgraded_app, "nora"))

    names_by_id = {client["id"]: client["name"] for client in page["clients"]}
    assert sorted(names_by_id.values()) == [
        "Example Auto Finance",
        "Placeholder Bank",
        "Sample Credit Union",
    ]
    for row in page["assignments"]:
        assert names_by_id[row["client_id"]].lower() == row["client_name"].lower()
        assert row["client_reference"] == row["case_number"]


def test_close_for_bankruptcy_restricts_the_unclosed_assignments(upgraded_app):
    client = sign_in(upgraded_app, "nora")

    states = {
        row["case_number"]: get_restriction_state(client, row["id"])
        for row in pull_changes(client)["assignments"]
        if row["assignment_restrictions"]
    }

    assert states == {
        number: ["OnHold", "bankruptcy"] for number in ("FX-103", "FX-108", "FX-112")
    }


def test_agent_pulls_the_new_holds_and_their_alerts(upgraded_app):
    page = pull_changes(sign_in(upgraded_app, "owen"), RELEASED_CURSOR)

    for table in ("assignments", "hold_alerts"):
        assert sorted(row["case_number"] for row in page[table]) == ["FX-103", "FX-112"]
