import createSimulatedPhone from '../../test/support/simulation/createSimulatedPhone';

let phone;
let app;

beforeEach(async () => {
  phone = createSimulatedPhone();
  app = await phone.launchApp();
});

test('attachPhoto resolves to false and stores no file after the draft is signed', async () => {
  const { id, values } = await app.signReport({ vehicleId: 'first' });

  const isAttached = await app.draftEditor.attachPhoto(id, values.checklist_items[0].id, 'photo');

  expect(isAttached).toBe(false);
  expect(phone.files.size).toBe(0);
});

test('discardDraft deletes a photo that is still being resized', async () => {
  const draftId = await app.startDraft('first');

  await Promise.all([
    app.draftEditor.attachPhoto(draftId, 'item', 'photo'),
    app.draftEditor.discardDraft(draftId),
  ]);

  expect(phone.files.size).toBe(0);
});

test('a draft resumes after a kill has left another storage key without a value', async () => {
  const draftId = await app.startDraft('first');
  phone.entries.set('inspection/partly-removed', null);

  const { recordStorage } = await phone.launchApp();

  expect(recordStorage.listRecords()).toMatchObject([{ id: draftId }]);
});
