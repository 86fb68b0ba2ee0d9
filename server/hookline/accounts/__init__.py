"""Companies, users, sign-in, invitations and password reset."""
