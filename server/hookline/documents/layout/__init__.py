"""Fonts, pages and blocks. This package does not depend on assignments."""
