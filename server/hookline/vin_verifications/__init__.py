"""Comparisons of a scanned or typed VIN with the assignment's."""
