"""Derives the search keys of places."""

import re
from collections.abc import Iterator
from typing import Any, NamedTuple

from sqlalchemy import ColumnElement, Row, exists, select

from netgallon.core.bulk import copy_rows
from netgallon.core.database import db
from netgallon.geocoding.models import Place, PlaceKind, SearchKey
from netgallon.geocoding.scopes import list_place_scopes
from netgallon.geocoding.text import list_street_name_variants, normalize_text

BATCH_SIZE = 5_000

# A result's cost is its penalty plus the logarithm of its distance, so a penalty of 1 weighs as
# much as being about three times as far away.
KIND_PENALTIES = {
    PlaceKind.TOWN: 0.5,
    PlaceKind.POSTCODE: 0.5,
    PlaceKind.STATION: 1.0,
    PlaceKind.STREET: 1.5,
}
PROMINENCE_BONUS = 0.5
VARIANT_PENALTY = 1.75
POSTAL_CITY_PENALTY = 4.0

OPTIONAL_TOWN_PREFIXES = ("st ", "mt ", "ft ")
# Mail for the municipalities "Barre City" and "Barre Town" is addressed to "Barre".
_MUNICIPALITY_TYPE = re.compile(r" (city|town|township|village)$")


class KeyText(NamedTuple):
    name: str
    qualifier: str
    penalty: float = 0


def _list_key_texts(place: Row[*tuple[Any, ...]]) -> list[KeyText]:
    name = normalize_text(place.name)
    city = normalize_text(place.city)
    city_and_state = f"{city} {place.state.lower()}"
    locality = f"{city_and_state} {place.postcode}"
    match place.kind:
        case PlaceKind.POSTCODE:
            return [
                KeyText(name, city_and_state),
                KeyText(city_and_state, name, POSTAL_CITY_PENALTY),
            ]
        case PlaceKind.STREET:
            variants = list_street_name_variants(name)[1:]
            postal_city = _MUNICIPALITY_TYPE.sub("", city)
            return [
                KeyText(name, locality),
                KeyText(name, f"{postal_city} {place.state.lower()} {place.postcode}"),
                *([KeyText(name, place.postcode)] if place.postcode else []),
                *(KeyText(variant, locality, VARIANT_PENALTY) for variant in variants),
            ]
        case PlaceKind.STATION if place.street_address:
            street_address = normalize_text(place.street_address)
            return [
                KeyText(name, locality),
                KeyText(name, f"{street_address} {locality}"),
                KeyText(street_address, locality, VARIANT_PENALTY),
            ]
        case PlaceKind.TOWN if name.startswith(OPTIONAL_TOWN_PREFIXES):
            short_name = name.partition(" ")[2]
            return [KeyText(name, locality), KeyText(short_name, locality, VARIANT_PENALTY)]
        case _:
            return [KeyText(name, locality)]


def _generate_key_rows(place: Row[*tuple[Any, ...]]) -> Iterator[tuple[object, ...]]:
    scopes = list_place_scopes(place.kind, place.lat, place.lng)
    place_penalty = KIND_PENALTIES[place.kind] - PROMINENCE_BONUS * place.prominence
    is_street = place.kind is PlaceKind.STREET
    # The trailing space lets a prefix require a complete last word.
    keys_by_text = {
        " ".join(f"{key.name} {key.qualifier}".split()) + " ": key
        for key in reversed(_list_key_texts(place))
    }
    for search_text, key in keys_by_text.items():
        values = (is_street, len(key.name), place_penalty + key.penalty, place.lat, place.lng)
        for scope in scopes:
            yield place.id, scope, search_text, *values


def create_missing_search_keys(*conditions: ColumnElement[bool]) -> None:
    """Create the keys of every place that has none and meets `conditions`."""
    statement = select(
        *(Place.id, Place.kind, Place.name, Place.street_address, Place.city, Place.state),
        *(Place.postcode, Place.prominence, Place.lat, Place.lng),
    ).where(~exists().where(SearchKey.place_id == Place.id), *conditions)
    # The sort completes the scan of search_keys before the loop starts to grow that table.
    statement = statement.order_by(Place.kind, Place.id)
    result = db.session.execute(statement, execution_options={"yield_per": BATCH_SIZE})
    for places in result.partitions():
        copy_rows(
            SearchKey.__tablename__,
            SearchKey.__table__.columns.keys(),
            (row for place in places for row in _generate_key_rows(place)),
        )
