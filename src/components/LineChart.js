import { scaleLinear } from "d3-scale";
import { area, line } from "d3-shape";
import { Fragment } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Line, Path, Text as SvgText } from "react-native-svg";
import { listValues } from "../core/sensors/samples";
import { useLayoutSize } from "../hooks/useLayoutSize";
import { useTheme } from "../hooks/useTheme";
import { FONT_FAMILIES } from "../theme/tokens";

const TICK_SPACING_PT = 50;
const LABEL_CHARACTER_WIDTH_PT = 7;
const TIME_AXIS_HEIGHT_PT = 22;
const INSET_PT = 6;

/**
 * A time series that grows to fill its parent's free height.
 * - `samples`: [{t, v}] in time order. Those outside `timeRange`, [start, end], are not drawn.
 * - `valueRange`: [min, max] that the value axis covers at least. It extends to include every sample.
 * - `timeLabels`: texts spaced evenly along the time axis. Without them, the chart has no axes and no fill.
 * - `maxGap`: samples further apart in `t` are not joined.
 * - `referenceValue`: drawn as a dashed line.
 */
export function LineChart({ label, minHeight = 96, ...plotProps }) {
  const [size, handleLayout] = useLayoutSize();
  return (
    <View accessible role="img" aria-label={label} className="grow" style={{ minHeight }} onLayout={handleLayout}>
      {size && <Plot {...size} {...plotProps} />}
    </View>
  );
}

function Plot({ width, height, samples, timeRange, valueRange, timeLabels, maxGap = Infinity, referenceValue }) {
  const { colors, accent } = useTheme();
  const visibleSamples = samples.filter(({ t }) => t >= timeRange[0] && t <= timeRange[1]);
  const values = listValues(visibleSamples);
  const plotBottom = height - (timeLabels ? TIME_AXIS_HEIGHT_PT : INSET_PT);

  const valueDomain = [Math.min(valueRange[0], ...values), Math.max(valueRange[1], ...values)];
  const scaleY = scaleLinear(valueDomain, [plotBottom, INSET_PT]);
  const tickCount = Math.max(2.5, plotBottom / TICK_SPACING_PT);
  const ticks = timeLabels ? scaleY.nice(tickCount).ticks(tickCount) : [];
  const plotLeft = INSET_PT + LABEL_CHARACTER_WIDTH_PT * Math.max(0, ...ticks.map((tick) => String(tick).length));
  const scaleX = scaleLinear(timeRange, [plotLeft, width - INSET_PT]);

  // A null between two points breaks the line at a gap.
  const points = visibleSamples.flatMap(({ t, v }, index) => {
    const point = [scaleX(t), scaleY(v)];
    return index > 0 && t - visibleSamples[index - 1].t > maxGap ? [null, point] : [point];
  });
  const runEndPoints = points.filter((point, index) => point && !points[index + 1]);
  const getRuleProps = (value) => ({ x1: plotLeft, x2: width, y1: scaleY(value), y2: scaleY(value) });
  const labelProps = { fill: colors.secondary, fontSize: 11, fontFamily: FONT_FAMILIES.regular };

  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
      {ticks.map((tick) => (
        <Fragment key={tick}>
          <Line {...getRuleProps(tick)} stroke={colors.separator} />
          <SvgText {...labelProps} x={0} y={scaleY(tick) + 4}>
            {String(tick).replace("-", "−")}
          </SvgText>
        </Fragment>
      ))}
      {timeLabels?.map((text, index) => (
        <SvgText
          key={index}
          {...labelProps}
          x={plotLeft + ((width - plotLeft) * index) / (timeLabels.length - 1)}
          y={height - 3}
          textAnchor={getLabelAnchor(index, timeLabels.length)}
        >
          {text}
        </SvgText>
      ))}
      {Number.isFinite(referenceValue) && (
        <Line {...getRuleProps(referenceValue)} stroke={colors.secondary} strokeDasharray="4 4" />
      )}
      {points.length > 0 && timeLabels && (
        <Path d={area().defined(Boolean).y0(plotBottom).digits(1)(points)} fill={accent.line} fillOpacity={0.12} />
      )}
      {points.length > 0 && (
        <>
          <Path
            d={line().defined(Boolean).digits(1)(points)}
            fill="none"
            stroke={accent.line}
            strokeWidth={2.2}
            strokeLinejoin="round"
            strokeLinecap="round"
          />
          {runEndPoints.map(([x, y], index) => (
            <Circle key={index} cx={x} cy={y} r={3.2} fill={accent.line} />
          ))}
        </>
      )}
    </Svg>
  );
}

function getLabelAnchor(index, labelCount) {
  if (index === 0) return "start";
  return index === labelCount - 1 ? "end" : "middle";
}
