import pytest

from hookline.assignments.asset_description import describe_asset
from hookline.models.assignments import Assignment


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"year": 2019, "make": "Ford", "model": "F-150"}, "2019 Ford F-150"),
        ({"make": "Ford"}, "Ford"),
        ({"year": 2019, "asset_type": "boat"}, "2019 Boat"),
        ({"asset_type": "other"}, "Asset"),
    ],
)
def test_description_uses_the_known_fields(fields, expected):
    assert describe_asset(Assignment(**fields)) == expected
