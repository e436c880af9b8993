import { colord } from "colord";
import { HEX_BY_COLOR_NAME } from "./colorNames";
import { createSwatch } from "./createSwatch";

function getName(hex) {
  const { r, g, b } = colord(hex).toRgb();
  return createSwatch({ red: r, green: g, blue: b }).name;
}

test.each([
  [[255, 0, 0], "#FF0000", { h: 0, s: 100, b: 100 }],
  [[0, 0, 255], "#0000FF", { h: 240, s: 100, b: 100 }],
  [[150, 150, 150], "#969696", { h: 0, s: 0, b: 59 }],
  [[0, 0, 0], "#000000", { h: 0, s: 0, b: 0 }],
  [[255, 0, 1], "#FF0001", { h: 0, s: 100, b: 100 }],
])("describes %j as %s and HSB %j", ([red, green, blue], hex, hsb) => {
  expect(createSwatch({ red, green, blue })).toMatchObject({ hex, rgb: { r: red, g: green, b: blue }, hsb });
});

test("rounds fractional levels", () => {
  expect(createSwatch({ red: 195.6, green: 85.4, blue: 58.5 })).toMatchObject({
    hex: "#C4553B",
    rgb: { r: 196, g: 85, b: 59 },
  });
});

test.each([
  ["#C4553B", "Terracotta"],
  ["#FB0503", "Red"],
  ["#0B1F5E", "Navy"],
  ["#A3B18A", "Sage"],
  ["#7F7F7F", "Gray"],
  ["#040404", "Black"],
])("names %s %s", (hex, expectedName) => {
  expect(getName(hex)).toBe(expectedName);
});

test("gives every listed color its own name", () => {
  expect(Object.values(HEX_BY_COLOR_NAME).map(getName)).toEqual(Object.keys(HEX_BY_COLOR_NAME));
});

test("gives every gray a neutral name", () => {
  const names = Array.from({ length: 256 }, (_, level) => createSwatch({ red: level, green: level, blue: level }).name);

  expect([...new Set(names)].join(", ")).toBe(
    "Black, Soot, Charcoal, Graphite, Granite, Gray, Pewter, Ash gray, Silver, Light gray, Platinum, Soft white, White",
  );
});
