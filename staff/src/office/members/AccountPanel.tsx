import type { MemberFile } from "@gym/contract/office/members";
import {
  memberDetailsSchema,
  rosterRoutes,
  type MemberDetails,
} from "@gym/contract/office/roster";
import { Alert } from "@mui/material";
import { call } from "../api/client";
import { useRoute } from "../api/queries";
import { ActionButton } from "../components/ActionButton";
import { FormButton } from "../components/FormButton";
import { Facts, Padded, Panel, Row } from "../components/Page";
import { QueryView } from "../components/QueryView";
import { t } from "../language/text";
import { MemberInputs } from "./MemberInputs";

const FIELDS = [
  "name",
  "birthDate",
  "email",
  "phone",
  "homeLocationId",
] as const;

/** Only what was edited, so that a change that the member has just made is kept. An emptied field is removed. */
const corrections = (seen: MemberFile, values: MemberDetails) =>
  Object.fromEntries(
    FIELDS.map((field) => [field, values[field] ?? null] as const).filter(
      ([field, value]) => value !== seen[field],
    ),
  ) as Partial<MemberDetails>;

function CorrectButton({ member }: { member: MemberFile }) {
  const { id, homeLocationId, homeLocationName } = member;
  return (
    <FormButton
      label={t("Edit", "編集")}
      title={t("Correct the details", "登録情報を修正")}
      intro={t(
        "Make sure that you are talking to the member. Whoever holds the address or number can get into the account, and the earlier one is told of the change.",
        "必ずご本人であることを確認してください。メールアドレスや電話番号の持ち主はアカウントに入れるようになります。変更は以前の連絡先に通知されます。",
      )}
      schema={memberDetailsSchema}
      record={member}
      send={(values, { seen }) =>
        call(rosterRoutes.correct, {
          params: { id },
          body: corrections(seen, values),
        })
      }
      done={t("Details corrected", "登録情報を修正しました")}
    >
      <MemberInputs
        homeGym={
          homeLocationId
            ? { id: homeLocationId, name: homeLocationName ?? "" }
            : undefined
        }
      />
    </FormButton>
  );
}

export function AccountPanel({ member }: { member: MemberFile }) {
  const params = { id: member.id };
  return (
    <Panel
      title={t("Account", "アカウント")}
      actions={<CorrectButton member={member} />}
    >
      <QueryView query={useRoute(rosterRoutes.signInStatus, { params })}>
        {({ emailVerified, hasPassword, resetNeedsStaff }) => (
          <Padded>
            {resetNeedsStaff && (
              <Alert severity="warning">
                {t(
                  "Resets are stopped after five wrong dates of birth. The address may be a stranger's: check it with the member, then correct it or send an invitation.",
                  "生年月日を5回間違えたため、再設定を停止しています。他人のアドレスの可能性があります。ご本人に確認のうえ、修正するか案内を送ってください。",
                )}
              </Alert>
            )}
            <Facts
              facts={{
                [t("E-mail", "メールアドレス")]:
                  member.email &&
                  (emailVerified
                    ? t("Confirmed", "確認済み")
                    : t("Not confirmed", "未確認")),
                [t("Password", "パスワード")]: hasPassword
                  ? t("Set", "設定済み")
                  : t("Not set", "未設定"),
              }}
            />
            <Row>
              <ActionButton
                label={t("Send an invitation", "案内を送る")}
                send={() => call(rosterRoutes.invite, { params })}
                done={t("Invitation sent", "案内を送りました")}
              />
              <ActionButton
                color="error"
                label={t("Sign out everywhere", "すべてサインアウト")}
                question={{
                  title: t(
                    "Sign out everywhere?",
                    "すべての端末でサインアウトしますか？",
                  ),
                  message: t(
                    "Use this when someone else has got into the account. The password is removed too, and the member gets back in with a code.",
                    "他人にアカウントを使われた場合に実行してください。パスワードも削除され、会員は確認コードでサインインし直します。",
                  ),
                  yes: t("Sign out", "サインアウトする"),
                }}
                send={() => call(rosterRoutes.lockOut, { params })}
                done={t(
                  "Signed out everywhere",
                  "すべての端末でサインアウトしました",
                )}
              />
            </Row>
          </Padded>
        )}
      </QueryView>
    </Panel>
  );
}
