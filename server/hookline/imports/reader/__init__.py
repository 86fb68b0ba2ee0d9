"""Convert a CSV or XLSX file to rows of text."""
