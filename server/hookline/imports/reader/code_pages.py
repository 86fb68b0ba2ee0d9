"""Sample the text of a CSV file that is not Unicode, under each possible code page.

Such a file does not name its code page, and a few accented names are too little to
detect it from. The manager compares the samples and chooses.
"""

import re
from typing import Literal, NamedTuple, get_args

CodePage = Literal[
    "cp1252", "mac_roman", "cp850", "cp1250", "cp1251", "cp1253", "cp1254"
]
ASCII_BYTES = bytes(range(128))
WORD_PATTERN = re.compile(rb"[A-Za-z\x80-\xff]{1,30}")


class CodePageSamples(NamedTuple):
    decoded_words: list[str]
    alternative_words: dict[CodePage, list[str]]


def find_non_ascii_words(content: bytes) -> list[bytes]:
    """Return words that together contain every non-ASCII byte value of `content`."""
    remaining_bytes = set(content.translate(None, ASCII_BYTES))
    words = []
    for match in WORD_PATTERN.finditer(content):
        if not remaining_bytes:
            break
        if not remaining_bytes.isdisjoint(match[0]):
            words.append(match[0])
            remaining_bytes.difference_update(match[0])
    return words


def sample_code_pages(content: bytes, encoding: str) -> CodePageSamples | None:
    """Return None when `content` is Unicode or ASCII, and so has only one decoding."""
    if encoding.lower().startswith("utf") or content.isascii():
        return None
    words = find_non_ascii_words(content)
    samples = CodePageSamples([word.decode(encoding, "replace") for word in words], {})
    for code_page in get_args(CodePage):
        decoded_words = [word.decode(code_page, "replace") for word in words]
        is_decodable = "\N{REPLACEMENT CHARACTER}" not in "".join(decoded_words)
        listed_words = [samples.decoded_words, *samples.alternative_words.values()]
        if is_decodable and decoded_words not in listed_words:
            samples.alternative_words[code_page] = decoded_words
    return samples
