import type { BrowserContext } from "@playwright/test";

const API_CALLS = ["fetch", "xhr", "eventsource"];

/** What no page may do: throw, log an error, miss a file, get a 500 or ask another host. */
export class PageProblems {
  private readonly seen: string[] = [];
  private readonly allowed: RegExp[] = [];

  watch(context: BrowserContext) {
    context.on("weberror", (webError) => {
      const { stack, message } = webError.error();
      this.seen.push(`Uncaught: ${stack || message}`);
    });
    context.on("console", (message) => {
      // Chromium logs every refused or offline call; responses are judged below instead.
      const isFailedCall = message.text().startsWith("Failed to load resource");
      if (message.type() !== "error" || isFailedCall) return;
      this.seen.push(`console.error: ${message.text()}`);
    });
    context.on("request", (request) => {
      const { protocol, hostname } = new URL(request.url());
      if (!protocol.startsWith("http") || hostname === "127.0.0.1") return;
      this.seen.push(`Request to another host: ${request.url()}`);
    });
    context.on("response", (response) => {
      const status = response.status();
      const isFile = !API_CALLS.includes(response.request().resourceType());
      if (status === 500 || (status === 404 && isFile)) {
        this.seen.push(`${status} from ${response.url()}`);
      }
    });
  }

  /** For a problem that the test causes on purpose. */
  allow(pattern: RegExp) {
    this.allowed.push(pattern);
  }

  unexpected(): string[] {
    return this.seen.filter(
      (problem) => !this.allowed.some((pattern) => pattern.test(problem)),
    );
  }
}
