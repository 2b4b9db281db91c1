import type { Language } from "@gym/contract/platform/language";
import { palettes, type Palette } from "@gym/contract/platform/palette";
import type { FastifyReply } from "fastify";
import { createHash } from "node:crypto";

export interface PlainPage {
  title: string;
  text: string;
  links?: { label: string; href: string }[];
  /** These three are put in as they are, so whatever varies in them must go through `escapeHtml`. */
  html?: string;
  style?: string;
  script?: string;
}

export const escapeHtml = (text: string) =>
  text.replace(/[&<>"]/g, (mark) => `&#${mark.charCodeAt(0)};`);

const colours = (palette: Palette) =>
  `:root{${Object.entries(palette)
    .map(([name, colour]) => `--${name}:${colour}`)
    .join(";")}}`;

const scriptSource = (script: string) =>
  `; script-src 'sha256-${createHash("sha256").update(script).digest("base64")}'`;

const STYLE = `${colours(palettes.light)}
@media(prefers-color-scheme:dark){${colours(palettes.dark)}}
body{background:var(--page);color:var(--ink);font:17px/1.4 system-ui,sans-serif;margin:0}
main{max-width:380px;margin:15vh auto;padding:24px}
h1{font-size:32px;letter-spacing:-1px;margin:0}
p{color:var(--secondary);margin:8px 0 32px}
a{display:block;margin-top:12px;padding:15px;border:1.5px solid var(--ink);border-radius:14px;color:inherit;font-weight:700;text-align:center;text-decoration:none}
a:first-of-type{background:var(--ink);color:var(--page)}`;

/** A page of one message, for the few places that are reached outside the app. */
export function sendPlainPage(
  reply: FastifyReply,
  language: Language,
  { title, text, links = [], html = "", style = "", script }: PlainPage,
): FastifyReply {
  const anchors = links.map(
    ({ label, href }) =>
      `<a href="${escapeHtml(href)}">${escapeHtml(label)}</a>`,
  );
  return reply
    .type("text/html; charset=utf-8")
    .header("cache-control", "no-store")
    .header(
      "content-security-policy",
      `default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'${script ? scriptSource(script) : ""}`,
    )
    .send(
      `<!doctype html><html lang="${language}"><meta name="viewport" content="width=device-width"><title>${escapeHtml(title)}</title><style>${STYLE}${style}</style><main><h1>${escapeHtml(title)}</h1><p>${escapeHtml(text)}</p>${html}${anchors.join("")}</main>${script ? `<script>${script}</script>` : ""}</html>`,
    );
}
