import re
from email import message_from_bytes, policy
from urllib.parse import parse_qs, urlsplit


class MailSink:
    """An aiosmtpd handler that keeps the messages that it receives."""

    def __init__(self):
        self.messages = []

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


def get_mail_part(message, subtype):
    return message.get_body([subtype]).get_content()


def get_link_url(message):
    return re.search(r"https://\S+", get_mail_part(message, "plain")).group()


def get_link_token(message):
    app_path = parse_qs(urlsplit(get_link_url(message)).query)["path"][0]
    return parse_qs(urlsplit(app_path).query)["token"][0]
