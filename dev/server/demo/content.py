"""The demo firm's invented people and places."""

from typing import NamedTuple

from sheave.models import LiftType, Role, Severity

PASSWORD = "sheave-demo"
INVITATION_CODE = "DEM02027"
ADMIN_EMAIL = "ruth.adeyemi@example.com"

STAFF = [
    ("Tom Okafor", "tom.okafor@example.com", Role.TECHNICIAN),
    ("Ewa Zielińska", "ewa.zielinska@example.com", Role.TECHNICIAN),
    ("Callum Reid", "callum.reid@example.com", Role.TECHNICIAN),
    ("Ruth Adeyemi", ADMIN_EMAIL, Role.ADMIN),
]


class Site(NamedTuple):
    name: str
    address_text: str
    contact_name: str
    manufacturer: str
    floor_count: int
    lift_names: list[str]
    access_notes: str = ""


def list_passenger_lift_names(lift_count: int) -> list[str]:
    return [f"Passenger Lift {number}" for number in range(1, lift_count + 1)]


SITES = [
    Site(
        "Calder House",
        "14 Canal Street, Leeds",
        "Priya Nair",
        "Kone",
        9,
        [*list_passenger_lift_names(2), "Entrance Platform"],
        "Motor room key at reception. Roof hatch.",
    ),
    Site(
        "Ashgrove Clinic",
        "2 Ashgrove Road, Leeds",
        "Martin Hale",
        "Stannah",
        3,
        ["Bed Lift A", "Bed Lift B"],
        "Sign in at Estates. Keep one bed lift running.",
    ),
    Site(
        "Tanner Wharf",
        "31 Dock Street, Leeds",
        "Siobhán Doyle",
        "Otis",
        6,
        ["Car Park Lift", "Goods Lift"],
        "Use the loading bay on Wharf Approach.",
    ),
    Site(
        "Belgrave Court",
        "8 Belgrave Street, Leeds",
        "Imran Qureshi",
        "Schindler",
        14,
        [*list_passenger_lift_names(4), "Firefighting Lift"],
    ),
    Site(
        "Corn Mill Apartments",
        "5 Mill Lane, Horsforth",
        "Helen Marsh",
        "Orona",
        5,
        ["East Core Lift", "West Core Lift"],
        "Key safe beside the bin store.",
    ),
    Site(
        "Fairfax Hotel",
        "60 Park Row, Leeds",
        "Luca Bianchi",
        "Otis",
        11,
        [*list_passenger_lift_names(3), "Goods Lift"],
        "No noisy work before 09:00.",
    ),
    Site(
        "Holbeck Library",
        "1 Marshall Street, Leeds",
        "Grace Mensah",
        "Stannah",
        3,
        ["Passenger Lift 1", "Entrance Platform"],
    ),
    Site(
        "Kirkgate Arcade",
        "22 Kirkgate, Bradford",
        "Owen Pryce",
        "Kone",
        4,
        [*list_passenger_lift_names(2), "Car Park Lift", "Goods Lift"],
        "Report to the security office.",
    ),
    Site(
        "Moorside College",
        "Moorside Avenue, Shipley",
        "Anita Desai",
        "TK Elevator",
        5,
        ["East Core Lift", "West Core Lift", "Entrance Platform"],
    ),
    Site(
        "Riverside Tower",
        "3 Water Lane, Leeds",
        "Chen Wei",
        "Mitsubishi",
        22,
        [*list_passenger_lift_names(4), "Firefighting Lift", "Goods Lift"],
        "Permit to work from the concierge.",
    ),
    Site(
        "St Aidan's Care Home",
        "47 Church Road, Otley",
        "Joan Whitaker",
        "Stannah",
        2,
        ["Bed Lift A", "Bed Lift B", "Entrance Platform"],
    ),
    Site(
        "Wellington Exchange",
        "90 Wellington Street, Leeds",
        "David Stein",
        "Schindler",
        8,
        [*list_passenger_lift_names(3), "Car Park Lift"],
    ),
]

# Keyed by the first word of the lift's name. Every other lift is machine-room-less.
LIFT_TYPES = {
    "Passenger": LiftType.TRACTION,
    "Firefighting": LiftType.TRACTION,
    "Bed": LiftType.HYDRAULIC,
    "Entrance": LiftType.PLATFORM,
    "Goods": LiftType.GOODS,
}


class Fault(NamedTuple):
    # The item's text in the starter templates.
    item_text: str
    note: str
    severity: Severity = Severity.REPAIR_SOON


DOOR_FAULT = Fault(
    "Landing doors close by themselves", "Top floor closer spring is weak."
)
LIGHT_FAULT = Fault("Emergency light works", "Battery lasts under a minute.")
PIT_FAULT = Fault(
    "Pit is dry and clean", "About 10 mm of water in the pit.", Severity.MONITOR
)
BUTTON_FAULT = Fault("Buttons and displays work", "Door-open button sticks.")
BRAKE_FAULT = Fault(
    "Brake holds and releases cleanly",
    "Linings are worn through and the car creeps under load.",
    Severity.UNSAFE,
)
MINOR_FAULTS = [DOOR_FAULT, LIGHT_FAULT, PIT_FAULT, BUTTON_FAULT]

# The faults that are still open, and how many of the lift's last visits found them.
OPEN_FAULTS = {
    "Calder House/Passenger Lift 2": (DOOR_FAULT, 1),
    "Ashgrove Clinic/Bed Lift A": (BUTTON_FAULT, 1),
    "Corn Mill Apartments/East Core Lift": (PIT_FAULT, 3),
    "Kirkgate Arcade/Car Park Lift": (PIT_FAULT, 1),
    "Wellington Exchange/Passenger Lift 1": (LIGHT_FAULT, 2),
}

# Days from today. Every other certificate has more than two months left.
CERTIFICATE_EXPIRY_OFFSETS = {
    "Kirkgate Arcade/Goods Lift": -6,
    "Holbeck Library/Passenger Lift 1": 19,
}
