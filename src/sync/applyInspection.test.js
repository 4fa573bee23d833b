import applyInspection from './applyInspection';

function createCachedData(defects = []) {
  return { vehicles: [{ id: 'truck', current_mileage: 1000 }], defects, recent_inspections: [] };
}

function createInspection(fields) {
  return {
    id: 'report',
    vehicle_id: 'truck',
    odometer: 1000,
    item_results: [],
    acknowledged_defects: [],
    ...fields,
  };
}

function createDefectResult(defectId) {
  return { id: 'result', defect_id: defectId, defect_status: 'open' };
}

function listDefectIds(cachedData) {
  return cachedData.defects.map((defect) => defect.id);
}

test.each([
  [1200, 1200],
  [900, 1000],
])('an odometer of %i gives a current_mileage of %i', (odometer, expectedMileage) => {
  const { vehicles } = applyInspection(createCachedData(), createInspection({ odometer }));

  expect(vehicles[0].current_mileage).toBe(expectedMileage);
});

test.each([
  ['open', ['original']],
  ['resolved', ['original', 'result']],
])('a repeat of a defect that is %s gives the defects %j', (status, expectedIds) => {
  const inspection = createInspection({ item_results: [createDefectResult('original')] });

  const cachedData = applyInspection(createCachedData([{ id: 'original', status }]), inspection);

  expect(listDefectIds(cachedData)).toEqual(expectedIds);
});

test('removes an acknowledged defect', () => {
  const inspection = createInspection({ acknowledged_defects: [{ id: 'original' }] });

  const cachedData = applyInspection(
    createCachedData([{ id: 'original', status: 'resolved' }]),
    inspection,
  );

  expect(listDefectIds(cachedData)).toEqual([]);
});

test('is idempotent', () => {
  const inspection = createInspection({ item_results: [createDefectResult('result')] });
  const cachedData = applyInspection(createCachedData(), inspection);

  expect(applyInspection(cachedData, inspection)).toEqual(cachedData);
});
