"""In-memory fakes of the outside systems: mail, push, card issuer, pump and processor."""
