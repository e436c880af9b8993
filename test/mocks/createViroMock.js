import { Component } from "react";
import { View } from "react-native";

const FOCAL_LENGTH_PX = 1800;
const PRINCIPAL_POINT_PX = { x: 585, y: 1266 };

/** Returns a mock of Viro for a camera at the origin that looks along -z. Its native calls go to `controls`. */
export function createViroMock(controls) {
  const arSceneNavigator = {
    takeScreenshot: controls.takeScreenshot,
    project: async ([x, y, z]) => ({
      screenPosition: [
        PRINCIPAL_POINT_PX.x - (FOCAL_LENGTH_PX * x) / z,
        PRINCIPAL_POINT_PX.y + (FOCAL_LENGTH_PX * y) / z,
      ],
    }),
  };

  class ViroARScene extends Component {
    performARHitTestWithPoint = controls.hitTest;

    render() {
      controls.sceneProps = this.props;
      return null;
    }
  }

  function ViroARSceneNavigator({ initialScene: { scene: Scene, passProps }, ...props }) {
    return (
      <View testID="viro" {...props}>
        <Scene {...passProps} arSceneNavigator={arSceneNavigator} />
      </View>
    );
  }

  return { ViroARScene, ViroARSceneNavigator, isARSupportedOnDevice: controls.checkSupport };
}
