const { isSecondTap } = jest.requireActual("./secondTap");

const tap = (timestamp, pageX) =>
  isSecondTap({ nativeEvent: { timestamp, pageX, pageY: 700 } });

test("a second tap is soon after the first and in the same place", () => {
  expect(tap(1000, 100)).toBe(false);
  expect(tap(1150, 105)).toBe(true);
  expect(tap(1300, 250)).toBe(false);
  expect(tap(2000, 250)).toBe(false);
});
