"""Create assignments from a CSV or XLSX file: upload, preview, confirm, import."""
