export const ROOM_SCANNER_TOOL = {
  id: "roomScanner",
  summary: "Floor plan and area",
  keywords: "lidar scan walls plan perimeter blueprint quote",
  requirement: "depthScanner",
  permission: {
    kind: "camera",
    reason: "The room scanner uses the camera and depth scanner to find walls, doors and windows.",
  },
  guide: {
    steps: [
      "Point the phone at a wall, where it meets the floor.",
      "Walk slowly around the room until every wall is outlined.",
      "Tap Finish to see the floor plan.",
    ],
    tips: [
      "Turn the lights on, and close the doors so that the scan stays in one room.",
      "Enlarge the plan to see the lengths of short walls.",
      "Open Materials under the plan to quote flooring, paint and baseboard.",
    ],
    limits: [
      "Needs an iPhone or iPad with a depth scanner.",
      "Mirrors and glass can add or hide walls, and a curved wall is measured as straight. Check with a tape before you order.",
      "A dashed edge has no scanned wall, so the area is an estimate.",
      "Wall thickness and the way a door opens are drawn as symbols, not measured.",
    ],
  },
};
