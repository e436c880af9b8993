import { MAX_POINT_COUNT } from "../../core/measure/measureState";
import { MIN_OUTLINE_POINT_COUNT } from "../../core/measure/trace";

/** By the reducer's notice, which includes every outline problem. */
export const NOTICE_MESSAGES = {
  noSurface: "No surface there yet. Move slowly",
  tooClose: "That's too close to the last point",
  tooManyPoints: `${MAX_POINT_COUNT} points is the limit`,
  tooFewPoints: `Add at least ${MIN_OUTLINE_POINT_COUNT} points`,
  collinear: "The points are all in one line",
  crossed: "The outline can't cross itself",
  vertical: "Vertical surfaces need a depth scanner",
  sessionRestarted: "Tracking restarted. Add the points again",
};

/** By the reason of a TrackingEvent. */
export const TRACKING_MESSAGES = {
  initializing: { status: "Move slowly", hint: "Sweep the phone over the surface to start" },
  relocalizing: { status: "Tracking interrupted", hint: "Aim where you were measuring" },
  excessiveMotion: { status: "Move slowly", hint: "You're moving too fast to measure" },
  insufficientFeatures: { status: "Move slowly", hint: "Aim at a surface with more detail or light" },
  insufficientLight: { status: "Too dark", hint: "Turn on a light to keep measuring" },
  timeout: { status: "Camera stopped", hint: "The camera stopped. You can still save" },
};
