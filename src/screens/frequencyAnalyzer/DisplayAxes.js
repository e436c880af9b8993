import { Fragment } from "react";
import { StyleSheet } from "react-native";
import Svg, { Line, Path, Text as SvgText } from "react-native-svg";
import { SPECTROGRAM_DURATION_S } from "../../core/audio/createSpectrogram";
import { FONT_FAMILIES } from "../../theme/tokens";
import { computeDisplayLayout, DISPLAY_COLORS } from "./displayStyle";

const FREQUENCY_TICKS_HZ = [50, 100, 200, 500, 1000, 2000, 5000, 10000];
const TIME_TICKS_S = [2, 4, 6, 8];
const LABEL_PROPS = { fill: DISPLAY_COLORS.label, fontSize: 11, fontFamily: FONT_FAMILIES.regular };

/** The frequency and time axes over the display, with a marker above `peakHz` if there is one. */
export function DisplayAxes({ size, peakHz }) {
  const { spectrum, spectrogram, getFrequencyX } = computeDisplayLayout(size);
  const plotBottom = spectrogram.y + spectrogram.height;
  const labelY = plotBottom + 18;

  return (
    <Svg {...size} style={StyleSheet.absoluteFill}>
      <SvgText {...LABEL_PROPS} x={spectrogram.x + 2} y={labelY}>
        Hz
      </SvgText>
      {FREQUENCY_TICKS_HZ.map((tickHz) => {
        const x = getFrequencyX(tickHz);
        return (
          <Fragment key={tickHz}>
            <Line x1={x} x2={x} y1={spectrum.y} y2={plotBottom} stroke={DISPLAY_COLORS.grid} />
            <SvgText {...LABEL_PROPS} x={x} y={labelY} textAnchor="middle">
              {tickHz < 1000 ? String(tickHz) : `${tickHz / 1000}k`}
            </SvgText>
          </Fragment>
        );
      })}
      {TIME_TICKS_S.map((ageS) => (
        <SvgText
          key={ageS}
          {...LABEL_PROPS}
          x={spectrogram.x + spectrogram.width - 6}
          y={spectrogram.y + (spectrogram.height * ageS) / SPECTROGRAM_DURATION_S + 4}
          textAnchor="end"
        >
          {`−${ageS} s`}
        </SvgText>
      ))}
      {peakHz !== undefined && <Path d={`M${getFrequencyX(peakHz)} ${spectrum.y}l-4 -6h8z`} fill="#FFFFFF" />}
    </Svg>
  );
}
