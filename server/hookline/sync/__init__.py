"""The sync protocol: pull, push and live updates."""
