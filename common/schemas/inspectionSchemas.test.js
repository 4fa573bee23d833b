import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { inspectionSubmissionSchema, itemResultSchema } from './inspectionSchemas.js';

const ADDITIONAL_DEFECT = {
  template_item_id: null,
  item_label: 'Mud flap',
  result: 'defect',
  note: 'Torn',
};

function createItemResult(fields) {
  return { id: randomUUID(), template_item_id: randomUUID(), result: 'pass', ...fields };
}

function createAdditionalDefects(defectCount) {
  return Array.from({ length: defectCount }, () => createItemResult(ADDITIONAL_DEFECT));
}

const SUBMISSION = {
  id: randomUUID(),
  driver_member_id: randomUUID(),
  vehicle_id: randomUUID(),
  template_id: randomUUID(),
  template_version: 1,
  type: 'pre_trip',
  odometer: 120450,
  fuel_level: 'H',
  item_results: [createItemResult()],
  signature_name: 'Dana Driver',
  signature_confirmed: true,
  started_at: '2026-03-01T06:00:00-08:00',
  submitted_at: '2026-03-01T14:10:00.000Z',
};

function parseSubmission(fields) {
  return inspectionSubmissionSchema.safeParse({ ...SUBMISSION, ...fields });
}

describe('itemResultSchema', () => {
  test('accepts a defect only when its trimmed note has 3 characters or more', () => {
    const property = fc.property(fc.stringMatching(/^[a \n]{0,8}$/), (note) => {
      const { success } = itemResultSchema.safeParse(createItemResult({ result: 'defect', note }));

      expect(success).toBe(note.trim().length >= 3);
    });

    fc.assert(property, { seed: 1 });
  });

  test.each([
    ['note', undefined, 'Add a note about this defect'],
    ['note', 'ok', 'Describe the defect in at least 3 characters'],
    ['item_label', ' ', 'Name the part that has the defect'],
    ['result', 'pass', 'An item that is not on the checklist must be a defect'],
  ])('rejects an additional defect with %s %j', (fieldName, value, message) => {
    const itemResult = createItemResult({ ...ADDITIONAL_DEFECT, [fieldName]: value });

    expect(itemResultSchema.safeParse(itemResult).error.issues).toMatchObject([
      { path: [fieldName], message },
    ]);
  });
});

describe('inspectionSubmissionSchema', () => {
  test('accepts 200 checklist items with 20 additional defects', () => {
    const checklistResults = Array.from({ length: 200 }, () => createItemResult());

    const { error } = parseSubmission({
      item_results: [...checklistResults, ...createAdditionalDefects(20)],
    });

    expect(error).toBeUndefined();
  });

  test('rejects 21 additional defects', () => {
    const { error } = parseSubmission({ item_results: createAdditionalDefects(21) });

    expect(error.issues).toMatchObject([{ message: 'Add no more than 20 other defects' }]);
  });

  test.each(['id', 'template_item_id'])('rejects two results with one %s', (fieldName) => {
    const sharedFields = { [fieldName]: randomUUID() };

    const { error } = parseSubmission({
      item_results: [createItemResult(sharedFields), createItemResult(sharedFields)],
    });

    expect(error.issues).toMatchObject([{ message: 'Answer each item only once' }]);
  });

  test.each([
    ['item_results', []],
    ['odometer', 2_000_001],
    ['fuel_level', '1/2'],
    ['signature_name', ' '],
    ['signature_confirmed', false],
    ['submitted_at', '2026-03-01T14:10:00'],
  ])('rejects %s %j', (fieldName, value) => {
    expect(parseSubmission({ [fieldName]: value }).error.issues).toMatchObject([
      { path: [fieldName] },
    ]);
  });

  test('rejects arbitrary JSON in item_results without throwing', () => {
    const property = fc.property(fc.array(fc.jsonValue()), (item_results) => {
      expect(parseSubmission({ item_results }).success).toBe(false);
    });

    fc.assert(property, { seed: 1 });
  });
});
