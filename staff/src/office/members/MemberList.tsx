import type { MemberLine } from "@gym/contract/office/members";
import { useChainZone } from "../api/queries";
import { ListPage, SearchFilter, ToggleFilter } from "../components/ListPage";
import { Row } from "../components/Page";
import { Pill, StatusPill } from "../components/Pill";
import { memberPath, Named } from "../components/Table";
import { dateInWords } from "../time";

export const contactOf = ({ email, phone }: MemberLine) =>
  [email, phone].filter(Boolean).join(" · ");

export function MemberList() {
  const zone = useChainZone();
  return (
    <ListPage<MemberLine>
      overline="Find someone"
      title="Members"
      filters={
        <>
          <SearchFilter label="Name, e-mail or phone" />
          <ToggleFilter name="flagged" label="May be sharing a code" />
        </>
      }
      empty="Nobody matches. Try the start of a family name, a given name or an e-mail address, or a whole phone number."
      columns={[
        {
          label: "Member",
          render: (member) => (
            <Named
              name={member.name}
              detail={contactOf(member)}
              to={memberPath(member.id)}
            />
          ),
        },
        {
          label: "Membership",
          render: ({ state, sharedCodeSuspected }) => (
            <Row>
              <StatusPill status={state} />
              {sharedCodeSuspected && (
                <Pill label="Shared code?" tone="danger" />
              )}
            </Row>
          ),
        },
        {
          label: "Home gym",
          render: ({ homeLocationName }) => homeLocationName,
        },
        {
          label: "Signed up",
          render: ({ createdAt }) => dateInWords(createdAt, zone),
        },
      ]}
    />
  );
}
