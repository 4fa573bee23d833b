import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import { COLOR_TOKENS, RADIUS_TOKENS, SPACING_TOKENS } from '../../constants/theme';
import { formatAccessCode, formatExpiry } from './accessCodeTexts';
import ShareButton from './ShareButton';

/** Shows an invite code or a reset code that was just created. */
export default function AccessCodePanel({ title, code, expiresAt, instructions, shareMessage }) {
  return (
    <>
      <View aria-live="polite" style={styles.codeBox}>
        <AppText variant="detailStrong" color={COLOR_TOKENS.brandDark} isCentered>
          {title}
        </AppText>
        <AppText
          variant="display"
          selectable
          maxFontSizeMultiplier={1.2}
          isCentered
          style={styles.code}
        >
          {formatAccessCode(code)}
        </AppText>
        <AppText variant="detail" isCentered>
          {formatExpiry(expiresAt)}
        </AppText>
      </View>
      <AppText variant="detail" isCentered>
        {instructions}
      </AppText>
      <ShareButton label="Share code" message={shareMessage} />
    </>
  );
}

const styles = StyleSheet.create({
  codeBox: {
    gap: SPACING_TOKENS.xs,
    padding: SPACING_TOKENS.lg,
    borderWidth: 1,
    borderColor: COLOR_TOKENS.brandTint,
    borderRadius: RADIUS_TOKENS.card,
    backgroundColor: COLOR_TOKENS.brandSurface,
  },
  code: { letterSpacing: 2 },
});
