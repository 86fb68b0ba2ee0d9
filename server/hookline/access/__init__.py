"""Who calls a route, and which records they may see."""
