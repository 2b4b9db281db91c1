import type { Language } from "@gym/contract/platform/language";
import type { FastifyReply } from "fastify";
import { escapeHtml, sendPlainPage } from "./plainPage";

interface DocumentPage {
  title: string;
  subtitle: string;
  warning?: string;
  sections: { title: string; body: string }[];
  links: { label: string; href: string }[];
}

const STYLE = `main{max-width:640px;margin:16px auto;overflow-wrap:anywhere}
h1+p{margin-bottom:24px}h2{font-size:17px;margin:28px 0 4px}
section p{margin:0;color:inherit;font-size:15px;line-height:1.7;white-space:pre-line}
aside{padding:12px 16px;border:1.5px dashed var(--secondary);border-radius:12px;font-size:15px}
nav{display:flex;flex-wrap:wrap;gap:0 20px;margin-top:32px;border-top:1px solid var(--secondary)}
main nav a:any-link{margin:0;padding:12px 0;border:0;background:none;color:inherit;font-size:15px;font-weight:400;text-decoration:underline}`;

const element = (tag: string, text?: string) =>
  text ? `<${tag}>${escapeHtml(text)}</${tag}>` : "";

/** A page of headed text, to be read without the app. */
export function sendDocument(
  reply: FastifyReply,
  language: Language,
  { title, subtitle, warning, sections, links }: DocumentPage,
): FastifyReply {
  const parts = sections.map(
    ({ title, body }) =>
      `<section>${element("h2", title)}${element("p", body)}</section>`,
  );
  const anchors = links.map(
    ({ label, href }) =>
      `<a href="${escapeHtml(href)}">${escapeHtml(label)}</a>`,
  );
  return sendPlainPage(reply, language, {
    title,
    text: subtitle,
    style: STYLE,
    html: `${element("aside", warning)}${parts.join("")}<nav>${anchors.join("")}</nav>`,
  });
}
