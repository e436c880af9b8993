/** The `imagePicker` service. The user picks the same photo each time. */
export function createFakeImagePicker() {
  return { pickPhoto: jest.fn(async () => "file:///cache/picked.heic") };
}
