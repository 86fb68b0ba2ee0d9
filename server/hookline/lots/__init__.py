"""What happens in a storage lot: custody events and the debtor's personal property."""
