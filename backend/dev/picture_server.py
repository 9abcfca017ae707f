"""Serves the sample's pictures, at whichever address the app reaches the dev API."""

from fastapi import APIRouter, HTTPException, Request, Response, status
from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from dev.sample.pictures import PICTURE_BASE_URL, PICTURES, render_picture

router = APIRouter(prefix="/dev/pictures", include_in_schema=False)


@router.get("/{name}.jpg")
def get_picture(name: str) -> Response:
    if name not in PICTURES:
        raise HTTPException(status.HTTP_404_NOT_FOUND, f"name must be one of {list(PICTURES)}")
    headers = {"Cache-Control": "max-age=3600"}
    return Response(render_picture(name), media_type="image/jpeg", headers=headers)


class PictureUrlMiddleware:
    """Points the sample's picture URLs in replies about places at `router`."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http" or not scope["path"].startswith("/places/"):
            return await self._app(scope, receive, send)
        base_url = f"{Request(scope).base_url}dev/pictures/"
        del MutableHeaders(scope=scope)["Accept-Encoding"]

        async def send_rewritten(message: Message) -> None:
            if message["type"] == "http.response.start":
                del MutableHeaders(scope=message)["Content-Length"]
            elif body := message.get("body"):
                message["body"] = body.replace(PICTURE_BASE_URL.encode(), base_url.encode())
            await send(message)

        await self._app(scope, receive, send_rewritten)
