import fc from 'fast-check';
import { listItems } from './checklistEdits';
import { listRows, moveItem, moveElement } from './checklistOrder';

const PROPERTY_OPTIONS = { seed: 39611, numRuns: 300 };

function buildSections(labelsBySection) {
  return Object.entries(labelsBySection).map(([name, labels]) => ({
    id: name,
    name,
    items: labels.map((label) => ({ id: label, label, required: true })),
  }));
}

function listRowIds(sections) {
  return listRows(sections).map((row) => row.id);
}

const sectionsArbitrary = fc.array(fc.nat(5), { minLength: 1, maxLength: 6 }).map((itemCounts) =>
  itemCounts.flatMap((length, sectionIndex) =>
    buildSections({
      [`Section ${sectionIndex}`]: Array.from(
        { length },
        (_, index) => `Item ${sectionIndex}.${index}`,
      ),
    }),
  ),
);

const itemMoveArbitrary = sectionsArbitrary
  .filter((sections) => listItems(sections).length > 0)
  .chain((sections) => {
    const rowIds = listRowIds(sections);
    return fc.record({
      sections: fc.constant(sections),
      fromIndex: fc.constantFrom(...listItems(sections).map((item) => rowIds.indexOf(item.id))),
      toIndex: fc.nat(rowIds.length - 1),
    });
  });

const sectionMoveArbitrary = sectionsArbitrary.chain((sections) =>
  fc.record({
    sections: fc.constant(sections),
    fromIndex: fc.nat(sections.length - 1),
    toIndex: fc.nat(sections.length - 1),
  }),
);

function assertProperty(arbitrary, checkValue) {
  fc.assert(fc.property(arbitrary, checkValue), PROPERTY_OPTIONS);
}

describe('moveItem', () => {
  test('moves the first item of a section up to the end of the previous section', () => {
    const sections = buildSections({ Cab: ['Horn'], Body: ['Doors', 'Roof'] });

    expect(moveItem(sections, 2, 1)).toEqual(
      buildSections({ Cab: ['Horn', 'Doors'], Body: ['Roof'] }),
    );
  });

  test('moves an item into an empty section', () => {
    const sections = buildSections({ Cab: ['Horn', 'Doors'], Body: [] });

    expect(moveItem(sections, 1, 2)).toEqual(buildSections({ Cab: ['Horn'], Body: ['Doors'] }));
  });

  test('puts the item at toRowIndex', () => {
    assertProperty(itemMoveArbitrary, ({ sections, fromIndex, toIndex }) => {
      const movedRows = listRows(moveItem(sections, fromIndex, toIndex));

      expect(movedRows[toIndex]).toEqual(listRows(sections)[fromIndex]);
    });
  });

  test('keeps every other item and section in order', () => {
    assertProperty(itemMoveArbitrary, ({ sections, fromIndex, toIndex }) => {
      const movedRowIds = listRowIds(moveItem(sections, fromIndex, toIndex));

      expect(movedRowIds.toSpliced(toIndex, 1)).toEqual(
        listRowIds(sections).toSpliced(fromIndex, 1),
      );
    });
  });

  test('is reverted by the inverse move', () => {
    assertProperty(itemMoveArbitrary, ({ sections, fromIndex, toIndex }) => {
      const movedSections = moveItem(sections, fromIndex, toIndex);

      expect(moveItem(movedSections, toIndex, fromIndex)).toEqual(sections);
    });
  });
});

describe('moveElement', () => {
  test('puts the section, with its items, at toIndex', () => {
    assertProperty(sectionMoveArbitrary, ({ sections, fromIndex, toIndex }) => {
      expect(moveElement(sections, fromIndex, toIndex)[toIndex]).toEqual(sections[fromIndex]);
    });
  });

  test('keeps every other section in order', () => {
    assertProperty(sectionMoveArbitrary, ({ sections, fromIndex, toIndex }) => {
      const movedSections = moveElement(sections, fromIndex, toIndex);

      expect(movedSections.toSpliced(toIndex, 1)).toEqual(sections.toSpliced(fromIndex, 1));
    });
  });
});
