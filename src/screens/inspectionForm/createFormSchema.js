import {
  inspectionSubmissionSchema,
  itemResultSchema,
  signatureFields,
  typedMileageSchema,
} from '@rigwalk/common';
import * as z from 'zod';

const { fuel_level, remarks } = inspectionSubmissionSchema.shape;

/**
 * Applies the API's rules to the form's values. signOffDefectIds are the resolved defects that the
 * driver must acknowledge, and photoItemIds are the items that have a photo.
 */
export default function createFormSchema({ signOffDefectIds, photoItemIds }) {
  // An item without an answer is not submitted, so its note or photo would be lost.
  function isSkipped({ id, required, result, note }) {
    return !required && result === null && note.trim() === '' && !photoItemIds.includes(id);
  }

  return z
    .object({
      acknowledged_defect_ids: z
        .array(z.string())
        .refine(
          (ids) => signOffDefectIds.every((id) => ids.includes(id)),
          'Check the box to confirm that you reviewed the resolved defects',
        ),
      odometer: typedMileageSchema,
      fuel_level,
      checklist_items: z.array(
        z.preprocess((item) => (isSkipped(item) ? undefined : item), itemResultSchema.optional()),
      ),
      additional_items: z.array(itemResultSchema),
      remarks,
      ...signatureFields,
    })
    .refine((values) => [...values.checklist_items, ...values.additional_items].some(Boolean), {
      path: ['checklist_items', 0, 'result'],
      error: 'Answer at least one item',
    });
}
