import { getEarlierFindingTime } from './defects';

test.each([
  ['third-job', '2026-12-09T10:00:00Z'],
  ['second-job', '2026-11-09T10:00:00Z'],
])('the earlier finding for %s is that of %s', (jobId, expectedTime) => {
  const defect = {
    firstFoundAt: '2026-11-09T10:00:00Z',
    lastJobId: 'second-job',
    lastFoundAt: '2026-12-09T10:00:00Z',
  };

  expect(getEarlierFindingTime(defect, jobId)).toBe(expectedTime);
});
