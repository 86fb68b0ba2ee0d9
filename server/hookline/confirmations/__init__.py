"""Confirmations that an assignment is still active."""
