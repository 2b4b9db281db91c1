import { chainAdminRoutes as routes } from "@gym/contract/office/chain";
import {
  chainProfileSchema,
  type ChainProfile,
} from "@gym/contract/platform/chainProfile";
import { Box, Stack } from "@mui/material";
import { call } from "../api/client";
import { useConfig, useRoute } from "../api/queries";
import { ActionButton } from "../components/ActionButton";
import { FormButton } from "../components/FormButton";
import { differences } from "../components/formValues";
import { OptionalTextInput } from "../components/OptionalTextInput";
import {
  Columns,
  Facts,
  Fields,
  Note,
  Padded,
  Page,
  Panel,
  Row,
} from "../components/Page";
import { QueryView } from "../components/QueryView";
import { UploadButton } from "../components/UploadButton";
import { t } from "../language/text";
import type { OfficePage } from "../layout/officePage";
import { radius } from "../theme";
import { LegalPanel } from "./LegalPanel";
import { TestMailButton } from "./OpeningPanel";

const LABELS: Record<keyof ChainProfile, string> = {
  name: t("Chain's name", "チェーン名"),
  emergencyNumber: t("Emergency number", "緊急通報番号"),
  helpPhone: t("Help phone", "問い合わせ電話"),
  helpEmail: t("Help e-mail", "問い合わせメール"),
  companyName: t("Company", "会社名"),
  representative: t("Representative", "代表者"),
  companyAddress: t("Company's address", "所在地"),
  taxRegistrationNumber: t("Tax registration number", "インボイス登録番号"),
};
const FIELDS = Object.entries(LABELS) as [keyof ChainProfile, string][];

const DetailsPanel = ({ profile }: { profile: ChainProfile }) => (
  <Panel
    title={t("Name and company", "名称と会社情報")}
    actions={
      <FormButton
        label={t("Edit", "編集")}
        title={t("Edit name and company", "名称と会社情報を編集")}
        intro={t(
          "Members see these in the app, in e-mail, on receipts and on the legal pages.",
          "アプリ、メール、領収書、規約類のページに表示されます。",
        )}
        schema={chainProfileSchema}
        record={profile}
        send={(values, { seen }) =>
          call(routes.changeProfile, { body: differences(seen, values) })
        }
        done={t("Saved", "保存しました")}
      >
        <Fields least={220}>
          {FIELDS.map(([field, label]) => (
            <OptionalTextInput key={field} source={field} label={label} />
          ))}
        </Fields>
      </FormButton>
    }
  >
    <Padded>
      <Facts
        facts={Object.fromEntries(
          FIELDS.map(([field, label]) => [
            label,
            profile[field] || t("Not given", "未設定"),
          ]),
        )}
      />
    </Padded>
  </Panel>
);

function LogoPanel() {
  const logoUrl = useConfig()?.logoUrl;
  return (
    <Panel title={t("Logo", "ロゴ")}>
      <Padded>
        {logoUrl && (
          <Box
            component="img"
            src={logoUrl}
            alt={t("The chain's logo", "チェーンのロゴ")}
            sx={{ width: 96, height: 96, borderRadius: radius.row }}
          />
        )}
        <Note>
          {t(
            "A square picture works best. It is shown on white, in the app and as the web app's icon.",
            "正方形の画像がおすすめです。白い背景で、アプリ内とウェブアプリのアイコンに表示されます。",
          )}
        </Note>
        <Row>
          <UploadButton
            label={t("Choose a logo", "ロゴを選ぶ")}
            send={(file) => call(routes.setLogo, { file })}
            done={t("Logo saved", "ロゴを保存しました")}
          />
          {logoUrl && (
            <ActionButton
              label={t("Remove the logo", "ロゴを削除")}
              send={() => call(routes.removeLogo)}
              done={t("Logo removed", "ロゴを削除しました")}
            />
          )}
        </Row>
      </Padded>
    </Panel>
  );
}

const ChainPage = () => (
  <Page
    overline={t("As members meet it", "会員に表示される情報")}
    title={t("Chain", "チェーン設定")}
  >
    <QueryView query={useRoute(routes.profile)}>
      {(profile) => (
        <Columns shares={[7, 3]}>
          <Stack spacing={2}>
            <DetailsPanel profile={profile} />
            <LegalPanel />
          </Stack>
          <Stack spacing={2}>
            <LogoPanel />
            <Panel title={t("E-mail", "メール")} actions={<TestMailButton />}>
              {null}
            </Panel>
          </Stack>
        </Columns>
      )}
    </QueryView>
  </Page>
);

export const chainPage: OfficePage = {
  name: "chain",
  label: t("Chain", "チェーン設定"),
  Main: ChainPage,
  adminOnly: true,
};
