import { authRoutes, type SignedIn } from "@gym/contract/members/accounts/auth";
import { serviceRoutes } from "@gym/contract/platform/service";
import type { Page } from "@playwright/test";
import { TestClient } from "../../backend/test/client";

/** Where frontend/src/api/credentials.ts keeps the sign-in. */
const STORAGE_KEY = "gym.credentials";

/**
 * Opens the app, signed in. Given a password, the page gets a sign-in of its own, so that the
 * test and the app can each renew their tokens without ending the other's.
 */
export async function signIn(
  page: Page,
  who: { email: string; password: string } | SignedIn,
  path = "/app/",
) {
  // Storage belongs to an origin, so the page has to be on the server's first.
  await page.goto(serviceRoutes.health.path);
  const api = new TestClient(new URL(page.url()).origin);
  const { accessToken, refreshToken, member } =
    "password" in who
      ? await api.call(authRoutes.logIn, {
          body: { email: who.email, password: who.password },
        })
      : who;
  const value = JSON.stringify({
    accessToken,
    refreshToken,
    memberId: member.id,
  });
  await page.evaluate(({ key, value }) => localStorage.setItem(key, value), {
    key: STORAGE_KEY,
    value,
  });
  await page.goto(path);
}
