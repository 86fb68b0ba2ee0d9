"""Search of the Closed assignments that phones no longer keep."""
