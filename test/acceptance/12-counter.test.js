import { screen } from "@testing-library/react-native";
import { FAKE_PHOTO_SIZE, FIRST_OBJECT_CENTER } from "../fakes/createFakeContourDetector";
import { tapImage } from "../imageActions";
import { openTool, pressButton } from "../renderApp";
import { runObjectCounterFlow } from "../toolFlows/objectCounter";

test("a photo of 12 coins shows a count of 12", async () => {
  await openTool("Object counter");

  await pressButton("Photos");

  expect(screen.getByTestId("readout")).toHaveTextContent("12 objects");
});

test("a tap on one mark lowers the count by 1", async () => {
  await openTool("Object counter");
  await runObjectCounterFlow();

  await tapImage(FIRST_OBJECT_CENTER, FAKE_PHOTO_SIZE);

  expect(screen.getByTestId("readout")).toHaveTextContent("11 objects");
});
