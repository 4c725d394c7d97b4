import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashGuard } from './components/CrashGuard';
import { createAuth } from './features/auth/auth';
import { AuthContext } from './features/auth/auth-context';
import { startReminderScheduler } from './features/reminders/reminder-schedule';
import { Root } from './navigation/Root';
import { ServicesContext, type Services } from './services/services';
import { ColorsContext, DARK, LIGHT } from './theme';

const FONTS = { Nunito_600SemiBold, Nunito_700Bold, Nunito_800ExtraBold, ...Ionicons.font };

/** The app's root. An entry point hands in everything that reaches outside. */
export function createApp(services: Services): () => ReactElement {
  const auth = createAuth(services);
  void preventAutoHideAsync();
  startReminderScheduler(auth.state, services.reminders);
  // The stored progress loads while the fonts do.
  void auth.start();

  return function App(): ReactElement {
    const [hasFonts, fontError] = useFonts(FONTS);
    const colors = useColorScheme() === 'dark' ? DARK : LIGHT;
    return (
      <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.page }}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <ColorsContext value={colors}>
            <ServicesContext value={services}>
              <AuthContext value={auth}>
                <StatusBar style="auto" />
                <CrashGuard onError={hideSplashScreen}>{(hasFonts || fontError) && <Root />}</CrashGuard>
              </AuthContext>
            </ServicesContext>
          </ColorsContext>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}
