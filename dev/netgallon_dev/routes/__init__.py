"""Unauthenticated routes that exist only on the dev API, under /dev."""

import importlib
import pkgutil

from flask import Blueprint


def create_dev_blueprint() -> Blueprint:
    """Collect the `blueprint` of every module in this package."""
    dev_blueprint = Blueprint("dev", __name__, url_prefix="/dev")
    for module_info in pkgutil.iter_modules(__path__, prefix=f"{__name__}."):
        dev_blueprint.register_blueprint(importlib.import_module(module_info.name).blueprint)
    return dev_blueprint
