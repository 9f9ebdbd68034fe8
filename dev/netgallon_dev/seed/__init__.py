"""Sample data for the dev database: one module per feature."""
