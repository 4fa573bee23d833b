import fc from 'fast-check';
import {
  emailSchema,
  inviteCodeParamsSchema,
  organizationUpdateSchema,
  registrationSchema,
} from './accountSchemas.js';

const REGISTRATION = {
  org_name: 'Test Freight',
  display_name: 'Alex Admin',
  email: 'alex@example.test',
  password: 'test-password-1',
};

describe('registrationSchema', () => {
  test.each([
    ['email', ' Alex@Example.TEST ', 'alex@example.test'],
    ['password', ' spaces stay ', ' spaces stay '],
    ['time_zone', undefined, 'UTC'],
  ])('parses %s %j as %j', (fieldName, value, expectedValue) => {
    const registration = registrationSchema.parse({ ...REGISTRATION, [fieldName]: value });

    expect(registration[fieldName]).toBe(expectedValue);
  });

  test.each([
    ['org_name', 'A'],
    ['email', 'alex@example'],
    ['email', 'alex admin@example.test'],
    ['password', 'x'.repeat(7)],
    ['password', 'x'.repeat(129)],
    ['time_zone', ' '],
  ])('rejects %s %j', (fieldName, value) => {
    const { error } = registrationSchema.safeParse({ ...REGISTRATION, [fieldName]: value });

    expect(error.issues).toMatchObject([{ path: [fieldName] }]);
  });

  test('accepts a time_zone that the local Intl lacks', () => {
    const { error } = registrationSchema.safeParse({
      ...REGISTRATION,
      time_zone: 'America/Springfield',
    });

    expect(error).toBeUndefined();
  });
});

test('emailSchema does not match its pattern against oversized text', () => {
  const { error } = emailSchema.safeParse(`a@${'.'.repeat(1000)}@`);

  expect(error.issues).toMatchObject([{ message: 'Use 254 characters or fewer' }]);
});

test('an invite code ignores case, spaces and hyphens', () => {
  const codeArbitrary = fc.stringMatching(/^[A-Z2-9]{8}$/);
  const separatorArbitrary = fc.stringMatching(/^[ -]{0,2}$/);

  const property = fc.property(codeArbitrary, separatorArbitrary, (code, separator) => {
    const typedCode = [...code.toLowerCase()].join(separator);

    expect(inviteCodeParamsSchema.parse({ code: typedCode })).toEqual({ code });
  });

  fc.assert(property, { seed: 1 });
});

test('organizationUpdateSchema rejects a usdot_number with letters', () => {
  const { error } = organizationUpdateSchema.safeParse({ usdot_number: 'MC12345' });

  expect(error.issues).toMatchObject([{ message: 'Use digits only' }]);
});
