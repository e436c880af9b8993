import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { loadViro } from "./viro";

/** An empty scene: Viro supplies only tracking and the camera image. */
function TrackingScene({ arSceneNavigator, connection }) {
  const { ViroARScene } = loadViro();
  return (
    <ViroARScene
      ref={(scene) => connection.attachScene(scene, arSceneNavigator)}
      onTrackingUpdated={connection.handleTrackingUpdate}
      onCameraTransformUpdate={connection.handleCameraTransform}
      onCameraARHitTest={connection.handleCameraHitTest}
    />
  );
}

/** Mounts Viro while `store` holds a connection. A gesture in progress during Viro's teardown crashes iOS. */
export function ViroView({ store }) {
  const connection = useStore(store, (state) => state.connection);
  const initialScene = useMemo(() => ({ scene: TrackingScene, passProps: { connection } }), [connection]);
  if (!connection) return null;

  const { ViroARSceneNavigator } = loadViro();
  return (
    <View pointerEvents="none" style={StyleSheet.absoluteFill} onLayout={connection.handleLayout}>
      <ViroARSceneNavigator
        provider="none"
        autofocus
        depthEnabled={connection.isDepthEnabled}
        initialScene={initialScene}
      />
    </View>
  );
}
