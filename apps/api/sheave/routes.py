"""Mounts every feature's routers, each behind the access check that it needs."""

from fastapi import Depends, FastAPI

from sheave.admin_dashboard import router as admin_dashboard
from sheave.auth import router as auth
from sheave.buildings import router as buildings
from sheave.checklists import router as checklists
from sheave.defects import router as defects
from sheave.dependencies import get_principal, require_admin
from sheave.exports import router as exports
from sheave.firms import router as firms
from sheave.health import router as health
from sheave.invitations import router as invitations
from sheave.job_lifecycle import router as job_lifecycle
from sheave.job_sheets import router as job_sheets
from sheave.jobs import router as jobs
from sheave.lift_imports import router as lift_imports
from sheave.lifts import router as lifts
from sheave.live_updates import router as live_updates
from sheave.password_resets import router as password_resets
from sheave.photos import router as photos
from sheave.plans import router as plans
from sheave.rendering.pages import static_router
from sheave.results import router as results
from sheave.signing import page_router as signing_pages
from sheave.signing import router as signing
from sheave.sync import router as sync
from sheave.tickets import router as tickets
from sheave.users import router as users

PUBLIC_ROUTERS = [
    auth.public_router,
    health.public_router,
    live_updates.public_router,
    password_resets.public_router,
    signing_pages.public_router,
    static_router,
]

# Routers are matched in order, so those with the most requests come first.
USER_ROUTERS = [
    sync.router,
    results.router,
    jobs.router,
    lifts.router,
    auth.router,
    buildings.router,
    checklists.router,
    defects.router,
    firms.router,
    job_sheets.router,
    photos.router,
    signing.router,
    tickets.router,
    users.router,
]

ADMIN_ROUTERS = [
    admin_dashboard.admin_router,
    buildings.admin_router,
    checklists.admin_router,
    defects.admin_router,
    exports.admin_router,
    firms.admin_router,
    invitations.admin_router,
    job_lifecycle.admin_router,
    lift_imports.admin_router,
    lifts.admin_router,
    plans.admin_router,
    users.admin_router,
]


def include_routers(app: FastAPI) -> None:
    # FastAPI matches a request again at each level of nesting, so there is only one.
    for router in USER_ROUTERS:
        app.include_router(router, dependencies=[Depends(get_principal)])
    for router in ADMIN_ROUTERS:
        app.include_router(router, dependencies=[Depends(require_admin)])
    for router in PUBLIC_ROUTERS:
        app.include_router(router)
