"""Read a file from standard input and write its sheets, or a refusal, as JSON.

The only argument is the code page of a CSV file, or an empty string to detect it.
"""

import json
import sys

from hookline import limits
from hookline.imports.reader.file_format import read_sheets
from hookline.imports.reader.refusals import SpreadsheetRefusedError
from hookline.imports.reader.sheets import collect_sheets


def limit_memory() -> None:
    # Only Linux enforces RLIMIT_AS, and Windows has no `resource` module.
    if sys.platform == "linux":
        import resource

        max_bytes = limits.MAX_IMPORT_READER_MEMORY_BYTES
        resource.setrlimit(resource.RLIMIT_AS, (max_bytes, max_bytes))
        resource.setrlimit(resource.RLIMIT_CORE, (0, 0))


def main() -> None:
    limit_memory()
    try:
        sheets = collect_sheets(read_sheets(sys.stdin.buffer.read(), sys.argv[1]))
        output = json.dumps({"sheets": sheets})
    except SpreadsheetRefusedError as error:
        output = json.dumps({"refusal": vars(error)})
    except MemoryError:
        refusal = SpreadsheetRefusedError("sheet_too_large", "memory limit exceeded")
        output = json.dumps({"refusal": vars(refusal)})
    sys.stdout.write(output)


if __name__ == "__main__":
    main()
