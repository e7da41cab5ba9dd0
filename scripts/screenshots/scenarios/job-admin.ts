import { addCalendarDays, getLocalDate } from '@/domain/dates';

import { ADMIN_EMAIL, type ScreenDriver } from '../screen-driver';

const TODAY = getLocalDate(Date.now(), 'Europe/London');

export async function captureScreens(driver: ScreenDriver): Promise<void> {
  await driver.signIn(ADMIN_EMAIL);
  await captureList(driver);
  await captureNewJob(driver);
  await captureClosing(driver);
  await captureMissedJob(driver);
  await openList(driver, '?attention=awaiting_sign_off');
  await driver.captureScreen('awaiting-sign-off');
  await openList(driver, '?attention=unassigned');
  await driver.captureScreen('unassigned');
  await driver.tapButton(/Firefighting Lift/);
  await driver.captureScreen('job-unassigned');
}

async function openList(driver: ScreenDriver, query = ''): Promise<void> {
  await driver.page.goto(`/admin/jobs${query}`);
  await driver.getButton(/^Select$/).waitFor();
}

async function captureList(driver: ScreenDriver): Promise<void> {
  await openList(driver);
  await driver.captureScreen('jobs');
  await driver.tapButton('Show filters');
  await driver.tapButton(/^Technician:/);
  await driver.tapRadio(/Tom Okafor/);
  await driver.pickDateTime(/^To:/, addCalendarDays(TODAY, 20));
  await driver.captureScreen('jobs-filtered');
  await driver.tapButton('Hide filters');
  await driver.tapButton(/^Select$/);
  await driver.tapButton('Select all');
  await driver.captureScreen('jobs-selected');
  await driver.tapButton(/^Assign \d/);
  await driver.tapButton(/^Technician:/);
  await driver.tapRadio(/Callum Reid/);
  await driver.captureScreen('bulk-assign');
  await driver.goBack();
  await driver.tapButton('Cancel');
}

async function captureNewJob(driver: ScreenDriver): Promise<void> {
  await driver.tapButton('New job');
  await driver.tapButton('Create job');
  await driver.captureScreen('new-job-errors');
  await driver.tapButton(/^Lift:/);
  await driver.tapRadio(/Bed Lift A/);
  await driver.tapButton(/^Checklist:/);
  await driver.captureScreen('template-picker');
  await driver.tapRadio(/Repair or call-out/);
  await driver.pickDateTime(/^Date:/, TODAY);
  await driver.tapButton(/^Technician:/);
  await driver.captureScreen('technician-picker');
  await driver.tapRadio(/Ewa/);
  await driver.setOffline(true);
  await driver.tapButton('Create job');
  await driver.captureScreen('new-job-offline');
  await driver.setOffline(false);
  await driver.tapButton('Create job');
  await driver.getHeading(/^Jobs$/).waitFor();
}

async function captureClosing(driver: ScreenDriver): Promise<void> {
  await openList(driver, '?attention=ready_to_close');
  await driver.captureScreen('ready-to-close');
  await driver.tapButton(/Goods Lift/);
  await driver.captureScreen('job-signed');
  await driver.tapButton('Close job');
  await driver.captureScreen('close-job');
  await driver.goBack();
  await driver.goBack();
  await driver.tapButton('Select jobs to close');
  await driver.tapButton('Select all');
  await driver.tapButton(/^Close \d/);
  await driver.tapButton('Confirm and close');
  await driver.captureScreen('bulk-close-results');
  await driver.tapButton('Done');
  await driver.captureScreen('ready-to-close-empty');
}

async function captureMissedJob(driver: ScreenDriver): Promise<void> {
  await openList(driver, '?attention=missed');
  await driver.tapButton('Select jobs to reschedule');
  await driver.tapCheckbox(/Bed Lift B/);
  await driver.captureScreen('missed-selected');
  await driver.tapButton('Reschedule 1 job');
  await driver.captureScreen('bulk-reschedule');
  await driver.goBack();
  await driver.tapButton('Cancel');
  await driver.tapButton(/Bed Lift B/);
  await driver.captureScreen('job-missed');
  await driver.tapButton('Reassign or reschedule');
  await driver.captureScreen('edit-job');
  await driver.tapButton(/^Technician:/);
  await driver.tapRadio(/Ruth Adeyemi/);
  await driver.tapButton('Save job');
  await driver.captureScreen('reassign-warning');
  await driver.confirmDialog('Reassign');
  await driver.getButton(/^Start$/).waitFor();
  await driver.captureScreen('job-assigned-to-admin');
  await driver.tapButton('Delete job');
  await driver.pickDateTime(/^Date of the new job:/, addCalendarDays(TODAY, 7));
  await driver.captureScreen('replace-job');
  await driver.tapButton('Delete and replace');
  await driver.getHeading('No missed jobs.').waitFor();
  await driver.captureScreen('missed-empty');
}
