def get_error(response):
    """Return the status code and the error code, for one comparison."""
    return response.status_code, response.json().get("code")


def get_item_values(response, field_name):
    """Return one field of each item in a page."""
    return [item[field_name] for item in response.raise_for_status().json()["items"]]
