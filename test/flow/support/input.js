import { fireEvent, isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import waitForValue from './waitForValue';

const PICKER_VIEW_TYPES = ['RNCPicker', 'RNCAndroidDialogPicker', 'RNCAndroidDropdownPicker'];

function getTextContent(node) {
  return typeof node === 'string' ? node : node.children.map(getTextContent).join('');
}

function matchesText(text, matcher) {
  return typeof matcher === 'string' ? text === matcher : matcher.test(text ?? '');
}

function hasLabel({ props }, matcher) {
  return matchesText(props['aria-label'] ?? props.accessibilityLabel, matcher);
}

function hasText(view, matcher) {
  return view.findAllByType('Text').some((text) => matchesText(getTextContent(text), matcher));
}

// Pressability answers false while the pressable is disabled.
function isEnabledPressable({ type, props }) {
  return type !== 'TextInput' && props.onResponderGrant && props.onStartShouldSetResponder?.();
}

// Checks visibility only for the matches, which makes it several times faster than getByRole.
function listVisibleViews(container, predicate) {
  return (container ?? screen.UNSAFE_root)
    .findAll((node) => typeof node.type === 'string' && Boolean(predicate(node)))
    .filter((view) => !isHiddenFromAccessibility(view));
}

async function findSingleView(description, listViews) {
  let views = [];
  try {
    await waitForValue(description, () => {
      views = listViews();
      return views.length === 1;
    });
  } catch (error) {
    error.message = `Expected 1 match, found ${views.length}. ${error.message}`;
    throw error;
  }
  return views[0];
}

/** The event has no position, as with a screen reader, so two presses are never a double tap. */
export function pressElement(element) {
  fireEvent.press(element, { nativeEvent: {} });
}

/**
 * Presses the one enabled pressable, of any role, whose accessibility label matches name. When no
 * label matches, its text can. container limits the search.
 */
export async function pressButton(name, container) {
  const button = await findSingleView(`an enabled pressable named "${name}"`, () => {
    const pressables = listVisibleViews(
      container,
      (view) => isEnabledPressable(view) && (hasLabel(view, name) || hasText(view, name)),
    );
    const labeledPressables = pressables.filter((view) => hasLabel(view, name));
    return labeledPressables.length > 0 ? labeledPressables : pressables;
  });
  pressElement(button);
}

/** Replaces the text of the one TextInput whose accessibility label matches label. */
export async function typeText(label, text, container) {
  const input = await findSingleView(`a TextInput labeled "${label}"`, () =>
    listVisibleViews(container, (view) => view.type === 'TextInput' && hasLabel(view, label)),
  );
  fireEvent.changeText(input, text);
}

function getOptionLabels(picker) {
  return picker.props.items.map((item) => item.label);
}

function listPickers(optionLabel) {
  return listVisibleViews(
    null,
    (view) => PICKER_VIEW_TYPES.includes(view.type) && getOptionLabels(view).includes(optionLabel),
  );
}

/** Returns every option label of the mounted picker that offers optionLabel. */
export function listPickerOptions(optionLabel) {
  return listPickers(optionLabel).flatMap(getOptionLabels);
}

/** Selects optionLabel in the one mounted picker that offers it. */
export async function selectPickerOption(optionLabel) {
  const picker = await findSingleView(`a picker with the option "${optionLabel}"`, () =>
    listPickers(optionLabel),
  );
  const index = getOptionLabels(picker).indexOf(optionLabel);
  if (Platform.OS === 'android') {
    fireEvent(picker, 'select', { nativeEvent: { position: index } });
  } else {
    const newValue = picker.props.items[index].value;
    fireEvent(picker, 'change', { nativeEvent: { newValue, newIndex: index } });
  }
}
