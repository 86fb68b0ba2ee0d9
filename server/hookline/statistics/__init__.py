"""The figures of the Reports screen, and the records behind each."""
