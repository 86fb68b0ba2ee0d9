"""The PDF documents of an assignment: recovery report and property inventory."""
