"""`python -m netgallon_dev.gateway` serves the gateway until the process is terminated."""

import logging
import signal

from netgallon_dev.gateway.context import GatewaySettings
from netgallon_dev.gateway.server import run_gateway

logging.getLogger("werkzeug").setLevel(logging.WARNING)
with run_gateway(GatewaySettings()):
    signal.pause()
