import { createContext, use } from "react";

export const ToolContext = createContext(null);

/** Returns {tool, guideAction} for the tool whose screen contains the caller. `guideAction` is a header action. */
export function useTool() {
  return use(ToolContext);
}
