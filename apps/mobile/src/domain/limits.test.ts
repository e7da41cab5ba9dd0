import * as limits from './limits';
import openApi from '../../../api/openapi.json';

const { schemas } = openApi.components;

test.each([
  ['MAX_NAME_LENGTH', schemas.ContactCreate.properties.name.maxLength],
  ['MAX_NOTE_LENGTH', schemas.ResultUpdate.properties.note.maxLength],
  ['MAX_NOTE_LENGTH', schemas.TicketCreate.properties.body.maxLength],
  [
    'MAX_LABOUR_MINUTES',
    schemas.JobSubmission.properties.labourMinutes.anyOf[0].maximum,
  ],
  ['MAX_TEMPLATE_ITEMS', schemas.TemplateCreate.properties.items.maxItems],
  [
    'MAX_TICKET_SUBJECT_LENGTH',
    schemas.TicketCreate.properties.subject.maxLength,
  ],
  ['MAX_BULK_JOBS', schemas.BulkAssignment.properties.jobIds.maxItems],
  ['MAX_BULK_PLANS', schemas.BulkPlanCreate.properties.liftIds.maxItems],
  ['MIN_PASSWORD_LENGTH', schemas.SignUpRequest.properties.password.minLength],
  ['MAX_PASSWORD_LENGTH', schemas.SignUpRequest.properties.password.maxLength],
])("%s equals the server's limit", (name, serverLimit) => {
  expect(limits).toHaveProperty(name, serverLimit);
});
