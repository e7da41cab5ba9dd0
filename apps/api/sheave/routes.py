"""Mounts every feature's routers, each behind the access check that it needs."""

from fastapi import APIRouter, Depends

from sheave.auth import router as auth
from sheave.buildings import router as buildings
from sheave.dependencies import get_principal, require_admin
from sheave.job_sheets import router as job_sheets
from sheave.jobs import router as jobs
from sheave.lifts import router as lifts
from sheave.photos import router as photos
from sheave.results import router as results
from sheave.schemas import ErrorResponse
from sheave.signing import router as signing
from sheave.sync import router as sync
from sheave.users import router as users

PUBLIC_ROUTERS = [
    auth.public_router,
]

USER_ROUTERS = [
    auth.router,
    buildings.router,
    jobs.router,
    lifts.router,
    job_sheets.router,
    photos.router,
    results.router,
    signing.router,
    sync.router,
    users.router,
]

ADMIN_ROUTERS: list[APIRouter] = []


def create_root_router() -> APIRouter:
    root_router = APIRouter(responses={"default": {"model": ErrorResponse}})
    for router in PUBLIC_ROUTERS:
        root_router.include_router(router)
    for router in USER_ROUTERS:
        root_router.include_router(router, dependencies=[Depends(get_principal)])
    for router in ADMIN_ROUTERS:
        root_router.include_router(router, dependencies=[Depends(require_admin)])
    return root_router
