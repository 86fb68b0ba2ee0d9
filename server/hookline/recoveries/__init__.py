"""Recoveries and the recovery gate."""
