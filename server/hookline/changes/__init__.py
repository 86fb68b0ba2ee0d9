"""The change log: the company transaction, operations and their notifications."""
