"""Health checks for load balancers, monitors and Dispatch."""
