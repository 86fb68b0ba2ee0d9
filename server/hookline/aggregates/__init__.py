"""Read assignments, run lists and hold alerts with all their records."""
