"""The test logins in dev/accounts.json."""

from pathlib import Path

from pydantic import BaseModel, TypeAdapter

ACCOUNTS_FILE = Path(__file__).parent.parent / "accounts.json"


class Account(BaseModel):
    id: str
    name: str
    email: str
    password: str
    role: str
    fleet: str | None


def load_accounts() -> dict[str, Account]:
    """Return the test logins by `id`."""
    accounts = TypeAdapter(list[Account]).validate_json(ACCOUNTS_FILE.read_bytes())
    return {account.id: account for account in accounts}
