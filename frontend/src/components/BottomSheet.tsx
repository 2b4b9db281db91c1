import type { ReactNode } from "react";
import { Overlay, type OverlayProps } from "./Overlay";
import { SheetPanel } from "./SheetPanel";

export interface BottomSheetProps extends OverlayProps {
  /** Pinned under the content, which scrolls. */
  footer?: ReactNode;
}

export function BottomSheet(props: BottomSheetProps) {
  return (
    <Overlay {...props} place="flex-end">
      <Panel {...props} />
    </Overlay>
  );
}

// One step removed, so that the gesture and animation libraries load when a sheet first opens.
const Panel = (props: BottomSheetProps) => <SheetPanel {...props} />;
