"""Status events and timeline notes."""
