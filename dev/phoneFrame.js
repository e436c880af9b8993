const MAX_TABLET_WIDTH_PX = 900;

export function isDesktopWindow() {
  return window.innerWidth > MAX_TABLET_WIDTH_PX;
}

/** Loads this page again in a centered frame, so that the app's window has the size of a phone. */
export function showPhoneFrame() {
  const frame = document.createElement("iframe");
  frame.title = "Handspan";
  frame.src = window.location.href;
  frame.style.cssText = "margin: auto; width: 390px; height: min(844px, 100%); border: 0; border-radius: 24px";
  document.body.style.background = "#3A3A40";
  document.getElementById("root").append(frame);
}
