import { View } from "react-native";
import { Card } from "../components/Card";
import { Icon } from "../components/Icon";
import { Sheet } from "../components/Sheet";
import { Text } from "../components/Text";
import { useTheme } from "../hooks/useTheme";

export function GuideSheet({ tool, onClose }) {
  const { steps, tips, limits } = tool.guide;
  return (
    <Sheet title={tool.title} onClose={onClose}>
      <Card title="How to use it">
        {steps.map((step, index) => (
          <GuideItem key={step} text={step} marker={<StepNumber number={index + 1} />} />
        ))}
      </Card>
      <Card title="Tips">
        {tips.map((tip) => (
          <GuideItem key={tip} text={tip} marker={<Icon name="bulb-outline" size={19} tone="accent" />} />
        ))}
      </Card>
      <Card title="Limits">
        {limits.map((limit) => (
          <GuideItem
            key={limit}
            text={limit}
            marker={<Icon name="alert-circle-outline" size={19} tone="secondary" />}
          />
        ))}
      </Card>
    </Sheet>
  );
}

function GuideItem({ marker, text }) {
  return (
    <View className="flex-row gap-2.5 py-0.5">
      <View className="size-[22px] items-center justify-center">{marker}</View>
      <Text className="flex-1">{text}</Text>
    </View>
  );
}

function StepNumber({ number }) {
  const { accent } = useTheme();
  return (
    <View className="size-full items-center justify-center rounded-full" style={{ backgroundColor: accent.fill }}>
      <Text variant="micro" tone="white" allowFontScaling={false}>
        {number}
      </Text>
    </View>
  );
}
