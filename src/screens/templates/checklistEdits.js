// The editor holds a checklist as sections: [{ id, name, items: [{ id, label, required }] }].
// Each edit returns new sections.

function updateSection(sections, sectionId, getChanges) {
  return sections.map((section) =>
    section.id === sectionId ? { ...section, ...getChanges(section) } : section,
  );
}

export function listItems(sections) {
  return sections.flatMap((section) => section.items);
}

export function addSection(sections, { id, name }) {
  return [...sections, { id, name, items: [] }];
}

export function renameSection(sections, sectionId, name) {
  return updateSection(sections, sectionId, () => ({ name }));
}

export function removeSection(sections, sectionId) {
  return sections.filter((section) => section.id !== sectionId);
}

export function addItem(sections, sectionId, { id, label }) {
  return updateSection(sections, sectionId, ({ items }) => ({
    items: [...items, { id, label, required: true }],
  }));
}

export function updateItem(sections, itemId, changes) {
  return sections.map((section) => ({
    ...section,
    items: section.items.map((item) => (item.id === itemId ? { ...item, ...changes } : item)),
  }));
}

export function removeItem(sections, itemId) {
  return sections.map((section) => ({
    ...section,
    items: section.items.filter((item) => item.id !== itemId),
  }));
}
