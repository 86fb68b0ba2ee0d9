"""The health check for load balancers and monitors."""
