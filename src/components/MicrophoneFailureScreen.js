import { ToolStateScreen } from "./ToolStateScreen";

const STATES_BY_FAILURE = {
  interrupted: {
    icon: "call-outline",
    title: "Microphone in use",
    message: "A call or another app has taken the microphone. Listening continues as soon as it is free.",
  },
  silent: {
    icon: "mic-off-outline",
    title: "No sound is coming in",
    message:
      "The microphone is muted or busy. End any call or recording, and check that the microphone isn't switched off.",
  },
  error: {
    icon: "alert-circle-outline",
    title: "Couldn't use the microphone",
    message: "Another app may be using it. End any call or recording, then try again.",
  },
};

/** The state for a `failure` of useMicrophone. `extraActions` are Button props for what works without sound. */
export function MicrophoneFailureScreen({ failure, onRetry, extraActions = [] }) {
  return (
    <ToolStateScreen
      {...STATES_BY_FAILURE[failure]}
      actions={[{ label: "Retry", onPress: onRetry }, ...extraActions]}
    />
  );
}
