import { useRef, useState } from "react";

/**
 * Returns [runAction, isRunning]. `runAction` calls the async `action` unless a call is still pending, so a double
 * tap runs it once. A rejection goes to `onError`.
 */
export function useAsyncAction(action, onError) {
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function runAction(...actionArguments) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...actionArguments);
    } catch (error) {
      onError(error);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return [runAction, isRunning];
}
