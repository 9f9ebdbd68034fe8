"""Test clients that behave like separate processes and check responses against OpenAPI."""

import contextvars
import json
import re
from concurrent.futures import ThreadPoolExecutor
from functools import cache
from threading import Barrier

import jsonschema_rs
from flask import current_app, has_app_context
from flask.testing import FlaskClient
from werkzeug.exceptions import HTTPException

from netgallon.auth.sessions import create_session, encode_token
from netgallon.core.database import db
from netgallon.core.webhooks import sign_webhook
from netgallon.openapi import build_document

get_openapi_document = cache(build_document)


class ApiClient(FlaskClient):
    def open(self, *args, **kwargs):
        """Run the request with its own database session, so that a missing commit is detected."""
        if has_app_context():
            db.session.commit()
        kwargs.setdefault("buffered", True)
        response = contextvars.Context().run(super().open, *args, **kwargs)
        if has_app_context():
            db.session.expire_all()
        self._validate_response(response)
        return response

    def post_webhook(self, path, secret, payload):
        body = json.dumps(payload).encode()
        headers = sign_webhook(secret.get_secret_value(), body)
        return self.post(path, data=body, headers=headers, content_type="application/json")

    def _validate_response(self, response):
        request = response.request
        try:
            rule, _ = self.application.url_map.bind("localhost").match(
                request.path, request.method, return_rule=True
            )
        except HTTPException:
            return
        path = re.sub(r"<(?:\w+:)?(\w+)>", r"{\1}", rule.rule)
        if response.is_json and response.data and path in get_openapi_document()["paths"]:
            status = str(response.status_code) if response.status_code < 400 else "default"
            _get_validator(path, request.method.lower(), status).validate(response.json)


@cache
def _get_validator(path, method, status):
    document = get_openapi_document()
    content = document["paths"][path][method]["responses"][status]["content"]
    schema = content["application/json"]["schema"]
    return jsonschema_rs.Draft202012Validator({**schema, "components": document["components"]})


def create_token(user):
    token = encode_token(create_session(user))
    db.session.commit()
    return token


def create_client(user=None, token=None):
    """Return a client that is signed in as `user`, sends `token`, or is anonymous."""
    client = current_app.test_client()
    token = create_token(user) if user else token
    if token:
        client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {token}"
    return client


def run_concurrently(*calls):
    """Start `calls` together, each in its own thread, and return their results in order."""
    db.session.commit()
    barrier = Barrier(len(calls))

    def run_call(call):
        barrier.wait()
        return contextvars.Context().run(call)

    with ThreadPoolExecutor(len(calls)) as executor:
        results = list(executor.map(run_call, calls))
    db.session.expire_all()
    return results
