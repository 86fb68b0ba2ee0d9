"""Suggest what a status means from its words. Only a manager's answer has an effect."""

import re

from hookline.models.imports import CLOSE_REASONS_BY_ANSWER, StatusAnswer

YES_VALUES = {"y", "yes", "true", "t", "x", "1", "*", "✓", "✔"}
NO_VALUES = {"n", "no", "false", "f", "0", "none", "n/a", "-", ""}

# The first match is suggested. A hold precedes a close, which cannot be undone.
STOP_WORDS: dict[StatusAnswer, str] = {
    "bankruptcy": r"bankrupt\w*|bk[oy]?\d*|ch(ap|apter)? ?(7|11|12|13)|automatic stay",
    "military_service": r"scra|military|active duty|deployed|service ?member",
    "tribal_land": r"tribal|reservation",
    "other_legal": r"legal hold|litigation|court order|injunction",
    "hold": r"(on)?holds?|held|stop(s|ped)?|suspend\w*|paused?|cease|inactive|dnr"
    r"|not active|(do not|dont|no) (repo\w*|recover|pick ?up|tow|take|work)",
    "close_paid": r"paid|pif|reinstate\w*|redeemed|settled|cured",
    "close_cancelled": r"cancel\w*|cxl|close[ds]?|recall(s|ed)?|withdrawn|void(ed)?",
    "close_other": r"recovered|repossessed",
}
STOP_PATTERNS = {
    answer: re.compile(rf"\b({words})\b") for answer, words in STOP_WORDS.items()
}
ANY_STOP_PATTERN = re.compile(rf"\b({'|'.join(STOP_WORDS.values())})\b")
ACTIVE_PATTERN = re.compile(
    r"(is )?(active|open|new|assigned|located|(ok to )?repo(ssess)?|(in)?voluntary)"
    r"( (orders?|accounts?|assignments?))?"
)
NEGATION_PATTERN = re.compile(
    r"\b(not?|non|off(?= hold)|ok|dismissed|lifted|released?|removed|expired)\b"
)


def normalize_words(text: str) -> str:
    """Return "do not repo" for "DoNotRepo" and "DO_NOT_REPO"."""
    text = re.sub(r"(?<=[a-z])(?=[A-Z])", " ", re.sub("['\u2019]", "", text))
    return " ".join(re.findall(r"[^\W_]+", text.casefold()))


def has_stop_word(text: str) -> bool:
    return ANY_STOP_PATTERN.search(normalize_words(text)) is not None


def has_status_word(text: str) -> bool:
    return has_stop_word(text) or suggest_answer(text) == "active"


def suggest_answer(text: str) -> StatusAnswer | None:
    """Return None for unknown words, and for a negated stop such as "BK dismissed"."""
    words = normalize_words(text)
    if ACTIVE_PATTERN.fullmatch(words):
        return "active"
    if NEGATION_PATTERN.search(ANY_STOP_PATTERN.sub("hold", words)):
        return None
    matches = (key for key, pattern in STOP_PATTERNS.items() if pattern.search(words))
    return next(matches, None)


def suggest_cell_answer(header: str, value: str) -> StatusAnswer | None:
    header_answer = suggest_answer(header)
    value_answer = suggest_answer(value)
    if header_answer is None:
        return value_answer
    if value.casefold() in YES_VALUES:
        return header_answer
    if value.casefold() in NO_VALUES:
        return "hold" if header_answer == "active" else "active"
    if header_answer == "active" or header_answer in CLOSE_REASONS_BY_ANSWER:
        return value_answer
    if NEGATION_PATTERN.search(normalize_words(value)):
        return None
    # "Active" under "Bankruptcy" is a bankruptcy, and so is "Ch 7" under "Hold reason".
    is_restriction = value_answer not in ("active", "hold", *CLOSE_REASONS_BY_ANSWER)
    return value_answer if value_answer and is_restriction else header_answer
