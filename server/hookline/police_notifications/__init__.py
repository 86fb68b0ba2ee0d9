"""Records that the police were told of a recovery."""
