"""A manager's changes to clients."""
