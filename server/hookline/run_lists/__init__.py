"""Run lists and their stops."""
