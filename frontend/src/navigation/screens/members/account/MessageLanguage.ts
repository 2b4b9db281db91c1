import { useEffect, useRef } from "react";
import { useOnline } from "@/api/connection";
import { useChangeMeMutation, useMeQuery } from "@/api/memberService";
import { useI18n } from "@/i18n";

/** Has the server write e-mails and texts in the app's language. */
export function MessageLanguage() {
  const { language } = useI18n();
  const online = useOnline();
  const stored = useMeQuery().data?.language;
  const [changeMe] = useChangeMeMutation();
  // Told once, so that two devices in different languages don't undo each other for ever.
  const told = useRef<string>(undefined);

  useEffect(() => {
    if (!online || !stored || told.current === language) return;
    told.current = language;
    if (stored === language) return;
    void changeMe({ body: { language } }).then(({ error }) => {
      if (error) told.current = undefined;
    });
  }, [online, stored, language, changeMe]);
  return null;
}
