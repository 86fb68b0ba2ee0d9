"""Assignments: fields, status moves, conflicts and visibility."""
