import { useState } from "react";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useServices } from "../../hooks/useServices";
import { useToast } from "../../hooks/useToast";

/** Holds the prepared photo, {uri, width, height}, or null. A cancellation or a failure keeps the current one. */
export function usePhotoSource() {
  const { contourDetector, imagePicker } = useServices();
  const [photo, setPhoto] = useState(null);
  const showToast = useToast();

  const [pickPhoto, isPicking] = useAsyncAction(
    async () => {
      const uri = await imagePicker.pickPhoto();
      if (uri) setPhoto(await contourDetector.preparePhoto(uri));
    },
    () => showToast({ message: "Couldn't open that photo. Try another one.", tone: "error" }),
  );

  const [takePhoto, isTaking] = useAsyncAction(
    async (captureFramedStill) => {
      const { uri, cropRect } = await captureFramedStill();
      setPhoto(await contourDetector.preparePhoto(uri, cropRect));
    },
    () => showToast({ message: "Couldn't take the photo. Please try again.", tone: "error" }),
  );

  return { photo, isLoading: isPicking || isTaking, pickPhoto, takePhoto, discardPhoto: () => setPhoto(null) };
}
