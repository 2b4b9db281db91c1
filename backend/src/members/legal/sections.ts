export interface Section {
  title: string;
  body: string;
}

/** Splits staff's plain text at each line that starts with `#`, which a Japanese keyboard types as `＃`. */
export function sectionsOf(text: string): Section[] {
  const [lead = "", ...headed] = text
    .replaceAll("\r", "")
    .split(/^[#＃]+[ \u3000]*/m);
  return [`\n${lead}`, ...headed]
    .map((part) => {
      const [title = "", ...lines] = part.split("\n");
      return { title: title.trim(), body: lines.join("\n").trim() };
    })
    .filter(({ title, body }) => title || body);
}
