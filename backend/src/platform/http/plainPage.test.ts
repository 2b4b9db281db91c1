import Fastify from "fastify";
import { expect, test } from "vitest";
import { sendPlainPage } from "./plainPage";

const MARKUP = `"><script>alert(1)</script>&amp;`;
const ESCAPED = "&#34;&#62;&#60;script&#62;alert(1)&#60;/script&#62;&#38;amp;";

test("markup in any part of a plain page stays text", async () => {
  const http = Fastify().get("/", (_request, reply) =>
    sendPlainPage(reply, "en", {
      title: MARKUP,
      text: MARKUP,
      links: [{ label: MARKUP, href: `?${MARKUP}` }],
    }),
  );
  const { body, headers } = await http.inject("/");
  expect(body).not.toContain("<script");
  expect(body).toContain(`<title>${ESCAPED}</title>`);
  expect(body).toContain(
    `<h1>${ESCAPED}</h1><p>${ESCAPED}</p><a href="?${ESCAPED}">${ESCAPED}</a>`,
  );
  expect(headers["content-security-policy"]).toContain("default-src 'none'");
});
