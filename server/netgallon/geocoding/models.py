from enum import StrEnum

from geoalchemy2 import Geography, WKBElement
from sqlalchemy import Computed, ForeignKey, Identity, Index, SmallInteger, Text, text
from sqlalchemy.orm import Mapped, mapped_column

from netgallon.core.database import Base


class PlaceKind(StrEnum):
    ADDRESS = "address"
    STREET = "street"
    TOWN = "town"
    POSTCODE = "postcode"
    STATION = "station"


class Place(Base):
    """A street, town, ZIP code or station that can be searched by name. Unknown text is ""."""

    __tablename__ = "places"
    __table_args__ = (
        Index(
            "ix_places_town_location",
            "location",
            postgresql_using="gist",
            postgresql_where=text("kind = 'town' AND prominence > 0"),
        ),
        Index(
            "ix_places_postcode_location",
            "location",
            postgresql_using="gist",
            postgresql_where=text("kind = 'postcode'"),
        ),
    )

    id: Mapped[int] = mapped_column(Identity(), primary_key=True)
    # The normalized fields that make two imported rows the same place.
    natural_key: Mapped[str] = mapped_column(Text(collation="C"), unique=True)
    kind: Mapped[PlaceKind]
    name: Mapped[str]
    street_address: Mapped[str]
    city: Mapped[str]
    state: Mapped[str]
    postcode: Mapped[str]
    # For a town: 0 (hamlet) to 3 (city).
    prominence: Mapped[int] = mapped_column(SmallInteger)
    lat: Mapped[float]
    lng: Mapped[float]
    location: Mapped[WKBElement] = mapped_column(
        Geography("POINT", srid=4326, spatial_index=False),
        Computed("ST_Point(lng, lat, 4326)::geography", persisted=True),
        deferred=True,
    )


class Address(Base):
    __tablename__ = "addresses"

    street_id: Mapped[int] = mapped_column(ForeignKey("places.id"), primary_key=True)
    house_number: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)
    lat: Mapped[float]
    lng: Mapped[float]


class SearchKey(Base):
    """One way to type a place, stored once for each scope that contains the place.

    The rows are derived from `places`. They have no foreign key, whose check would dominate the
    time of an import.
    """

    __tablename__ = "search_keys"
    __table_args__ = (
        Index(
            None,
            "scope",
            "search_text",
            postgresql_include=["place_id", "is_street", "name_length", "penalty", "lat", "lng"],
        ),
    )

    place_id: Mapped[int] = mapped_column(primary_key=True)
    scope: Mapped[int] = mapped_column(primary_key=True)
    search_text: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)
    is_street: Mapped[bool]
    # The length of the name at the start of `search_text`.
    name_length: Mapped[int] = mapped_column(SmallInteger)
    penalty: Mapped[float]
    lat: Mapped[float]
    lng: Mapped[float]
