import type { ReactNode } from "react";
import { OnceWanted } from "./OnceWanted";
import { Overlay, type OverlayProps } from "./Overlay";
import { SheetPanel } from "./SheetPanel";

export interface BottomSheetProps extends OverlayProps {
  /** Pinned under the content, which scrolls. */
  footer?: ReactNode;
}

export function BottomSheet(props: BottomSheetProps) {
  return (
    <OnceWanted wanted={props.visible}>
      <Sheet {...props} />
    </OnceWanted>
  );
}

// One step removed, so that the modal, gesture and animation libraries load when a sheet first opens.
const Sheet = (props: BottomSheetProps) => (
  <Overlay {...props} place="flex-end">
    <SheetPanel {...props} />
  </Overlay>
);
