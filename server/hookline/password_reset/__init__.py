"""Password reset by a code sent to an e-mail address or mobile number."""
