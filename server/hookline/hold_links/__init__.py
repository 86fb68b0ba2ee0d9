"""The links with which clients place holds without an account."""
