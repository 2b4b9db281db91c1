import { CANCEL_REASONS } from "@gym/contract/members/membership/membership";
import { moneyInWords } from "@gym/contract/members/membership/money";
import {
  memberAdminRoutes as routes,
  SHARED_CODE,
  type MemberFile,
} from "@gym/contract/office/members";
import { Alert, Stack } from "@mui/material";
import { SelectInput, TextInput } from "react-admin";
import { useParams } from "react-router-dom";
import { call } from "../api/client";
import { useChainZone, useRoute } from "../api/queries";
import { FormButton } from "../components/FormButton";
import { Columns, Facts, Padded, Page, Panel } from "../components/Page";
import { StatusPill } from "../components/Pill";
import { QueryView } from "../components/QueryView";
import { Named } from "../components/Table";
import { dateInWords, timeInWords } from "../time";
import { choicesOf, inWords, REASON_WORDS } from "../words";
import { contactOf } from "./MemberList";
import { BookingsPanel, PaymentsPanel, VisitsPanel } from "./RecordPanels";

function CancelButton({
  member: { id, name, membership },
}: {
  member: MemberFile;
}) {
  const zone = useChainZone();
  const { state, currentPeriodEnd } = membership;
  if (state !== "active" && state !== "suspended") return null;
  const effect =
    state === "active" && currentPeriodEnd
      ? `${name} keeps access until ${timeInWords(currentPeriodEnd, zone)} and is not charged again. Bookings after that are released.`
      : `${name}'s membership ends at once, and nothing is owed.`;
  return (
    <FormButton
      variant="outlined"
      color="error"
      title="Cancel membership"
      submitLabel="Cancel the membership"
      intro={`${effect} They will be told.`}
      schema={routes.cancel.body}
      record={{}}
      send={(body) => call(routes.cancel, { params: { id }, body })}
      done="Membership cancelled"
    >
      <SelectInput
        source="reason"
        label="Their reason"
        emptyText="Not given"
        choices={choicesOf(CANCEL_REASONS, (reason) => REASON_WORDS[reason])}
      />
      <TextInput
        source="note"
        label="Note"
        multiline
        helperText="The member can read this in their data export."
      />
    </FormButton>
  );
}

function SidePanels({ member }: { member: MemberFile }) {
  const zone = useChainZone();
  const { price, credit, currency, nextCharge, endsAt, card, state } =
    member.membership;
  const money = (amount: number) => moneyInWords(amount, currency, "en");
  return (
    <Stack spacing={2}>
      <Panel title="Membership" actions={<StatusPill status={state} />}>
        <Padded>
          <Facts
            facts={{
              "Monthly fee": money(price),
              "Next charge":
                nextCharge &&
                `${money(nextCharge.amount)} on ${dateInWords(nextCharge.at, zone)}`,
              [state === "ended" ? "Ended" : "Ends"]:
                endsAt && timeInWords(endsAt, zone),
              Credit: credit > 0 && money(credit),
              Card:
                card &&
                `${inWords(card.brand)} ${card.last4}, ${card.expMonth}/${card.expYear}`,
            }}
          />
        </Padded>
      </Panel>
      <Panel title="Details">
        <Padded>
          <Facts
            facts={{
              Born: member.birthDate && dateInWords(member.birthDate),
              "Home gym": member.homeLocationName,
              "Signed up": dateInWords(member.createdAt, zone),
              Deleted: member.deletedAt && dateInWords(member.deletedAt, zone),
            }}
          />
        </Padded>
      </Panel>
      {member.history.length > 0 && (
        <Panel title="History">
          <Padded>
            {member.history
              .toReversed()
              .map(({ event, reason, note, at }, index) => (
                <Named
                  key={index}
                  name={inWords(event)}
                  detail={[
                    timeInWords(at, zone),
                    reason && REASON_WORDS[reason],
                    note,
                  ]
                    .filter(Boolean)
                    .join(" · ")}
                />
              ))}
          </Padded>
        </Panel>
      )}
    </Stack>
  );
}

export function MemberPage() {
  const { id = "" } = useParams();
  return (
    <QueryView query={useRoute(routes.get, { params: { id } })}>
      {(member) => (
        <Page
          key={id}
          overline="Member"
          subtitle={contactOf(member)}
          title={member.name || "Deleted member"}
          actions={<CancelButton member={member} />}
        >
          {member.sharedCodeSuspected && (
            <Alert severity="warning">
              This member entered while already inside {member.reentries} times
              in the last {SHARED_CODE.withinDays} days. They may be sharing
              their code, or forgetting to scan out.
            </Alert>
          )}
          <Columns shares={[2, 1]}>
            <Stack spacing={2}>
              <PaymentsPanel id={id} />
              <BookingsPanel id={id} />
              <VisitsPanel id={id} />
            </Stack>
            <SidePanels member={member} />
          </Columns>
        </Page>
      )}
    </QueryView>
  );
}
