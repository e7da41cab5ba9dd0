from collections import defaultdict

from sheave.checklists.schemas import ChecklistItem, ChecklistItemInput


def resolve_item_ids(
    item_inputs: list[ChecklistItemInput], current_items: list[ChecklistItem]
) -> list[ChecklistItem]:
    """Give an input without `item_id` the id of the item with its section and text.

    Otherwise each retry of a request that adds an item would create a version.
    """
    used_ids = {item_input.item_id for item_input in item_inputs}
    unused_ids = defaultdict(list)
    for item in current_items:
        if item.item_id not in used_ids:
            unused_ids[item.section, item.text].append(item.item_id)

    items = []
    for item_input in item_inputs:
        item = ChecklistItem.model_validate(item_input)
        matching_ids = unused_ids[item.section, item.text]
        if matching_ids and "item_id" not in item_input.model_fields_set:
            item.item_id = matching_ids.pop(0)
        items.append(item)
    return items
