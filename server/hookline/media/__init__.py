"""The files of photo records."""
