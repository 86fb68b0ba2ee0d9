"""Illustrations that stand in for the photos of the fictional company."""
