import { auditErrors } from "@gym/contract/office/audit";
import { commonErrors } from "@gym/contract/platform/errors";
import {
  Alert,
  Button,
  Dialog,
  DialogActions,
  DialogContent,
  DialogContentText,
  DialogTitle,
  type ButtonProps,
} from "@mui/material";
import { useIsMutating } from "@tanstack/react-query";
import {
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from "react";
import { Form, useFormIsDirty, useNotify } from "react-admin";
import { flushSync } from "react-dom";
import { useFormState, type FieldValues } from "react-hook-form";
import type { z } from "zod";
import { isRefusal, Refusal } from "../api/client";
import { resolverOf } from "./formValues";
import { useAsk } from "./Questions";
import { useWrite } from "./useWrite";
import { t } from "../language/text";

interface FormProps<Values, Seen, Result> {
  title: string;
  intro?: string;
  schema: z.ZodType<Values>;
  /** What the form begins with. It is copied on opening, so a change by someone else never slips in unseen. */
  record: Seen;
  send(
    values: Values,
    context: { seen: Seen; query: { confirm?: true } },
  ): Promise<Result>;
  submitLabel?: string;
  done?: string;
  onDone?(result: Result): void;
  wide?: boolean;
  children: ReactNode;
}

const DISCARD = {
  title: t("Discard your changes?", "変更を破棄しますか？"),
  message: t(
    "What you entered has not been saved.",
    "入力した内容はまだ保存されていません。",
  ),
  yes: t("Discard", "破棄する"),
  no: t("Keep editing", "編集を続ける"),
};

function Actions({
  label,
  onClose,
  ref,
}: {
  label: string;
  onClose(): void;
  ref: Ref<{ leave(): void }>;
}) {
  const ask = useAsk();
  const isDirty = useFormIsDirty();
  const { isSubmitting } = useFormState();
  // Saving while a file uploads would keep the old one.
  const isUploading = useIsMutating() > 0;
  async function leave() {
    if (!isSubmitting && (!isDirty || (await ask(DISCARD)))) onClose();
  }
  useImperativeHandle(ref, () => ({ leave }));
  return (
    <DialogActions>
      <Button onClick={leave}>{t("Close", "閉じる")}</Button>
      <Button
        type="submit"
        variant="contained"
        loading={isSubmitting || isUploading}
      >
        {label}
      </Button>
    </DialogActions>
  );
}

function Problem({ error, onReload }: { error: Error; onReload(): void }) {
  const isConflict = isRefusal(error, commonErrors.edit_conflict.code);
  return (
    <Alert
      severity="error"
      sx={{ mx: 3, mt: 1 }}
      action={
        isConflict && (
          <Button onClick={onReload}>
            {t("Load their version", "最新の内容を読み込む")}
          </Button>
        )
      }
    >
      {isConflict
        ? t(
            "Someone else changed this while you were editing, so yours was not saved.",
            "編集中にほかのスタッフが内容を変更したため、保存できませんでした。",
          )
        : error.message}
    </Alert>
  );
}

function FormDialog<Values extends FieldValues, Seen extends object, Result>({
  onClose,
  ...props
}: FormProps<Values, Seen, Result> & { onClose(): void }) {
  const write = useWrite();
  const notify = useNotify();
  const actions = useRef<{ leave(): void }>(null);
  const inputs = useRef<HTMLDivElement>(null);
  const [seen, setSeen] = useState(props.record);
  const [error, setError] = useState<Error>();

  const hasInput = (name: string) =>
    inputs.current?.querySelector(`[name="${CSS.escape(name)}"]`);

  async function submit(values: FieldValues) {
    setError(undefined);
    try {
      const sent = await write((query) =>
        props.send(values as Values, { seen, query }),
      );
      if (!sent) return { root: "unconfirmed" };
      // At once, or the form would still hold back a move to another page.
      flushSync(onClose);
      if (props.done) notify(props.done);
      props.onDone?.(sent.result);
    } catch (failure) {
      if (isRefusal(failure, auditErrors.already_saved.code)) {
        flushSync(onClose);
        return notify(failure.message);
      }
      const fields = (failure instanceof Refusal && failure.body.fields) || {};
      // What stands beside an input is not said again under the form.
      if (!Object.keys(fields).some(hasInput)) setError(failure as Error);
      return { root: "refused", ...fields };
    }
  }

  function reload() {
    setSeen(props.record);
    setError(undefined);
  }

  return (
    <Dialog
      open
      maxWidth={props.wide ? "md" : "sm"}
      onClose={() => actions.current?.leave()}
      sx={{
        "& form": { display: "flex", flexDirection: "column", minHeight: 0 },
      }}
    >
      <DialogTitle>{props.title}</DialogTitle>
      <Form
        record={seen}
        resolver={resolverOf(props.schema)}
        onSubmit={submit}
        noValidate
        warnWhenUnsavedChanges
        disableInvalidFormNotification
      >
        <DialogContent ref={inputs} sx={{ py: 0 }}>
          {props.intro && (
            <DialogContentText sx={{ mb: 2 }}>{props.intro}</DialogContentText>
          )}
          {props.children}
        </DialogContent>
        {error && <Problem error={error} onReload={reload} />}
        <Actions
          ref={actions}
          label={props.submitLabel ?? t("Save", "保存")}
          onClose={onClose}
        />
      </Form>
    </Dialog>
  );
}

/** A button that opens a form in a dialog. react-admin's own dialog forms are in its paid edition. */
export function FormButton<
  Values extends FieldValues,
  Seen extends object,
  Result,
>({
  label,
  variant,
  color,
  ...form
}: FormProps<Values, Seen, Result> &
  Pick<ButtonProps, "variant" | "color"> & { label?: string }) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button
        variant={variant}
        color={color}
        aria-label={form.title}
        onClick={() => setOpen(true)}
      >
        {label ?? form.title}
      </Button>
      {isOpen && <FormDialog {...form} onClose={() => setOpen(false)} />}
    </>
  );
}
