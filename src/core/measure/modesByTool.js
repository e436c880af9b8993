import { POINT_ANGLE_MODE, SURFACE_ANGLE_MODE } from "./modes/angle.js";
import { AREA_MODE } from "./modes/area.js";
import { BOX_MODE, DIMENSION_MODE } from "./modes/box.js";
import { CYLINDER_MODE } from "./modes/cylinder.js";
import { DIAMETER_MODE } from "./modes/diameter.js";
import { IRREGULAR_MODE } from "./modes/irregular.js";
import { PATH_MODE } from "./modes/path.js";
import { TRACED_EDGE_MODE } from "./modes/tracedEdge.js";

/** The first mode of each tool is its default. */
export const MODES_BY_TOOL = {
  distance: [PATH_MODE],
  dimension: [DIMENSION_MODE],
  area: [AREA_MODE],
  angle: [POINT_ANGLE_MODE, SURFACE_ANGLE_MODE],
  volume: [BOX_MODE, CYLINDER_MODE, IRREGULAR_MODE],
  circumference: [TRACED_EDGE_MODE, DIAMETER_MODE],
};
