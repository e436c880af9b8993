const SYSTEM_SETTINGS_VISIT_MS = 300;

/** react-native-web derives AppState from the document's visibility. */
function setVisibilityState(visibilityState) {
  Object.defineProperty(document, "visibilityState", { value: visibilityState, configurable: true });
  document.dispatchEvent(new Event("visibilitychange"));
}

/** The `permissions` service. A prompt always grants, and Open Settings grants everything that was denied. */
export function createBrowserPermissions(scenario) {
  const deniedKinds = new Set(["camera", "microphone", "barometer"].filter((kind) => scenario[kind] === "denied"));
  const grantAccess = (kind) => sessionStorage.setItem(`permission:${kind}`, "granted");

  return {
    async getStatus(kind) {
      if (kind === "motion") return "notRequired";
      if (deniedKinds.has(kind)) return "denied";
      return sessionStorage.getItem(`permission:${kind}`) ?? "undetermined";
    },

    async requestAccess(kind) {
      grantAccess(kind);
      return true;
    },

    async openSettings() {
      deniedKinds.forEach(grantAccess);
      deniedKinds.clear();
      setVisibilityState("hidden");
      setTimeout(() => {
        setVisibilityState("visible");
        delete document.visibilityState;
      }, SYSTEM_SETTINGS_VISIT_MS);
    },
  };
}
