"""Assignments: fields, status transitions, conflicts and the timeline."""
