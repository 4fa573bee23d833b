import { STANDARD_TEMPLATES } from '@rigwalk/common';
import { createSectionNameSchema, templateFormSchema } from './templateFormSchema';
import { createFormValues } from './templateFormValues';

const items = [{ label: 'Horn', required: true }];

function listErrorMessages(sections) {
  const { error } = templateFormSchema.safeParse({ name: 'Van check', sections });
  return error.issues.map((issue) => issue.message);
}

describe('templateFormSchema', () => {
  test.each(STANDARD_TEMPLATES)('parses the form values of $name back into it', (template) => {
    expect(templateFormSchema.parse(createFormValues(template))).toEqual(template);
  });

  test('rejects a template without sections', () => {
    expect(listErrorMessages([])).toEqual(['Add at least one item']);
  });

  test('rejects an empty section', () => {
    const sections = [
      { name: 'Cab', items },
      { name: 'Body', items: [] },
    ];

    expect(listErrorMessages(sections)).toEqual(['Add an item to “Body”, or remove that section']);
  });

  test('rejects the second of two sections with one name', () => {
    const sections = ['Cab', 'Body', 'CAB'].map((name) => ({ name, items }));

    expect(listErrorMessages(sections)).toEqual(['Two sections are named “CAB”. Rename one']);
  });
});

test('createSectionNameSchema rejects a used name regardless of case and outer spaces', () => {
  const { error } = createSectionNameSchema([{ name: 'Cab' }]).safeParse(' cAB ');

  expect(error.issues).toMatchObject([{ message: 'Another section has this name' }]);
});
