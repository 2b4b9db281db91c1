import { announcementAdminRoutes as routes } from "@gym/contract/office/chain";
import { DateInput } from "react-admin";
import { call } from "../api/client";
import { useRoute } from "../api/queries";
import { ActionButton } from "../components/ActionButton";
import { FormButton } from "../components/FormButton";
import { Page, Panel } from "../components/Page";
import { QueryView } from "../components/QueryView";
import { Named, Table } from "../components/Table";
import { BothLanguages } from "../habits/BothLanguages";
import { language, t } from "../language/text";
import type { OfficePage } from "../layout/officePage";
import { dayInWords } from "../time";

const FOR_ONE_GYM = t(
  "It shows on this gym's page, and goes at once to the inbox of each member whose home gym this is.",
  "この店舗のページに表示され、ここをホーム店舗とする会員の受信箱にすぐ届きます。",
);
const FOR_THE_CHAIN = t(
  "It shows on every gym's page, and goes at once to every member's inbox.",
  "すべての店舗のページに表示され、全会員の受信箱にすぐ届きます。",
);

/** One gym's announcements, or without a gym the whole chain's. */
export const AnnouncementsPanel = ({ locationId }: { locationId?: string }) => (
  <Panel
    title={
      locationId
        ? t("Announcements", "お知らせ")
        : t("Showing now", "掲載中のお知らせ")
    }
    actions={
      <FormButton
        wide
        title={t("Post an announcement", "お知らせを投稿")}
        intro={locationId ? FOR_ONE_GYM : FOR_THE_CHAIN}
        submitLabel={t("Post", "投稿する")}
        schema={routes.post.body}
        record={{ locationId }}
        send={(body) => call(routes.post, { body })}
        done={t("Posted", "投稿しました")}
      >
        <BothLanguages source="title" label={t("Title", "タイトル")} />
        <BothLanguages source="body" label={t("Text", "本文")} multiline />
        <DateInput source="until" label={t("Show until", "掲載の最終日")} />
      </FormButton>
    }
  >
    <QueryView query={useRoute(routes.list, { query: { locationId } })}>
      {({ items }) => (
        <Table
          rows={items}
          empty={t("Nothing is posted.", "掲載中のお知らせはありません。")}
          columns={[
            {
              label: t("Announcement", "お知らせ"),
              render: ({ title, body }) => (
                <Named name={title[language]} detail={body[language]} />
              ),
            },
            {
              label: t("Until", "最終日"),
              render: ({ until }) => dayInWords(until),
            },
            {
              label: t("Actions", "操作"),
              align: "right",
              render: ({ id }) => (
                <ActionButton
                  label={t("Take down", "掲載をやめる")}
                  send={() => call(routes.remove, { params: { id } })}
                  done={t(
                    "Taken down. Inboxes keep their copy.",
                    "掲載をやめました。受信箱には残ります。",
                  )}
                />
              ),
            },
          ]}
        />
      )}
    </QueryView>
  </Panel>
);

const AnnouncementsPage = () => (
  <Page
    overline={t("The whole chain", "全店舗")}
    title={t("Announcements", "お知らせ")}
    subtitle={t(
      "For one gym alone, post from that gym's page.",
      "1つの店舗だけのお知らせは、その店舗のページから投稿します。",
    )}
  >
    <AnnouncementsPanel />
  </Page>
);

export const announcementsPage: OfficePage = {
  name: "announcements",
  label: t("Announcements", "お知らせ"),
  Main: AnnouncementsPage,
};
