import { act, screen } from "@testing-library/react-native";
import { createFrame } from "../../../test/frames";
import { performGesture, performTap } from "../../../test/imageActions";
import { advanceTime, openTool, pressButton, setAppState } from "../../../test/renderApp";
import { runColorPickerFlow } from "../../../test/toolFlows/colorPicker";

const BLUE = { red: 0, green: 0, blue: 255 };
const WARM_WHITE = { red: 200, green: 180, blue: 150 };

async function aimAt(camera, color) {
  camera.setColor(color);
  await advanceTime(400);
}

async function openPicker(color) {
  const { camera } = await openTool("Color picker");
  await aimAt(camera, color);
  return camera;
}

/** Freezes a blue image with a white card along its left side. */
async function freezeBlueImage(camera) {
  const frame = createFrame((x) => (x < 0.3 ? WARM_WHITE : BLUE));
  camera.captureStill.mockResolvedValue({ uri: "file:///cache/still.jpg", width: 120, height: 160, frame });
  await pressButton("Freeze");
}

async function pressWhiteCard() {
  await pressButton("White card", "switch");
  await advanceTime(400);
}

test.each([
  ["HEX", "#C4553B"],
  ["RGB", "196, 85, 59"],
  ["HSB", "11°, 70%, 77%"],
])("copies %s with one tap", async (label, expectedText) => {
  const services = await openTool("Color picker");
  await runColorPickerFlow(services);

  await pressButton(`Copy ${label} ${expectedText}`);

  expect(services.clipboard.copyText).toHaveBeenCalledWith(expectedText);
});

describe("a frozen image", () => {
  test("keeps its color while the camera moves", async () => {
    const camera = await openPicker(BLUE);
    await pressButton("Freeze");

    await aimAt(camera, WARM_WHITE);

    expect(screen.getByText("#0000FF")).toBeOnTheScreen();
  });

  test("is replaced by the live color on Go live", async () => {
    const camera = await openPicker(BLUE);
    await pressButton("Freeze");
    await aimAt(camera, WARM_WHITE);

    await pressButton("Go live");

    expect(screen.getByText("#C8B496")).toBeOnTheScreen();
  });

  test("is sampled where the ring is dragged", async () => {
    await freezeBlueImage(await openPicker(BLUE));

    await performGesture("ring-pan", [{ translationX: 0 }, { translationX: 0 }, { translationX: -5000 }]);

    expect(screen.getByText("#C8B496")).toBeOnTheScreen();
  });

  test("takes a white reference without a camera lock", async () => {
    const camera = await openPicker(BLUE);
    await freezeBlueImage(camera);
    await performTap("ring-tap", { x: 0, y: 300 });

    await pressWhiteCard();

    expect(screen.getByText("#F3F3F3")).toBeOnTheScreen();
    expect(camera.lockMetering).not.toHaveBeenCalled();
  });
});

describe("a live white reference", () => {
  test("locks the camera and neutralizes the light", async () => {
    const camera = await openPicker(WARM_WHITE);

    await pressWhiteCard();

    expect(camera.lockMetering).toHaveBeenCalledTimes(1);
    expect(screen.getByText("#F3F3F3")).toBeOnTheScreen();
  });

  test("refuses a colored surface and unlocks the camera", async () => {
    const camera = await openPicker(BLUE);

    await pressWhiteCard();

    expect(screen.getByText("Aim the ring at white paper or a white card first.")).toBeOnTheScreen();
    expect(camera.unlockMetering).toHaveBeenCalledTimes(1);
  });

  test("explains the alternative when the camera cannot lock", async () => {
    const camera = await openPicker(WARM_WHITE);
    camera.lockMetering.mockResolvedValue(false);

    await pressWhiteCard();

    expect(screen.getByText(/Freeze the card and your color together/)).toBeOnTheScreen();
  });

  test.each([
    ["the torch changes the light", () => pressButton("Torch", "switch")],
    ["the camera stops", () => setAppState("background")],
  ])("ends when %s", async (_, changeConditions) => {
    await openPicker(WARM_WHITE);
    await pressWhiteCard();

    await changeConditions();

    expect(screen.getByText("#C8B496")).toBeOnTheScreen();
  });
});

test("stops the camera in the background", async () => {
  const { camera } = await openTool("Color picker");

  await setAppState("background");

  expect(camera.isRunning()).toBe(false);
});

test("reads again after a return to the foreground", async () => {
  const services = await openTool("Color picker");
  await setAppState("background");

  await setAppState("active");
  await runColorPickerFlow(services);

  expect(services.camera.isRunning()).toBe(true);
});

test("releases the camera and its torch on Back", async () => {
  const camera = await openPicker(BLUE);
  await pressButton("Torch", "switch");
  expect(camera.isTorchOn()).toBe(true);

  await pressButton("Back");

  expect(camera.isRunning()).toBe(false);
});

test("reads again after Retry once an interruption has ended", async () => {
  const services = await openTool("Color picker");
  await act(async () => services.camera.setBusy(true));
  services.camera.setBusy(false);

  await pressButton("Retry");
  await runColorPickerFlow(services);

  expect(services.camera.isRunning()).toBe(true);
});
