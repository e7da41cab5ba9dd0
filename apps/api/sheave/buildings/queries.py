from typing import Any
from uuid import UUID

import sqlalchemy as sa
from sqlmodel import col

from sheave.buildings.schemas import (
    BuildingDetailResponse,
    BuildingSummary,
    ContactQuery,
    ContactSummary,
)
from sheave.firm_context import FirmContext
from sheave.models import Building, Lift, ManagerContact
from sheave.pagination import Page, SearchQuery, fetch_page
from sheave.record_queries import fetch_one, match_unarchived, select_count
from sheave.sort_order import SortKey, SortOrder
from sheave.text_search import match_words

BUILDING_ORDER = SortOrder(
    SortKey(col(Building.name), str), SortKey(col(Building.id), UUID)
)
CONTACT_ORDER = SortOrder(
    SortKey(col(ManagerContact.name), str), SortKey(col(ManagerContact.id), UUID)
)


def select_buildings(context: FirmContext) -> sa.Select[Any]:
    lift_count = select_count(
        context, Lift, col(Lift.building_id) == Building.id, match_unarchived(Lift)
    )
    contact_count = select_count(
        context,
        ManagerContact,
        col(ManagerContact.building_id) == Building.id,
        match_unarchived(ManagerContact),
    )
    return (
        context.select_columns(Building, BuildingSummary)
        .add_columns(
            lift_count.label("lift_count"), contact_count.label("contact_count")
        )
        .where(match_unarchived(Building))
    )


async def list_buildings(
    context: FirmContext, query: SearchQuery
) -> Page[BuildingSummary]:
    statement = select_buildings(context).where(
        match_words(query.search, col(Building.name), col(Building.address_text))
    )
    return await fetch_page(context, BuildingSummary, statement, BUILDING_ORDER, query)


async def get_building(
    context: FirmContext, building_id: UUID
) -> BuildingDetailResponse:
    is_building = col(Building.id) == building_id
    building = await fetch_one(
        context, Building, BuildingSummary, select_buildings(context).where(is_building)
    )
    contacts = await context.fetch_all(
        ContactSummary,
        CONTACT_ORDER.sort_rows(select_contacts(context).where(is_building)),
    )
    return BuildingDetailResponse(**dict(building), contacts=contacts)


def select_contacts(context: FirmContext) -> sa.Select[Any]:
    return (
        context.select_columns(ManagerContact, ContactSummary)
        .add_columns(col(Building.name).label("building_name"))
        .join_from(ManagerContact, Building)
        .where(match_unarchived(ManagerContact), match_unarchived(Building))
    )


async def list_contacts(
    context: FirmContext, query: ContactQuery
) -> Page[ContactSummary]:
    statement = select_contacts(context).where(
        match_words(
            query.search,
            col(ManagerContact.name),
            col(ManagerContact.email),
            col(Building.name),
        )
    )
    if query.building_id is not None:
        statement = statement.where(col(Building.id) == query.building_id)
    return await fetch_page(context, ContactSummary, statement, CONTACT_ORDER, query)


async def get_contact(context: FirmContext, contact_id: UUID) -> ContactSummary:
    statement = select_contacts(context).where(col(ManagerContact.id) == contact_id)
    return await fetch_one(context, ManagerContact, ContactSummary, statement)
