-- A row in every table of revision 0001, in that revision's column order.
-- Never adapt this file to a later schema: the migrations must do that.

INSERT INTO firm VALUES
  ('00000000000000000000000000000001', 'Northgate Lifts', '0113 496 0000',
    'Europe/London', '2026-11-01 09:00Z', 1002, 20, '00000000000000000000000000000002');

INSERT INTO rate_limit_window VALUES ('key-hash', 3, '2027-01-08 10:15Z');

INSERT INTO user_account VALUES
  ('00000000000000000000000000000003', '00000000000000000000000000000001',
    'ruth@example.com', 'Ruth Adeyemi', 'admin', true,
    '$argon2id$v=19$m=19456,t=2,p=1$rPW+V4pRKoXQGkNIyVnLOQ$dmBaTuDlsWQeegNW+KFbXwMVgtMKY6c8jmfEiXBYZac'),
  ('00000000000000000000000000000004', '00000000000000000000000000000001',
    'ewa@example.com', 'Ewa Zielińska', 'technician', true,
    '$argon2id$v=19$m=19456,t=2,p=1$rPW+V4pRKoXQGkNIyVnLOQ$dmBaTuDlsWQeegNW+KFbXwMVgtMKY6c8jmfEiXBYZac');

INSERT INTO user_session VALUES
  ('00000000000000000000000000000025', '00000000000000000000000000000004',
    '2027-02-01 09:00Z');

INSERT INTO password_reset VALUES
  (encode(sha256('reset-token'), 'hex'), '00000000000000000000000000000004',
    '2027-01-08 10:30Z');

-- The code is ABCD2345.
INSERT INTO invitation VALUES
  ('00000000000000000000000000000024', '00000000000000000000000000000001',
    '40ff19c1797067daf8b2a641e7463d84ed2e6604bf9987d4bf70a9ecfc779010',
    'tom@example.com', 'Tom Okafor', 'technician', '2027-01-07 09:00Z',
    '2027-01-14 09:00Z', NULL, NULL, 'sent');

INSERT INTO building VALUES
  ('00000000000000000000000000000005', '00000000000000000000000000000001', 1, NULL,
    'Calder House', '14 Canal Street', 'Key at reception', 53.8, -1.55);

INSERT INTO manager_contact VALUES
  ('00000000000000000000000000000006', '00000000000000000000000000000001', 2, NULL,
    '00000000000000000000000000000005', 'Priya Nair', 'priya@example.com',
    '0113 496 0001', '2026-12-08 09:50Z');

INSERT INTO lift VALUES
  ('00000000000000000000000000000007', '00000000000000000000000000000001', 3, NULL,
    '00000000000000000000000000000005', 'Passenger Lift 2', 'printed-label-qr-token',
    '7K3M9Q2X', 'traction', 'Kone', 8, NULL, '2026-12-08', '2027-01-07',
    '2026-11-01 09:00Z');

INSERT INTO checklist_template VALUES
  ('00000000000000000000000000000008', '00000000000000000000000000000001', 4, NULL, 1);

INSERT INTO template_version VALUES
  ('00000000000000000000000000000009', '00000000000000000000000000000001', 4,
    '00000000000000000000000000000008', 1, 'Routine visit',
    '[{"item_id": "00000000-0000-0000-0000-000000000010", "section": "Car",
      "text": "Alarm works", "requires_photo_on_fail": true}]');

INSERT INTO maintenance_plan VALUES
  ('00000000000000000000000000000012', '00000000000000000000000000000001', 5, NULL,
    '00000000000000000000000000000007', '00000000000000000000000000000008',
    '00000000000000000000000000000004', 'routine', 30, '2026-11-08', '2027-01-07', true);

INSERT INTO job VALUES
  ('00000000000000000000000000000013', '00000000000000000000000000000001', 10, NULL,
    1001, '00000000000000000000000000000007', '00000000000000000000000000000012',
    'routine', 'closed', '00000000000000000000000000000004', 'Ring first',
    '00000000000000000000000000000008', 1, '2026-12-08 09:00Z', '2026-12-08 09:00Z',
    '2026-12-08 09:45Z', '2026-12-08 09:50Z', '2026-12-08 16:00Z', 45,
    'Oiled the guides', '00000000000000000000000000000015'),
  ('00000000000000000000000000000014', '00000000000000000000000000000001', 20, NULL,
    1002, '00000000000000000000000000000007', '00000000000000000000000000000012',
    'routine', 'in_progress', '00000000000000000000000000000004', '',
    '00000000000000000000000000000008', 1, '2027-01-07 09:00Z', '2027-01-07 09:00Z',
    '2027-01-07 09:45Z', NULL, NULL, 45,
    'Oiled the guides', '00000000000000000000000000000016');

