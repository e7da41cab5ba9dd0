"""Short codes that people type: invitation codes and lift IDs."""

import secrets

CROCKFORD_ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
CODE_LENGTH = 8
CROCKFORD_SUBSTITUTIONS = str.maketrans("OIL", "011", "-")


def generate_code() -> str:
    return "".join(secrets.choice(CROCKFORD_ALPHABET) for _ in range(CODE_LENGTH))


def normalize_code(text: str) -> str:
    """Drop spaces and hyphens, and apply Crockford Base32's decoding rules."""
    return "".join(text.split()).upper().translate(CROCKFORD_SUBSTITUTIONS)
