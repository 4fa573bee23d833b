import { accountDeletionSchema } from '@rigwalk/common';
import * as z from 'zod';

const { confirmation_text, ...choiceFields } = accountDeletionSchema.shape;

/** Parses the deletion form of the only administrator into the body of DELETE /me. */
export default z
  .object({
    confirmation_text,
    organization_choice: z.object(choiceFields, 'Choose what happens to the organization'),
  })
  .transform(({ organization_choice, ...fields }) => ({ ...fields, ...organization_choice }));
