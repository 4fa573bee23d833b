import { STANDARD_TEMPLATES } from '@rigwalk/common';
import { createSectionNameSchema, templateFormSchema } from './templateFormSchema';
import { createFormValues } from './templateFormValues';

const items = [{ label: 'Horn', required: true }];

function listErrorPaths(values) {
  const { error } = templateFormSchema.safeParse({ name: 'Van check', ...values });
  return error.issues.map((issue) => issue.path.join('.'));
}

describe('templateFormSchema', () => {
  test.each(STANDARD_TEMPLATES)('parses the form values of $name back into it', (template) => {
    expect(templateFormSchema.parse(createFormValues(template))).toEqual(template);
  });

  test('rejects a template without sections', () => {
    expect(listErrorPaths({ sections: [] })).toEqual(['sections']);
  });

  test('rejects an empty section', () => {
    const sections = [
      { name: 'Cab', items },
      { name: 'Body', items: [] },
    ];

    expect(listErrorPaths({ sections })).toEqual(['sections.1.items']);
  });

  test('rejects the second of two sections with one name', () => {
    const sections = ['Cab', 'Body', 'CAB'].map((name) => ({ name, items }));

    expect(listErrorPaths({ sections })).toEqual(['sections.2.name']);
  });

  test('reports all errors at once', () => {
    const sections = [
      { name: 'Cab', items: [] },
      { name: 'Cab', items },
    ];

    expect(listErrorPaths({ name: ' ', sections })).toEqual([
      'name',
      'sections.0.items',
      'sections.1.name',
    ]);
  });
});

test('createSectionNameSchema rejects a used name regardless of case and outer spaces', () => {
  const { error } = createSectionNameSchema([{ name: 'Cab' }]).safeParse(' cAB ');

  expect(error.issues).toMatchObject([{ message: 'Another section has this name' }]);
});
