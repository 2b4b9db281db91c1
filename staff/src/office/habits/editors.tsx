import type { Route } from "@gym/contract/platform/route";
import { Box } from "@mui/material";
import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import type { z } from "zod";
import { call } from "../api/client";
import { ActionButton } from "../components/ActionButton";
import { FormButton } from "../components/FormButton";
import { changesTo } from "../components/formValues";
import type { Column } from "../components/Table";
import { t } from "../language/text";

interface Kind<Item> {
  noun: string;
  routes: {
    create: Route & { body: z.ZodType<FieldValues> };
    change: Route;
    remove?: Route;
  };
  nameOf(item: Item): string;
  /** What a new one starts as. */
  blank: object;
  inputs: ReactNode;
}

/** The Add button and the Edit and Remove column of one kind of content. */
export function editorsOf<Item extends { id: string; version: number }>({
  noun,
  routes,
  nameOf,
  blank,
  inputs,
}: Kind<Item>) {
  const { create, change, remove } = routes;
  const addButton = (
    <FormButton
      wide
      variant="contained"
      title={t(`Add a ${noun}`, `${noun}を追加`)}
      schema={create.body}
      record={blank}
      send={(body) => call<Route>(create, { body })}
      done={t("Added", "追加しました")}
    >
      {inputs}
    </FormButton>
  );
  const actionsColumn: Column<Item> = {
    label: t("Actions", "操作"),
    align: "right",
    render: (item) => (
      <Box sx={{ display: "flex", justifyContent: "flex-end" }}>
        <FormButton
          wide
          label={t("Edit", "編集")}
          title={t(`Edit ${nameOf(item)}`, `${nameOf(item)}を編集`)}
          schema={create.body}
          record={item}
          send={(values, { seen }) =>
            call(change, {
              params: { id: seen.id },
              body: changesTo(seen, values),
            })
          }
          done={t("Saved", "保存しました")}
        >
          {inputs}
        </FormButton>
        {remove && (
          <ActionButton
            label={t("Remove", "削除")}
            aria-label={t(`Remove ${nameOf(item)}`, `${nameOf(item)}を削除`)}
            color="error"
            question={{
              title: t(`Remove this ${noun}?`, `この${noun}を削除しますか？`),
              message: t(
                `Members will no longer see “${nameOf(item)}”. This can't be undone.`,
                `「${nameOf(item)}」は会員に表示されなくなります。この操作は取り消せません。`,
              ),
              yes: t("Remove", "削除"),
            }}
            send={() => call(remove, { params: { id: item.id } })}
            done={t("Removed", "削除しました")}
          />
        )}
      </Box>
    ),
  };
  return { addButton, actionsColumn };
}
