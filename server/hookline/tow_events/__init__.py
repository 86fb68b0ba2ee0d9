"""Hook and release events."""
