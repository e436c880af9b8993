import { PortalProvider } from "@gorhom/portal";
import { View } from "react-native";
import { useStore } from "zustand";
import { useStores } from "../hooks/useStores";

/** Renders each open Sheet over `children`, which are hidden from screen readers meanwhile. */
export function SheetHost({ children }) {
  const hasOpenSheet = useStore(useStores().openSheetCount, (count) => count > 0);
  return (
    <PortalProvider>
      {/* A collapsable view would be created when `aria-hidden` changes, which reparents the native stack. */}
      <View collapsable={false} aria-hidden={hasOpenSheet} className="flex-1">
        {children}
      </View>
    </PortalProvider>
  );
}
