import { fireEvent, render, screen } from "@testing-library/react-native";
import { toPoint } from "./camera";
import { StreetMap } from "./StreetMap";

const mockAnimate = jest.fn();
jest.mock("react-native-maps", () => {
  const { useImperativeHandle } = require("react");
  const { View } = require("react-native");
  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ animateToRegion: mockAnimate }));
    return <View testID="map" {...props} />;
  }
  return { __esModule: true, default: MapView, Marker: View };
});
jest.mock("@/hooks/useReduceMotion", () => ({
  useReduceMotion: () => false,
}));

test("the camera survives the trip through the map's region, and only the app's moves are animated", () => {
  const size = { width: 350, height: 450 };
  const camera = { ...toPoint({ lat: 35.68, lng: 139.76 }), zoom: 12 };
  const onMove = jest.fn();
  const map = (shown) => (
    <StreetMap {...{ size, onMove }} camera={shown} markers={[]} />
  );
  render(map(camera));

  const view = screen.getByTestId("map");
  fireEvent(view, "regionChangeComplete", view.props.initialRegion);
  const [[reported]] = onMove.mock.calls;
  for (const part of ["x", "y", "zoom"])
    expect(reported[part]).toBeCloseTo(camera[part], 6);

  screen.rerender(map(reported));
  expect(mockAnimate).not.toHaveBeenCalled();
  screen.rerender(map({ ...reported, zoom: 13 }));
  expect(mockAnimate.mock.calls[0][0].longitudeDelta).toBeCloseTo(
    (360 * 350) / (256 * 2 ** 13),
    6,
  );
});
