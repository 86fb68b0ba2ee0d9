"""Export a list of assignments as an XLSX workbook."""
