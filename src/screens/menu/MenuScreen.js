import { MEMBER_ROLE_LABELS } from '@rigwalk/common';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../../components/AppText';
import Logo from '../../components/Logo';
import StatusPill from '../../components/StatusPill';
import { COLOR_TOKENS, SPACING_TOKENS } from '../../constants/theme';
import { useSession } from '../../context/SessionContext';
import useSignOut from '../../hooks/useSignOut';
import MenuRow from './MenuRow';

const MENU_ITEMS = [
  { screenName: 'Home', label: 'Home', icon: 'dashboard' },
  { screenName: 'DefectList', label: 'Defects', icon: 'build' },
  { screenName: 'VehicleList', label: 'Vehicles', icon: 'local-shipping' },
  { screenName: 'TemplateList', label: 'Templates', icon: 'checklist' },
  { screenName: 'MemberList', label: 'Drivers', icon: 'people' },
  { screenName: 'Export', label: 'Export', icon: 'ios-share' },
  { screenName: 'Settings', label: 'Settings', icon: 'settings' },
];

// A shorter window needs the logo's space for the rows.
const MIN_WINDOW_HEIGHT_FOR_LOGO = 720;

export default function MenuScreen({ navigation, route }) {
  const { member } = useSession();
  const insets = useSafeAreaInsets();
  const isLogoVisible = useWindowDimensions().height >= MIN_WINDOW_HEIGHT_FOR_LOGO;
  const [signOut] = useSignOut();
  const { activeScreenName } = route.params;

  function openScreen(screenName) {
    if (screenName === activeScreenName) {
      navigation.goBack();
    } else if (screenName === 'Home') {
      navigation.popToTop();
    } else {
      // Home stays below the opened screen, so Android's back button returns to it.
      const [homeRoute] = navigation.getState().routes;
      navigation.reset({
        index: 1,
        routes: [homeRoute, { name: screenName, params: { isOpenedFromMenu: true } }],
      });
    }
  }

  const insetStyle = { paddingTop: insets.top, paddingBottom: insets.bottom + SPACING_TOKENS.lg };

  return (
    <View style={styles.screen}>
      <View style={styles.panel}>
        <ScrollView contentContainerStyle={[styles.content, insetStyle]}>
          <View style={styles.identity}>
            {isLogoVisible && (
              <>
                <Logo size={56} color={COLOR_TOKENS.textInverse} />
                <AppText variant="headline" color={COLOR_TOKENS.textInverse}>
                  Rigwalk
                </AppText>
              </>
            )}
            <AppText color={COLOR_TOKENS.textInverse} numberOfLines={2} isCentered>
              {member.display_name}
            </AppText>
            <StatusPill label={MEMBER_ROLE_LABELS[member.role]} color={COLOR_TOKENS.brandDark} />
          </View>
          <View style={styles.items}>
            {MENU_ITEMS.map(({ screenName, label, icon }) => (
              <MenuRow
                key={screenName}
                icon={icon}
                label={label}
                isActive={screenName === activeScreenName}
                onPress={() => openScreen(screenName)}
              />
            ))}
          </View>
          <MenuRow icon="logout" label="Sign out" onPress={signOut} style={styles.signOutRow} />
        </ScrollView>
      </View>
      <Pressable
        role="button"
        aria-label="Close menu"
        onPress={() => navigation.goBack()}
        style={styles.dismissArea}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, flexDirection: 'row', backgroundColor: COLOR_TOKENS.scrim },
  panel: { width: '88%', maxWidth: 340, backgroundColor: COLOR_TOKENS.brand },
  dismissArea: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: SPACING_TOKENS.md },
  identity: {
    alignItems: 'center',
    gap: SPACING_TOKENS.xs,
    paddingVertical: SPACING_TOKENS.lg,
    borderBottomWidth: 1,
    borderBottomColor: COLOR_TOKENS.dividerInverse,
  },
  items: { flexGrow: 1, paddingVertical: SPACING_TOKENS.md },
  signOutRow: { borderWidth: 1, borderColor: COLOR_TOKENS.dividerInverse },
});
