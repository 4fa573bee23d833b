import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import RenderErrorBoundary from './src/components/RenderErrorBoundary';
import ToastHost from './src/components/ToastHost';
import { PlatformProvider } from './src/context/PlatformContext';
import QueryProvider from './src/context/QueryProvider';
import { SessionProvider, useSession } from './src/context/SessionContext';
import { SyncProvider } from './src/context/SyncContext';
import useBackgroundSync from './src/hooks/useBackgroundSync';
import useDeviceStateListeners from './src/hooks/useDeviceStateListeners';
import RootNavigator from './src/navigation/RootNavigator';

function SignedInNavigator() {
  useBackgroundSync();
  return <RootNavigator />;
}

function SessionContent() {
  const { member } = useSession();

  if (!member) {
    return <RootNavigator />;
  }
  return (
    <QueryProvider key={member.id}>
      <SyncProvider>
        <SignedInNavigator />
      </SyncProvider>
    </QueryProvider>
  );
}

export default function App({ platformAdapters, apiUrl }) {
  useDeviceStateListeners();

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <StatusBar style="light" />
          <RenderErrorBoundary>
            <PlatformProvider adapters={platformAdapters}>
              <SessionProvider apiUrl={apiUrl}>
                <SessionContent />
              </SessionProvider>
            </PlatformProvider>
          </RenderErrorBoundary>
          <ToastHost />
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
