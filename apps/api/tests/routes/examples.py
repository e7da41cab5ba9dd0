"""A valid request for each operation id, grouped by who may send it."""

from tests.routes.placeholders import Id, IgnoredId, NewId
from tests.support.firm_factory import PASSWORD
from tests.support.images import create_jpeg, create_signature_png
from tests.support.import_steps import build_csv


def build_example(path_id_key=None, /, **body):
    path = {"path": {"id": Id(path_id_key)}} if path_id_key else {}
    return path | ({"body": body} if body else {})


TIMESTAMP = "2027-01-08T10:05:00Z"
RESULT = {"grade": "na", "updatedAt": TIMESTAMP}
TEMPLATE_ITEM = {"section": "Car", "text": "Alarm"}
DISPLAYED_RESULT = {
    "itemId": Id("item", foreign_status=409),
    "grade": "pass",
    "photoIds": [Id("graded_photo", foreign_status=409)],
}
# A sheet stores this as the phone showed it, and looks nothing up.
DISPLAYED_DEFECT = {
    "id": IgnoredId("defect"),
    "itemId": IgnoredId("item"),
    "itemText": "Alarm",
    "severity": "monitor",
    "note": "",
    "firstFoundAt": TIMESTAMP,
}
ASSIGNMENT = {"templateId": Id("template"), "assigneeUid": Id("technician")}
LIFT_FILTER = {"liftId": IgnoredId("lift")}
BUILDING_FILTER = {"buildingId": IgnoredId("building")}

PUBLIC_EXAMPLES = {
    "check_health": {},
    "log_in": build_example(email=Id("technician_email"), password=PASSWORD),
    "request_password_reset": build_example(email=Id("technician_email")),
    "sign_up": build_example(code=Id("invitation_code"), password=PASSWORD),
}

# For every user of the firm.
USER_EXAMPLES = {
    "change_password": build_example(currentPassword=PASSWORD, newPassword=PASSWORD),
    "create_contact": build_example(
        id=NewId("contact"), buildingId=Id("building"), name="A", email="a@example.com"
    ),
    "create_ticket": build_example(
        id=NewId("ticket"), liftId=Id("lift"), subject="Label", body="Torn"
    ),
    "get_building": build_example("building"),
    "get_contact": build_example("contact"),
    "get_defect": build_example("defect"),
    "get_firm": {},
    "get_lift": build_example("lift"),
    "get_lift_by_code": {"path": {"token": Id("lift_token")}},
    "get_template": build_example("template"),
    "get_template_version": {"path": {"id": Id("template"), "version": 1}},
    "list_buildings": {},
    "list_contacts": {"query": BUILDING_FILTER},
    "list_jobs": {
        "query": {
            "assignee": IgnoredId("technician"),
            "planId": IgnoredId("plan"),
            **LIFT_FILTER,
        }
    },
    "list_lift_history": build_example("lift"),
    "list_lifts": {"query": BUILDING_FILTER},
    "list_template_versions": build_example("template"),
    "list_templates": {},
    "list_tickets": {},
    "log_out": {},
    "pull_changes": {},
    "update_profile": build_example(displayName="Ewa"),
}

# For the job's assignee or the ticket's author, and no other technician.
OWNER_EXAMPLES = {
    "close_ticket": build_example("ticket"),
    "create_sign_request": build_example(
        id=NewId("sign_request"),
        jobId=Id("submitted_job"),
        contactId=Id("contact"),
        sheetId=Id("submitted_sheet", foreign_status=409),
    ),
    "create_ticket_message": build_example(
        "ticket", id=NewId("ticket_message"), text="Any news?"
    ),
    "delete_photo": build_example("graded_photo"),
    "download_photo": build_example("graded_photo"),
    "download_signature": build_example("signed_signature"),
    "download_ticket_screenshot": build_example("ticket"),
    "get_job": build_example("signed_job"),
    "get_job_sheet": build_example("signed_job"),
    "get_ticket": build_example("ticket"),
    "save_result": {
        "path": {"jobId": Id("graded_job"), "itemId": Id("item")},
        "body": RESULT,
    },
    "save_results": {
        "path": {"jobId": Id("graded_job")},
        "body": {"results": [{"itemId": Id("item"), **RESULT}]},
    },
    "start_job": build_example("scheduled_job"),
    "submit_job": build_example(
        "graded_job",
        sheetId=NewId("submitted_sheet"),
        results=[DISPLAYED_RESULT],
        fixedDefectIds=[Id("defect")],
        displayedDefects=[DISPLAYED_DEFECT],
    ),
    "upload_photo": build_example(
        id=NewId("graded_photo"),
        jobId=Id("graded_job"),
        itemId=Id("item"),
        image=create_jpeg(),
    ),
    "upload_signature": build_example(
        id=NewId("signed_signature"),
        jobId=Id("submitted_job"),
        contactId=Id("contact"),
        sheetId=Id("submitted_sheet", foreign_status=409),
        signerName="Priya Nair",
        image=create_signature_png(),
    ),
    "upload_ticket_screenshot": build_example("ticket", image=create_jpeg()),
    "withdraw_job_sheet": build_example("submitted_job"),
}

