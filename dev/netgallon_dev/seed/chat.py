"""The support agent, and a closed conversation of the main fleet."""

from datetime import timedelta

from netgallon.chat.models import ChatReadMarker, MessageKind
from netgallon.console.agents import create_agent
from netgallon.console.schemas import NewAgent
from netgallon.core.database import db
from netgallon_dev.conversations import add_conversation
from netgallon_dev.seed.context import SeedContext


def seed_chat(context: SeedContext) -> None:
    account, manager = context.agent_account, context.manager
    agent = create_agent(
        NewAgent(name=account.name, email=account.email, password=account.password)
    )
    thread = add_conversation(
        context.main_fleet,
        context.now - timedelta(days=3),
        [
            (manager, "One of my drivers had his card declined this morning. Can you see why?"),
            (agent, MessageKind.AGENT_JOINED),
            (agent, "The card had reached its daily limit, which resets at midnight."),
            (manager, "He has a long run tonight. Do I have to raise the limit for good?"),
            (agent, "No. He can ask for a one-time extra from My card, and you approve it."),
            (manager, "Done, and he's fueling now. Thanks!"),
            (agent, "Glad to hear it. Write to us here any time."),
            (agent, MessageKind.CLOSED),
        ],
    )
    # The agent's last message stays unread.
    db.session.add(
        ChatReadMarker(thread_id=thread.id, user_id=manager.id, sequence=thread.last_sequence - 2)
    )
