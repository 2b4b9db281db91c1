import {
  memberAdminRoutes,
  type MemberLine,
} from "@gym/contract/office/members";
import { useChainZone } from "../api/queries";
import { AdminOnly } from "../components/AdminOnly";
import { ListPage, SearchFilter, ToggleFilter } from "../components/ListPage";
import { Row } from "../components/Page";
import { Pill, StatusPill } from "../components/Pill";
import { memberPath, Named } from "../components/Table";
import { dateInWords } from "../time";
import { AddMemberButton } from "./AddMemberButton";
import { contactOf } from "./contactOf";
import { MemberImportButton } from "./MemberImportButton";
import { MemberPage } from "./MemberPage";
import { t } from "../language/text";
import type { OfficePage } from "../layout/officePage";

function MemberList() {
  const zone = useChainZone();
  return (
    <ListPage<MemberLine>
      overline={t("Find someone", "会員を探す")}
      title={t("Members", "会員")}
      actions={
        <>
          <AdminOnly>
            <MemberImportButton />
          </AdminOnly>
          <AddMemberButton />
        </>
      }
      filters={
        <>
          <SearchFilter
            label={t("Name, e-mail or phone", "氏名、メールアドレス、電話番号")}
          />
          <ToggleFilter
            name="flagged"
            label={t("May be sharing a code", "コード共有の疑い")}
          />
        </>
      }
      empty={t(
        "Nobody matches. Try the start of a family name, a given name or an e-mail address, or a whole phone number.",
        "該当する会員はいません。姓、名、メールアドレスの先頭部分か、電話番号の全桁で検索してください。",
      )}
      columns={[
        {
          label: t("Member", "会員"),
          render: (member) => (
            <Named
              name={member.name}
              detail={contactOf(member)}
              to={memberPath(member.id)}
            />
          ),
        },
        {
          label: t("Membership", "契約"),
          render: ({ state, sharedCodeSuspected }) => (
            <Row>
              <StatusPill status={state} />
              {sharedCodeSuspected && (
                <Pill
                  label={t("Shared code?", "コード共有の疑い")}
                  tone="danger"
                />
              )}
            </Row>
          ),
        },
        {
          label: t("Home gym", "ホーム店舗"),
          render: ({ homeLocationName }) => homeLocationName,
        },
        {
          label: t("Signed up", "登録日"),
          render: ({ createdAt }) => dateInWords(createdAt, zone),
        },
      ]}
    />
  );
}

export const membersPage: OfficePage = {
  name: "members",
  label: t("Members", "会員"),
  Main: MemberList,
  Detail: MemberPage,
  rows: memberAdminRoutes.search,
};
