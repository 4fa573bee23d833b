const LIST_SELECTOR = '[data-testid="draggable-list"]';
const INVISIBLE_PADDING = '0.05px';

function refreshCellLayouts(list) {
  // On a phone, measureLayout ignores scrolling. react-native-web subtracts the scroll offset of
  // every offsetParent, so the list must not be one.
  Object.assign(list.style, { position: 'static', transform: 'none' });
  // On a phone, onLayout fires when a cell moves. In a browser, only a resize fires it.
  list.style.paddingRight = list.style.paddingRight ? '' : INVISIBLE_PADDING;
}

/** Gives DraggableFlatList the cell offsets that it gets on a phone. */
export default function emulateListLayout() {
  const observer = new MutationObserver((mutations) => {
    const lists = mutations.map(({ target }) => target.closest(LIST_SELECTOR)).filter(Boolean);
    new Set(lists).forEach(refreshCellLayouts);
  });
  observer.observe(document.body, { childList: true, subtree: true });
}
