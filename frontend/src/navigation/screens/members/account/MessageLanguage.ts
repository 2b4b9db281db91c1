import { useEffect, useRef } from "react";
import { useChangeMeMutation, useMeQuery } from "@/api/memberService";
import { sendUntilAnswered } from "@/api/retrier";
import { useI18n } from "@/i18n";

/** Has the server write e-mails and texts in the app's language. */
export function MessageLanguage() {
  const { language } = useI18n();
  const stored = useMeQuery().data?.language;
  const [changeMe] = useChangeMeMutation();
  // Told once, so that two devices in different languages don't undo each other for ever.
  const told = useRef<string>(undefined);

  useEffect(() => {
    if (!stored || told.current === language) return;
    told.current = stored === language ? language : undefined;
    if (stored === language) return;
    return sendUntilAnswered("background", () =>
      changeMe({ body: { language } }),
    );
  }, [stored, language, changeMe]);
  return null;
}
