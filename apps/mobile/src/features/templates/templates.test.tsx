import { fireEvent, screen } from '@testing-library/react-native';

import * as api from '@/api/generated';
import {
  ALARM_ITEM,
  BRAKE_ITEM,
  createVisit,
  DOORS_ITEM,
  getItemId,
  ITEM_TEXTS,
} from '@dev/testing/test-firm';
import {
  confirmDialog,
  fillField,
  launchSignedIn,
  pressButton,
  pressCheckbox,
  pressRadio,
} from '@tests/render-app';
import { loseResponse } from '@tests/test-network';
import { API_URL } from '@tests/test-phone';

let visit;
let client;
let path;

beforeEach(async () => {
  visit = await createVisit(API_URL);
  client = visit.admin.client;
  path = { id: visit.job.templateId };
});

function openTemplate() {
  return launchSignedIn(visit.admin, `/admin/templates/${path.id}`);
}

async function openEditor() {
  await openTemplate();
  await pressButton('Edit template');
}

async function addSection(name) {
  await pressButton('Add section');
  await fillField('Section name', name);
  await pressButton('Done');
  await screen.findByRole('heading', { name });
}

async function saveTemplate() {
  await pressButton('Save template');
  await screen.findByText(/^Saved as version/);
}

async function fetchTemplates(search = 'Short visit') {
  return (await api.listTemplates({ client, query: { search } })).items;
}

function getItemTexts(template) {
  return template.items.map((item) => item.text);
}

test('the list presents the starter templates as examples', async () => {
  await launchSignedIn(visit.admin, '/admin/templates');

  expect(await screen.findByText('Hydraulic routine visit')).toBeVisible();
  expect(screen.getByText('Starter templates are examples')).toBeVisible();
});

test('a new template is built from a section and its items', async () => {
  await launchSignedIn(visit.admin, '/admin/templates');
  await pressButton('New template');
  await fillField('Template name', 'Flood visit');
  await addSection('Pit');
  await pressButton('Add check');
  await fillField('What to check', 'Pit is dry');
  await pressCheckbox(/Needs a photo/);
  await screen.findByRole('checkbox', { checked: true });
  await pressButton('Add another');
  await screen.findByText('Added “Pit is dry”');
  await fillField('What to check', 'Pump runs');
  await pressButton('Done');
  await screen.findByText('Pump runs');

  await saveTemplate();

  const [template] = await fetchTemplates('Flood visit');
  expect(template.items).toMatchObject([
    { section: 'Pit', text: 'Pit is dry', requiresPhotoOnFail: true },
    { section: 'Pit', text: 'Pump runs', requiresPhotoOnFail: false },
  ]);
});

test('a reworded item keeps its id', async () => {
  await openEditor();
  await pressButton(ALARM_ITEM);
  await fillField('What to check', 'Alarm sounds');
  await pressButton('Done');
  await screen.findByText('Alarm sounds');

  await saveTemplate();

  const [template] = await fetchTemplates();
  expect(template.items[0]).toMatchObject({
    itemId: getItemId(visit, ALARM_ITEM),
    text: 'Alarm sounds',
  });
});

test('Android back keeps the text of an open item', async () => {
  await openEditor();
  await pressButton(ALARM_ITEM);
  await fillField('What to check', 'Alarm sounds');

  fireEvent(screen.getByLabelText('What to check'), 'requestClose');

  expect(await screen.findByText('Alarm sounds')).toBeVisible();
});

test.each([
  ['Reorder checks', DOORS_ITEM, [DOORS_ITEM, ALARM_ITEM, BRAKE_ITEM]],
  ['Reorder sections', 'Machine room', [BRAKE_ITEM, ALARM_ITEM, DOORS_ITEM]],
])('"%s" moves %s up', async (mode, title, expectedTexts) => {
  await openEditor();
  await pressRadio(mode);
  await pressButton(`Move up: ${title}`);

  await saveTemplate();

  expect((await fetchTemplates()).map(getItemTexts)).toEqual([expectedTexts]);
});

