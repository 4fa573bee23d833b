import { MAX_NAME_LENGTH } from '@rigwalk/common';

const COPY_SUFFIX = ' (copy)';
const TRAILING_HIGH_SURROGATE_PATTERN = /[\uD800-\uDBFF]$/;

/** Groups consecutive items only, so a section name that recurs later never reorders items. */
export function createSections(templateItems) {
  const sections = [];
  templateItems.forEach(({ section: name, label, required }, index) => {
    if (sections.at(-1)?.name !== name) {
      sections.push({ id: `section-${index}`, name, items: [] });
    }
    sections.at(-1).items.push({ id: `item-${index}`, label, required });
  });
  return sections;
}

export function createFormValues({ name, vehicle_type, is_default, items }) {
  return { name, vehicle_type, is_default, sections: createSections(items) };
}

/** Returns the fields of a new template that has the same items and replaces no default. */
export function copyTemplate({ name, vehicle_type, items }) {
  const shortenedName = name
    .slice(0, MAX_NAME_LENGTH - COPY_SUFFIX.length)
    .replace(TRAILING_HIGH_SURROGATE_PATTERN, '');
  return { name: shortenedName + COPY_SUFFIX, vehicle_type, is_default: false, items };
}
