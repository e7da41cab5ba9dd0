import asyncio

from passlib.context import CryptContext

# OWASP's recommended Argon2id parameters: 19 MiB, two iterations, one lane.
password_context = CryptContext(
    schemes=["argon2"],
    argon2__memory_cost=19_456,
    argon2__rounds=2,
    argon2__parallelism=1,
)


async def hash_password(password: str) -> str:
    return await asyncio.to_thread(password_context.hash, password)


async def verify_password(password: str, password_hash: str | None) -> bool:
    """Return False for a `password_hash` of None, after the usual hashing time."""
    return await asyncio.to_thread(password_context.verify, password, password_hash)
