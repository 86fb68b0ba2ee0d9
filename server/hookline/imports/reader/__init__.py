"""Turn a file into rows of text, in a child process with limited memory and time.

These modules import neither Flask nor pydantic, so that the process starts quickly.
"""
