import { once } from "node:events";
import { createServer, request as forward } from "node:http";
import { text } from "node:stream/consumers";
import { expect, signIn, test } from "./support";
import { button } from "./support/controls";

/** Stands in front of the server, and after `release` changes its files as an upgrade would. */
async function startUpgradableProxy(target: string) {
  const EDITS = {
    "/app/worker.js": [/(index\.html",revision:")/, "$1next"],
    "/app/index.html": ["<html", '<html data-release="next"'],
  };
  let isReleased = false;
  const proxy = createServer((asked, answer) => {
    const edit = isReleased && EDITS[asked.url.split("?")[0]];
    const headers = edit ? {} : asked.headers;
    const onward = forward(target + asked.url, {
      method: asked.method,
      headers,
    });
    onward.on("error", () => answer.destroy());
    onward.on("response", async (response) => {
      if (!edit)
        return response.pipe(
          answer.writeHead(response.statusCode, response.headers),
        );
      answer.setHeader("content-type", response.headers["content-type"]);
      answer.end((await text(response)).replace(...edit));
    });
    asked.pipe(onward);
  });
  await once(proxy.listen(0, "127.0.0.1"), "listening");
  return {
    url: `http://127.0.0.1:${proxy.address().port}`,
    release: () => (isReleased = true),
    stop: () => proxy.close().closeAllConnections(),
  };
}

test("the web app installs, opens with the server gone, and moves to a new release without losing typed text", async ({
  api,
  server,
  newDevice,
}) => {
  const proxy = await startUpgradableProxy(server.url);
  const page = await newDevice({ baseURL: proxy.url, serviceWorkers: "allow" });
  await signIn(page, await api.makeMember((await api.makeGym()).id));
  const entry = button(page, /^Entry QR/);
  await expect(entry).toBeVisible();
  await page.evaluate(() => navigator.serviceWorker.ready);

  const browser = await page.context().newCDPSession(page);
  const { installabilityErrors } = await browser.send(
    "Page.getInstallabilityErrors",
  );
  // A test's profile is a private one, in which nothing can be installed.
  expect(
    installabilityErrors.filter(({ errorId }) => errorId !== "in-incognito"),
  ).toEqual([]);

  proxy.release();
  const release = () => page.locator("html").getAttribute("data-release");
  await page.goto("/app/account/name");
  await page.getByRole("textbox").fill("Half typed");
  await expect
    .poll(() =>
      page.evaluate(async () =>
        Boolean((await navigator.serviceWorker.ready).waiting),
      ),
    )
    .toBe(true);
  expect(await release()).toBeNull();
  await expect(page.getByRole("textbox")).toHaveValue("Half typed");

  page.on("dialog", (question) => question.accept());
  await page.goto("/app/");
  await expect(page.locator("html")).toHaveAttribute("data-release", "next");

  proxy.stop();
  await page.goto("/app/guide");
  await expect(page.getByText("What to wear")).toBeVisible();
  await page.goto("/app/");
  await expect(entry).toBeVisible();
});
