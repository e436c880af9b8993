import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { StatusBar } from "expo-status-bar";
import { useTheme } from "../hooks/useTheme";
import { HomeScreen } from "../screens/home/HomeScreen";
import { getTool } from "../tools/catalog";
import { SCREEN_LOADERS, TOOL_SCREEN_LOADERS } from "./screenLoaders";
import { ToolGate } from "./ToolGate";

const Stack = createNativeStackNavigator();

// Since iOS 26, a swipe anywhere goes back by default, which would capture drags on sliders and photos.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

function renderToolLayout({ route, children }) {
  return <ToolGate tool={getTool(route.name)}>{children}</ToolGate>;
}

export function AppNavigator() {
  const { isDark, colors } = useTheme();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <StatusBar style="auto" />
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="Home" component={HomeScreen} />
        {Object.entries(SCREEN_LOADERS).map(([name, loadScreen]) => (
          <Stack.Screen key={name} name={name} getComponent={loadScreen} />
        ))}
        {Object.entries(TOOL_SCREEN_LOADERS).map(([toolId, loadScreen]) => (
          <Stack.Screen key={toolId} name={toolId} getComponent={loadScreen} layout={renderToolLayout} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
