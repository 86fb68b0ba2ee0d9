"""The PDF that shows a client whether a tow was permitted, and what happened."""
