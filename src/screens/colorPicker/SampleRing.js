import Svg, { Circle } from "react-native-svg";
import { useStore } from "zustand";
import { RING_RADIUS_FRACTION } from "../../core/color/sampleFrame";
import { selectRingColor } from "./useColorPicker";

const BAND_WIDTH_PT = 16;
const OUTLINE_WIDTH_PT = 5;

/** Encloses the sampled area of an image `imageHeightPt` high. Its band shows the color that the camera sees there. */
export function SampleRing({ colorStore, imageHeightPt }) {
  const color = useStore(colorStore, selectRingColor);
  const innerRadius = RING_RADIUS_FRACTION * imageHeightPt;
  const outerRadius = innerRadius + BAND_WIDTH_PT;
  const size = 2 * outerRadius + OUTLINE_WIDTH_PT;
  const bandColor = color ? `rgb(${[color.red, color.green, color.blue].map(Math.round).join(",")})` : "none";

  return (
    <Svg aria-hidden width={size} height={size} viewBox={`${-size / 2} ${-size / 2} ${size} ${size}`} fill="none">
      <Circle r={innerRadius + BAND_WIDTH_PT / 2} stroke={bandColor} strokeWidth={BAND_WIDTH_PT} />
      <OutlinedCircle radius={innerRadius} />
      <OutlinedCircle radius={outerRadius} />
      <OutlinedCircle radius={1.25} />
    </Svg>
  );
}

/** The dark outline keeps the white line visible on a white surface. */
function OutlinedCircle({ radius }) {
  return (
    <>
      <Circle r={radius} stroke="#000000" strokeOpacity={0.28} strokeWidth={OUTLINE_WIDTH_PT} />
      <Circle r={radius} stroke="#FFFFFF" strokeWidth={OUTLINE_WIDTH_PT / 2} />
    </>
  );
}
