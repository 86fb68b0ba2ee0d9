import pytest

from hookline.accounts.field_types import normalize_phone_number


@pytest.mark.parametrize(
    ("text", "expected_number"),
    [
        ("6025550142", "+16025550142"),
        ("(602) 555-0142", "+16025550142"),
        ("1-602-555-0142", "+16025550142"),
        ("+1 602.555.0142", "+16025550142"),
        # As iOS copies it from Contacts, with direction marks and no-break characters.
        ("\u202d(602)\u00a0555\u20110142\u202c", "+16025550142"),
        ("+44 (0)7700 900123", "+447700900123"),
        ("011 44 7700 900123", "+447700900123"),
    ],
)
def test_typed_number_becomes_e164(text, expected_number):
    assert normalize_phone_number(text) == expected_number


@pytest.mark.parametrize(
    "text", ["", "none", "555-0142", "602555014", "60255501422", "602-555-0142 x12"]
)
def test_invalid_length_or_extension_is_rejected(text):
    with pytest.raises(ValueError, match="phone number"):
        normalize_phone_number(text)
