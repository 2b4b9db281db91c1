import { act, fireEvent, screen } from "@testing-library/react-native";
import * as picker from "expo-image-picker";
import { press } from "@test/controls";
import { fakeServer, OFFLINE, refusal, TIMEOUT } from "@test/fakeServer";
import { MEMBER_ID, renderScreen, signInAs } from "@test/render";
import { mealLog } from "@/api/mealService";
import { photoFiles } from "@/device/photos/files";
import { pickPhoto } from "@/device/photos/pickPhoto";
import { AddMeal } from "./AddMeal";
import { MealEditorScreen } from "./MealEditorScreen";

const mockImage = {
  resize: jest.fn(),
  renderAsync: async () => ({
    saveAsync: async () => ({ uri: "file:///small.jpg" }),
  }),
};
jest.mock("expo-image-manipulator", () => ({
  SaveFormat: { JPEG: "jpeg" },
  ImageManipulator: { manipulate: () => mockImage },
}));
jest.mock("expo-image-picker", () => ({
  requestCameraPermissionsAsync: async () => ({ granted: false }),
  launchImageLibraryAsync: jest.fn(async () => ({
    canceled: true,
    assets: null,
  })),
}));
jest.mock("@/device/photos/files", () => ({
  photoFiles: {
    keep: jest.fn(),
    remove: jest.fn(),
    uriOf: async () => null,
    partOf: async () => "bytes",
  },
}));
jest.mock("expo-crypto", () => ({
  randomUUID: require("node:crypto").randomUUID,
}));

test("with the camera denied, picking and typing stay available", async () => {
  renderScreen(<AddMeal date="2030-03-01" />);
  fireEvent.press(screen.getByRole("button", { name: "Take a photo" }));
  expect(await screen.findByText(/Camera access is off/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Enter by hand" })).toBeEnabled();
  await act(async () =>
    fireEvent.press(screen.getByRole("button", { name: "Pick a photo" })),
  );
  expect(picker.launchImageLibraryAsync).toHaveBeenCalled();
});

test("a picked photo is shrunk by its longer side and kept", async () => {
  picker.launchImageLibraryAsync.mockResolvedValueOnce({
    assets: [{ uri: "file:///big.heic", width: 3024, height: 4032 }],
  });
  const { name } = await pickPhoto("library");
  expect(mockImage.resize).toHaveBeenCalledWith({ height: 1024 });
  expect(photoFiles.keep).toHaveBeenCalledWith(name, {
    uri: "file:///small.jpg",
  });
});

test("a recognition that times out opens the empty editor, and leaving it removes the photo", async () => {
  fakeServer({
    "POST /media": { photoRef: "a" },
    "POST /meals/recognize": TIMEOUT,
  });
  await signInAs();
  renderScreen(<MealEditorScreen route={{ params: { photo: "lunch" } }} />);
  expect(
    await screen.findByText("We couldn't read this photo"),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("");
  screen.unmount();
  expect(photoFiles.remove).toHaveBeenCalledWith("lunch");
});

test("an unread photo offers the likeliest dishes, whose figures follow the grams through an empty field", async () => {
  const dish = {
    name: "Takoyaki",
    grams: 120,
    kcal: 355,
    proteinG: 12,
    fatG: 14,
    carbG: 42,
  };
  fakeServer({
    "POST /media": { photoRef: "a" },
    "POST /meals/recognize": refusal(422, "recognition_failed", {
      alternatives: [dish],
    }),
  });
  await signInAs();
  renderScreen(<MealEditorScreen route={{ params: { photo: "lunch" } }} />);
  await press("Takoyaki");
  const caloriesAfter = (grams) => {
    fireEvent.changeText(screen.getByLabelText("Grams"), grams);
    return screen.getByLabelText("Calories").props.value;
  };
  expect(["12", "1", "", "1", "12", "120"].map(caloriesAfter)).toEqual([
    "36",
    "3",
    "355",
    "3",
    "36",
    "355",
  ]);

  fireEvent.changeText(screen.getByLabelText("Protein"), "500");
  await press("Save meal");
  expect(screen.getByText(/more than this weight/)).toBeOnTheScreen();
});

test("a queued meal waits for its photo's upload, and goes without a photo that is refused", async () => {
  await signInAs();
  const prepare = (answer, meal = {}) => {
    fakeServer({ "POST /media": answer });
    return mealLog.prepare({ localPhoto: "lunch", ...meal }, MEMBER_ID);
  };
  await expect(prepare(OFFLINE)).rejects.toMatchObject({ kind: "offline" });
  expect(await prepare({ photoRef: "a" })).toEqual({ photoRef: "a" });
  expect(await prepare(OFFLINE, { photoRef: "a" })).toBeUndefined();
  expect(await prepare(refusal(403, "membership_inactive"))).toEqual({
    photoRefused: true,
  });
  expect(await prepare(refusal(507, "photo_not_stored"))).toEqual({
    photoRefused: true,
  });
});
