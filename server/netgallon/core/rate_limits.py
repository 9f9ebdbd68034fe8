from flask_limiter import Limiter
from flask_limiter.util import get_remote_address

from netgallon.config import get_settings

limiter = Limiter(get_remote_address)

# One count per client address, shared by the sign-in routes of the API and the console.
limit_by_address = limiter.shared_limit(
    lambda: get_settings().sign_in_address_rate_limit, scope="sign_in"
)
