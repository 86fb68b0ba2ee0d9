from types import SimpleNamespace

import pytest

from hookline.documents.locations import list_location_lines

ADDRESSES = [
    SimpleNamespace(address_text="PO Box 7, Mesa, AZ", lat=None, lng=None),
    SimpleNamespace(address_text="418 Alder Court, Mesa, AZ", lat=33.4, lng=-111.8),
]


@pytest.mark.parametrize(
    ("location_text", "lat", "lng", "expected_lines"),
    [
        ("Row C", 33.4, -111.8, ["Row C", "33.40000, -111.80000"]),
        (
            "",
            33.401,
            -111.8,
            ["Near 418 Alder Court, Mesa, AZ", "33.40100, -111.80000"],
        ),
        ("", 33.41, -111.8, ["Near Mesa, AZ", "33.41000, -111.80000"]),
        ("", 30.0, -140.0, ["30.00000, -140.00000"]),
        ("Row C", None, None, ["Row C"]),
        ("", None, None, []),
    ],
)
def test_name_precedes_coordinates(location_text, lat, lng, expected_lines):
    record = SimpleNamespace(location_text=location_text, lat=lat, lng=lng)

    assert list_location_lines(record, ADDRESSES) == expected_lines
