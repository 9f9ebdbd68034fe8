import uuid

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from netgallon.core.database import Base, CreationTime


class Receipt(Base):
    """A purchase's photo. It is kept in the database, so one backup covers it."""

    __tablename__ = "receipts"

    transaction_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("transactions.id"), primary_key=True
    )
    file_name: Mapped[str]
    jpeg: Mapped[bytes]
    width: Mapped[int]
    height: Mapped[int]
    uploaded_at: Mapped[CreationTime]
