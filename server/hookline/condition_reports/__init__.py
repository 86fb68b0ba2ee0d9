"""Condition reports and their damage items."""
