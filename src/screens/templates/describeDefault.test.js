import describeDefault from './describeDefault';

const fallbackDefault = { id: 'fallback', name: 'Standard DVIR', vehicle_type: null };
const vanDefault = { id: 'van', name: 'Van check', vehicle_type: 'van' };
const defaultTemplates = [fallbackDefault, vanDefault];

test('names the replaced default of the same vehicle type', () => {
  expect(describeDefault({ vehicle_type: 'van', is_default: true }, defaultTemplates)).toBe(
    'Replaces “Van check” as the default for this vehicle type.',
  );
});

test('names the replaced fallback default when vehicle_type is null', () => {
  expect(describeDefault({ vehicle_type: null, is_default: true }, defaultTemplates)).toBe(
    'Replaces “Standard DVIR” as the default for vehicle types without their own.',
  );
});

test('does not report that a default replaces itself', () => {
  expect(describeDefault({ ...vanDefault, is_default: true }, defaultTemplates)).toBe(
    'Drivers get it as the default for this vehicle type.',
  );
});

test('reports that no default remains when is_default is cleared', () => {
  expect(describeDefault({ ...vanDefault, is_default: false }, defaultTemplates)).toBe(
    'No template is set as the default for this vehicle type.',
  );
});
