import { useCallback, useRef } from 'react';
import { KeyboardController } from 'react-native-keyboard-controller';

// In the order of the screen.
const FIELD_NAMES = [
  'acknowledged_defect_ids',
  'odometer',
  'fuel_level',
  'checklist_items',
  'additional_items',
  'remarks',
  'signature_name',
  'signature_confirmed',
];

/** Returns a field name such as "odometer", or an item's path such as "checklist_items.3". */
export function findFirstErrorPath(errors) {
  const fieldName = FIELD_NAMES.find((name) => errors[name]);
  const fieldErrors = errors[fieldName];
  return Array.isArray(fieldErrors) ? `${fieldName}.${fieldErrors.findIndex(Boolean)}` : fieldName;
}

/** createViewRef(...paths) returns the ref of the view that shows those paths inside contentRef. */
export function useFieldScrolling() {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const viewsByPathRef = useRef(new Map());

  const createViewRef = useCallback(
    (...paths) =>
      (view) =>
        paths.forEach((path) => viewsByPathRef.current.set(path, view)),
    [],
  );

  async function scrollToPath(path) {
    // While the keyboard closes, the scroll view can set its own offset, which cancels scrollTo.
    await KeyboardController.dismiss();
    viewsByPathRef.current
      .get(path)
      ?.measureLayout(contentRef.current, (_left, top) =>
        scrollViewRef.current.scrollTo({ y: top }),
      );
  }

  return { scrollViewRef, contentRef, createViewRef, scrollToPath };
}
