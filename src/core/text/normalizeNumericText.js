/** Returns typed `text` in lower case, with ASCII digits, fractions, dashes and spaces. */
export function normalizeNumericText(text) {
  return (
    text
      // NFKC on the whole text would turn "10³" into "103", so it covers only fractions and full-width forms.
      .replace(/[¼-¾⅐-⅞]/g, (fraction) => ` ${fraction.normalize("NFKC")}`)
      .replace(/[！-～]/g, (character) => character.normalize("NFKC"))
      // Both Arabic digit blocks start at a multiple of 16.
      .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
      .replace(/\u066b/g, ".")
      .replace(/[’\u066c]/g, "'")
      .replace(/[‐-—−]/g, "-")
      .replace(/\s+/g, " ")
      .replace(/ ?[⁄/] ?/g, "/")
      .toLowerCase()
      .trim()
  );
}
