class CommandError(Exception):
    """A failure that the operator can correct. A command prints it without a traceback."""
