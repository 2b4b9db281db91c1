import { LEGAL_TITLES, legalRoutes } from "@gym/contract/members/legal";
import {
  legalAdminRoutes as routes,
  type LegalPage,
} from "@gym/contract/office/chain";
import { routeUrl } from "@gym/contract/platform/route";
import { Link } from "@mui/material";
import { call } from "../api/client";
import { useRoute } from "../api/queries";
import { FormButton } from "../components/FormButton";
import { Panel } from "../components/Page";
import { Pill } from "../components/Pill";
import { QueryView } from "../components/QueryView";
import { Table } from "../components/Table";
import { BothLanguages } from "../habits/BothLanguages";
import { language, t } from "../language/text";

const HOW_TO_WRITE = t(
  "Have your legal adviser read this before you publish it. A line that starts with # is a heading, and a mark such as {companyName} is filled in from the chain's details.",
  "公開の前に、法務の確認を受けてください。#で始まる行は見出しになり、{companyName} などの記号にはチェーンの情報が入ります。",
);
const MEMBERS_ARE_TOLD = t(
  " If you change the text, every member is told by e-mail and in the app.",
  "本文を変更すると、すべての会員にメールとアプリで通知されます。",
);

function ReviewButton({ page }: { page: LegalPage }) {
  const title = LEGAL_TITLES[page.kind][language];
  return (
    <FormButton
      wide
      label={t("Review", "確認・編集")}
      title={t(`Review “${title}”`, `${title}を確認・編集`)}
      intro={HOW_TO_WRITE + (page.kind === "terms" ? MEMBERS_ARE_TOLD : "")}
      submitLabel={t("Publish", "公開する")}
      schema={routes.publish.body}
      record={page}
      send={(body, { seen: { kind } }) =>
        call(routes.publish, { params: { kind }, body })
      }
      done={t("Published", "公開しました")}
    >
      <BothLanguages source="text" label={t("Text", "本文")} multiline />
    </FormButton>
  );
}

export const LegalPanel = () => (
  <Panel title={t("Legal pages", "規約類")}>
    <QueryView query={useRoute(routes.list)}>
      {({ items }) => (
        <Table
          rows={items.map((page) => ({ ...page, id: page.kind }))}
          empty={t("No pages.", "ページはありません。")}
          columns={[
            {
              label: t("Page", "ページ"),
              render: ({ kind }) => (
                <Link
                  href={`${routeUrl(legalRoutes.page, { kind })}?lang=${language}`}
                  target="_blank"
                  sx={{ fontWeight: 600 }}
                >
                  {LEGAL_TITLES[kind][language]}
                </Link>
              ),
            },
            { label: t("Version", "版"), render: ({ version }) => version },
            {
              label: t("State", "状態"),
              render: ({ reviewedAt }) =>
                reviewedAt ? (
                  t("Reviewed", "確認済み")
                ) : (
                  <Pill label={t("Draft", "草案")} tone="caution" />
                ),
            },
            {
              label: t("Actions", "操作"),
              align: "right",
              render: (page) => <ReviewButton page={page} />,
            },
          ]}
        />
      )}
    </QueryView>
  </Panel>
);
