"""Agent accounts and their console sessions."""

import uuid
from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy import delete, select

from netgallon.auth.passwords import hash_password, verify_password
from netgallon.chat.models import Agent
from netgallon.chat.service import release_threads
from netgallon.console.models import AgentSession
from netgallon.console.schemas import AgentCredentials, NewAgent
from netgallon.core.clock import get_utc_now
from netgallon.core.database import db
from netgallon.core.errors import ConflictError, NotFoundError, UnauthenticatedError

SESSION_LIFETIME = timedelta(hours=12)


def create_agent(details: NewAgent) -> Agent:
    if _find_agent(details.email) is not None:
        raise ConflictError(
            f"An agent with email={details.email} already exists",
            reason="An agent already has that email.",
        )
    agent = Agent(
        name=details.name, email=details.email, password_hash=hash_password(details.password)
    )
    db.session.add(agent)
    db.session.commit()
    return agent


def list_agents() -> Sequence[Agent]:
    return db.session.scalars(select(Agent).order_by(Agent.email)).all()


def set_agent_password(credentials: AgentCredentials) -> Agent:
    """Replace the password, end the agent's sessions, and reactivate a deactivated agent."""
    agent = _get_agent(credentials.email)
    agent.password_hash = hash_password(credentials.password)
    agent.active = True
    db.session.execute(delete(AgentSession).where(AgentSession.agent_id == agent.id))
    db.session.commit()
    return agent


def deactivate_agent(email: str) -> Agent:
    agent = _get_agent(email)
    agent.active = False
    db.session.commit()
    release_threads(agent)
    return agent


def create_agent_session(email: str, password: str) -> AgentSession:
    agent = _find_agent(email)
    is_correct = verify_password(password, agent.password_hash if agent else None)
    if agent is None or not is_correct or not agent.active:
        raise UnauthenticatedError(
            "email and password do not match an active agent",
            code="invalid_credentials",
            reason="That email and password don't match.",
        )
    now = get_utc_now()
    db.session.execute(delete(AgentSession).where(AgentSession.expires_at < now))
    agent_session = AgentSession(agent=agent, expires_at=now + SESSION_LIFETIME)
    db.session.add(agent_session)
    db.session.commit()
    return agent_session


def find_session_agent(session_id: uuid.UUID) -> Agent | None:
    agent_session = db.session.get(AgentSession, session_id)
    if agent_session is None or agent_session.expires_at <= get_utc_now():
        return None
    return agent_session.agent if agent_session.agent.active else None


def revoke_agent_session(session_id: uuid.UUID) -> None:
    db.session.execute(delete(AgentSession).where(AgentSession.id == session_id))
    db.session.commit()


def _find_agent(email: str) -> Agent | None:
    return db.session.scalar(select(Agent).where(Agent.email == email))


def _get_agent(email: str) -> Agent:
    agent = _find_agent(email.strip().lower())
    if agent is None:
        raise NotFoundError(f"No agent has email={email}", reason="No agent has that email.")
    return agent
