"""Run the reader in a child process.

calamine allocates the whole rectangle between a sheet's first and last cell, so a 5 KB
workbook can ask for gigabytes, and a failed allocation aborts the process. A thread
could neither bound that nor be stopped.
"""

import json
import logging
import signal
import subprocess
import sys

from hookline.imports.reader.code_pages import CodePage, CodePageSamples
from hookline.imports.reader.refusals import SpreadsheetRefusedError
from hookline.imports.reader.sheets import Sheet, SourceRow

READER_TIMEOUT_SECONDS = 30

logger = logging.getLogger(__name__)


def read_spreadsheet(content: bytes, code_page: CodePage | None) -> list[Sheet]:
    try:
        process = subprocess.run(
            [sys.executable, "-m", "hookline.imports.reader", code_page or ""],
            input=content,
            capture_output=True,
            timeout=READER_TIMEOUT_SECONDS,
        )
    except subprocess.TimeoutExpired as error:
        message = f"reading took more than {READER_TIMEOUT_SECONDS} seconds"
        raise SpreadsheetRefusedError("sheet_too_large", message) from error
    if process.returncode == -signal.SIGABRT:
        raise SpreadsheetRefusedError("sheet_too_large", "memory limit exceeded")
    if process.returncode != 0:
        # An exception message can quote a cell, so only the stack frames are logged.
        lines = process.stderr.decode(errors="replace").splitlines()
        frames = [line for line in lines if line.startswith('  File "')]
        logger.error("spreadsheet reader failed:\n%s", "\n".join(frames))
        message = f"reader exited with status {process.returncode}"
        raise SpreadsheetRefusedError("damaged_file", message)

    output = json.loads(process.stdout)
    if "refusal" in output:
        raise SpreadsheetRefusedError(**output["refusal"])
    return [
        Sheet(
            name,
            is_hidden,
            [SourceRow(*row) for row in rows],
            CodePageSamples(*samples) if samples else None,
        )
        for name, is_hidden, rows, samples in output["sheets"]
    ]
