"""Alerts that tell an agent to stop working an assignment."""
