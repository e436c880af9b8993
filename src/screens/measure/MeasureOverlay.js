import { Fragment } from "react";
import { View } from "react-native";
import Animated, { useAnimatedProps, useAnimatedStyle, useDerivedValue } from "react-native-reanimated";
import Svg, { G, Path } from "react-native-svg";
import { Text } from "../../components/Text";
import { projectReticle } from "../../core/measure/projectReticle";
import { getLabelWidth, LABEL_HEIGHT_PT, PATH_UNITS_PER_PT, projectScene } from "../../core/measure/projectScene";
import { OVERLAY_COLORS } from "../../theme/tokens";
import { EDGE_COLORS } from "./edgeColors";

const AnimatedPath = Animated.createAnimatedComponent(Path);
const EMPTY_PATH = "M0 0";
const LIVE_DASH_PATTERN = [2 * PATH_UNITS_PER_PT, 7 * PATH_UNITS_PER_PT];

/** Draws `scene` as seen from the shared value `poseValue`. A new pose is projected on the UI thread, not by React. */
export function MeasureOverlay({ scene, poseValue, reticle }) {
  const projection = useDerivedValue(() => projectScene(scene, poseValue.get()));

  return (
    <View aria-hidden pointerEvents="none" className="absolute inset-0">
      <Svg width="100%" height="100%">
        <G transform={`scale(${1 / PATH_UNITS_PER_PT})`} fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Layer projection={projection} name="faces" fill={EDGE_COLORS.blue.line} fillOpacity={0.26} />
          <Layer projection={projection} name="guideEdges" stroke="#FFFFFF" strokeOpacity={0.9} widthPt={1.5} />
          {Object.entries(EDGE_COLORS).map(([color, { line }]) => (
            <Fragment key={color}>
              <Layer projection={projection} name={`${color}Edges`} stroke={line} strokeOpacity={0.28} widthPt={10} />
              <Layer projection={projection} name={`${color}Edges`} stroke={line} widthPt={3.5} />
            </Fragment>
          ))}
          <Layer
            projection={projection}
            name="liveEdges"
            stroke="#FFFFFF"
            strokeDasharray={LIVE_DASH_PATTERN}
            widthPt={3}
          />
          {Object.entries(EDGE_COLORS).map(([color, { line }]) => (
            <Layer
              key={color}
              projection={projection}
              name={`${color}Markers`}
              fill={line}
              stroke="#FFFFFF"
              widthPt={2.5}
            />
          ))}
          {reticle && <Reticle reticle={reticle} poseValue={poseValue} />}
        </G>
      </Svg>
      {scene.labels.map(({ text, color }, index) => (
        <EdgeLabel key={index} projection={projection} index={index} text={text} color={color} />
      ))}
    </View>
  );
}

function Layer({ projection, name, widthPt = 0, ...pathProps }) {
  const animatedProps = useAnimatedProps(() => ({ d: projection.get().paths[name] ?? EMPTY_PATH }));
  return <AnimatedPath animatedProps={animatedProps} strokeWidth={widthPt * PATH_UNITS_PER_PT} {...pathProps} />;
}

function Reticle({ reticle, poseValue }) {
  const projection = useDerivedValue(() => ({ paths: { reticle: projectReticle(reticle, poseValue.get()) } }));
  // A group's opacity would make Android allocate a full-screen bitmap on every frame.
  const opacity = reticle.isOnTarget ? 1 : 0.45;
  return (
    <>
      <Layer projection={projection} name="reticle" stroke="#000000" strokeOpacity={0.3 * opacity} widthPt={5} />
      <Layer projection={projection} name="reticle" stroke="#FFFFFF" strokeOpacity={opacity} widthPt={2.8} />
    </>
  );
}

function EdgeLabel({ projection, index, text, color }) {
  const positionStyle = useAnimatedStyle(() => {
    const position = projection.get().labelPositions[index];
    return {
      opacity: position ? 1 : 0,
      transform: [{ translateX: position?.x ?? 0 }, { translateY: position?.y ?? 0 }],
    };
  });

  return (
    <Animated.View style={[{ position: "absolute", left: 0, top: 0 }, positionStyle]}>
      <View
        className="items-center justify-center rounded-[9px]"
        style={{
          minWidth: getLabelWidth(text),
          height: LABEL_HEIGHT_PT,
          backgroundColor: EDGE_COLORS[color]?.fill ?? OVERLAY_COLORS.neutral,
        }}
      >
        <Text isNumeric weight="bold" tone="white" allowFontScaling={false} style={{ fontSize: 13, lineHeight: 17 }}>
          {text}
        </Text>
      </View>
    </Animated.View>
  );
}
