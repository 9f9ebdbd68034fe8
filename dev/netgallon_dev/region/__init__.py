"""A fictional region, generated as an OpenStreetMap extract, and its sample prices."""
