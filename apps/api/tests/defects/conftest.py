import pytest

from tests.support.lift_visits import LiftVisits


@pytest.fixture
def visits(factory, clock, lift, technician_client, admin_client):
    return LiftVisits(factory, clock, lift, technician_client, admin_client)


@pytest.fixture
def defect(visits):
    """An open repair_soon defect of the alarm, found by job 1001 at 10:01."""
    return visits.open_defect()


@pytest.fixture
def unsafe_defect(visits):
    """An open unsafe defect, whose job left the lift out of service at 10:01."""
    return visits.open_defect("unsafe", leftInService=False)
