"""A stand-in for `POST /uploads` that accepts, delays, or answers 500 or 401.

`PUT /fault` with `{"mode": "delay", "delaySeconds": 35}` switches it. `GET /fault` returns the
mode and the uploads attempted since. It stores no file and checks no token.
"""

import asyncio
from dataclasses import dataclass, field
from typing import Annotated, Literal
from uuid import UUID

from fastapi import FastAPI, File
from fastapi.responses import JSONResponse
from pydantic import Field

from coldtrail_server.enums import FileKind
from coldtrail_server.schemas.base import ApiModel
from coldtrail_server.schemas.errors import ErrorResponse
from coldtrail_server.schemas.uploads import UploadForm, UploadResponse
from coldtrail_server.services.summaries import get_remote_url

ERROR_BY_MODE = {
    "500": ErrorResponse(code="internalServerError", detail="The fault server is set to fail."),
    "401": ErrorResponse(code="invalidToken", detail="The token has expired."),
}


class Fault(ApiModel):
    mode: Literal["accept", "delay", "500", "401"] = "accept"
    # The default outlasts the app's 30 s timeout.
    delay_seconds: float = Field(default=35, ge=0)


class UploadAttempt(ApiModel):
    session_id: UUID
    kind: FileKind


@dataclass
class FaultState:
    fault: Fault = field(default_factory=Fault)
    attempts: list[UploadAttempt] = field(default_factory=list)


state = FaultState()
app = FastAPI(title="Coldtrail fault server")


@app.get("/fault")
async def get_fault() -> FaultState:
    return state


@app.put("/fault")
async def set_fault(fault: Fault) -> FaultState:
    state.fault = fault
    state.attempts.clear()
    return state


@app.post("/uploads")
async def create_upload(form: Annotated[UploadForm, File()]) -> JSONResponse:
    fault = state.fault
    state.attempts.append(UploadAttempt(session_id=form.session_id, kind=form.kind))
    if fault.mode in ERROR_BY_MODE:
        return JSONResponse(ERROR_BY_MODE[fault.mode].model_dump(), int(fault.mode))
    if fault.mode == "delay":
        await asyncio.sleep(fault.delay_seconds)
    response = UploadResponse(remote_url=get_remote_url(form.session_id, form.kind))
    return JSONResponse(response.model_dump())
