import {
  Colors,
  DxfWriter,
  LWPolylineFlags,
  TextHorizontalAlignment,
  TextVerticalAlignment,
  Units,
} from "@tarikjabiri/dxf";
import { createPlanPoint } from "../floorPlan/planSpace.js";
import {
  computeDirection,
  computeLength,
  computeMidpoint,
  computeTextAngleDeg,
  listOutlineSegments,
  offsetSegment,
} from "../floorPlan/segment.js";
import { findOuterSide } from "../floorPlan/wallSides.js";
import { formatValue } from "../format/formatValue.js";
import { METERS_PER_INCH } from "../format/unitFactors.js";
import { scaleVector } from "../geometry/vector.js";
import { arrangeDxfPlans } from "./arrangeDxfPlans.js";

const DRAWING_UNITS = {
  metric: { code: Units.Meters, unitsPerMeter: 1 },
  imperial: { code: Units.Inches, unitsPerMeter: 1 / METERS_PER_INCH },
};

const LAYERS = {
  wall: { name: "WALLS", color: Colors.White },
  door: { name: "DOORS", color: Colors.Green },
  window: { name: "WINDOWS", color: Colors.Cyan },
  opening: { name: "OPENINGS", color: Colors.Magenta },
  outline: { name: "OUTLINE", color: Colors.White },
  estimatedOutline: { name: "ESTIMATED_OUTLINE", color: Colors.Red, lineType: "DASHED" },
  length: { name: "LENGTHS", color: Colors.White },
  name: { name: "NAMES", color: Colors.White },
};

const DASH_PATTERN_M = [0.15, -0.1];
const MAX_TEXT_HEIGHT_M = 0.12;
const TEXT_HEIGHT_PER_PLAN_SIZE = 0.03;
const SIDE_PROBE_DISTANCE_M = 0.02;

/** Returns whether `record` has geometry that buildDxf draws. */
export function hasDxfOutline(record) {
  if (record.roomPlan) return record.roomPlan.walls.length > 0;
  return record.toolId === "area" && record.points?.length >= 3;
}

/**
 * Returns a DXF 2007 drawing (UTF-8) of the room plans and area outlines among `records`, side by side and at true
 * scale. The drawing unit is the meter, or the inch for the imperial `unitSystem`.
 */
export function buildDxf(records, { unitSystem }) {
  const drawing = createDrawing(unitSystem);
  for (const { record, plan, bounds } of arrangeDxfPlans(records.filter(hasDxfOutline))) {
    const textHeightM = Math.min(MAX_TEXT_HEIGHT_M, TEXT_HEIGHT_PER_PLAN_SIZE * Math.max(bounds.width, bounds.height));
    addGeometry(drawing, plan);
    addLengths(drawing, plan, bounds.center, textHeightM);
    addTitle(drawing, record, bounds, textHeightM);
  }
  return drawing.writer.stringify();
}

function createDrawing(unitSystem) {
  const { code, unitsPerMeter } = DRAWING_UNITS[unitSystem];
  const writer = new DxfWriter();
  writer.setUnits(code);
  // The default txt.shx font has only Latin letters.
  writer.document.styleStandard.fontFileName = "arial.ttf";
  const dashPattern = DASH_PATTERN_M.map((lengthM) => lengthM * unitsPerMeter);
  writer.addLType("DASHED", "Dashed", dashPattern);
  Object.values(LAYERS).forEach(({ name, color, lineType = "Continuous" }) => writer.addLayer(name, color, lineType));
  return { writer, unitsPerMeter, formatOptions: { unitSystem, decimals: 2, inchDenominator: 16 } };
}

function addGeometry({ writer, unitsPerMeter }, plan) {
  function addLine({ start, end }, layer) {
    writer.addLine(scaleVector(start, unitsPerMeter), scaleVector(end, unitsPerMeter), { layerName: layer.name });
  }

  const outlineLayer = plan.missingEdges.length > 0 ? LAYERS.estimatedOutline : LAYERS.outline;
  for (const outline of plan.outlines) {
    const vertices = outline.map((point) => ({ point: scaleVector(point, unitsPerMeter) }));
    writer.addLWPolyline(vertices, { flags: LWPolylineFlags.Closed, layerName: outlineLayer.name });
  }
  plan.walls.forEach((wall) => addLine(wall, LAYERS.wall));
  plan.openings.forEach((opening) => addLine(opening, LAYERS[opening.kind]));
}

function addLengths(drawing, { walls, outlines }, center, maxHeightM) {
  for (const edge of walls.length > 0 ? walls : outlines.flatMap(listOutlineSegments)) {
    const side = findOuterSide(edge, { outlines, center }, SIDE_PROBE_DISTANCE_M);
    const lengthText = formatValue({ value: computeLength(edge), unit: "m" }, drawing.formatOptions);
    // A character is narrower than it is high, so the text fits along its edge.
    const heightM = Math.min(maxHeightM, computeLength(edge) / lengthText.length);
    addText(drawing, {
      // CAD programs write feet and inches with ASCII quotes.
      text: lengthText.replace("′", "'").replace("″", '"'),
      center: computeMidpoint(offsetSegment(edge, side * 1.5 * heightM)),
      angleDeg: computeTextAngleDeg(computeDirection(edge)),
      heightM,
      layer: LAYERS.length,
    });
  }
}

/** Adds the record's name and its headline value under the plan. */
function addTitle(drawing, { name, values: [headline] }, bounds, heightM) {
  const getCenter = (lineOffset) => createPlanPoint(bounds.center.x, bounds.minY - lineOffset * heightM);
  addText(drawing, { text: name, center: getCenter(5), heightM: 1.5 * heightM, layer: LAYERS.name });
  if (!headline) return;
  const text = `${headline.label}: ${formatValue(headline, drawing.formatOptions)}`;
  addText(drawing, { text, center: getCenter(7.5), heightM, layer: LAYERS.name });
}

function addText({ writer, unitsPerMeter }, { text, center, heightM, angleDeg = 0, layer }) {
  const position = scaleVector(center, unitsPerMeter);
  writer.addText(position, heightM * unitsPerMeter, escapeText(text), {
    layerName: layer.name,
    rotation: angleDeg,
    horizontalAlignment: TextHorizontalAlignment.Center,
    verticalAlignment: TextVerticalAlignment.Middle,
    secondAlignmentPoint: position,
  });
}

/**
 * A line break would end the group value. In a TEXT entity, "%%d", "^J", "\U+00B0" and "\M+18140" are character
 * codes; "^ " and "\U+005C" are the literal caret and backslash. Not every reader knows the "%%%" escape, so
 * consecutive percent signs are separated instead.
 */
function escapeText(text) {
  return text
    .replace(/[\u0000-\u001f\u007f\u0085\u2028\u2029]+/g, " ")
    .replace(/%(?=%)/g, "% ")
    .replace(/\^/g, "^ ")
    .replace(/\\(?=[UM]\+)/gi, "\\U+005C");
}
