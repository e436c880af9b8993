import { useTool } from "../hooks/useTool";
import { Screen } from "./Screen";

/** A Screen with the current tool's title and guide button. */
export function ToolScreen(props) {
  const { tool, guideAction } = useTool();
  return <Screen title={tool.title} action={guideAction} {...props} />;
}
