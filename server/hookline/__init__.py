"""The Hookline API server."""
