import pytest


@pytest.mark.parametrize(
    ("name", "is_listed"),
    [("Europe/London", True), ("UTC", True), ("EST", False), ("Etc/GMT+5", False)],
)
def test_list_holds_only_locations_and_utc(admin_client, name, is_listed):
    names = admin_client.get("/time-zones").json()["names"]

    assert (name in names) == is_listed
