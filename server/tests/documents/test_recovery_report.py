from hashlib import sha256
from pathlib import Path

import pytest

from tests.support.documents import (
    download_pdf,
    download_text,
    extract_text,
    recover_assignment,
)
from tests.support.images import (
    create_jpeg,
    create_oriented_jpeg,
    is_upright,
    upload_photo,
)
from tests.support.operations import (
    VALID_VIN,
    build_attempt,
    build_phone_confirmation,
    build_photo_withdrawal,
    build_police_notification,
    build_tow_event,
    build_vehicle_release,
    build_vin_verification,
)
from tests.support.sync import create_assignment, push_accepted

# The builders' device time, 03:15 UTC on January 8, in Phoenix.
LOCAL_TIME = "Jan 7, 2027, 8:15 PM MST"


def test_has_the_company_heading_and_footer(agent_client, assignment_id):
    recover_assignment(agent_client, assignment_id)

    text = download_text(agent_client, assignment_id)

    assert text.startswith(
        "Fixture Recovery 12 Depot Rd, Phoenix (602) 555-0100 · License RA-1234"
    )
    assert "Releases by appointment only." in text


def test_identifies_the_assignment_and_asset(manager_client):
    assignment_id = create_assignment(
        manager_client, case_number="27-001", vin=VALID_VIN, plate="CKT 4821"
    )
    recover_assignment(manager_client, assignment_id)

    text = download_text(manager_client, assignment_id)

    for expected in (
        "27-001",
        "2019 Ford F-150",
        VALID_VIN,
        "CKT 4821",
        "Mesa Credit Union",
        "Dana Whitlock",
    ):
        assert expected in text


def test_names_a_lienholder_as_the_legal_owner(manager_client):
    assignment_id = create_assignment(manager_client, lienholder_name="Mesa Trust")
    recover_assignment(manager_client, assignment_id)

    assert "LEGAL OWNER Mesa Trust" in download_text(manager_client, assignment_id)


def test_times_are_in_the_company_time_zone(agent_client, assignment_id):
    recover_assignment(agent_client, assignment_id)

    assert f"RECOVERED AT {LOCAL_TIME}" in download_text(agent_client, assignment_id)


@pytest.mark.parametrize(
    ("build_record", "fields", "expected"),
    [
        (build_phone_confirmation, {}, "Order confirmed active By phone with Lena"),
        (build_vin_verification, {}, f"VIN matched Scanned {VALID_VIN}"),
        (build_vin_verification, {"observed_vin": "999999"}, "VIN did not match"),
        (build_tow_event, {}, "On hook, order not confirmed"),
        (
            build_police_notification,
            {"reference": "77"},
            "Police notified Mesa Police · Ref. 77",
        ),
        (build_attempt, {}, "No contact"),
    ],
)
def test_lists_each_recorded_step(
    agent_client, assignment_id, build_record, fields, expected
):
    push_accepted(agent_client, build_record(assignment_id, **fields))
    recover_assignment(agent_client, assignment_id)

    assert f"{LOCAL_TIME} {expected}" in download_text(agent_client, assignment_id)


def test_marks_a_tow_event_with_a_confirmation(agent_client, assignment_id):
    confirmation = build_phone_confirmation(assignment_id)
    tow_event = build_tow_event(
        assignment_id, confirmation_id=confirmation["record_id"]
    )
    push_accepted(agent_client, confirmation, tow_event)
    recover_assignment(agent_client, assignment_id)

    assert "On hook, order confirmed" in download_text(agent_client, assignment_id)


def test_says_that_a_recovered_vehicle_was_released(agent_client, assignment_id):
    recover_assignment(agent_client, assignment_id)
    push_accepted(agent_client, build_vehicle_release(assignment_id))

    assert "released after this recovery" in download_text(agent_client, assignment_id)


def test_names_the_steps_that_were_not_recorded(agent_client, assignment_id):
    push_accepted(agent_client, build_tow_event(assignment_id))
    recover_assignment(agent_client, assignment_id)

    text = download_text(agent_client, assignment_id)

    assert "Not recorded: order confirmation, police notification." in text


@pytest.mark.parametrize(
    ("reading", "expected"),
    [
        (0, "ODOMETER 0 mi FUEL 0%"),
        (None, "ODOMETER Could not be read FUEL Could not be read"),
    ],
)
def test_distinguishes_zero_from_a_null_reading(
    agent_client, assignment_id, reading, expected
):
    report = {"odometer": reading, "fuel_pct": reading}
    recover_assignment(agent_client, assignment_id, condition_reports=report)

    assert expected in download_text(agent_client, assignment_id)


def test_omits_the_property_list(agent_client, assignment_id):
    report = {"personal_property": True, "property_list": "Insulin pen"}
    recover_assignment(agent_client, assignment_id, condition_reports=report)

    text = download_text(agent_client, assignment_id)

    assert "property" not in text.lower()
    assert "Insulin" not in text


@pytest.mark.parametrize(
    ("odometer", "unit", "expected"),
    [
        (84_210, "kilometers", "ODOMETER 84,210 km"),
        (412, "hours", "HOUR METER 412 hr"),
        (None, "none", "ODOMETER No meter"),
    ],
)
def test_reading_has_its_unit(agent_client, assignment_id, odometer, unit, expected):
    report = {"odometer": odometer, "odometer_unit": unit}
    recover_assignment(agent_client, assignment_id, condition_reports=report)

    assert expected in download_text(agent_client, assignment_id)


