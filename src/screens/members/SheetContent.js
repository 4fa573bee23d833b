import { ScrollView } from 'react-native';
import useScrollContentStyle from '../../hooks/useScrollContentStyle';

export default function SheetContent({ children }) {
  return <ScrollView contentContainerStyle={useScrollContentStyle()}>{children}</ScrollView>;
}
