from collections.abc import Iterable, Iterator
from itertools import islice
from typing import TypeVar

from sqlalchemy.orm.attributes import flag_modified

ItemT = TypeVar("ItemT")


def split_into_batches(items: Iterable[ItemT], size: int) -> Iterator[list[ItemT]]:
    """Equivalent to `itertools.batched`, which needs Python 3.12."""
    iterator = iter(items)
    while batch := list(islice(iterator, size)):
        yield batch


def mark_modified(records: Iterable[object], *field_names: str) -> None:
    """SQLAlchemy batches only consecutive UPDATEs that set the same columns."""
    for record in records:
        for field_name in field_names:
            flag_modified(record, field_name)
