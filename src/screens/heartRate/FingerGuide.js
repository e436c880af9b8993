import { useWindowDimensions, View } from "react-native";
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from "react-native-svg";
import { Card } from "../../components/Card";
import { Icon } from "../../components/Icon";
import { Text } from "../../components/Text";
import { useTheme } from "../../hooks/useTheme";
import { STATUS_COLORS } from "../../theme/tokens";

const ILLUSTRATION_WIDTH_PER_WINDOW_HEIGHT = 0.145;
const TIPS = [
  "Touch lightly. Pressing hides the pulse.",
  "Rest your hand on a table or your lap.",
  "Warm cold fingers first.",
];

export function FingerGuide() {
  const { height } = useWindowDimensions();
  return (
    <Card className="grow justify-center">
      <View className="w-full max-w-[480px] flex-row items-center gap-4 self-center">
        <FingerIllustration width={Math.round(height * ILLUSTRATION_WIDTH_PER_WINDOW_HEIGHT)} />
        <View className="flex-1 gap-3">
          {TIPS.map((tip) => (
            <View key={tip} className="flex-row gap-2">
              <Icon name="checkmark-circle" size={18} tone="accent" />
              <Text variant="caption" weight="medium" className="flex-1">
                {tip}
              </Text>
            </View>
          ))}
        </View>
      </View>
    </Card>
  );
}

/** The back of a phone, with a translucent finger over its lens and flash. */
function FingerIllustration({ width }) {
  const { colors, accent } = useTheme();
  return (
    <Svg width={width} height={width * 1.5} viewBox="0 0 120 180" aria-hidden>
      <Defs>
        <LinearGradient id="fingerFade" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0.7" stopColor={accent.line} />
          <Stop offset="1" stopColor={accent.line} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <G fill={colors.track} stroke={colors.secondary} strokeWidth={1.5}>
        <Rect x={4} y={4} width={88} height={172} rx={17} />
        <Rect x={13} y={13} width={44} height={44} rx={12} />
      </G>
      <Circle cx={29} cy={29} r={8} fill={colors.primary} />
      <Circle cx={29} cy={29} r={3} fill={colors.secondary} />
      <G transform="translate(29 29) rotate(-38)" stroke={accent.line} strokeWidth={2} strokeLinecap="round">
        <Path
          d="M-18 120L-16 0a16 16 0 0 1 32 0L18 120"
          fill="url(#fingerFade)"
          stroke="url(#fingerFade)"
          fillOpacity={0.3}
        />
        <Path d="M-7 40q7 3 14 0M-8 70q8 3 16 0M-6 77q6 2 12 0" fill="none" />
        <Circle cy={19} r={4.5} fill={STATUS_COLORS.warning} stroke="none" />
      </G>
    </Svg>
  );
}
