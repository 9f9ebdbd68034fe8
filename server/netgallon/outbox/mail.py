"""Branded mail over SMTP."""

import smtplib
import ssl
from dataclasses import dataclass
from urllib.parse import urlencode

from flask import current_app, render_template
from flask_mail import Connection, Message

from netgallon.config import get_settings
from netgallon.outbox.service import PermanentDeliveryError

SMTP_TIMEOUT_SECONDS = 10


@dataclass(frozen=True)
class MailContent:
    subject: str
    body: str
    action_label: str
    app_path: str
    footnote: str


class _TimedConnection(Connection):
    """Adds the timeout and the certificate check that Flask-Mail's connection lacks."""

    def configure_host(self) -> smtplib.SMTP:
        settings = get_settings()
        host = smtplib.SMTP(settings.smtp_host, settings.smtp_port, timeout=SMTP_TIMEOUT_SECONDS)
        if settings.smtp_use_tls:
            host.starttls(context=ssl.create_default_context())
        if settings.smtp_username and settings.smtp_password:
            host.login(settings.smtp_username, settings.smtp_password.get_secret_value())
        return host


def send_mail(recipient: str, content: MailContent) -> None:
    """Send now. Call it from an outbox handler, which retries after a failure."""
    settings = get_settings()
    # Mail clients do not link custom schemes, so the link opens a page that opens the app.
    url = f"{settings.public_url.rstrip('/')}/open?{urlencode({'path': content.app_path})}"
    message = Message(
        subject=" ".join(content.subject.split()),
        sender=settings.mail_sender,
        recipients=[recipient],
        body=render_template("mail/message.txt", content=content, url=url),
        html=render_template("mail/message.html", content=content, url=url),
    )
    try:
        with _TimedConnection(current_app.extensions["mail"]) as connection:
            connection.send(message)
    except smtplib.SMTPRecipientsRefused as error:
        reply_codes = [code for code, _ in error.recipients.values()]
        if min(reply_codes) >= 500:
            raise PermanentDeliveryError(f"recipient refused with {reply_codes=}") from error
        raise
