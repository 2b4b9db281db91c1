import { ADMIN } from "../../backend/test/client";
import { desktop, expect, expectAccessible, snap, test } from "../support";
import { press } from "../support/controls";
import { fillIn, panel } from "../support/office";

// The members are counted, so no other test may add any.
test.use({ ...desktop, locale: "ja-JP", ownServer: {} });

test("a Japanese browser gets the back office in Japanese, until its user chooses English", async ({
  page,
  api,
}) => {
  await api.makeMember((await api.makeGym({ name: "高円寺店" })).id);
  for (let more = 0; more < 26; more++) await api.makeMember();
  await page.goto("/staff/");
  await fillIn(page, {
    メールアドレス: ADMIN.email,
    パスワード: "not the password",
  });
  await press(page, "ログイン");
  await expect(page.getByRole("alert")).toContainText("一致するアカウント");
  await snap(page, "office-ja-sign-in");
  await fillIn(page, { パスワード: ADMIN.password });
  await press(page, "ログイン");
  await panel(page, "決済の失敗").waitFor();
  await snap(page, "office-ja-overview");

  await page.getByRole("link", { name: "会員", exact: true }).click();
  await press(page, "次のページへ");
  await expect(page.getByText("27件中 26〜27件")).toBeVisible();
  await page.getByRole("row").last().getByRole("link").click();
  await expect(panel(page, "契約")).toContainText(
    /\d{4}年\d+月\d+日に￥[\d,]+/,
  );
  await snap(page, "office-ja-member");
  await expectAccessible(page);

  await page.getByRole("link", { name: "店舗", exact: true }).click();
  await page.getByRole("link", { name: "高円寺店" }).click();
  await panel(page, "営業時間").waitFor();
  await snap(page, "office-ja-gym");
  await page.getByRole("link", { name: "履歴", exact: true }).click();
  await expect(page.getByRole("row", { name: /店舗を開設/ })).toBeVisible();

  await press(page, "English");
  await press(page, "Sign out");
  await page.getByRole("button", { name: "Sign in" }).waitFor();
  await page.reload();
  await press(page, "日本語");
  await expect(page.getByRole("heading", { name: "管理画面" })).toBeVisible();
});
