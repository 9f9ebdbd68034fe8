"""Turns typed text into the search key prefixes that it can mean."""

import re
from collections.abc import Iterator
from dataclasses import dataclass
from functools import lru_cache
from string import ascii_lowercase

from netgallon.geocoding.abbreviations import ABBREVIATIONS
from netgallon.geocoding.text import abbreviate_words, normalize_house_number, split_words
from netgallon.geocoding.us_states import STATE_CODES_BY_NAME

MAX_WORD_COUNT = 12
MAX_CORRECTED_LETTER_COUNT = 40
MIN_CORRECTED_QUERY_LENGTH = 4
MIN_STATE_PREFIX_LENGTH = 3

_HOUSE_NUMBER = re.compile(
    r"\s*(?P<number>[a-z]?\d+(?:-\d+|-?[a-z]| \d/\d)?)[\s,]+(?P<street>.+)", re.IGNORECASE
)
_IGNORED_PARTS = re.compile(
    r"(?:\b(?:apt|apartment|suite|unit)\b\.?\s*#?|#)\s*(?:\w*\d\w*|[a-z])\b"
    r"|(?<=\d{5})-\d{0,4}\s*$"
    r"|[\s,](?:usa|united states)\s*$",
    re.IGNORECASE,
)


@dataclass(frozen=True)
class Interpretation:
    """One reading of a query. "7 elm" is house 7 on Elm, or a name that starts with "7 elm"."""

    words: list[str]
    house_number: str | None = None


def interpret_query(query: str) -> list[Interpretation]:
    """Return the readings of `query`, the one with a house number first."""
    text = _IGNORED_PARTS.sub(" ", query)
    interpretations = [Interpretation(split_words(text)[:MAX_WORD_COUNT])]
    if match := _HOUSE_NUMBER.match(text):
        street_words = split_words(match["street"])[:MAX_WORD_COUNT]
        interpretations.insert(
            0, Interpretation(street_words, normalize_house_number(match["number"]))
        )
    return [interpretation for interpretation in interpretations if interpretation.words]


def build_complete_prefix(words: list[str]) -> str:
    """Return the prefix that requires the last word to be complete."""
    return " ".join(abbreviate_words(words)) + " "


@lru_cache(maxsize=4096)
def _list_word_completions(partial_word: str) -> tuple[str, ...]:
    """Return the key fragments that an unfinished word can become: "roa" gives "roa", "rd "."""
    abbreviations = {
        f"{abbreviation} "
        for word, abbreviation in ABBREVIATIONS.items()
        if word.startswith(partial_word) and not abbreviation.startswith(partial_word)
    }
    return (partial_word, *sorted(abbreviations))


def _generate_state_prefixes(words: list[str]) -> Iterator[str]:
    """Yield prefixes in which a state's name, at the end or before a ZIP code, is its code."""
    postcode = words[-1] if words[-1].isdigit() else ""
    name_words = words[:-1] if postcode else words
    for start in range(max(1, len(name_words) - 2), len(name_words)):
        typed_name = " ".join(name_words[start:])
        if len(typed_name) >= MIN_STATE_PREFIX_LENGTH:
            for name, code in STATE_CODES_BY_NAME.items():
                if name.startswith(typed_name):
                    yield build_complete_prefix([*name_words[:start], code.lower()]) + postcode


def list_typed_prefixes(words: list[str]) -> list[str]:
    """Return the key prefixes of `words` as typed, where the last word may be unfinished."""
    head = build_complete_prefix(words[:-1]).lstrip()
    prefixes = [head + completion for completion in _list_word_completions(words[-1])]
    return [*prefixes, *_generate_state_prefixes(words)]


def _list_single_edits(word: str) -> set[str]:
    """Return each string that is one deletion, transposition, substitution or insertion away."""
    edits = set()
    for index in range(len(word) + 1):
        head, tail = word[:index], word[index:]
        edits.add(head + tail[1:])
        edits.add(head + tail[1:2] + tail[:1] + tail[2:])
        edits.update(head + letter + tail[1:] for letter in ascii_lowercase)
        edits.update(head + letter + tail for letter in ascii_lowercase)
    return edits - {word, ""}


def list_corrected_prefixes(words: list[str]) -> list[str]:
    """Return the key prefixes of `words` with one typo corrected, or one space added or removed."""
    if len(" ".join(words)) < MIN_CORRECTED_QUERY_LENGTH:
        return []
    abbreviated_words = abbreviate_words(words)
    prefixes = set()
    letter_count = 0
    for index, word in enumerate(words):
        letter_count += len(word)
        if word.isdigit() or letter_count > MAX_CORRECTED_LETTER_COUNT:
            continue
        head = build_complete_prefix(words[:index]).lstrip()
        tail = "".join(f" {following}" for following in abbreviated_words[index + 1 :])
        for edit in _list_single_edits(word):
            abbreviation = ABBREVIATIONS.get(edit)
            prefixes.add(
                f"{head}{abbreviation}{tail or ' '}" if abbreviation else head + edit + tail
            )
        for split_index in range(1, len(word)):
            halves = abbreviate_words([word[:split_index], word[split_index:]])
            prefixes.add(head + " ".join(halves) + tail)
        if tail:
            joined_words = [word + words[index + 1], *words[index + 2 :]]
            prefixes.add(head + " ".join(abbreviate_words(joined_words)))
    return sorted(prefixes)


def list_shortened_prefixes(words: list[str]) -> list[str]:
    """Return prefixes without the last words, longest first, down to a third of the text."""
    prefixes = (build_complete_prefix(words[:count]) for count in range(len(words) - 1, 0, -1))
    min_length = max(MIN_CORRECTED_QUERY_LENGTH, len(build_complete_prefix(words)) // 3)
    return [prefix for prefix in prefixes if len(prefix) > min_length]
