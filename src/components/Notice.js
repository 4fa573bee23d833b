import { StyleSheet, View } from 'react-native';
import { COLOR_TOKENS, RADIUS_TOKENS, SIZE_TOKENS, SPACING_TOKENS } from '../constants/theme';
import AppText from './AppText';
import Icon from './Icon';

const SEVERITY_STYLES = {
  info: {
    icon: 'info-outline',
    color: COLOR_TOKENS.info,
    backgroundColor: COLOR_TOKENS.infoSurface,
  },
  success: {
    icon: 'check-circle',
    color: COLOR_TOKENS.success,
    backgroundColor: COLOR_TOKENS.successSurface,
  },
  warning: {
    icon: 'warning',
    color: COLOR_TOKENS.warning,
    backgroundColor: COLOR_TOKENS.warningSurface,
  },
  error: { icon: 'error', color: COLOR_TOKENS.danger, backgroundColor: COLOR_TOKENS.dangerSurface },
};

/** An inline message. children, such as buttons, appear below it. */
export default function Notice({ severity = 'info', icon, title, message, children }) {
  const { icon: severityIcon, color, backgroundColor } = SEVERITY_STYLES[severity];

  return (
    <View style={[styles.notice, { borderColor: color, backgroundColor }]}>
      <View
        accessible
        role={severity === 'error' ? 'alert' : undefined}
        aria-live="polite"
        style={styles.row}
      >
        <Icon name={icon ?? severityIcon} size={SIZE_TOKENS.mediumIcon} color={color} />
        <View style={styles.text}>
          {title && (
            <AppText variant="label" color={color}>
              {title}
            </AppText>
          )}
          {message && (
            <AppText variant="detail" color={COLOR_TOKENS.text}>
              {message}
            </AppText>
          )}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    gap: SPACING_TOKENS.md,
    padding: SPACING_TOKENS.md,
    borderWidth: 1,
    borderRadius: RADIUS_TOKENS.control,
  },
  row: { flexDirection: 'row', gap: SPACING_TOKENS.sm },
  text: { flex: 1, gap: SPACING_TOKENS.xs },
});
