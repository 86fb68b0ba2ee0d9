"""Invitations, through which every user but the first joins a company."""
