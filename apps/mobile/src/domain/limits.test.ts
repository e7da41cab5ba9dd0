import * as limits from './limits';
import openApi from '../../../api/openapi.json';

const { schemas } = openApi.components;

test.each([
  ['MAX_NAME_LENGTH', schemas.ContactCreate.properties.name.maxLength],
  ['MAX_NOTE_LENGTH', schemas.ResultUpdate.properties.note.maxLength],
  [
    'MAX_LABOUR_MINUTES',
    schemas.JobSubmission.properties.labourMinutes.anyOf[0].maximum,
  ],
  ['MAX_TEMPLATE_ITEMS', schemas.TemplateCreate.properties.items.maxItems],
  ['MIN_PASSWORD_LENGTH', schemas.SignUpRequest.properties.password.minLength],
  ['MAX_PASSWORD_LENGTH', schemas.SignUpRequest.properties.password.maxLength],
])("%s equals the server's limit", (name, serverLimit) => {
  expect(limits).toHaveProperty(name, serverLimit);
});
