// What the app's first version stored. Never update these shapes: phones still hold them.
import { randomUUID } from 'node:crypto';

import type { TestVisit } from '@dev/testing/test-firm';

const TIME = '2026-01-05T09:00:00.000Z';
const RESULT_COUNT = 31;

/** Returns SQL for the first schema, with 40 outbox rows, and the files that they name. */
export function createFirstVersionData(
  visit: TestVisit,
  removedPhotoId: string,
) {
  const { job, lift, contact } = visit;
  const { uid, firmId } = visit.technician.user;
  const { buildingId } = lift;
  const itemIds = job.template.items.map(({ itemId }) => itemId);
  const [
    planId,
    photoId,
    signerId,
    sheetId,
    signatureId,
    ticketId,
    fileId,
    replyId,
  ] = Array.from({ length: 8 }, () => randomUUID());
  const photoPath = `media/${uid}/${job.id}/${photoId}.jpg`;
  const signaturePath = `media/${uid}/${job.id}/${signatureId}.png`;
  const screenshotPath = `media/${uid}/screenshots/${fileId}.jpg`;
  const resultRows = Array.from(
    { length: RESULT_COUNT },
    (_, index) => `('${job.id}', '{"type":"saveResult","result":{
      "itemId":"${itemIds[index % 3]}","grade":"${index % 3 === 0 ? 'fail' : 'pass'}",
      "note":"Edit ${index}","updatedAt":"2026-01-05T09:${10 + index}:00.000Z"}}')`,
  );

  const sql = `
    INSERT INTO buildings VALUES ('${buildingId}', '{"id":"${buildingId}",
      "firmId":"${firmId}","name":"Calder House","addressText":"14 Canal Street, Leeds",
      "accessNotes":"Key at reception.","lat":null,"lng":null}');

    INSERT INTO contacts VALUES ('${contact.id}', '{"id":"${contact.id}",
      "buildingId":"${buildingId}","name":"Priya Nair","email":"priya.nair@example.com",
      "phone":null,"lastSignedAt":null}');

    INSERT INTO lifts VALUES ('${lift.id}', '{"id":"${lift.id}","firmId":"${firmId}",
      "buildingId":"${buildingId}","name":"Passenger Lift 2","qrToken":"${lift.qrToken}",
      "shortCode":"${lift.shortCode}","type":"traction","manufacturer":"Kone",
      "floorsServed":9,"complianceStatus":"compliant","suspendedAt":null,
      "lastInspectionAt":null,"nextDueAt":null,"createdAt":"${TIME}"}');

    INSERT INTO plans VALUES ('${planId}', '{"id":"${planId}","liftId":"${lift.id}",
      "templateId":"${job.templateId}","assigneeUid":null,"jobType":"routine",
      "intervalDays":30,"startDate":"2026-01-05","dueDate":"2026-01-05","active":false}');

    INSERT INTO templates VALUES ('${job.templateId}', 1, '{"id":"${job.templateId}",
      "firmId":"${firmId}","version":1,"name":"Short visit","items":[
      {"itemId":"${itemIds[0]}","section":"Car","text":"Alarm works","requiresPhotoOnFail":false},
      {"itemId":"${itemIds[1]}","section":"Car","text":"Doors reopen","requiresPhotoOnFail":false},
      {"itemId":"${itemIds[2]}","section":"Machine room","text":"Brake holds","requiresPhotoOnFail":true}]}');

    INSERT INTO jobs VALUES ('${job.id}', '{"id":"${job.id}","firmId":"${firmId}",
      "jobNumber":1001,"liftId":"${lift.id}","liftName":"Passenger Lift 2",
      "buildingId":"${buildingId}","buildingName":"Calder House",
      "addressText":"14 Canal Street, Leeds","planId":null,"type":"routine",
      "status":"scheduled","assigneeUid":"${uid}","assigneeName":"Tom Okafor",
      "instructions":"","templateId":"${job.templateId}","templateVersion":1,
      "scheduledAt":"${TIME}","startedAt":null,"submittedAt":null,"signedAt":null,
      "closedAt":null,"labourMinutes":0,"technicianNotes":"","sheetId":null,"results":[],
      "photos":[],"signRequest":null,"signature":null}', false);

    INSERT INTO sheet_drafts VALUES ('${job.id}', 'Oiled the guides.', 55, '${signerId}');

    INSERT INTO query_cache VALUES ('key', '{}');

    INSERT INTO pull_state VALUES (1, '${'0'.repeat(32)}.7', 0, '${TIME}',
      '{"id":"${firmId}","name":"Northgate Lifts","phone":"","timeZone":"Europe/London",
        "createdAt":"${TIME}"}',
      '{"uid":"${uid}","firmId":"${firmId}","email":"tom@example.com",
        "displayName":"Tom Okafor","role":"technician","active":true}');

    INSERT INTO outbox (queueKey, mutation) VALUES
      ('${job.id}', '{"type":"startJob","startedAt":"${TIME}"}'),
      ${resultRows.join(',')},
      ('${job.id}', '{"type":"addPhoto","photo":{"id":"${photoId}",
        "itemId":"${itemIds[0]}","width":64,"height":48,"takenAt":"${TIME}"},
        "filePath":"${photoPath}","byteCount":150}'),
      ('${job.id}', '{"type":"deletePhoto","photoId":"${removedPhotoId}"}'),
      ('${job.id}', '{"type":"addContact","contact":{"id":"${signerId}",
        "buildingId":"${buildingId}","name":"Sam Hirst","email":"sam@example.com",
        "phone":null}}'),
      ('${job.id}', '{"type":"submitJob","submission":{"sheetId":"${sheetId}",
        "submittedAt":"2026-01-05T09:55:00.000Z","labourMinutes":55,
        "technicianNotes":"Oiled the guides.","results":[
        {"itemId":"${itemIds[0]}","grade":"fail","note":"Edit 30","photoIds":["${photoId}"]},
        {"itemId":"${itemIds[1]}","grade":"pass","note":"Edit 28","photoIds":[]},
        {"itemId":"${itemIds[2]}","grade":"pass","note":"Edit 29","photoIds":[]}]}}'),
      ('${job.id}', '{"type":"signJob","signature":{"id":"${signatureId}",
        "sheetId":"${sheetId}","contactId":"${signerId}","signerName":"Sam Hirst",
        "signedAt":"2026-01-05T09:56:00.000Z"},"filePath":"${signaturePath}"}'),
      ('${ticketId}', '{"type":"createTicket","ticket":{"subject":"Label will not scan",
        "body":"It is torn.","liftId":"${lift.id}","liftName":"Passenger Lift 2",
        "buildingName":"Calder House","authorUid":"${uid}","authorName":"Tom Okafor",
        "createdAt":"${TIME}"}}'),
      ('${ticketId}', '{"type":"addScreenshot","fileId":"${fileId}",
        "filePath":"${screenshotPath}","byteCount":150}'),
      ('${ticketId}', '{"type":"addReply","message":{"id":"${replyId}","uid":"${uid}",
        "authorName":"Tom Okafor","text":"So is the spare.","at":"${TIME}"}}');
  `;
  const filePaths = [photoPath, signaturePath, screenshotPath];
  return { sql, filePaths, photoId, signerId, ticketId };
}
