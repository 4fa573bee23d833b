import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import useScrollContentStyle from '../hooks/useScrollContentStyle';

// Room between the keyboard and the focused field, for the action bar and the field's error.
const KEYBOARD_BOTTOM_OFFSET = 150;

export default function ScreenScrollView(scrollViewProps) {
  const contentStyle = useScrollContentStyle();

  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_BOTTOM_OFFSET}
      contentContainerStyle={contentStyle}
      keyboardShouldPersistTaps="handled"
      {...scrollViewProps}
    />
  );
}
