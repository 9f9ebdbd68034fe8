import re

from flask import current_app

from tests.chat.factories import AGENT_PASSWORD

ACCEPT_JSON = {"Accept": "application/json"}


class ConsoleBrowser:
    """Keeps cookies, and sends the CSRF token of the last page that it loaded."""

    def __init__(self):
        self.client = current_app.test_client()
        self.csrf_token = None

    def load_page(self, path):
        html = self.client.get(path, follow_redirects=True).text
        self.csrf_token = re.search(r'name="csrf-token" content="(.+?)"', html)[1]
        return html

    def submit_form(self, path, **fields):
        return self.client.post(path, data={"csrf_token": self.csrf_token, **fields})

    def post_action(self, thread, action, **fields):
        data = {"csrf_token": self.csrf_token, **fields}
        path = f"/console/threads/{thread.id}/{action}"
        return self.client.post(path, data=data, headers=ACCEPT_JSON)

    def poll_thread(self, thread, **query):
        path = f"/console/threads/{thread.id}/messages"
        return self.client.get(path, query_string=query, headers=ACCEPT_JSON).json

    def sign_in(self, email, password=AGENT_PASSWORD):
        self.load_page("/console/sign-in")
        return self.submit_form("/console/sign-in", email=email, password=password)

    def is_signed_in(self):
        return self.client.get("/console/").status_code == 200


def open_console(agent):
    browser = ConsoleBrowser()
    browser.sign_in(agent.email)
    browser.load_page("/console/")
    return browser
