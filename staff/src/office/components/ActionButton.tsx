import { Button, type ButtonProps } from "@mui/material";
import { useMutation } from "@tanstack/react-query";
import { useNotify } from "react-admin";
import { useAsk, type Question } from "./Questions";
import { useWrite, type Write } from "./useWrite";

interface Props<Result> extends Pick<
  ButtonProps,
  "variant" | "color" | "aria-label" | "disabled"
> {
  label: string;
  /** Asked first, for what cannot be undone. */
  question?: Question;
  send: Write<Result>;
  done: string | ((result: Result) => string);
}

/** A change that needs no form. react-admin's buttons only update or delete a record. */
export function ActionButton<Result>({
  label,
  question,
  send,
  done,
  ...button
}: Props<Result>) {
  const ask = useAsk();
  const write = useWrite();
  const notify = useNotify();
  const { mutate, isPending } = useMutation({
    mutationFn: () => write(send),
    onSuccess: (sent) =>
      sent && notify(typeof done === "string" ? done : done(sent.result)),
    onError: (error) =>
      notify(error.message, {
        type: "error",
        autoHideDuration: null,
        multiLine: true,
      }),
  });
  async function press() {
    if (!question || (await ask(question))) mutate();
  }
  return (
    <Button {...button} loading={isPending} onClick={press}>
      {label}
    </Button>
  );
}
