"""Updates on open assignments, and the other e-mails that a client receives."""