class TestInternalNotes:
    NOTES = ("Client pays late", "Gate code 4471", "Debtor blocked us")

    @pytest.fixture
    def assignment_id(self, manager_client, agent, agent_client):
        order_note, attempt_note, reason = self.NOTES
        record_id = create_assignment(manager_client, agent, notes=order_note)
        push_accepted(
            agent_client,
            build_attempt(record_id, note=attempt_note),
            build_tow_event(record_id),
            build_tow_event(record_id, event_type="released", release_reason=reason),
            build_tow_event(record_id),
        )
        recover_assignment(agent_client, record_id)
        return record_id

    def test_are_omitted_by_default(self, manager_client, assignment_id):
        text = download_text(manager_client, assignment_id)

        assert [note for note in self.NOTES if note in text] == []

    def test_manager_can_include_them(self, manager_client, assignment_id):
        text = download_text(manager_client, assignment_id, include_internal_notes=True)

        assert [note for note in self.NOTES if note not in text] == []

    def test_agent_cannot_include_them(self, agent_client, assignment_id):
        path = f"/assignments/{assignment_id}/recovery-report"

        response = agent_client.get(f"{path}?include_internal_notes=true")

        assert response.status_code == 403


def test_omits_a_withdrawn_photo(manager_client, agent_client, assignment_id):
    photo_id, *_ = recover_assignment(agent_client, assignment_id)
    upload_photo(agent_client, photo_id, create_jpeg())
    push_accepted(agent_client, build_photo_withdrawal(assignment_id, photo_id))

    pdf = download_pdf(manager_client, assignment_id)

    assert len(pdf.pages[0].images) == 0
    assert "phone: photo 1, photo 2, photo 3." in extract_text(pdf)


def test_photo_has_caption_time_source_position_and_sha256(agent_client, assignment_id):
    photo = {"caption": "Front", "capture_source": "gallery", "lat": 33.4, "lng": 0}
    photo_id, *_ = recover_assignment(agent_client, assignment_id, photos=photo)
    upload_photo(agent_client, photo_id, create_jpeg())

    text = download_text(agent_client, assignment_id)

    assert f"1. Front {LOCAL_TIME} Gallery · 33.40000, 0.00000" in text
    assert sha256(create_jpeg()).hexdigest() in text.replace(" ", "")


def test_photo_names_its_position_before_the_coordinates(agent_client, assignment_id):
    photo = {"capture_source": "camera", "lat": 33.41, "lng": -111.8}
    recover_assignment(agent_client, assignment_id, photos=photo)

    text = download_text(agent_client, assignment_id)

    assert "Near Mesa, AZ Camera · 33.41000, -111.80000" in text


def test_names_the_photos_that_are_not_uploaded(agent_client, assignment_id):
    photo_ids = recover_assignment(agent_client, assignment_id)
    for photo_id in photo_ids[::2]:
        upload_photo(agent_client, photo_id, create_jpeg())

    text = download_text(agent_client, assignment_id)

    assert "Still to arrive from the agent's phone: photo 2, photo 4." in text


@pytest.mark.parametrize(
    "damage_file",
    [Path.unlink, lambda path: path.write_bytes(create_jpeg()[:1000])],
    ids=["deleted", "truncated"],
)
def test_names_the_photo_whose_file_is_missing_or_corrupt(
    app, agent_client, assignment_id, damage_file
):
    photo_ids = recover_assignment(agent_client, assignment_id)
    remote_ids = [
        upload_photo(agent_client, photo_id, create_jpeg()).json["remote_id"]
        for photo_id in photo_ids
    ]
    [path] = app.extensions["settings"].media_directory.rglob(f"{remote_ids[1]}.jpg")
    damage_file(path)

    text = download_text(agent_client, assignment_id)

    assert text.count("File missing or damaged") == 1
    assert "Received, but now missing or damaged: photo 2." in text


@pytest.mark.parametrize("orientation", range(1, 9))
def test_rotated_photo_is_upright(agent_client, assignment_id, orientation):
    photo_id, *_ = recover_assignment(agent_client, assignment_id)
    upload_photo(agent_client, photo_id, create_oriented_jpeg(orientation))

    pdf = download_pdf(agent_client, assignment_id)

    # All pages share one resource dictionary.
    [embedded_file] = pdf.pages[0].images
    assert is_upright(embedded_file.image)


def test_unmounted_media_directory_gets_503(
    app, agent_client, assignment_id, tmp_path, monkeypatch
):
    photo_id, *_ = recover_assignment(agent_client, assignment_id)
    upload_photo(agent_client, photo_id, create_jpeg())
    monkeypatch.setattr(app.extensions["settings"], "media_directory", tmp_path)

    response = agent_client.get(f"/assignments/{assignment_id}/recovery-report")

    assert response.status_code == 503


def test_every_page_is_numbered(agent_client, assignment_id):
    recover_assignment(agent_client, assignment_id)

    pages = download_pdf(agent_client, assignment_id).pages

    assert len(pages) > 1
    for number, page in enumerate(pages, start=1):
        assert page.extract_text().split()[-4:] == [
            "Page",
            str(number),
            "of",
            str(len(pages)),
        ]
