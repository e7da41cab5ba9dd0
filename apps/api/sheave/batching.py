from collections.abc import Iterable, Iterator
from itertools import islice
from typing import TypeVar

ItemT = TypeVar("ItemT")


def split_into_batches(items: Iterable[ItemT], size: int) -> Iterator[list[ItemT]]:
    """Equivalent to `itertools.batched`, which needs Python 3.12."""
    iterator = iter(items)
    while batch := list(islice(iterator, size)):
        yield batch