test('a removed item leaves the template', async () => {
  await openEditor();
  await pressButton(`Remove check: ${DOORS_ITEM}`);
  await confirmDialog('Remove');

  await saveTemplate();

  expect((await fetchTemplates()).map(getItemTexts)).toEqual([
    [ALARM_ITEM, BRAKE_ITEM],
  ]);
});

test('a section name that is taken is refused as it is typed', async () => {
  await openEditor();
  await pressButton('Rename section: Machine room');

  await fillField('Section name', 'Car');

  expect(
    await screen.findByText('Another section has this name.'),
  ).toBeVisible();
});

test('an empty section blocks the save', async () => {
  await openEditor();
  await addSection('Pit');

  await pressButton('Save template');

  expect(await screen.findByText(/Add a check to “Pit”/)).toBeVisible();
});

test('a template with 500 items offers no further item', async () => {
  const items = Array.from({ length: 500 }, (_, index) => ({
    section: `Floor ${index % 100}`,
    text: `Check ${index}`,
  }));
  await api.updateTemplate({ client, path, body: { items } });

  await openEditor();

  await screen.findAllByText('A template holds at most 500 checks.');
  expect(screen.queryByText('Add check')).toBeNull();
});

test("a validation error replaces the previous save's error", async () => {
  const { network } = await openTemplate();
  await pressButton('Edit template');
  await fillField('Template name', 'Long visit');
  network.isReachable = false;
  await pressButton('Save template');
  await screen.findByText(/Can't reach the server/);
  await addSection('Pit');

  await pressButton('Save template');

  await screen.findByText(/Add a check to “Pit”/);
  expect(screen.queryByText(/Can't reach the server/)).toBeNull();
});

test('leaving with edits asks first', async () => {
  await openEditor();
  await addSection('Pit');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeVisible();
});

test("another administrator's save keeps the edits and shows a warning", async () => {
  await openEditor();
  await fillField('Template name', 'Quick visit');

  await api.updateTemplate({ client, path, body: { name: 'Brief visit' } });

  await screen.findByText('Version 2 was saved meanwhile');
  expect(screen.getByLabelText('Template name')).toHaveDisplayValue(
    'Quick visit',
  );
});

test('edits to a template that was deleted meanwhile are saved as a new one', async () => {
  await openEditor();
  await fillField('Template name', 'Quick visit');
  await api.deleteTemplate({ client, path });
  await screen.findByText('This template has been deleted');

  await saveTemplate();

  expect((await fetchTemplates('Quick visit')).map(getItemTexts)).toEqual([
    ITEM_TEXTS,
  ]);
});

test('a duplicate whose first response is lost is created once', async () => {
  const phone = await openTemplate();
  phone.network.injectFault('POST /templates', loseResponse);
  await pressButton('Duplicate');
  await pressButton('Save template');
  await screen.findByText(/Can't reach the server/);

  await saveTemplate();

  expect((await fetchTemplates('copy')).map(getItemTexts)).toEqual([
    ITEM_TEXTS,
  ]);
});

test('a template is deleted after confirmation', async () => {
  await openTemplate();

  await pressButton('Delete');
  await confirmDialog('Delete');
  await screen.findByText('Template deleted');

  expect(await fetchTemplates()).toEqual([]);
});

test('deleting the template of an active plan shows the reason for the refusal', async () => {
  await api.createPlan({
    client,
    body: {
      liftId: visit.lift.id,
      templateId: path.id,
      intervalDays: 30,
      startDate: '2027-01-08',
    },
  });
  await openTemplate();

  await pressButton('Delete');
  await confirmDialog('Delete');

  expect(await screen.findByText(/is used by 1 active plan/)).toBeVisible();
});

test('restoring an earlier version saves it as a new version', async () => {
  await api.updateTemplate({ client, path, body: { name: 'Brief visit' } });
  await openTemplate();
  await pressButton('1 earlier version');
  await pressButton(/^Version 1/);

  await pressButton('Restore this version');
  await confirmDialog('Restore');
  await screen.findByText('Saved as version 3');

  expect(await fetchTemplates()).toMatchObject([
    { name: 'Short visit', version: 3 },
  ]);
});
