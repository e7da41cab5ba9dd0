from uuid import UUID, uuid4

from sheave.auth.invitation_codes import issue_invitation
from sheave.auth.passwords import password_context
from sheave.auth.sessions import create_session_token
from sheave.checklists.schemas import ChecklistItemInput, TemplateCreate
from sheave.checklists.service import create_template
from sheave.firm_context import begin_write
from sheave.jobs.creation import insert_job
from sheave.jobs.schemas import JobCreate
from sheave.models import (
    Building,
    Firm,
    JobType,
    Lift,
    LiftType,
    ManagerContact,
    Role,
    User,
)
from sheave.plans.creation import create_plan
from sheave.plans.schemas import PlanCreate
from tests.support.user_client import UserClient

PASSWORD = "correct horse battery"
PASSWORD_HASH = password_context.hash(PASSWORD)

ALARM_ITEM_ID = str(UUID(int=1))
BRAKE_ITEM_ID = str(UUID(int=2))
DEFAULT_ITEMS = [
    ChecklistItemInput(item_id=ALARM_ITEM_ID, section="Car", text="Alarm works"),
    ChecklistItemInput(
        item_id=BRAKE_ITEM_ID,
        section="Machine room",
        text="Brake holds",
        requires_photo_on_fail=True,
    ),
]


class FirmFactory:
    """Creates a firm, and records in it, directly in the database."""

    def __init__(self, client, **values):
        self._client = client
        self._services = client.app.state.services
        self._secret = client.app.state.settings.jwt_secret
        defaults = {"name": "Northgate Lifts", "time_zone": "Europe/London"}
        self.firm = Firm(
            created_at=self._services.clock.get_time(), **defaults | values
        )
        client.portal.call(self._insert_firm)

    async def _insert_firm(self):
        async with self._services.database.begin_transaction() as session:
            session.add(self.firm)

    def run_write(self, operation):
        """Await `operation(context)` in a write transaction and return its result."""

        async def run_in_transaction():
            async with begin_write(self._services, self.firm.id) as context:
                return await operation(context)

        return self._client.portal.call(run_in_transaction)

    def create_record(self, model, **values):
        record = model(firm_id=self.firm.id, **values)
        self.run_write(lambda context: context.save(record))
        return record

    def update_record(self, record, **values):
        async def apply_values(context):
            stored_record = await context.get_record(type(record), record.id)
            await context.save(stored_record.sqlmodel_update(values))

        self.run_write(apply_values)

    def list_records(self, model):
        async def select_records(context):
            return list(await context.session.exec(context.select_records(model)))

        return self.run_write(select_records)

    def create_user(self, **values):
        defaults = {
            "email": f"{uuid4().hex}@example.com",
            "display_name": "Tom Okafor",
            "role": Role.TECHNICIAN,
            "password_hash": PASSWORD_HASH,
        }
        return self.create_record(User, **defaults | values)

    def create_client(self, user=None, **user_values):
        """Return a client with a new session for `user`, or for a new user."""
        user = user or self.create_user(**user_values)

        async def create_token(context):
            return create_session_token(
                context.session, self._secret, user_id=user.id, now=context.now
            )

        return UserClient(self._client, user, self.run_write(create_token))

    def create_invitation(self, **values):
        """Return the invitation and its code."""
        defaults = {"email": "ewa.zielinska@example.com", "role": Role.TECHNICIAN}
        return self.run_write(
            lambda context: issue_invitation(context, self._secret, **defaults | values)
        )

    def create_building(self, **values):
        defaults = {"name": "Calder House", "address_text": "14 Canal Street, Leeds"}
        return self.create_record(Building, **defaults | values)

    def create_contact(self, building_id, **values):
        defaults = {"name": "Priya Nair", "email": "priya.nair@example.com"}
        return self.create_record(
            ManagerContact, building_id=building_id, **defaults | values
        )

    def create_lift(self, building_id=None, **values):
        defaults = {"name": "Passenger Lift 2", "type": LiftType.TRACTION}
        return self.create_record(
            Lift,
            building_id=building_id or self.create_building().id,
            created_at=self._services.clock.get_time(),
            **defaults | values,
        )

    def create_template(self, **values):
        request = TemplateCreate(
            **{"name": "Routine visit", "items": DEFAULT_ITEMS} | values
        )
        return self.run_write(lambda context: create_template(context, request))

    def create_plan(self, lift_id=None, template_id=None, **values):
        """Return a plan that has its first job. By default it is due on 2027-02-07."""
        request = PlanCreate(
            lift_id=lift_id or self.create_lift().id,
            template_id=template_id or self.create_template().id,
            **{"interval_days": 30, "start_date": "2027-01-08"} | values,
        )
        return self.run_write(lambda context: create_plan(context, request))

    def create_job(self, assignee=None, lift_id=None, template_id=None, **values):
        defaults = {
            "type": JobType.ROUTINE,
            "scheduled_at": self._services.clock.get_time(),
        }
        request = JobCreate(
            lift_id=lift_id or self.create_lift().id,
            template_id=template_id or self.create_template().id,
            assignee_uid=assignee.id if assignee else None,
            **defaults | values,
        )
        return self.run_write(lambda context: insert_job(context, request))
