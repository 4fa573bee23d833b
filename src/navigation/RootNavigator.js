import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import * as SplashScreen from 'expo-splash-screen';
import { COLOR_TOKENS } from '../constants/theme';
import { useSession } from '../context/SessionContext';
import authScreens from '../screens/auth';
import defectScreens from '../screens/defects';
import exportScreens from '../screens/export';
import homeScreens from '../screens/home';
import inspectionFormScreens from '../screens/inspectionForm';
import inspectionScreens from '../screens/inspections';
import memberScreens from '../screens/members';
import menuScreens from '../screens/menu';
import settingsScreens from '../screens/settings';
import startInspectionScreens from '../screens/startInspection';
import templateScreens from '../screens/templates';
import vehicleScreens from '../screens/vehicles';
import { SCREEN_ACCESS } from './screenAccess';

const Stack = createNativeStackNavigator();

// The first screen that a session can access is its initial screen.
const SCREENS = [
  ...authScreens,
  ...homeScreens,
  ...menuScreens,
  ...startInspectionScreens,
  ...inspectionFormScreens,
  ...inspectionScreens,
  ...defectScreens,
  ...vehicleScreens,
  ...templateScreens,
  ...memberScreens,
  ...exportScreens,
  ...settingsScreens,
];

// Each screen draws its own header, through the Screen component.
const SCREEN_OPTIONS = { headerShown: false, title: 'Rigwalk' };

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: COLOR_TOKENS.page },
};

export default function RootNavigator() {
  const { member, isAdmin } = useSession();
  const hasAccess = {
    [SCREEN_ACCESS.SIGNED_OUT]: member === null,
    [SCREEN_ACCESS.MEMBER]: member !== null,
    [SCREEN_ACCESS.ADMIN]: isAdmin,
  };

  return (
    <NavigationContainer theme={NAVIGATION_THEME} onReady={SplashScreen.hide}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {SCREENS.filter((screen) => hasAccess[screen.access]).map(
          ({ name, component, options }) => (
            <Stack.Screen key={name} name={name} component={component} options={options} />
          ),
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
