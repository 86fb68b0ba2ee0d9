"""Assignments: fields, status transitions, conflicts and visibility."""
