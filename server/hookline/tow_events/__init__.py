"""Tow events: `hooked` starts a tow, and `released` aborts it."""
