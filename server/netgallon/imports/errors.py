class ImportFileError(Exception):
    """The file as a whole cannot be imported. The message names the cause and the fix."""


class RowError(Exception):
    """One row is invalid. It is reported and the import continues."""
