"""The records of a tow, from its confirmation to the police notification."""
