"""Normalization of names and addresses, for comparison and for display."""

import re
import unicodedata

from netgallon.geocoding.abbreviations import ABBREVIATIONS, DIRECTIONS, STREET_TYPES

_IGNORED_CHARACTERS = re.compile("['’\u0300-\u036f]")
_WORD = re.compile(r"[a-z0-9]+")
_ORDINAL_SUFFIX = re.compile(r"(?<=\d)(St|Nd|Rd|Th)\b")
_POSSESSIVE = re.compile(r"'S\b")
_ROUTE_NETWORK = re.compile(r"^[A-Z][a-z](?= (Route|Rte|Highway|Hwy) \d| \d+[A-Z]?$)")
_COMPOUND_DIRECTION = re.compile(r"\b[NS][ew]\b")


def split_words(text: str) -> list[str]:
    """Return the lowercase words of `text`, without accents and punctuation."""
    decomposed = unicodedata.normalize("NFKD", text).lower()
    return _WORD.findall(_IGNORED_CHARACTERS.sub("", decomposed))


def abbreviate_words(words: list[str]) -> list[str]:
    return [ABBREVIATIONS.get(word, word) for word in words]


def normalize_text(text: str) -> str:
    """Map spellings to one form: "North Main Street" and "N MAIN ST." give "n main st"."""
    return " ".join(abbreviate_words(split_words(text)))


def normalize_house_number(text: str) -> str:
    """Map "12-A" and "12 a" to "12a", and "9 1/2" to "9 1/2"."""
    return re.sub(r"(?<=\d)[- ]+(?=[a-z]$)", "", " ".join(text.lower().split()))


def list_street_name_variants(normalized_name: str) -> list[str]:
    """Return the name, then the shorter forms that people type for it.

    "n main st" is also found as "main st", "n main" and "main", and "vt rte 100" as "rte 100"
    and "vt 100".
    """
    words = normalized_name.split()
    variants = [words]
    if len(words) > 2 and words[1] in ("rte", "hwy") and words[2][0].isdigit():
        variants += [words[1:], [words[0], *words[2:]]]
    if len(words) > 2 and words[0] in DIRECTIONS:
        variants.append(words[1:])
    for optional_endings in (DIRECTIONS, STREET_TYPES):
        variants += [
            variant[:-1]
            for variant in variants
            if len(variant) > 1 and variant[-1] in optional_endings
        ]
    return list(dict.fromkeys(" ".join(variant) for variant in variants))


def capitalize_name(name: str) -> str:
    """Convert an all-uppercase or all-lowercase name to title case; keep mixed case as it is."""
    if not (name.isupper() or name.islower()):
        return name
    title = name.title()
    for pattern in (_ORDINAL_SUFFIX, _POSSESSIVE):
        title = pattern.sub(lambda match: match[0].lower(), title)
    for pattern in (_ROUTE_NETWORK, _COMPOUND_DIRECTION):
        title = pattern.sub(lambda match: match[0].upper(), title)
    return title


def format_address(street_address: str, city: str, state: str, postcode: str) -> str:
    """Join the parts that are not empty, as in "12 Main Street, Stowe, VT 05672"."""
    return ", ".join(filter(None, (street_address, city, f"{state} {postcode}".strip())))
