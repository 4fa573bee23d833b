import { templateCreationSchema, templateItemSchema } from '@rigwalk/common';
import * as z from 'zod';

const DUPLICATE_SECTION_MESSAGE = 'Another section has this name';

function hasSectionName(sections, name) {
  return sections.some((section) => section.name.toLowerCase() === name.toLowerCase());
}

function reportDuplicateNames(sections, context) {
  sections.forEach(({ name }, index) => {
    if (hasSectionName(sections.slice(0, index), name)) {
      context.addIssue({
        code: 'custom',
        path: [index, 'name'],
        message: DUPLICATE_SECTION_MESSAGE,
      });
    }
  });
}

function flattenSections(sections) {
  return sections.flatMap(({ name, items }) => items.map((item) => ({ section: name, ...item })));
}

export const itemLabelSchema = templateItemSchema.shape.label;

export function createSectionNameSchema(otherSections) {
  return templateItemSchema.shape.section.refine(
    (name) => !hasSectionName(otherSections, name),
    DUPLICATE_SECTION_MESSAGE,
  );
}

// The API stores a section only as a name on each item. It would drop an empty section and merge
// two sections of one name, so the form refuses both.
const sectionsSchema = z
  .array(
    z.object({
      name: templateItemSchema.shape.section,
      items: z
        .array(templateItemSchema.omit({ section: true }))
        .min(1, 'Add an item to this section, or remove it'),
    }),
  )
  .min(1, 'Add at least one item')
  .superRefine(reportDuplicateNames);

/** Parses the editor's values into the body of POST /templates. */
export const templateFormSchema = templateCreationSchema
  .omit({ items: true })
  .extend({ sections: sectionsSchema })
  .transform(({ sections, ...fields }) => ({ ...fields, items: flattenSections(sections) }));
