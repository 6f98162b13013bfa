import { useFonts } from 'expo-font';
import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { hideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { useColorScheme } from 'react-native';

import { ToastProvider } from '@/components/overlays/Toast';
import { restoreSession } from '@/core/session/sessionLifecycle';
import { useAppDispatch, useAppSelector } from '@/core/store/hooks';
import { useColors } from '@/tokens/theme';
import { fontFiles } from '@/tokens/typography';

function useNavigationTheme() {
  const { background } = useColors();
  const baseTheme = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background } };
}

/** Throws a storage failure to the error boundary, whose retry mounts this again. */
function useRestoredSession() {
  const dispatch = useAppDispatch();
  const [failure, setFailure] = useState<unknown>();
  useEffect(() => void dispatch(restoreSession()).catch(setFailure), [dispatch]);
  const session = useAppSelector((state) => state.session);
  if (failure) throw failure;
  return session;
}

export function RootLayout() {
  const [areFontsLoaded, fontError] = useFonts(fontFiles);
  const { isRestored, credentials } = useRestoredSession();
  const theme = useNavigationTheme();
  const isReady = isRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) void hideAsync();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <ThemeProvider value={theme}>
      <StatusBar style="auto" />
      <ToastProvider>
        <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
          <Stack.Protected guard={credentials !== null}>
            <Stack.Screen name="(app)" />
          </Stack.Protected>
          <Stack.Protected guard={credentials === null}>
            <Stack.Screen name="(auth)" />
          </Stack.Protected>
        </Stack>
      </ToastProvider>
    </ThemeProvider>
  );
}
