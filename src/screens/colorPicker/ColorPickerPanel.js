import { View } from "react-native";
import { Button } from "../../components/Button";
import { FreezeButton } from "../../components/FreezeButton";
import { PanelButton } from "../../components/PanelButton";
import { SwatchReadout } from "./SwatchReadout";

/** `picker` is the result of useColorPicker. */
export function ColorPickerPanel({ picker }) {
  const { camera, white } = picker;
  const isFrozen = picker.still !== null;
  const isReady = picker.hasColor && !white.isLocking && (isFrozen || camera.status === "running");

  return (
    <>
      <SwatchReadout colorStore={picker.colorStore} describeColor={picker.describeColor} />
      <View className="flex-row items-center gap-2">
        <View className="flex-1 flex-row gap-1.5">
          <PanelButton
            icon="flashlight-outline"
            label="Torch"
            className="grow"
            isOn={picker.isTorchOn}
            isDisabled={!isReady || isFrozen || !camera.features.hasTorch}
            onPress={picker.toggleTorch}
          />
          <PanelButton
            icon="contrast-outline"
            label="White"
            aria-label="White card"
            className="grow"
            isOn={white.color !== null}
            isDisabled={!isReady}
            onPress={white.color ? white.clearReference : white.setReference}
          />
        </View>
        <FreezeButton
          isFrozen={isFrozen}
          canFreeze={isReady}
          onFreeze={picker.freezeImage}
          onResume={picker.resumeImage}
        />
        <View className="flex-1">
          <Button label="Save" variant="tinted" isDisabled={!isReady} onPress={picker.saveSwatch} />
        </View>
      </View>
    </>
  );
}
