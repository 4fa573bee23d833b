import { STANDARD_TEMPLATES, templateCreationSchema } from '@rigwalk/common';
import { copyTemplate, createSections } from './templateFormValues';

const [standardTemplate] = STANDARD_TEMPLATES;

test('createSections keeps a recurring section name as a separate section', () => {
  const items = ['Cab', 'Cab', 'Body', 'Cab'].map((section) => ({
    section,
    label: 'Lights',
    required: true,
  }));

  expect(createSections(items).map((section) => section.name)).toEqual(['Cab', 'Body', 'Cab']);
});

describe('copyTemplate', () => {
  test('returns a template that has no id and is not a default', () => {
    expect(copyTemplate({ ...standardTemplate, id: 'stored-id', version: 4 })).toEqual({
      ...standardTemplate,
      name: 'Standard DVIR (copy)',
      is_default: false,
    });
  });

  test.each([
    ['letters', 'x'.repeat(80)],
    ['surrogate pairs', '🚚'.repeat(40)],
  ])('shortens a maximum-length name of %s to a valid name', (_, name) => {
    const copy = copyTemplate({ ...standardTemplate, name });

    expect(templateCreationSchema.parse(copy).name).toMatch(/ \(copy\)$/);
  });
});
