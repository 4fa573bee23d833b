import * as z from 'zod';
import { MEMBER_ROLE } from '../enums.js';
import {
  MAX_ACCESS_CODE_INPUT_LENGTH,
  MAX_EMAIL_LENGTH,
  MAX_NAME_LENGTH,
  MAX_PASSWORD_LENGTH,
  MAX_USDOT_NUMBER_LENGTH,
  MIN_ORGANIZATION_NAME_LENGTH,
  MIN_PASSWORD_LENGTH,
} from '../limits.js';
import {
  booleanSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
  idSchema,
  pageQuerySchema,
  queryBooleanSchema,
  searchSchema,
} from './fieldSchemas.js';

export const DELETION_CONFIRMATION_TEXT = 'DELETE';

function createAccessCodeSchema(missingMessage) {
  return createRequiredTextSchema(MAX_ACCESS_CODE_INPUT_LENGTH, missingMessage).transform((code) =>
    code.replace(/[\s-]/g, '').toUpperCase(),
  );
}

export const emailSchema = createRequiredTextSchema(MAX_EMAIL_LENGTH, 'Enter your e-mail address')
  .toLowerCase()
  .regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, 'Enter a valid e-mail address');

const passwordSchema = z
  .string('Enter a password')
  .max(MAX_PASSWORD_LENGTH, `Use ${MAX_PASSWORD_LENGTH} characters or fewer`);
const existingPasswordSchema = passwordSchema.min(1, 'Enter your password');
const newPasswordSchema = passwordSchema.min(
  MIN_PASSWORD_LENGTH,
  `Use at least ${MIN_PASSWORD_LENGTH} characters`,
);

const displayNameSchema = createRequiredTextSchema(MAX_NAME_LENGTH, 'Enter your name');
const organizationNameSchema = createRequiredTextSchema(
  MAX_NAME_LENGTH,
  'Enter the organization name',
).min(MIN_ORGANIZATION_NAME_LENGTH, `Use at least ${MIN_ORGANIZATION_NAME_LENGTH} characters`);
const timeZoneSchema = createRequiredTextSchema(MAX_NAME_LENGTH, 'Choose a time zone');
const roleSchema = z.enum(MEMBER_ROLE, 'Choose Driver or Administrator');
const inviteCodeSchema = createAccessCodeSchema('Enter the invite code');
const deletionConfirmationSchema = z
  .string(`Type ${DELETION_CONFIRMATION_TEXT} to confirm`)
  .trim()
  .pipe(z.literal(DELETION_CONFIRMATION_TEXT, `Type ${DELETION_CONFIRMATION_TEXT} to confirm`));

export const registrationSchema = z.object({
  org_name: organizationNameSchema,
  display_name: displayNameSchema,
  email: emailSchema,
  password: newPasswordSchema,
  time_zone: timeZoneSchema.default('UTC'),
});

export const joinSchema = z.object({
  invite_code: inviteCodeSchema,
  display_name: displayNameSchema,
  email: emailSchema,
  password: newPasswordSchema,
});

export const credentialsSchema = z.object({ email: emailSchema, password: existingPasswordSchema });

export const tokenRefreshSchema = z.object({ refresh_token: z.string('Sign in again').min(1) });

export const passwordResetSchema = z.object({
  email: emailSchema,
  reset_code: createAccessCodeSchema('Enter the reset code'),
  password: newPasswordSchema,
});

export const passwordUpdateSchema = z.object({
  current_password: existingPasswordSchema,
  new_password: newPasswordSchema,
});

export const profileUpdateSchema = z.object({ display_name: displayNameSchema });

export const accountDeletionSchema = z.object({
  confirmation_text: deletionConfirmationSchema,
  delete_organization: booleanSchema.optional(),
  successor_member_id: idSchema.nullish(),
});

export const deactivatedAccountDeletionSchema = credentialsSchema.extend({
  confirmation_text: deletionConfirmationSchema,
});

export const organizationUpdateSchema = z.object({
  name: organizationNameSchema.optional(),
  time_zone: timeZoneSchema.optional(),
  usdot_number: createOptionalTextSchema(MAX_USDOT_NUMBER_LENGTH).refine(
    (usdotNumber) => !usdotNumber || /^\d+$/.test(usdotNumber),
    'Use digits only',
  ),
});

export const memberListQuerySchema = pageQuerySchema.extend({
  search: searchSchema,
  role: roleSchema.optional(),
  active: queryBooleanSchema.optional(),
});

export const memberUpdateSchema = z.object({
  role: roleSchema.optional(),
  active: booleanSchema.optional(),
});

export const inviteCodeCreationSchema = z.object({ role: roleSchema.default(MEMBER_ROLE.DRIVER) });

export const inviteCodeParamsSchema = z.object({ code: inviteCodeSchema });
