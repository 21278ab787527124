import './global.css';

import { useFonts } from 'expo-font';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { RendererHost } from './src/components/RendererHost';
import { ThemeView } from './src/components/ThemeView';
import { ToastHost } from './src/components/ToastHost';
import { FONTS } from './src/constants/fonts';
import { AdaptersContext } from './src/context/AdaptersContext';
import { AppearanceProvider } from './src/context/AppearanceContext';
import { LockGate } from './src/navigation/LockGate';
import { getServices, getStore } from './src/store/getStore';
import { startApp, subscribeToDevice } from './src/store/startApp';

export function App({ adapters }) {
  const store = getStore(adapters);
  const [areFontsLoaded, fontError] = useFonts(FONTS);

  useEffect(() => {
    store.dispatch(startApp());
    return store.dispatch(subscribeToDevice());
  }, [store]);

  if (!areFontsLoaded && !fontError) return null;
  return (
    <AdaptersContext value={getServices(adapters)}>
      <Provider store={store}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <AppearanceProvider>
                <ThemeView className="flex-1 bg-background">
                  <RendererHost />
                  <LockGate />
                  <ToastHost />
                </ThemeView>
              </AppearanceProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </Provider>
    </AdaptersContext>
  );
}
