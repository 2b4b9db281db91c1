import { alertRoutes } from "@gym/contract/office/alerts";
import type { GymFile } from "@gym/contract/office/overview";
import { LIVE, useRoute } from "../api/queries";
import { Panel } from "../components/Page";
import { QueryView } from "../components/QueryView";
import { memberPath, Named, Table } from "../components/Table";
import { t } from "../language/text";
import { clockTime } from "../time";

export const VisitorsPanel = ({ gym }: { gym: GymFile }) => (
  <Panel title={t("Who has not scanned out", "退館の記録がない会員")}>
    <QueryView
      query={useRoute(alertRoutes.inside, { params: { id: gym.id } }, LIVE)}
    >
      {({ items }) => (
        <Table
          rows={items}
          empty={t("Nobody is inside.", "在館中の会員はいません。")}
          columns={[
            {
              label: t("Member", "会員"),
              render: ({ id, name, phone }) => (
                <Named name={name} detail={phone} to={memberPath(id)} />
              ),
            },
            {
              label: t("Came in", "入館"),
              align: "right",
              render: ({ entryAt }) => clockTime(entryAt, gym.timeZone),
            },
          ]}
        />
      )}
    </QueryView>
  </Panel>
);