ADMIN_EXAMPLES = {
    "assign_jobs": build_example(
        jobIds=[IgnoredId("graded_job")], assigneeUid=Id("other_technician")
    ),
    "close_job": build_example("signed_job"),
    "close_jobs": build_example(jobIds=[IgnoredId("signed_job")]),
    "create_building": build_example(id=NewId("building"), name="A", addressText="B"),
    "create_invitation": build_example(
        id=NewId("invitation"), email="a@example.com", role="admin"
    ),
    "create_job": build_example(
        id=NewId("graded_job"), liftId=Id("lift"), type="repair", **ASSIGNMENT
    ),
    "create_lift": build_example(
        id=NewId("lift"), buildingId=Id("building"), name="A", type="goods"
    ),
    "create_plan": build_example(
        id=NewId("plan"),
        liftId=Id("lift"),
        intervalDays=30,
        startDate="2027-01-08",
        **ASSIGNMENT,
    ),
    "create_plans": build_example(
        liftIds=[Id("unused_lift")], intervalDays=30, **ASSIGNMENT
    ),
    "create_repair_job": build_example("defect", id=NewId("graded_job"), **ASSIGNMENT),
    "create_template": build_example(
        id=NewId("template"),
        name="A",
        items=[{"itemId": IgnoredId("item", foreign_status=201), **TEMPLATE_ITEM}],
    ),
    "delete_building": build_example("empty_building"),
    "delete_contact": build_example("contact"),
    "delete_job": build_example("submitted_job"),
    "delete_lift": build_example("unused_lift"),
    "delete_plan": build_example("plan"),
    "delete_template": build_example("unused_template"),
    "export_defects": {},
    "export_jobs": {},
    "export_lifts": {},
    "get_dashboard": {},
    "get_invitation": build_example("invitation"),
    "get_plan": build_example("plan"),
    "get_user": build_example("technician"),
    "import_lifts": build_example(file=build_csv({})),
    "list_defects": {"query": LIFT_FILTER | BUILDING_FILTER},
    "list_invitations": {},
    "list_plans": {"query": {"templateId": IgnoredId("template"), **LIFT_FILTER}},
    "list_time_zones": {},
    "list_users": {},
    "preview_lift_import": build_example(file=build_csv({})),
    "regenerate_lift_code": build_example("lift"),
    "resend_invitation": build_example("invitation"),
    "resolve_defect": build_example("defect", note="Replaced"),
    "return_lift_to_service": build_example("lift"),
    "revoke_invitation": build_example("invitation"),
    "update_building": build_example("building", name="A"),
    "update_contact": build_example("contact", name="A"),
    "update_firm": build_example(timeZone="Pacific/Auckland"),
    "update_job": build_example("submitted_job", assigneeUid=Id("other_technician")),
    "update_lift": build_example("lift", buildingId=Id("empty_building")),
    "update_plan": build_example("plan", **ASSIGNMENT),
    "update_template": build_example(
        "template", items=[{"itemId": IgnoredId("item"), **TEMPLATE_ITEM}]
    ),
    "update_user": build_example("technician", active=False),
}

EXAMPLES = PUBLIC_EXAMPLES | USER_EXAMPLES | OWNER_EXAMPLES | ADMIN_EXAMPLES


def get_permitted_client(operation, firm):
    """Return the client with the least privilege that `operation` accepts."""
    return firm.clients["admin" if operation.id in ADMIN_EXAMPLES else "technician"]
