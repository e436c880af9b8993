import { launchImageLibraryAsync } from "expo-image-picker";
import { imagePicker } from "./imagePicker";

jest.mock("expo-image-picker", () => ({ launchImageLibraryAsync: jest.fn() }));

test("resolves to the URI of the chosen photo", async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [{ uri: "file:///cache/ImagePicker/1.heic" }] });

  expect(await imagePicker.pickPhoto()).toBe("file:///cache/ImagePicker/1.heic");
});

test("resolves to null when the user cancels", async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await imagePicker.pickPhoto()).toBeNull();
});
