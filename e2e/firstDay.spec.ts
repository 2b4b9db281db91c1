import { LEGAL_KINDS, LEGAL_TITLES } from "@gym/contract/members/legal";
import type { Locator, Page } from "@playwright/test";
import { generateIdentity, identityToRecipient } from "age-encryption";
import { execFile } from "node:child_process";
import { join } from "node:path";
import { promisify } from "node:util";
import sharp from "sharp";
import { startScratchGateway } from "../backend/test/exampleGateway";
import { startMailServer } from "../backend/test/mailServer";
import { postgresUrl } from "../backend/test/database";
import {
  findPostgres,
  startPostgresCluster,
} from "../backend/test/postgresCluster";
import { spawnServer } from "../backend/test/serverProcess";
import { scratchStorage } from "../backend/test/storage";
import { sameTimeFlags } from "../backend/test/testTime";
import { inProject } from "../scripts/lib/project";
import {
  ADMIN,
  desktop,
  expect,
  expectAccessible,
  readQrCode,
  snap,
  test as base,
} from "./support";
import { giveCard, openCardPage } from "./support/cardPage";
import { button, field, heading, press } from "./support/controls";
import { kioskLink, typeAtKiosk, verdictOf } from "./support/kiosk";
import { fillIn, panel } from "./support/office";

const CHAIN = "つきみフィット";
const COMPANY = "株式会社つきみ";
const TAX_NUMBER = "T1234567890123";
const OUR_NAME = /convenience.?store.?gym|コンビニジム/i;

/** `serve` on an empty database, with a mail server and the example gateway beside it. */
const test = base.extend({
  async server({}, provide) {
    const cluster = postgresUrl ? undefined : await startPostgresCluster();
    const storage = await scratchStorage({ blank: true });
    const [gateway, mail] = [
      await startScratchGateway(),
      await startMailServer(),
    ];
    const environment = {
      ...storage.environment,
      ...(cluster && { DATABASE_URL: cluster.url }),
      ...gateway.settings,
      SECRET: "a secret of the first day, for tests only",
      SMTP_URL: mail.url,
      MAIL_FROM: "hello@tsukimi.example",
      BACKUP_RECIPIENTS: await identityToRecipient(await generateIdentity()),
    };
    const server = await spawnServer(environment, {
      command: "serve",
      built: true,
    });
    await provide({ ...server, environment, mail });
    await server.stop("SIGKILL");
    await Promise.all([gateway.stop(), mail.stop(), storage.remove()]);
    cluster?.remove();
  },
});
test.use({ locale: "ja-JP" });
test.skip(!postgresUrl && !findPostgres(), "Production needs PostgreSQL");

async function upload(within: Locator, background: string) {
  const buffer = await sharp({
    create: { width: 900, height: 600, channels: 3, background },
  })
    .png()
    .toBuffer();
  await within
    .locator("input[type=file]")
    .setInputFiles({ name: "picture.png", mimeType: "image/png", buffer });
  await expect(within.getByRole("img")).toBeVisible();
}

async function fillDialog(
  office: Page,
  opener: string,
  fields: Record<string, string>,
  submit: string,
) {
  await press(office, opener);
  const dialog = office.getByRole("dialog", { name: opener });
  await fillIn(dialog, fields);
  await press(dialog, submit);
  await expect(dialog).toBeHidden();
}

