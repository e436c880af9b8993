import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { useAnnouncement } from "../hooks/useAnnouncement";
import { Button } from "./Button";
import { StateView } from "./StateView";
import { ToolScreen } from "./ToolScreen";

/** A whole tool screen that says why the tool is not running. `actions` are Button props, above the way back. */
export function ToolStateScreen({ actions = [], backLabel = "Back to Home", ...stateProps }) {
  const navigation = useNavigation();
  useAnnouncement(stateProps.title);

  const footer = (
    <View className="flex-1 gap-2">
      {actions.map((action) => (
        <Button key={action.label} {...action} />
      ))}
      <Button
        label={backLabel}
        variant={actions.length > 0 ? "plain" : "primary"}
        onPress={() => navigation.goBack()}
      />
    </View>
  );

  return (
    <ToolScreen footer={footer}>
      <StateView {...stateProps} />
    </ToolScreen>
  );
}
