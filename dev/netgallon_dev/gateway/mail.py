"""SMTP sink: keeps every message in memory and delivers none."""

import email
import email.policy
import re
from dataclasses import dataclass, field
from datetime import UTC, datetime
from email.message import EmailMessage

from aiosmtpd.smtp import SMTP, Envelope, Session
from flask import Blueprint, Response, jsonify, render_template, request

from netgallon_dev.gateway.context import get_state

LINK_PATTERN = re.compile(r"(?:https?|netgallon)://[^\s<>\"]+")

blueprint = Blueprint("mail", __name__, url_prefix="/mail")


@dataclass(frozen=True)
class Mail:
    recipients: list[str]
    subject: str
    text: str
    html: str
    links: list[str]
    at: datetime


@dataclass
class Mailbox:
    """The received messages, newest first, and the aiosmtpd handler that stores them."""

    messages: list[Mail] = field(default_factory=list)

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        content = envelope.original_content or b""
        message = email.message_from_bytes(content, policy=email.policy.default)
        text = _read_body(message, "plain")
        mail = Mail(
            recipients=list(envelope.rcpt_tos),
            subject=message.get("Subject", ""),
            text=text,
            html=_read_body(message, "html"),
            links=LINK_PATTERN.findall(text),
            at=datetime.now(UTC),
        )
        self.messages.insert(0, mail)
        return "250 OK"


def _read_body(message: EmailMessage, subtype: str) -> str:
    body = message.get_body(preferencelist=(subtype,))
    return body.get_content() if body else ""


@blueprint.get("/")
def show_page() -> str:
    return render_template("mail.html", messages=get_state(Mailbox).messages)


@blueprint.get("/messages")
def list_messages() -> Response:
    recipient = request.args.get("to")
    messages = get_state(Mailbox).messages
    return jsonify([mail for mail in messages if not recipient or recipient in mail.recipients])
