from fastapi import APIRouter

admin_router = APIRouter(prefix="/exports", tags=["exports"])
