"""The sections that the documents are composed of."""
