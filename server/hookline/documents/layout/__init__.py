"""Fonts, pages and blocks. Nothing here knows about assignments."""
