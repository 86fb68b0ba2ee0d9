"""The client's order for an assignment, as its original file and as page images."""
