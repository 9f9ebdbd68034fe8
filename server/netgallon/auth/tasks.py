from datetime import timedelta

from netgallon.auth.links import revoke_links
from netgallon.auth.models import SignInLink, UserSession
from netgallon.auth.sessions import revoke_sessions
from netgallon.core.clock import get_utc_now
from netgallon.core.database import db
from netgallon.core.jobs import run_periodically


@run_periodically(timedelta(hours=1))
def delete_expired_credentials() -> None:
    now = get_utc_now()
    revoke_sessions(UserSession.expires_at < now)
    revoke_links(SignInLink.expires_at < now)
    db.session.commit()
