"""Attempts, photos, condition reports and signatures."""
