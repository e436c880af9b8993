import "@expo/metro-runtime";
import { LoadSkiaWeb } from "@shopify/react-native-skia/lib/module/web";
import canvasKitUrl from "canvaskit-wasm/bin/full/canvaskit.wasm";
import { registerRootComponent } from "expo";
import { TextInput } from "react-native";
import { isDesktopWindow, showPhoneFrame } from "./phoneFrame";

// BottomSheetTextInput calls this on blur, and react-native-web has it only under its former name.
TextInput.State.currentlyFocusedInput ??= TextInput.State.currentlyFocusedField;

// A browser scrolls a sheet's container to reveal an input that takes focus while the sheet is still sliding in.
const { focus } = HTMLElement.prototype;
HTMLElement.prototype.focus = function focusWithoutScrolling() {
  focus.call(this, { preventScroll: true });
};

async function startApp() {
  // Skia reads CanvasKit when it is imported, so the app's modules load afterwards.
  await LoadSkiaWeb({ locateFile: () => canvasKitUrl });
  const App = require("../App").default;
  const { createDevServices } = require("./createDevServices");

  const scenario = Object.fromEntries(new URLSearchParams(window.location.search));
  const services = await createDevServices(scenario);
  registerRootComponent(() => <App services={services} />);
}

if (isDesktopWindow()) showPhoneFrame();
else startApp();
