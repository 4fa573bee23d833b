import { StyleSheet, View } from 'react-native';
import { COLOR_TOKENS, SPACING_TOKENS } from '../constants/theme';
import AppText from './AppText';
import Button from './Button';
import Icon from './Icon';

export default function EmptyState({ icon, title, hint, actionLabel, onAction }) {
  return (
    <View style={styles.container}>
      <Icon name={icon} size={64} color={COLOR_TOKENS.inputBorder} />
      <AppText variant="sectionTitle" isCentered>
        {title}
      </AppText>
      <AppText variant="detail" isCentered>
        {hint}
      </AppText>
      {actionLabel && (
        <Button label={actionLabel} variant="outline" onPress={onAction} style={styles.action} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: SPACING_TOKENS.sm,
    paddingHorizontal: SPACING_TOKENS.lg,
    paddingVertical: SPACING_TOKENS.xxxl,
  },
  action: { marginTop: SPACING_TOKENS.sm, paddingHorizontal: SPACING_TOKENS.xxl },
});
