import { templateCreationSchema, templateItemSchema } from '@rigwalk/common';
import * as z from 'zod';

function hasSectionName(sections, name) {
  return sections.some((section) => section.name.toLowerCase() === name.toLowerCase());
}

// The API stores a section only as a name on each item. It would drop an empty section and merge
// two sections of one name, so the form refuses both.
function validateSections(sections, context) {
  sections.forEach(({ name, items }, index) => {
    if (items.length === 0) {
      context.addIssue(`Add an item to “${name}”, or remove that section`);
    }
    if (hasSectionName(sections.slice(0, index), name)) {
      context.addIssue(`Two sections are named “${name}”. Rename one`);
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
    'Another section has this name',
  );
}

const sectionSchema = z.object({
  name: templateItemSchema.shape.section,
  items: z.array(templateItemSchema.omit({ section: true })),
});
const sectionsSchema = z
  .array(sectionSchema)
  .min(1, 'Add at least one item')
  .superRefine(validateSections);

/** Parses the editor's values into the body of POST /templates. */
export const templateFormSchema = templateCreationSchema
  .omit({ items: true })
  .extend({ sections: sectionsSchema })
  .transform(({ sections, ...fields }) => ({ ...fields, items: flattenSections(sections) }));
