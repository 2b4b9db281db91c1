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
      title={`Add a ${noun}`}
      schema={create.body}
      record={blank}
      send={(body) => call<Route>(create, { body })}
      done="Added"
    >
      {inputs}
    </FormButton>
  );
  const actionsColumn: Column<Item> = {
    label: "Actions",
    align: "right",
    render: (item) => (
      <Box sx={{ display: "flex", justifyContent: "flex-end" }}>
        <FormButton
          wide
          label="Edit"
          title={`Edit ${nameOf(item)}`}
          schema={create.body}
          record={item}
          send={(values, { seen }) =>
            call(change, {
              params: { id: seen.id },
              body: changesTo(seen, values),
            })
          }
          done="Saved"
        >
          {inputs}
        </FormButton>
        {remove && (
          <ActionButton
            label="Remove"
            aria-label={`Remove ${nameOf(item)}`}
            color="error"
            question={{
              title: `Remove this ${noun}?`,
              message: `Members will no longer see “${nameOf(item)}”. This can't be undone.`,
              yes: "Remove",
            }}
            send={() => call(remove, { params: { id: item.id } })}
            done="Removed"
          />
        )}
      </Box>
    ),
  };
  return { addButton, actionsColumn };
}
