import { createAreaRecord } from "../../../test/recordKinds";
import { suggestRoomSetup } from "./materialDefaults";

const CONFIGURED_ROOM = createAreaRecord({
  projectId: "project-1",
  roomSetup: { ceilingHeightM: 3.1, doors: { count: 2, widthM: 0.9, heightM: 2.2 } },
});

test("suggests the sizes but not the counts of another room in the project", () => {
  const setup = suggestRoomSetup(createAreaRecord({ projectId: "project-1" }), [CONFIGURED_ROOM], "metric");

  expect(setup).toMatchObject({ ceilingHeightM: 3.1, doors: { count: 0, widthM: 0.9, heightM: 2.2 } });
});

test("ignores the rooms of other projects", () => {
  const setup = suggestRoomSetup(createAreaRecord({ projectId: "project-2" }), [CONFIGURED_ROOM], "metric");

  expect(setup.ceilingHeightM).toBe(2.5);
});

test("prefers the record's own figures", () => {
  const record = createAreaRecord({ projectId: "project-1", roomSetup: { ceilingHeightM: 2.2 } });

  expect(suggestRoomSetup(record, [CONFIGURED_ROOM], "metric").ceilingHeightM).toBe(2.2);
});
