"""Imports the roads, addresses, streets, towns and fuel stations of an OpenStreetMap extract."""

import re
from collections.abc import Iterator
from pathlib import Path

from osmium.filter import KeyFilter, TagFilter

from netgallon.geocoding.loading import PlaceRecord, load_places
from netgallon.geocoding.models import PlaceKind
from netgallon.geocoding.text import format_address
from netgallon.geocoding.us_states import find_state_code
from netgallon.imports.osm_features import OsmFeature, read_features
from netgallon.imports.report import ImportReport, Summary
from netgallon.imports.station_merge import merge_stations
from netgallon.imports.station_sites import StationRecord
from netgallon.imports.transaction import run_import_transaction
from netgallon.imports.values import find_postcode
from netgallon.routing.tiles import build_routing_tiles
from netgallon.stations.models import Amenity

PROMINENCE_BY_PLACE_TAG = {"hamlet": 0, "suburb": 0, "village": 1, "town": 2, "city": 3}
STREET_HIGHWAY_TAGS = frozenset(
    {"motorway", "trunk", "primary", "secondary", "tertiary"}
    | {"unclassified", "residential", "living_street", "service"}
)
# A station has an amenity when one of its keys is present with a value other than "no".
AMENITY_TAG_KEYS = {
    Amenity.TRUCK_LANES: ("hgv", "fuel:HGV_diesel"),
    Amenity.DEF: ("fuel:adblue", "fuel:def"),
    Amenity.TRUCK_PARKING: ("parking:hgv", "capacity:hgv"),
    Amenity.SHOWERS: ("shower",),
    Amenity.SCALES: ("weighbridge",),
    Amenity.RESTROOMS: ("toilets",),
    Amenity.FOOD: ("fast_food", "food", "cuisine"),
    Amenity.CAR_WASH: ("car_wash",),
    Amenity.AIR: ("compressed_air",),
    Amenity.ATM: ("atm",),
    Amenity.REPAIR: ("service:vehicle:car_repair", "service:vehicle:truck_repair"),
}
AMENITIES_BY_SHOP_TAG = {
    **dict.fromkeys(("convenience", "kiosk", "supermarket", "yes"), Amenity.STORE),
    **dict.fromkeys(("car_repair", "truck_repair"), Amenity.REPAIR),
}


def _find_state(tags: dict[str, str]) -> str:
    names = [tags.get("addr:state", ""), tags.get("is_in:state", "")]
    # `is_in` runs from the county, which can have a state's name, to the country.
    names += reversed(tags.get("is_in", "").split(","))
    return next(filter(None, map(find_state_code, names)), "")


def _find_postcode(tags: dict[str, str]) -> str:
    return find_postcode(tags.get("addr:postcode", "")) or ""


def _generate_place_records(feature: OsmFeature) -> Iterator[PlaceRecord]:
    tags, point = feature.tags, (feature.lat, feature.lng)
    prominence = PROMINENCE_BY_PLACE_TAG.get(tags.get("place", ""))
    if "name" in tags and prominence is not None and feature.osm_id.startswith("node/"):
        state = _find_state(tags)
        yield PlaceRecord(PlaceKind.TOWN, tags["name"], *point, state=state, prominence=prominence)
    if "name" in tags and tags.get("highway") in STREET_HIGHWAY_TAGS:
        yield PlaceRecord(PlaceKind.STREET, tags["name"], *point)
    if "addr:housenumber" in tags and "addr:street" in tags:
        for house_number in re.split("[;,]", tags["addr:housenumber"]):
            yield PlaceRecord(
                PlaceKind.STREET,
                tags["addr:street"],
                *point,
                house_number=house_number,
                city=tags.get("addr:city", ""),
                state=_find_state(tags),
                postcode=_find_postcode(tags),
            )


def _read_places(osm_path: Path) -> Iterator[PlaceRecord]:
    for feature in read_features(osm_path, KeyFilter("name", "addr:housenumber")):
        yield from _generate_place_records(feature)


def _list_amenities(tags: dict[str, str]) -> list[Amenity]:
    amenities = {
        amenity
        for amenity, keys in AMENITY_TAG_KEYS.items()
        if any(tags.get(key, "no") not in ("no", "0") for key in keys)
    }
    if tags.get("shop") in AMENITIES_BY_SHOP_TAG:
        amenities.add(AMENITIES_BY_SHOP_TAG[tags["shop"]])
    return sorted(amenities)


def _format_station_address(tags: dict[str, str]) -> str | None:
    if "addr:street" not in tags:
        return None
    street_address = f"{tags.get('addr:housenumber', '')} {tags['addr:street']}".strip()
    return format_address(
        street_address, tags.get("addr:city", ""), _find_state(tags), _find_postcode(tags)
    )


def _read_stations(osm_path: Path, accepts: bool) -> Iterator[StationRecord]:
    features = read_features(osm_path, TagFilter(("amenity", "fuel")))
    for index, (osm_id, tags, lat, lng) in enumerate(features):
        if tags.get("access") not in ("private", "no"):
            yield StationRecord(
                row_number=index,
                external_id=osm_id,
                name=tags.get("name") or tags.get("brand") or tags.get("operator"),
                lat=lat,
                lng=lng,
                address=_format_station_address(tags),
                state=_find_state(tags) or None,
                hours=tags.get("opening_hours"),
                accepts=accepts,
                amenities=_list_amenities(tags),
            )


def import_osm_extract(osm_path: Path, report: ImportReport, *, accepts: bool) -> Summary:
    """Import `osm_path`. `accepts` applies to its stations that are not on the network's list."""
    report.on_stage("Building the road network")
    with build_routing_tiles(osm_path) as build, run_import_transaction():
        counts = load_places(report.track_records(_read_places(osm_path)))
        station_summary = merge_stations(
            report.track_records(_read_stations(osm_path, accepts)),
            report,
            is_listed=False,
            stated_amenities=list(Amenity),
        )
    return {
        "Extracts in the road network": len(build.extract_names),
        "Extracts added or changed": int(build.is_changed),
        "Streets and towns added or changed": counts.changed_place_count,
        "Addresses added or changed": counts.changed_address_count,
        **station_summary,
    }
