"""Outgoing e-mail and text messages."""
