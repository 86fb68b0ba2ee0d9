"""Attempts to locate an asset."""
