"""Police notifications of a recovery."""
