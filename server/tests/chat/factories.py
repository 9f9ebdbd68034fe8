import secrets

from netgallon.chat import service
from netgallon.chat.history import get_thread
from netgallon.chat.schemas import NewChatMessage
from netgallon.console import agents
from netgallon.console.schemas import NewAgent

AGENT_PASSWORD = "correct horse battery"


def create_agent(name="Casey Brooks"):
    email = f"agent-{secrets.token_hex(4)}@example.com"
    return agents.create_agent(NewAgent(name=name, email=email, password=AGENT_PASSWORD))


def build_message(body):
    return NewChatMessage(client_message_id=secrets.token_hex(8), body=body)


def create_waiting_thread(manager, body="Hello"):
    return get_thread(service.send_user_message(manager, build_message(body)).message.thread_id)


def create_active_thread(manager, agent):
    """Return a thread whose last sequence is 2."""
    thread = create_waiting_thread(manager)
    service.join_thread(agent, thread.id)
    return thread


def send_reply(agent, thread, body):
    service.send_agent_message(agent, thread.id, build_message(body))