INSERT INTO job_unassignment VALUES
  ('00000000000000000000000000000021', '00000000000000000000000000000001', 11,
    '00000000000000000000000000000014', '00000000000000000000000000000003');

INSERT INTO checklist_result VALUES
  ('00000000000000000000000000000013', '00000000000000000000000000000010', 'fail',
    'Silent', '00000000000000000000000000000004', '2026-12-08 09:10Z'),
  ('00000000000000000000000000000014', '00000000000000000000000000000010', 'na',
    '', '00000000000000000000000000000004', '2027-01-07 09:10Z');

INSERT INTO photo VALUES
  ('00000000000000000000000000000017', '00000000000000000000000000000001',
    '00000000000000000000000000000013', '00000000000000000000000000000010',
    '00000000000000000000000000000004', 'photo.jpg', 'thumbnail.jpg', 640, 480,
    '2026-12-08 09:11Z', NULL);

INSERT INTO cancelled_upload VALUES
  ('00000000000000000000000000000004', '00000000000000000000000000000018');

INSERT INTO job_sheet VALUES
  ('00000000000000000000000000000015', '00000000000000000000000000000001',
    '00000000000000000000000000000013', '00000000000000000000000000000004',
    '{
      "firm_name": "Northgate Lifts",
      "firm_phone": "0113 496 0000",
      "time_zone": "Europe/London",
      "job_number": 1001,
      "job_type": "routine",
      "lift_name": "Passenger Lift 2",
      "lift_short_code": "7K3M9Q2X",
      "lift_type": "traction",
      "manufacturer": "Kone",
      "building_name": "Calder House",
      "address_text": "14 Canal Street",
      "technician_name": "Ewa Zielińska",
      "template_name": "Routine visit",
      "started_at": "2026-12-08T09:00:00Z",
      "submitted_at": "2026-12-08T09:45:00Z",
      "labour_minutes": 45,
      "technician_notes": "Oiled the guides",
      "items": [
        {
          "item_id": "00000000-0000-0000-0000-000000000010",
          "section": "Car",
          "text": "Alarm works",
          "requires_photo_on_fail": true,
          "grade": "fail",
          "note": "Silent",
          "photo_ids": [
            "00000000-0000-0000-0000-000000000017"
          ]
        }
      ],
      "general_photo_ids": []
    }'),
  ('00000000000000000000000000000016', '00000000000000000000000000000001',
    '00000000000000000000000000000014', '00000000000000000000000000000004',
    '{
      "firm_name": "Northgate Lifts",
      "firm_phone": "0113 496 0000",
      "time_zone": "Europe/London",
      "job_number": 1002,
      "job_type": "routine",
      "lift_name": "Passenger Lift 2",
      "lift_short_code": "7K3M9Q2X",
      "lift_type": "traction",
      "manufacturer": "Kone",
      "building_name": "Calder House",
      "address_text": "14 Canal Street",
      "technician_name": "Ewa Zielińska",
      "template_name": "Routine visit",
      "started_at": "2027-01-07T09:00:00Z",
      "submitted_at": "2027-01-07T09:45:00Z",
      "labour_minutes": 45,
      "technician_notes": "Oiled the guides",
      "items": [
        {
          "item_id": "00000000-0000-0000-0000-000000000010",
          "section": "Car",
          "text": "Alarm works",
          "requires_photo_on_fail": true,
          "grade": "na",
          "note": "",
          "photo_ids": []
        }
      ],
      "general_photo_ids": []
    }');

INSERT INTO signature VALUES
  ('00000000000000000000000000000019', '00000000000000000000000000000001',
    '00000000000000000000000000000013', '00000000000000000000000000000015',
    '00000000000000000000000000000006', 'Priya Nair', 'on_device', 'signature.png',
    '2026-12-08 09:50Z');

INSERT INTO sign_request VALUES
  ('00000000000000000000000000000020', '00000000000000000000000000000001',
    '00000000000000000000000000000014', '00000000000000000000000000000016',
    '00000000000000000000000000000006', 'Priya Nair', 'priya@example.com',
    encode(sha256('signing-token'), 'hex'), 'pending', 'sent', NULL, true,
    '2027-01-07 09:46Z', '2027-01-10 09:46Z');

INSERT INTO support_ticket VALUES
  ('00000000000000000000000000000022', '00000000000000000000000000000001',
    '00000000000000000000000000000004', 'Label is torn', 'Please print a new one.',
    '00000000000000000000000000000007', 'screenshot.jpg', 'answered',
    '2026-12-08 10:00Z', '2026-12-08 11:00Z');

INSERT INTO ticket_message VALUES
  ('00000000000000000000000000000023', '00000000000000000000000000000001',
    '00000000000000000000000000000022', 1, '00000000000000000000000000000003',
    'It is in the post.', '2026-12-08 11:00Z');
