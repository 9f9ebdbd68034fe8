import uuid

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from netgallon.core.database import Base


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
