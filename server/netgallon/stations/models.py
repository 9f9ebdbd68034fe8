import uuid
from datetime import datetime
from enum import StrEnum

from geoalchemy2 import Geography, WKBElement
from sqlalchemy import CheckConstraint, Computed, ForeignKey, Index, func, text
from sqlalchemy.orm import Mapped, column_property, mapped_column

from netgallon.core.database import (
    Base,
    CreationTime,
    PriceColumn,
    UuidKey,
    create_enum_array_type,
    create_enum_check,
)
from netgallon.core.fuels import Fuel


class Amenity(StrEnum):
    TRUCK_LANES = "truck_lanes"
    DEF = "def"
    TRUCK_PARKING = "truck_parking"
    SHOWERS = "showers"
    SCALES = "scales"
    RESTROOMS = "restrooms"
    FOOD = "food"
    STORE = "store"
    CAR_WASH = "car_wash"
    AIR = "air"
    ATM = "atm"
    REPAIR = "repair"


class Station(Base):
    __tablename__ = "stations"
    __table_args__ = (
        Index(None, "location", postgresql_using="gist"),
        # The condition is always true. Changing a column that has a full unique index locks the row
        # against foreign key checks, so an import would block purchases until it commits.
        Index(None, "external_id", unique=True, postgresql_where=text("external_id IS NOT NULL")),
    )

    id: Mapped[UuidKey]
    # The id that the station's source, price sheets and the issuer use for it.
    external_id: Mapped[str]
    name: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
    location: Mapped[WKBElement] = mapped_column(
        Geography("POINT", srid=4326, spatial_index=False),
        Computed("ST_Point(lng, lat, 4326)::geography", persisted=True),
        deferred=True,
    )
    address: Mapped[str | None] = mapped_column()
    # Such as "Near Stowe, VT". An import sets it when its source gives no address.
    approximate_address: Mapped[str | None] = mapped_column(deferred=True)
    display_address: Mapped[str | None] = column_property(
        func.coalesce(address, approximate_address), deferred=True
    )
    state: Mapped[str | None]
    time_zone: Mapped[str]
    accepts: Mapped[bool]
    amenities: Mapped[list[Amenity]] = mapped_column(create_enum_array_type(Amenity), default=list)
    # OpenStreetMap opening_hours syntax, or free text.
    hours: Mapped[str | None]
    flagged_at: Mapped[datetime | None]
    updated_at: Mapped[CreationTime]
    # Copies of FuelPrice.net, which only the copy_net_prices triggers of fuel_prices write. With
    # them, the Finder ranks an area's stations without looking up a price for each.
    regular_net: Mapped[PriceColumn | None] = mapped_column(deferred=True)
    midgrade_net: Mapped[PriceColumn | None] = mapped_column(deferred=True)
    premium_net: Mapped[PriceColumn | None] = mapped_column(deferred=True)
    diesel_net: Mapped[PriceColumn | None] = mapped_column(deferred=True)


class StationSource(Base):
    """A record that a station was imported from. A site that is mapped twice has two."""

    __tablename__ = "station_sources"

    external_id: Mapped[str] = mapped_column(primary_key=True)
    station_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("stations.id"), index=True)
    # Whether the card network's station list contained the record.
    is_listed: Mapped[bool]
    # The position in the source, which differs from the station's after a correction.
    lat: Mapped[float]
    lng: Mapped[float]


class FuelPrice(Base):
    """The latest observed price of one fuel at one station, in dollars per gallon."""

    __tablename__ = "fuel_prices"
    __table_args__ = (
        create_enum_check("fuel", Fuel),
        CheckConstraint("0 <= discount AND discount < posted", name="net_price_positive"),
        # A search by total cost reads the prices of thousands of stations from this index alone.
        Index(
            None,
            "fuel",
            "station_id",
            postgresql_include=["posted", "discount", "net", "observed_at"],
        ),
    )

    station_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("stations.id"), primary_key=True)
    fuel: Mapped[Fuel] = mapped_column(primary_key=True)
    posted: Mapped[PriceColumn]
    discount: Mapped[PriceColumn]
    net: Mapped[PriceColumn] = mapped_column(Computed("posted - discount", persisted=True))
    observed_at: Mapped[datetime]


class LocationReport(Base):
    __tablename__ = "location_reports"

    id: Mapped[UuidKey]
    station_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("stations.id"), index=True)
    user_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("users.id"))
    # The reporter's position, which is null when the phone has no fix.
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    note: Mapped[str]
    at: Mapped[CreationTime]
    # Set when an agent corrects the station or dismisses its reports.
    resolved_at: Mapped[datetime | None]
