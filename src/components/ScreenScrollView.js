import { useContext } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import ActionBarHeightContext from '../context/ActionBarHeightContext';
import useScrollContentStyle from '../hooks/useScrollContentStyle';

// The space below the caret for the field's padding and error.
const CARET_BOTTOM_MARGIN = 44;

/** Keeps the focused field above the keyboard and the action bar. */
export default function ScreenScrollView(scrollViewProps) {
  const actionBarHeight = useContext(ActionBarHeightContext);
  const contentStyle = useScrollContentStyle();

  return (
    <KeyboardAwareScrollView
      bottomOffset={actionBarHeight + CARET_BOTTOM_MARGIN}
      // By default, a closing keyboard restores the earlier offset, even after the user scrolled.
      disableScrollOnKeyboardHide
      contentContainerStyle={contentStyle}
      keyboardShouldPersistTaps="handled"
      {...scrollViewProps}
    />
  );
}
