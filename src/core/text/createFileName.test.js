import { createFileName } from "./createFileName.js";

test.each([
  ["Kitchen", "Kitchen.pdf"],
  ["../../etc/passwd", "etc passwd.pdf"],
  ['<script>"a"\nb', "script a b.pdf"],
  ["Distance Jan 8, 2027 10:31", "Distance Jan 8, 2027 10 31.pdf"],
  ["台所 Küche", "台所 Küche.pdf"],
  ["///", "Handspan.pdf"],
])("names the file for %j %s", (title, expected) => {
  expect(createFileName(title, "pdf")).toBe(expected);
});

test("truncates between code points", () => {
  expect(createFileName("📐".repeat(60), "csv")).toBe(`${"📐".repeat(50)}.csv`);
});
