"""What happens around every request."""

import time

import structlog
from fastapi import FastAPI
from fastapi.exceptions import RequestValidationError
from starlette.datastructures import MutableHeaders
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.middleware.gzip import GZipMiddleware
from starlette.types import ASGIApp, Message, Receive, Scope, Send
from uvicorn.middleware.proxy_headers import ProxyHeadersMiddleware

from dimgo.config import Settings
from dimgo.operations.errors import handle_validation_error, report_fault

# The largest valid body is a comment of 500 characters, each escaped as a surrogate pair.
MAX_BODY_BYTES = 16 * 1024
MIN_GZIP_BYTES = 1400

logger = structlog.get_logger()


def install_middleware(app: FastAPI, settings: Settings) -> None:
    """The middleware that is added last runs first."""
    app.exception_handler(RequestValidationError)(handle_validation_error)
    app.add_middleware(GZipMiddleware, minimum_size=MIN_GZIP_BYTES, compresslevel=4)
    app.add_middleware(RequestBodyLimitMiddleware, max_body_size=MAX_BODY_BYTES)
    app.add_middleware(RequestMiddleware)
    app.add_middleware(ProxyHeadersMiddleware, trusted_hosts=settings.trusted_proxies)


class RequestMiddleware:
    """Logs each request, answers for an unhandled exception and sets the default headers."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        start = time.perf_counter()
        status = None

        async def send_with_default_headers(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
                headers = MutableHeaders(scope=message)
                headers.setdefault("Cache-Control", "no-store")
                headers.setdefault("X-Content-Type-Options", "nosniff")
            await send(message)

        try:
            await self.app(scope, receive, send_with_default_headers)
        except Exception as error:
            response = report_fault(error)
            if status is None:
                await response(scope, receive, send_with_default_headers)
        logger.info(
            "request",
            method=scope["method"],
            # The template, such as /places/{placeId}: an actual path shows where a rider goes.
            route=getattr(scope.get("route"), "path", None),
            status=status,
            duration_ms=round((time.perf_counter() - start) * 1000, 1),
        )
