import pytest

from hookline.documents.damage_diagram import (
    DIAGRAM_HEIGHT,
    DIAGRAM_WIDTH,
    get_marker_positions,
)
from tests.support.documents import download_text, recover_assignment
from tests.support.operations import build_damage_item
from tests.support.sync import create_assignment


@pytest.mark.parametrize(
    ("asset_type", "has_diagram"), [("car", True), ("truck", True), ("boat", False)]
)
def test_only_cars_and_trucks_get_the_diagram(manager_client, asset_type, has_diagram):
    assignment_id = create_assignment(manager_client, asset_type=asset_type)
    item = build_damage_item(area="Windshield", severity="severe", note="Shattered")
    recover_assignment(
        manager_client, assignment_id, condition_reports={"damage_items": [item]}
    )

    text = download_text(manager_client, assignment_id)

    assert "1 Windshield Severe Shattered" in text
    assert ("FRONT REAR" in text) == has_diagram


def test_unknown_area_has_no_marker():
    assert list(get_marker_positions(["Driver's seat", "Hood"])) == [1]


def test_left_front_is_at_the_bottom_left():
    [(x, y)] = get_marker_positions(["Left front fender"]).values()

    assert x < DIAGRAM_WIDTH / 2
    assert y > DIAGRAM_HEIGHT / 2


def test_items_in_one_area_have_separate_markers():
    assert len(set(get_marker_positions(["Roof"] * 3).values())) == 3
