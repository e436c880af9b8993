import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import Ionicons from "@expo/vector-icons/Ionicons";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, useState } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { useStore } from "zustand";
import "./global.css";
import { ImageRendererProvider } from "./src/components/ImageRendererProvider";
import { SheetHost } from "./src/components/SheetHost";
import { ToastHost } from "./src/components/ToastHost";
import { ServicesContext } from "./src/hooks/useServices";
import { StoresContext } from "./src/hooks/useStores";
import { AppNavigator } from "./src/navigation/AppNavigator";
import { createStores, loadStores } from "./src/state/createStores";

const FONTS = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold, ...Ionicons.font };

SplashScreen.preventAutoHideAsync();

/** `services` holds one adapter per device capability; see docs/architecture.md. */
export default function App({ services }) {
  const [stores] = useState(() => createStores(services));
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const areSettingsLoaded = useStore(stores.settings, ({ status }) => status !== "loading");
  const isReady = areSettingsLoaded && (areFontsLoaded || fontError !== null);

  useEffect(() => loadStores(stores), [stores]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <StoresContext value={stores}>
            <ImageRendererProvider>
              <SheetHost>
                <AppNavigator />
              </SheetHost>
              <ToastHost />
            </ImageRendererProvider>
          </StoresContext>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
