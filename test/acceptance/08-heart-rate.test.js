import { screen } from "@testing-library/react-native";
import { advanceTime, openTool } from "../renderApp";
import { streamFingertip } from "../toolFlows/heartRate";

async function removeFingerMidReading() {
  const services = await openTool("Heart rate");
  await streamFingertip(services, 7);
  expect(screen.getByLabelText("9 seconds left")).toBeOnTheScreen();
  services.camera.setColor({ red: 140, green: 130, blue: 110 });
  await advanceTime(300);
  return services;
}

test("removing the finger mid-reading resets the countdown and shows the guidance", async () => {
  await removeFingerMidReading();

  expect(screen.getByText("15 s")).toBeOnTheScreen();
  expect(screen.getByText("Cover the lens and flash")).toBeOnTheScreen();
});

test("the countdown starts from 15 when the finger returns", async () => {
  const services = await removeFingerMidReading();

  await streamFingertip(services, 1);

  expect(screen.getByLabelText("15 seconds left")).toBeOnTheScreen();
});
