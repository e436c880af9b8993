import { Component } from "react";
import { ToolStateScreen } from "../components/ToolStateScreen";

/** Contains a render error to the tool that threw it. */
export class ToolErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <ToolStateScreen
        icon="construct-outline"
        title="This tool stopped working"
        message="Your saved records are safe. Restart the tool to carry on."
        actions={[{ label: "Restart tool", onPress: () => this.setState({ hasError: false }) }]}
      />
    );
  }
}
