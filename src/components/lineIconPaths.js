function createCirclePath(x, y, radius) {
  return `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0`;
}

/** Stroked paths on a 24 pt grid: one per tool id, then the measuring modes. */
export const LINE_ICON_PATHS = {
  distance: [
    createCirclePath(5, 19, 2),
    createCirclePath(19, 5, 2),
    "M6.5 17.5l11-11M8.6 12.6l2.8 2.8M12.6 8.6l2.8 2.8",
  ],
  dimension: ["M12 3l8 4.5v9L12 21l-8-4.5v-9z", "M4 7.5l8 4.5l8-4.5M12 12v9"],
  area: ["M4 8l10-4.5l6.5 8L16 20.5L6 18z", "M9 13l5-5M11.5 16l4.5-4.5"],
  angle: ["M16 5L4 19.5h17", "M9.8 12.5a9 9 0 0 1 3.2 7"],
  volume: ["M5 6.5a7 3 0 1 0 14 0a7 3 0 1 0-14 0", "M5 6.5v11a7 3 0 0 0 14 0v-11"],
  circumference: [createCirclePath(12, 12, 9), "M3 12h4M10.5 12h3M17 12h4"],
  roomScanner: ["M4 4h16v10h-6v6H4z", "M4 11h6v3M13 4v4"],
  objectCounter: [
    createCirclePath(7, 7, 3),
    createCirclePath(17, 7, 3),
    createCirclePath(7, 17, 3),
    "M17 14v6M14 17h6",
  ],
  colorPicker: [
    "M12 3c4 4.4 6.8 7.8 6.8 11.2a6.8 6.8 0 0 1-13.6 0C5.2 10.8 8 7.4 12 3z",
    "M8.8 14.5a3.2 3.2 0 0 0 3 3",
  ],
  magnifier: [createCirclePath(10.5, 10.5, 7), "M15.6 15.6L21 21M10.5 7.5v6M7.5 10.5h6"],
  heartRate: [
    "M12 20.5C6 16 3 12.8 3 9a4.8 4.8 0 0 1 9-2.3A4.8 4.8 0 0 1 21 9c0 3.8-3 7-9 11.5z",
    "M7 12.5h2.3l1.4-2.3l2.4 4.6l1.4-2.3H17",
  ],
  decibelMeter: ["M4 10.5v3M8 7v10M12 3.5v17M16 8v8M20 10.5v3"],
  metalDetector: ["M4.5 4h5v8.5a2.5 2.5 0 0 0 5 0V4h5v8.5a7.5 7.5 0 0 1-15 0z", "M4.5 8.5h5M14.5 8.5h5"],
  barometer: [
    createCirclePath(12, 12, 9),
    createCirclePath(12, 13, 1.4),
    "M13 12l3.2-3.6M6.2 12h.6M8 8l.4.4M12 6.2v.6M9.5 17.5h5",
  ],
  lightMeter: [
    createCirclePath(12, 12, 4),
    "M12 2.5v2.3M12 19.2v2.3M2.5 12h2.3M19.2 12h2.3",
    "M5.3 5.3l1.6 1.6M17.1 17.1l1.6 1.6M5.3 18.7l1.6-1.6M17.1 6.9l1.6-1.6",
  ],
  level: ["M6.5 7.5h11a4.5 4.5 0 0 1 0 9h-11a4.5 4.5 0 0 1 0-9z", "M8 7.5v9M16 7.5v9", createCirclePath(12, 12, 1.5)],
  unitConverter: ["M4 8h15.5M16 4.5L19.5 8L16 11.5", "M20 16H4.5M8 12.5L4.5 16L8 19.5"],
  frequencyAnalyzer: ["M2.5 12c1.5 0 1.5-8 4-8s2.5 16 5 16s2.5-12 5-12s2 7 3.5 7c.8 0 1-3 1.5-3"],
  irregularShape: ["M4 16c0-3 2.5-4 4-7s4.5-4.5 6-1.5s6 3.5 6 8c0 3-3 3.5-8 3.5s-8-.5-8-3z"],
  tracedEdge: [
    createCirclePath(12, 4, 1.8),
    createCirclePath(5, 16, 1.8),
    createCirclePath(19, 16, 1.8),
    "M16 5.1a8 8 0 0 1 4 6.9M16 18.9a8 8 0 0 1-8 0M4 12a8 8 0 0 1 4-6.9",
  ],
  twoSurfaces: ["M12 4v12.5L3 20.5V8zM12 4l9 4v12.5l-9-4"],
};
