"""The responses to invalid requests and to faults."""

import structlog
from fastapi import Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc

# The last is a request that waited too long for a database session.
UNAVAILABLE_ERRORS = (exc.OperationalError, exc.InterfaceError, exc.TimeoutError, TimeoutError)
RETRY_AFTER_SECONDS = 5

logger = structlog.get_logger()


async def handle_validation_error(request: Request, error: RequestValidationError) -> JSONResponse:
    """Omit the rejected input, which can be large or, like NaN, not representable in JSON."""
    detail = [{key: item[key] for key in ("loc", "msg", "type")} for item in error.errors()]
    return JSONResponse({"detail": detail}, 422)


def report_fault(error: Exception) -> JSONResponse:
    """Log `error`, and return the response for it."""
    if isinstance(error, UNAVAILABLE_ERRORS):
        logger.warning("database_unavailable", error_type=type(error).__name__)
        headers = {"Retry-After": str(RETRY_AFTER_SECONDS)}
        return JSONResponse({"detail": "the database is unavailable"}, 503, headers)
    logger.error("request_failed", exc_info=error)
    return JSONResponse({"detail": "internal server error"}, 500)
