import type { Caution } from "@gym/contract/booking/cautions";
import { cautionAdminRoutes as routes } from "@gym/contract/office/bookings";
import { Box } from "@mui/material";
import { call } from "../api/client";
import { useRoute } from "../api/queries";
import { FormButton } from "../components/FormButton";
import { Note, Padded, Page, Panel } from "../components/Page";
import { QueryView } from "../components/QueryView";
import { BothLanguages } from "../habits/BothLanguages";
import { language, t } from "../language/text";
import type { OfficePage } from "../layout/officePage";
import { FACILITY_WORDS } from "../words";

function CautionPanel({ caution }: { caution: Caution }) {
  const { type, texts, version } = caution;
  const kind = FACILITY_WORDS[type];
  return (
    <Panel
      title={kind}
      actions={
        <FormButton
          wide
          label={t("Edit", "編集")}
          title={t(`Edit the notes for ${kind}`, `${kind}の注意事項を編集`)}
          intro={t(
            "Write one caution a line. After a change, every member reads them again before their next booking.",
            "1行に1つずつ入力します。変更すると、すべての会員に次の予約の前に改めて表示されます。",
          )}
          schema={routes.change.body}
          record={caution}
          send={(body) => call(routes.change, { params: { type }, body })}
          done={t("Safety notes saved", "注意事項を保存しました")}
        >
          <BothLanguages
            multiline
            source="texts"
            label={t("Cautions", "注意事項")}
          />
        </FormButton>
      }
    >
      <Padded>
        <Box sx={{ whiteSpace: "pre-line", overflowWrap: "anywhere" }}>
          {texts[language]}
        </Box>
        {version === 0 && (
          <Note>
            {t(
              "This is general wording. Check it against your own devices' manuals.",
              "一般的な文面です。実際の機器の取扱説明書に合わせて見直してください。",
            )}
          </Note>
        )}
      </Padded>
    </Panel>
  );
}

const CautionPage = () => (
  <Page
    overline={t("Read before a first booking", "初回予約の前に表示")}
    title={t("Safety notes", "注意事項")}
  >
    <QueryView query={useRoute(routes.list)}>
      {({ items }) =>
        items.map((caution) => (
          <CautionPanel key={caution.type} caution={caution} />
        ))
      }
    </QueryView>
  </Page>
);

export const cautionsPage: OfficePage = {
  name: "safety-notes",
  label: t("Safety notes", "注意事項"),
  Main: CautionPage,
};
