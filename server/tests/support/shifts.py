"""Requests that the tests of shifts share."""

SHIFT_ID = "00000000-0000-4000-8000-000000000001"
POSITION = {"lat": 33.4484, "lng": -112.074, "age_ms": 0}
SHIFT_REPORT = {
    "id": SHIFT_ID,
    "age_ms": 0,
    "remaining_ms": 12 * 60 * 60 * 1000,
    "has_ended": False,
    "can_alert": True,
    "position": POSITION,
}


def report_shift(client, **fields):
    return client.put("/shift", json=SHIFT_REPORT | fields)
