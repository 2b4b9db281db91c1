import type { Dispatch, ReactElement, SetStateAction } from "react";
import type { Position } from "../position";
import type { Camera, Size } from "./camera";

export interface MapMarker extends Position {
  key: string;
  label: string;
  /** Centred on the place. */
  picture: ReactElement;
  onPress?: () => void;
}

export interface MapSurfaceProps {
  size: Size;
  camera: Camera;
  onMove: Dispatch<SetStateAction<Camera>>;
  markers: MapMarker[];
}
