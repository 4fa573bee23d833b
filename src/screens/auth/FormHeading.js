import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import IconButton from '../../components/IconButton';
import { COLOR_TOKENS, SPACING_TOKENS } from '../../constants/theme';

export default function FormHeading({ title, description }) {
  const navigation = useNavigation();

  return (
    <View>
      <View style={styles.titleRow}>
        <IconButton
          icon="arrow-back"
          accessibilityLabel="Back"
          color={COLOR_TOKENS.text}
          onPress={() => navigation.goBack()}
        />
        <AppText variant="heading" role="heading" color={COLOR_TOKENS.brand}>
          {title}
        </AppText>
      </View>
      {description && <AppText variant="detail">{description}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margins align the arrow, not its larger touch target, with the card's content.
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -SPACING_TOKENS.md,
    marginLeft: -SPACING_TOKENS.lg,
  },
});
