import {
  MEMBER_COLUMNS,
  MEMBER_FILE,
  rosterRoutes,
  type MemberImport,
} from "@gym/contract/office/roster";
import { LANGUAGES, type Language } from "@gym/contract/platform/language";
import { Alert, Card, TextField, Typography } from "@mui/material";
import { useState } from "react";
import { call } from "../api/client";
import { FileImportButton } from "../components/FileImportButton";
import { Note } from "../components/Page";
import { Pill } from "../components/Pill";
import { Named, Table } from "../components/Table";
import { language as officeLanguage, t } from "../language/text";
import { dateInWords } from "../time";
import { counted, figure, listed } from "../words";
import { LANGUAGE_LABEL, LANGUAGE_WORDS } from "./MemberInputs";

const COLUMNS = MEMBER_COLUMNS.join(", ");

function Preview({ result }: { result: MemberImport }) {
  const { created, unchanged, withoutCard, landlines, rows } = result;
  return (
    <>
      <Typography variant="h3">
        {t(
          `${figure(created)} new, ${figure(unchanged)} left alone`,
          `新規${figure(created)}人、登録済み${figure(unchanged)}人`,
        )}
      </Typography>
      {withoutCard > 0 && (
        <Alert severity="warning">
          {t(
            `${counted(withoutCard, "member")} will be asked for a card. Without one, a membership ends after its last paid day.`,
            `${figure(withoutCard)}人にカードの登録をお願いします。登録がない場合は、支払い済み期間の終了とともに退会となります。`,
          )}
        </Alert>
      )}
      {landlines > 0 && (
        <Alert severity="warning">
          {t(
            `${counted(landlines, "number")} cannot take texts and will be left out.`,
            `SMSを受信できない電話番号${figure(landlines)}件は取り込まれません。`,
          )}
        </Alert>
      )}
      <Card>
        <Table
          rows={rows.map((row, id) => ({ ...row, id }))}
          empty=""
          columns={[
            {
              label: t("Member", "会員"),
              render: ({ name, email, phone }) => (
                <Named
                  name={name}
                  detail={listed([email ?? [], phone ?? []].flat())}
                />
              ),
            },
            {
              label: t("Born", "生年月日"),
              render: ({ birthDate }) => dateInWords(birthDate),
            },
            {
              label: t("Home gym", "ホーム店舗"),
              render: ({ homeGym }) => homeGym,
            },
            {
              label: t("Paid until", "支払い済み期限"),
              render: ({ paidUntil }) => dateInWords(paidUntil),
            },
            {
              label: t("Result", "結果"),
              render: ({ hasAccount, hasCard }) =>
                hasAccount ? (
                  <Pill
                    label={t("Has an account", "登録済み")}
                    tone="secondary"
                  />
                ) : hasCard ? (
                  <Pill label={t("New", "新規")} tone="good" />
                ) : (
                  <Pill
                    label={t("New, no card", "新規・カードなし")}
                    tone="caution"
                  />
                ),
            },
          ]}
        />
      </Card>
      {created + unchanged > rows.length && (
        <Note>
          {t(
            `These are the first ${rows.length} rows. Every row has been checked.`,
            `最初の${rows.length}行を表示しています。すべての行を確認済みです。`,
          )}
        </Note>
      )}
    </>
  );
}

export function MemberImportButton() {
  const [language, setLanguage] = useState<Language>(officeLanguage);
  return (
    <FileImportButton
      label={t("Bring members over", "会員を移行")}
      title={t("Bring members over", "会員を移行")}
      intro={t(
        `A CSV file with the columns ${COLUMNS}. Each new member is invited to set up their sign-in, and is not charged before their paid-up date. Someone who has an account is left alone.`,
        `${COLUMNS} の列を持つCSVファイルです。新しい会員にはサインイン設定の案内が届き、支払い済み期限までは請求されません。登録済みの方は変更されません。`,
      )}
      limits={MEMBER_FILE}
      send={(file, { dryRun }) =>
        call(rosterRoutes.importMembers, { file, query: { dryRun, language } })
      }
      preview={(result) => <Preview result={result} />}
      action={({ created }) =>
        created === 0
          ? null
          : t(
              `Import and invite ${counted(created, "member")}`,
              `${figure(created)}人を移行して案内を送る`,
            )
      }
      done={({ created }) =>
        t(
          `${counted(created, "member")} brought over`,
          `${figure(created)}人を移行しました`,
        )
      }
    >
      <TextField
        select
        label={LANGUAGE_LABEL}
        margin="none"
        value={language}
        onChange={(event) => setLanguage(event.target.value as Language)}
        slotProps={{ select: { native: true } }}
        sx={{ width: 240 }}
      >
        {LANGUAGES.map((code) => (
          <option key={code} value={code}>
            {LANGUAGE_WORDS[code]}
          </option>
        ))}
      </TextField>
    </FileImportButton>
  );
}
