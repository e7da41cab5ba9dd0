from fastapi import APIRouter

admin_router = APIRouter(prefix="/lift-imports", tags=["lift-imports"])
