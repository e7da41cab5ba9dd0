"""Placeholders in a request example, which a test replaces with one firm's ids."""

from copy import deepcopy
from dataclasses import dataclass
from functools import reduce
from operator import getitem
from uuid import UUID


@dataclass(frozen=True)
class Id:
    """A key of `PopulatedFirm.ids`, and the status for another firm's value."""

    key: str
    foreign_status: int = 404

    def get_own_value(self, firm):
        return firm.ids[self.key]


class NewId(Id):
    """A client-generated id. `key` names the other firm's record to collide with."""

    def get_own_value(self, firm):
        return str(UUID(int=1000))


@dataclass(frozen=True)
class IgnoredId(Id):
    """An id that selects nothing in another firm, such as the value of a filter."""

    foreign_status: int = 200


def iterate_values(value, location=()):
    """Yield `value` and everything nested in it, each with the keys that lead to it."""
    yield location, value
    if isinstance(value, dict | list):
        for key, child in (
            value.items() if isinstance(value, dict) else enumerate(value)
        ):
            yield from iterate_values(child, (*location, key))


def find_placeholders(example):
    return {
        location: value
        for location, value in iterate_values(example)
        if isinstance(value, Id)
    }


def replace_value(request, location, value):
    request = deepcopy(request)
    reduce(getitem, location[:-1], request)[location[-1]] = value
    return request


def fill_placeholders(example, firm):
    for location, placeholder in find_placeholders(example).items():
        example = replace_value(example, location, placeholder.get_own_value(firm))
    return example


def format_location(location):
    return ".".join(map(str, location))
