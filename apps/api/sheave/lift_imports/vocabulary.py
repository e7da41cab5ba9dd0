"""The words that firms' spreadsheets use for our fields and lift types."""

import re

from sheave.lift_imports.schemas import ImportField
from sheave.models import LiftType

HEADERS = {
    ImportField.LIFT_NAME: "Lift",
    ImportField.BUILDING_NAME: "Building",
    ImportField.ADDRESS: "Address",
    ImportField.LIFT_TYPE: "Type",
    ImportField.MANUFACTURER: "Manufacturer",
    ImportField.FLOORS: "Floors",
    ImportField.REGISTRATION_NUMBER: "Registration number",
    ImportField.LAST_INSPECTION: "Last inspection",
    ImportField.NEXT_DUE: "Next due",
    ImportField.CERTIFICATE_EXPIRY: "Certificate expiry",
    ImportField.CONTACT_NAME: "Contact name",
    ImportField.CONTACT_EMAIL: "Contact e-mail",
    ImportField.CONTACT_PHONE: "Contact phone",
}

# Every pattern is applied to the output of `normalize_term`.
# A header that matches its synonym in full can mean nothing else.
HEADER_SYNONYMS = {
    ImportField.LIFT_NAME: r"elevator|(lift|elevator|unit)(name|no|number)",
    ImportField.BUILDING_NAME: r"(building|site|property|premises)(name)?|locationname",
    ImportField.ADDRESS: r"(building|site|property|location|street|full)address",
    ImportField.LIFT_TYPE: r"(lift|elevator|equipment|drive|unit)type",
    ImportField.MANUFACTURER: r"make|maker|brand|oem|mfr",
    ImportField.FLOORS: r"(numberof|noof)?(floors|stops|landings)(served)?",
    ImportField.REGISTRATION_NUMBER: r"(registration|reg)(no|number)?",
    ImportField.LAST_INSPECTION: r"(dateof)?last(inspection|inspected)(date)?",
    ImportField.NEXT_DUE: r"duedate|next(due|inspection|service|visit)(due)?(date)?",
    ImportField.CERTIFICATE_EXPIRY: r"cert(ificate)?(expiry|expires|expiration)(date)?",
    ImportField.CONTACT_NAME: r"((site)?contact|buildingmanager)(name|person)?",
    ImportField.CONTACT_EMAIL: r"(contact|manager)?email(address)?",
    ImportField.CONTACT_PHONE: r"(contact|manager)?(phone|telephone|tel)(no|number)?",
}

# A header that contains a keyword is only suggested.
HEADER_KEYWORDS = {
    ImportField.LIFT_NAME: r"^(name|unit|car|asset)$|(lift|unit|asset)(id|ref|no)",
    ImportField.BUILDING_NAME: r"^(location|customer|client)(name)?$",
    ImportField.ADDRESS: r"addr|street",
    ImportField.LIFT_TYPE: r"type|drive",
    ImportField.MANUFACTURER: r"manuf",
    ImportField.FLOORS: r"floors|stops|storeys",
    ImportField.REGISTRATION_NUMBER: r"serial|permit(no|number)|stateid",
    ImportField.LAST_INSPECTION: r"last(in|exam|service|visit)",
    ImportField.NEXT_DUE: r"next|due",
    ImportField.CERTIFICATE_EXPIRY: r"expir",
    ImportField.CONTACT_NAME: r"manager|contact",
    ImportField.CONTACT_EMAIL: r"email",
    ImportField.CONTACT_PHONE: r"phone|mobile",
}

LIFT_TYPE_SYNONYMS = {
    LiftType.TRACTION: r"(geared|gearless|electric)?traction(lift|elevator)?",
    LiftType.HYDRAULIC: r"hydraulic(lift|elevator)?",
    LiftType.MRL: r"(mrl|machineroomless|motorroomless)(lift|elevator)?",
    LiftType.PLATFORM: r"platform(lift)?",
    LiftType.GOODS: r"(goods|freight)(lift|elevator)?",
}

LIFT_TYPE_KEYWORDS = {
    LiftType.TRACTION: r"traction|geared|gearless",
    LiftType.HYDRAULIC: r"hyd",
    LiftType.MRL: r"mrl|roomless",
    LiftType.PLATFORM: r"platform|wheelchair",
    LiftType.GOODS: r"goods|freight|dumbwaiter",
}


def normalize_term(text: str) -> str:
    """Keep only letters and digits, in lower case."""
    return re.sub(r"[\W_]", "", text.casefold())
