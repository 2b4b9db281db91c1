/** A muted video that fills its parent, with the system's own controls. */
export interface LoopingVideoProps {
  uri: string;
  label: string;
  autoPlay: boolean;
  onError: () => void;
}
