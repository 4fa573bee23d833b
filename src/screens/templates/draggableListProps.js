/** The DraggableFlatList props that the item list and the section list share. */
export default {
  keyExtractor: (row) => row.id,
  // At the default of 0, the drag gesture takes every touch and the list does not scroll.
  activationDistance: 10,
  // onDragEnd waits for this spring, which takes about half a second at the default values.
  animationConfig: { stiffness: 400, energyThreshold: 1e-4 },
};
