"""Settings, read from environment variables of the same name in upper case."""

from pathlib import Path
from typing import Annotated

from flask import current_app
from pydantic import Field, SecretStr, ValidationError
from pydantic_settings import BaseSettings

SigningSecret = Annotated[SecretStr, Field(min_length=32)]


class Settings(BaseSettings):
    database_url: str
    database_pool_size: int = 10
    redis_url: str
    redis_key_prefix: str = "netgallon"
    secret_key: SigningSecret
    public_url: str
    app_link_prefix: str = "netgallon://"
    data_dir: Path
    trusted_proxy_count: int = Field(default=0, ge=0)

    smtp_host: str
    smtp_port: int = 587
    smtp_use_tls: bool = True
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_sender: str

    push_host: str = "https://exp.host"
    push_access_token: SecretStr | None = None

    issuer_url: str
    issuer_api_key: SecretStr
    issuer_webhook_secret: SigningSecret
    processor_url: str
    processor_api_key: SecretStr
    processor_webhook_secret: SigningSecret

    bcrypt_rounds: int = 12
    sign_in_rate_limit: str = "10 per 15 minutes"
    sign_in_address_rate_limit: str = "60 per minute"


def load_settings() -> Settings:
    """Read the environment, or exit with one line per missing or invalid setting."""
    try:
        return Settings()
    except ValidationError as error:
        lines = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise SystemExit("\n".join(["Invalid settings:", *lines])) from None


def get_settings() -> Settings:
    settings: Settings = current_app.config["SETTINGS"]
    return settings
