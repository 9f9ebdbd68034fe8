import uuid
from datetime import datetime

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from netgallon.chat.models import Agent
from netgallon.core.database import Base, UuidKey


class AgentSession(Base):
    """A browser that is signed in to the console. Deleting the row revokes its cookie."""

    __tablename__ = "agent_sessions"

    id: Mapped[UuidKey]
    agent_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("agents.id"), index=True)
    expires_at: Mapped[datetime]

    agent: Mapped[Agent] = relationship(lazy="joined", innerjoin=True)
