"""Structured logs: one JSON object per line of standard output.

No log holds a rider's coordinates, search text, installation key or address.
"""

import logging
import sys
import traceback

import structlog
from structlog.typing import ExcInfo, Processor


def configure_logging() -> None:
    processors: list[Processor] = [
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.ExceptionRenderer(format_exception_without_message),
    ]
    renderer = structlog.processors.JSONRenderer()
    structlog.configure(processors=[*processors, renderer])

    handler = logging.StreamHandler(sys.stdout)
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(foreign_pre_chain=processors, processor=renderer)
    )
    logging.basicConfig(handlers=[handler], level=logging.WARNING)
    uvicorn_logger = logging.getLogger("uvicorn")
    uvicorn_logger.handlers.clear()
    uvicorn_logger.propagate = True
    # Its lines hold the client address and the query string.
    logging.getLogger("uvicorn.access").disabled = True


def format_exception_without_message(exc_info: ExcInfo) -> dict[str, object]:
    """Omit the message, since a database or validation error quotes the request's values."""
    error_type, error, error_traceback = exc_info
    frames = traceback.extract_tb(error_traceback)
    return {
        "type": error_type.__name__,
        "sqlstate": getattr(error.__cause__, "sqlstate", None),
        "stack": [f"{frame.filename}:{frame.lineno} {frame.name}" for frame in frames],
    }
