"""The sync protocol: change counter, pull, push and live updates."""
