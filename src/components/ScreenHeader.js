import { useNavigation, useRoute } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLOR_TOKENS, SIZE_TOKENS, SPACING_TOKENS } from '../constants/theme';
import { useSession } from '../context/SessionContext';
import AppText from './AppText';
import Avatar from './Avatar';
import IconButton from './IconButton';
import Logo from './Logo';
import Touchable from './Touchable';

function HeaderButton(iconButtonProps) {
  return <IconButton color={COLOR_TOKENS.textInverse} {...iconButtonProps} />;
}

function LeadingControl({ isTopLevel }) {
  const navigation = useNavigation();
  const route = useRoute();
  const { isAdmin } = useSession();

  if (!isTopLevel) {
    return (
      <HeaderButton
        icon="arrow-back"
        accessibilityLabel="Back"
        onPress={() => navigation.goBack()}
      />
    );
  }
  if (isAdmin) {
    const openMenu = () => navigation.navigate('Menu', { activeScreenName: route.name });
    return <HeaderButton icon="menu" accessibilityLabel="Open menu" onPress={openMenu} />;
  }
  return (
    <View style={styles.control}>
      <Logo size={30} color={COLOR_TOKENS.textInverse} />
    </View>
  );
}

/** action is the props of an IconButton at the right: { icon, accessibilityLabel, onPress }. */
export default function ScreenHeader({ title, action }) {
  const navigation = useNavigation();
  const route = useRoute();
  const insets = useSafeAreaInsets();
  const { member, isAdmin } = useSession();
  // A demoted administrator loses the menu, and so needs Back.
  const isTopLevel = route.name === 'Home' || (isAdmin && Boolean(route.params?.isOpenedFromMenu));

  return (
    <View style={[styles.header, { paddingTop: insets.top + SPACING_TOKENS.xs }]}>
      <LeadingControl isTopLevel={isTopLevel} />
      <AppText
        variant="title"
        role="heading"
        color={COLOR_TOKENS.textInverse}
        // Only an organization's name is truncated. The form's title ends with the trip type.
        numberOfLines={isTopLevel ? 2 : undefined}
        maxFontSizeMultiplier={1.3}
        style={styles.title}
      >
        {title}
      </AppText>
      {action && <HeaderButton {...action} />}
      {isTopLevel && route.name !== 'Settings' && (
        <Touchable
          aria-label="Open settings"
          onPress={() => navigation.navigate('Settings')}
          style={styles.control}
        >
          <Avatar name={member.display_name} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING_TOKENS.xs,
    paddingRight: SPACING_TOKENS.sm,
    paddingBottom: SPACING_TOKENS.xs,
    backgroundColor: COLOR_TOKENS.brand,
  },
  title: { flex: 1, marginHorizontal: SPACING_TOKENS.xs },
  control: {
    width: SIZE_TOKENS.touchTarget,
    height: SIZE_TOKENS.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
