"""Development tooling: the dev API entry, the fake gateway and the sample data."""
