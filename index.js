import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import App from './App';
import { parseApiUrl } from './src/config/apiUrl';
import nativeAdapters from './src/platform/nativeAdapters';

const apiUrl = parseApiUrl(process.env.EXPO_PUBLIC_API_URL, { isDevelopmentBuild: __DEV__ });

function NativeApp() {
  return <App platformAdapters={nativeAdapters} apiUrl={apiUrl} />;
}

// The app renders nothing until the stored session and drafts have loaded.
SplashScreen.preventAutoHideAsync();
registerRootComponent(NativeApp);
