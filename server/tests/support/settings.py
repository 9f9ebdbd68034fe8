import os
import secrets

from pydantic import SecretStr

from netgallon.config import Settings

# Nothing listens on this port, so a test reaches an outside system only through a fixture.
CLOSED_PORT = 1
CLOSED_URL = f"http://127.0.0.1:{CLOSED_PORT}"


def create_settings(database_url, data_dir):
    return Settings(
        database_url=database_url,
        redis_url=os.environ.get("REDIS_URL", "redis://127.0.0.1:6379/0"),
        redis_key_prefix=f"netgallon-test-{secrets.token_hex(6)}",
        secret_key=secrets.token_hex(32),
        public_url="https://api.example.com",
        app_link_prefix="netgallon://",
        data_dir=data_dir,
        smtp_host="127.0.0.1",
        smtp_port=CLOSED_PORT,
        smtp_use_tls=False,
        mail_sender="Netgallon <no-reply@example.com>",
        push_host=CLOSED_URL,
        issuer_url=CLOSED_URL,
        issuer_api_key=secrets.token_hex(16),
        issuer_webhook_secret=secrets.token_hex(32),
        processor_url=CLOSED_URL,
        processor_api_key=secrets.token_hex(16),
        processor_webhook_secret=secrets.token_hex(32),
        bcrypt_rounds=4,
    )


def build_environment(settings):
    """Return the environment in which a subprocess loads `settings`."""
    variables = {
        name.upper(): value.get_secret_value() if isinstance(value, SecretStr) else str(value)
        for name, value in settings
        if value is not None
    }
    return {**os.environ, **variables}
