"""Example checklists for a new firm's engineer to review and edit."""

from typing import NamedTuple

from sheave.checklists.schemas import ChecklistItemInput, TemplateCreate


class Check(NamedTuple):
    text: str
    requires_photo_on_fail: bool = False


MACHINE_ROOM_CHECKS = [
    Check("Access is safe, locked and well lit"),
    Check("Rescue tools and instructions are in place"),
    Check("Controller is clean and shows no faults"),
]
TRACTION_CHECKS = [
    Check("Guards are fitted and secure"),
    Check("Machine oil is at the right level"),
    Check("Brake holds and releases cleanly", requires_photo_on_fail=True),
    Check("Sheave and ropes are within wear limits", requires_photo_on_fail=True),
    Check("Overspeed governor runs freely and is sealed"),
]
HYDRAULIC_CHECKS = [
    Check("Oil is at the right level"),
    Check("Tank, valves and pipes are free of leaks", requires_photo_on_fail=True),
    Check("Ram surface is smooth and undamaged", requires_photo_on_fail=True),
    Check("Hoses are sound and in date"),
    Check("Manual lowering works"),
    Check("Relief valve opens at its set pressure"),
    Check("Car re-levels by itself"),
]
CAR_CHECKS = [
    Check("Alarm and two-way voice link work"),
    Check("Emergency light works"),
    Check("Buttons and displays work"),
    Check("Doors reopen when obstructed"),
    Check("Car stops level at every floor"),
    Check("Ride is smooth and quiet"),
]
SHAFT_CHECKS = [
    Check("Car top stop switch works"),
    Check("Inspection controls work"),
    Check("Door operator runs smoothly"),
    Check("Guide shoes are within wear limits"),
    Check("Travelling cable is undamaged"),
    Check("Limit switches work"),
]
LANDING_CHECKS = [
    Check("Call buttons and indicators work"),
    Check("Sills are clean and secure"),
    Check("Landing doors close by themselves"),
    Check("Locks engage before the contacts make", requires_photo_on_fail=True),
    Check("Emergency release works"),
]
PIT_CHECKS = [
    Check("Pit is dry and clean"),
    Check("Pit stop switch works"),
    Check("Buffers are secure and undamaged"),
]

STARTER_TEMPLATES = {
    "Traction or MRL routine visit": {
        "Machine room": [*MACHINE_ROOM_CHECKS, *TRACTION_CHECKS],
        "Car": CAR_CHECKS,
        "Car top and shaft": [*SHAFT_CHECKS, Check("Rope terminations are secure")],
        "Landings": LANDING_CHECKS,
        "Pit": [
            *PIT_CHECKS,
            Check("Governor tension pulley runs freely"),
            Check("Safety gear is clean and moves freely"),
            Check("Counterweight clears its buffer"),
        ],
    },
    "Hydraulic routine visit": {
        "Machine room": MACHINE_ROOM_CHECKS,
        "Hydraulic": HYDRAULIC_CHECKS,
        "Car": CAR_CHECKS,
        "Car top and shaft": SHAFT_CHECKS,
        "Landings": LANDING_CHECKS,
        "Pit": PIT_CHECKS,
    },
    "Repair or call-out": {
        "Work done": [
            Check("Cause of the fault is found"),
            Check("Fault is repaired"),
        ],
        "Before leaving": [
            Check("Safety circuits work, with no links left in"),
            Check("Test run to every floor is normal"),
            Check("Guards are refitted and the site is tidy"),
        ],
    },
}


def build_starter_templates() -> list[TemplateCreate]:
    return [
        TemplateCreate(name=name, items=build_items(sections))
        for name, sections in STARTER_TEMPLATES.items()
    ]


def build_items(sections: dict[str, list[Check]]) -> list[ChecklistItemInput]:
    return [
        ChecklistItemInput(section=section, **check._asdict())
        for section, checks in sections.items()
        for check in checks
    ]
