import listDefectEvents from './listDefectEvents';

const FIRST_REPORTED_AT = '2027-01-04T06:00:00.000Z';
const inspection = { signature_name: 'Dana Driver', submitted_at: '2027-01-05T06:00:00.000Z' };
const openDefect = { id: 'result-1', defect_id: 'result-1', reported_at: inspection.submitted_at };

test('lists only the report of an open defect', () => {
  expect(listDefectEvents(inspection, openDefect)).toMatchObject([
    { title: 'Reported', signatureName: 'Dana Driver', occurredAt: inspection.submitted_at },
  ]);
});

test('lists the three signers of an acknowledged defect in signing order', () => {
  const events = listDefectEvents(inspection, {
    ...openDefect,
    resolution_type: 'repair_unnecessary',
    resolution_signature_name: 'Alex Admin',
    resolved_at: '2027-01-06T06:00:00.000Z',
    acknowledgment_signature_name: 'José Muñoz',
    acknowledged_at: '2027-01-07T06:00:00.000Z',
  });

  expect(events).toMatchObject([
    { title: 'Reported', signatureName: 'Dana Driver' },
    { title: 'Repair not needed', signatureName: 'Alex Admin' },
    { title: 'Driver sign-off', signatureName: 'José Muñoz' },
  ]);
});

test('starts a repeated defect at its first report', () => {
  const repeatedDefect = { ...openDefect, id: 'result-2', reported_at: FIRST_REPORTED_AT };

  expect(listDefectEvents(inspection, repeatedDefect)).toMatchObject([
    { title: 'First reported', occurredAt: FIRST_REPORTED_AT },
    { title: 'Reported again', signatureName: 'Dana Driver' },
  ]);
});

test('omits the first report of a repeated defect while its time is unknown', () => {
  const unsentDefect = { ...openDefect, id: 'result-2' };

  expect(listDefectEvents(inspection, unsentDefect)).toMatchObject([{ title: 'Reported again' }]);
});
