"""What the API can do while an import's transaction is open."""

from sqlalchemy import select

from netgallon.core.database import db
from netgallon.imports.report import ImportReport
from netgallon.imports.station_merge import merge_stations
from netgallon.imports.station_sites import StationRecord
from netgallon.stations.models import Station
from tests.support.factories import create_station


def test_station_whose_id_is_changing_can_get_a_purchase():
    station = create_station(external_id="way/1", name="Acme")
    record = StationRecord(2, "77", "Acme", station.lat, station.lng, None, None, None, True, [])
    summary = merge_stations([record], ImportReport(), is_listed=True, stated_amenities=[])

    # Inserting a transaction takes this lock, for the foreign key to its station.
    lock = select(Station.id).with_for_update(read=True, key_share=True, skip_locked=True)
    with db.engine.connect() as connection:
        lockable_ids = connection.scalars(lock).all()

    assert summary["Stations changed"] == 1
    assert lockable_ids == [station.id]