test("a chain goes from an empty server to its first member, in Japanese and under its own name", async ({
  page,
  server,
  newDevice,
}) => {
  const office = await newDevice(desktop);
  const kiosk = await newDevice(desktop);
  const checklist = panel(office, "開業までの準備");
  const openMenu = (name: string) =>
    office.getByRole("link", { name, exact: true }).click();
  async function expectOwnName(shown: Page, picture: string) {
    expect(await shown.content()).not.toMatch(OUR_NAME);
    await snap(shown, `first-day-${picture}`);
  }

  await test.step("the overview says what is missing", async () => {
    await office.goto("/staff/");
    await fillIn(office, {
      メールアドレス: ADMIN.email,
      パスワード: ADMIN.password,
    });
    await press(office, "ログイン");
    await expect(checklist.locator("tbody tr")).toHaveCount(6);
    await snap(office, "first-day-checklist");
    await expectAccessible(office);
  });

  await test.step("name the chain, and publish its legal pages", async () => {
    await checklist.getByRole("link").first().click();
    await fillDialog(
      office,
      "名称と会社情報を編集",
      {
        チェーン名: CHAIN,
        問い合わせ電話: "03-0000-0000",
        問い合わせメール: "help@tsukimi.example",
        会社名: COMPANY,
        代表者: "代表取締役",
        所在地: "東京都渋谷区恵比寿1-1",
        インボイス登録番号: TAX_NUMBER,
      },
      "保存",
    );
    await upload(panel(office, "ロゴ"), "teal");
    await expectOwnName(office, "chain");
    for (const kind of LEGAL_KINDS)
      await fillDialog(
        office,
        `${LEGAL_TITLES[kind].ja}を確認・編集`,
        {},
        "公開する",
      );
    await expectAccessible(office);
    await press(office, "テストメールを送信");
    await expect(
      office.getByText(`${ADMIN.email} に送信しました`),
    ).toBeVisible();
  });

  await test.step("open a gym, and connect its door", async () => {
    await openMenu("店舗");
    await fillDialog(
      office,
      "店舗を開設",
      {
        名前: "恵比寿店",
        エリア: "渋谷区",
        住所: "東京都渋谷区恵比寿1-2 月見ビル2F",
        入口の案内: "パン屋の右の階段を上がってください。",
        緯度: "35.6467",
        経度: "139.7101",
        定員: "20",
      },
      "開設する",
    );
    await upload(panel(office, "写真"), "slategray");
    await fillDialog(
      office,
      "お知らせを投稿",
      {
        "タイトル（英語）": "Now open",
        "タイトル（日本語）": "オープンしました",
        "本文（英語）": "Come any time.",
        "本文（日本語）": "いつでもお越しください。",
        掲載の最終日: "2099-01-01",
      },
      "投稿する",
    );
    await fillDialog(office, "ゲートを追加", { 名前: "正面" }, "キーを発行");
    const key = await office.getByLabel("キー", { exact: true }).inputValue();
    await press(office, "キーを控えました");
    const heard = kiosk.waitForResponse(/heartbeat/);
    await kiosk.goto(kioskLink({ key }));
    await heard;
    await expectOwnName(office, "gym");
  });

  await test.step("after the first backup nothing is missing", async () => {
    await openMenu("概要");
    await expect(checklist.locator("tbody tr")).toHaveText([
      /最近のバックアップ/,
    ]);
    const file = join(server.environment.DATA_DIR, "first.age");
    await promisify(execFile)(
      process.execPath,
      [
        ...sameTimeFlags(),
        inProject("backend/dist/server/cli.js"),
        "backup",
        file,
      ],
      { env: server.environment },
    );
    const answered = office.waitForResponse(/admin\/opening/);
    await office.reload();
    expect(await (await answered).json()).toEqual({ missing: [] });
    await expect(checklist).toBeHidden();
  });

  await test.step("a member reads the privacy policy, and joins", async () => {
    await page.goto("/");
    await expect(page).toHaveTitle(CHAIN);
    await expect(page.getByText(/ゴルフ|マッサージ/)).toBeHidden();
    await expectOwnName(page, "welcome");
    await press(page, "入会する");
    await field(page, "お名前").fill("会員A");
    await field(page, "生年月日").fill("1990-04-01");
    await field(page, "メールアドレス").fill("member@tsukimi.example");
    await field(page, "パスワード").fill("a long password");
    const [policy] = await Promise.all([
      page.context().waitForEvent("page"),
      press(page, "プライバシーポリシー"),
    ]);
    await expect(policy.getByRole("main")).toContainText(COMPANY);
    await expectOwnName(policy, "privacy");
    await expectAccessible(policy);
    await policy.close();
    await expectOwnName(page, "sign-up");
    await press(page, "次へ");
    await page.getByRole("radio", { name: "恵比寿店" }).click();
    await press(page, "次へ");
    await expect(button(page, /を支払って入会$/)).toBeVisible();
    await expectOwnName(page, "pay");
    await giveCard(await openCardPage(page, button(page, /を支払って入会$/)));
  });

  await test.step("reads the guide, and enters", async () => {
    const guide = button(page, /^はじめてのご利用/);
    await expect(guide).toBeVisible();
    await expectOwnName(page, "home");
    await guide.click();
    await expect(page.getByText("パン屋の右の階段")).toBeVisible();
    await expectOwnName(page, "guide");
    await press(page, "戻る");
    await expect(guide).toBeHidden();

    await press(page, /恵比寿店/);
    await expect(page.getByText("オープンしました")).toBeVisible();
    await expectOwnName(page, "gym-news");
    await button(page, "マップで開く").scrollIntoViewIfNeeded();
    await expect(
      page.getByRole("img", { name: "恵比寿店の写真1" }),
    ).toHaveJSProperty("naturalWidth", 900);
    await expectOwnName(page, "gym-address");
    await press(page, "戻る", "入館QR");
    await typeAtKiosk(kiosk, await readQrCode(page));
    await expect(verdictOf(kiosk)).toContainText("ようこそ");
    await expectOwnName(kiosk, "kiosk");
  });

  await test.step("gets a receipt, and finds no draw running", async () => {
    await page.goto("/app/payments");
    await press(page, /3,278/);
    await expect(heading(page, "領収書")).toBeVisible();
    await expect(page.getByText(TAX_NUMBER)).toBeVisible();
    await expectOwnName(page, "receipt");
    await page.goto("/app/rewards");
    await expect(page.getByText("現在、抽選は行っていません")).toBeVisible();
    await expectOwnName(page, "rewards");

    const { received } = server.mail;
    await expect
      .poll(() => received.flatMap((mail) => mail.recipients))
      .toContain("member@tsukimi.example");
    for (const { from, subject, text } of received) {
      expect(from.value[0].name).toBe(CHAIN);
      expect(text).toContain(COMPANY);
      expect(subject + text).not.toMatch(OUR_NAME);
    }
  });
});
