"""Maps the file's lift types to ours."""

import re
from collections import Counter
from collections.abc import Iterable

from sheave.lift_imports.limits import MAX_LIFT_TYPES
from sheave.lift_imports.schemas import ImportLiftType, ImportOptions
from sheave.lift_imports.tables import normalize_key
from sheave.lift_imports.vocabulary import (
    LIFT_TYPE_KEYWORDS,
    LIFT_TYPE_SYNONYMS,
    normalize_term,
)
from sheave.models import LiftType


def find_lift_type(text: str) -> LiftType | None:
    for lift_type, pattern in LIFT_TYPE_SYNONYMS.items():
        if re.fullmatch(pattern, normalize_term(text)):
            return lift_type
    return None


def suggest_lift_type(text: str) -> LiftType | None:
    """Return None for text such as "Hydraulic goods", which names two types."""
    lift_types = [
        lift_type
        for lift_type, pattern in LIFT_TYPE_KEYWORDS.items()
        if re.search(pattern, normalize_term(text))
    ]
    return lift_types[0] if len(lift_types) == 1 else None


def map_lift_types(
    texts: Iterable[str], options: ImportOptions
) -> dict[str, ImportLiftType]:
    """Return the most frequent types first, keyed by their normalized text."""
    spellings: dict[str, str] = {}
    row_counts = Counter[str]()
    for text in filter(None, texts):
        key = normalize_key(text)
        spellings.setdefault(key, text)
        row_counts[key] += 1
    mappings = {}
    for text, mapping in options.lift_types.items():
        key = normalize_key(text)
        # Among answers for one type, the answer in the file's own spelling wins.
        if key not in mappings or text == spellings.get(key):
            mappings[key] = mapping
    return {
        key: ImportLiftType(
            text=spellings[key],
            row_count=row_count,
            mapping=mappings.get(key) or find_lift_type(key),
            suggestion=suggest_lift_type(key),
        )
        for key, row_count in row_counts.most_common(MAX_LIFT_TYPES)
    }
