"""What every route shares: blueprints, schema types and the error format."""
