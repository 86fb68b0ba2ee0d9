"""Photo records and their files."""
