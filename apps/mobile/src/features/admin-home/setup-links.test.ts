import { listSetupLinks } from './setup-links';

function listTitles({ phone = '', unassignedCount = 0, ...counts }) {
  const dashboard = {
    counts: {
      lifts: 0,
      unclosedJobs: 0,
      activeUsers: 1,
      pendingInvitations: 0,
      ...counts,
    },
    attention: { unassigned: { count: unassignedCount } },
  };
  return listSetupLinks(dashboard, phone).map((link) => link.title);
}

test('an empty firm has every step that needs no lift', () => {
  expect(listTitles({})).toEqual([
    'Add your office phone',
    'Invite a technician',
    'Import your lifts',
    'Review the checklists',
  ]);
});

test('a firm with a phone, an invitation and lifts is led to its plans', () => {
  expect(
    listTitles({ phone: '0113 496 0100', pendingInvitations: 1, lifts: 3 }),
  ).toEqual(['Review the checklists', 'Plan the visits']);
});

test('the invitation remains while jobs have no technician', () => {
  expect(listTitles({ lifts: 3, unclosedJobs: 3, unassignedCount: 3 })).toEqual(
    ['Invite a technician'],
  );
});

test('an admin who does every job has no step left', () => {
  expect(listTitles({ lifts: 3, unclosedJobs: 3 })).toEqual([]);
});
