"""Development tooling. No product code imports it."""
