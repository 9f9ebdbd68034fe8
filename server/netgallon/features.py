"""Registers each feature package with the application."""

from importlib import import_module
from importlib.util import find_spec
from pkgutil import iter_modules

from flask import Flask

import netgallon

# The modules of a feature that define tables, blueprints, scheduled jobs or outbox handlers.
ENTRY_MODULES = ("models", "routes", "commands", "tasks")


def register_features(app: Flask) -> None:
    """Import every feature's entry modules, and register the `blueprint` of each that has one."""
    feature_names = [package.name for package in iter_modules(netgallon.__path__) if package.ispkg]
    for feature_name in feature_names:
        for entry_name in ENTRY_MODULES:
            module_name = f"netgallon.{feature_name}.{entry_name}"
            module = import_module(module_name) if find_spec(module_name) else None
            if blueprint := getattr(module, "blueprint", None):
                app.register_blueprint(blueprint)
