from typing import Literal

from fastapi import APIRouter, HTTPException

from dimgo.db import SessionDependency
from dimgo.schemas import ApiSchema, ErrorResponse
from dimgo.timetable.service import find_timetable_version

router = APIRouter(tags=["operations"])


class HealthStatus(ApiSchema):
    status: Literal["ok"] = "ok"


@router.get("/health")
async def get_health() -> HealthStatus:
    """Liveness: the process answers. It does not depend on the database."""
    return HealthStatus()


@router.get("/ready", responses={503: {"model": ErrorResponse}})
def get_readiness(session: SessionDependency) -> HealthStatus:
    """Readiness: the database answers, and holds an import."""
    if find_timetable_version(session) is None:
        raise HTTPException(503, "no timetable has been imported")
    return HealthStatus()
