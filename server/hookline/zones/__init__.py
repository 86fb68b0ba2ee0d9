"""The areas by which a company divides its assignments, each with a default agent."""
