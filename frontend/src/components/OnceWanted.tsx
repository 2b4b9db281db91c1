import { useState, type PropsWithChildren } from "react";

/** Mounts its children when first wanted, and keeps them. A closed sheet's form then costs its screen nothing. */
export function OnceWanted({
  wanted,
  children,
}: PropsWithChildren<{ wanted: boolean }>) {
  const [wasWanted, setWasWanted] = useState(wanted);
  if (wanted && !wasWanted) setWasWanted(true);
  return wasWanted && children;
}
