import { useEffect } from "react";
import { keepSending } from "@/store/logQueue/sending";
import { useMemberId } from "@/store/session";

export function LogSending() {
  const memberId = useMemberId();
  useEffect(() => (memberId ? keepSending(memberId) : undefined), [memberId]);
  return null;
}
