"""The notifications that card changes cause."""

from netgallon.cards.models import Card
from netgallon.notifications.models import NotificationEvent
from netgallon.notifications.service import NotificationContent, notify_driver, notify_managers


def format_card_name(card: Card) -> str:
    return f"card ending in {card.last4}" if card.last4 else "new card"


def notify_card_status(card: Card, title: str, predicate: str) -> None:
    """Tell the managers and the card's driver. `predicate` follows the card's name."""
    owner = f"{card.driver.name}'s" if card.driver else "The unassigned"
    sentence = f"{format_card_name(card)} {predicate}"
    event = NotificationEvent.CARD_STATUS
    notify_managers(
        card.fleet_id, NotificationContent(event, title, f"{owner} {sentence}", f"cards/{card.id}")
    )
    notify_driver(card.driver, NotificationContent(event, title, f"Your {sentence}", "my-card"))
