"""Roads, addresses, stations and sample prices, loaded through the real importers."""

from pathlib import Path
from tempfile import TemporaryDirectory

from sqlalchemy import func, select

from netgallon.core.database import db
from netgallon.geocoding.models import Address, Place, PlaceKind
from netgallon.geocoding.service import search_places
from netgallon.imports.osm import import_osm_extract
from netgallon.imports.places import import_zip_codes
from netgallon.imports.report import ImportReport
from netgallon.stations.models import Station
from netgallon_dev.region.files import write_osm_extract, write_zip_code_file
from netgallon_dev.region.prices import import_sample_prices
from netgallon_dev.region.street_map import write_street_map
from netgallon_dev.seed.context import SeedContext

FICTIONAL_START_ADDRESS = "1120 Oak Street, Alder Falls"


def seed_region(context: SeedContext) -> None:
    if context.osm_file:
        _import_extract(context.osm_file)
        context.sample_start_address = _find_address_near_station()
    else:
        _import_fictional_region()
        context.sample_start_address = FICTIONAL_START_ADDRESS
    import_sample_prices()
    start = search_places(context.sample_start_address)[0]
    context.sample_position = (start.lat, start.lng)


def _import_extract(osm_path: Path) -> None:
    import_osm_extract(osm_path, ImportReport(), accepts=True)
    write_street_map(osm_path)


def _import_fictional_region() -> None:
    with TemporaryDirectory() as directory:
        osm_path, zip_code_path = Path(directory, "region.osm.pbf"), Path(directory, "zip.csv")
        write_osm_extract(osm_path)
        write_zip_code_file(zip_code_path)
        _import_extract(osm_path)
        import_zip_codes(zip_code_path, ImportReport())


def _find_address_near_station() -> str:
    """Return an address on the street nearest to the station closest to the region's center."""
    center = select(func.ST_Point(func.avg(Station.lng), func.avg(Station.lat), 4326))
    station_location = (
        select(Station.location)
        .order_by(func.ST_Distance(Station.location, func.geography(center.scalar_subquery())))
        .limit(1)
    )
    house_number, street, city = db.session.execute(
        select(Address.house_number, Place.name, Place.city)
        .select_from(Place)
        .outerjoin(Address)
        .where(Place.kind == PlaceKind.STREET)
        .order_by(
            Address.house_number.is_(None),
            func.ST_Distance(Place.location, station_location.scalar_subquery()),
            Address.house_number,
        )
        .limit(1)
    ).one()
    return f"{house_number or ''} {street}, {city}".strip(" ,")
