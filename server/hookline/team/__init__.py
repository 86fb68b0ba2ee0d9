"""A manager's administration of the company's users."""
