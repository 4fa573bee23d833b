import { ScrollView } from 'react-native';
import useScrollContentStyle from '../hooks/useScrollContentStyle';

/** The padded, scrolling content of a BottomSheet. */
export default function SheetScrollView({ children }) {
  const contentStyle = useScrollContentStyle();

  return (
    <ScrollView contentContainerStyle={contentStyle} keyboardShouldPersistTaps="handled">
      {children}
    </ScrollView>
  );
}
