export const imagePicker = {
  /**
   * Opens the system's photo picker, which needs no permission. Resolves to the URI of a cached copy of the chosen
   * file, which may be HEIC or carry an EXIF rotation, or to null if the user cancels.
   */
  async pickPhoto() {
    const { launchImageLibraryAsync } = require("expo-image-picker");
    // At full quality, both platforms copy the file instead of decoding it at full size.
    const { canceled, assets } = await launchImageLibraryAsync({ mediaTypes: ["images"], quality: 1 });
    return canceled ? null : assets[0].uri;
  },
};
