import { useCallback, useEffect, useRef, useState } from "react";
import { Image, StyleSheet, View } from "react-native";
import { ImageRendererContext } from "../hooks/useImageRenderer";
import { useServices } from "../hooks/useServices";
import { createSerialQueue } from "../utils/createSerialQueue";

// Lets the native views lay out and draw after React has committed them.
const DRAW_DELAY_MS = 120;

/** Renders content behind the app for as long as it takes to capture it as an image; see useImageRenderer. */
export function ImageRendererProvider({ children }) {
  const [job, setJob] = useState(null);
  const [enqueueTask] = useState(createSerialQueue);
  const nextJobIdRef = useRef(0);

  const renderImage = useCallback(
    (request) => {
      const startJob = () =>
        new Promise((resolve, reject) => setJob({ ...request, id: nextJobIdRef.current++, resolve, reject }));
      return enqueueTask(() => startJob().finally(() => setJob(null)));
    },
    [enqueueTask],
  );

  return (
    <ImageRendererContext value={renderImage}>
      <View aria-hidden pointerEvents="none" className="absolute inset-0 overflow-hidden">
        {job && <CaptureTarget key={job.id} job={job} />}
      </View>
      <View className="flex-1 bg-background">{children}</View>
    </ImageRendererContext>
  );
}

function CaptureTarget({ job: { width, photo, content, resolve, reject } }) {
  const { viewCapture } = useServices();
  const viewRef = useRef(null);
  const [isLoaded, setIsLoaded] = useState(!photo);

  useEffect(() => {
    if (!isLoaded) return undefined;
    const timer = setTimeout(() => viewCapture.captureView(viewRef.current).then(resolve, reject), DRAW_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isLoaded, viewCapture, resolve, reject]);

  return (
    <View ref={viewRef} collapsable={false} className="absolute left-0 top-0 bg-background" style={{ width }}>
      {photo && (
        <View className="overflow-hidden" style={{ height: photo.crop?.height ?? photo.height }}>
          <View style={{ height: photo.height, marginTop: -(photo.crop?.top ?? 0) }}>
            <Image
              testID="rendered-photo"
              source={{ uri: photo.uri }}
              fadeDuration={0}
              style={StyleSheet.absoluteFill}
              onLoad={() => setIsLoaded(true)}
              onError={() => reject(new Error(`photo.uri could not be decoded: ${photo.uri}`))}
            />
            {photo.overlay}
          </View>
        </View>
      )}
      {content}
    </View>
  );
}
