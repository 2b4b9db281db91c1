import {
  Button,
  Dialog,
  DialogActions,
  DialogContent,
  DialogContentText,
  DialogTitle,
} from "@mui/material";
import { createContext, useContext, useState, type ReactNode } from "react";
import { t } from "../language/text";

export interface Question {
  title: string;
  message: string;
  /** Under the message, in a wider dialog. */
  details?: ReactNode;
  yes: string;
  no?: string;
}

const AskContext = createContext<(question: Question) => Promise<boolean>>(() =>
  Promise.resolve(false),
);

/** `await ask(question)` tells whether to go ahead. */
export const useAsk = () => useContext(AskContext);

/** Not react-admin's `Confirm`, which focuses its yes button, so that a stray Enter would refund or revoke. */
export function Questions({ children }: { children: ReactNode }) {
  const [open, setOpen] = useState<
    Question & { resolve(yes: boolean): void }
  >();
  const [ask] = useState(
    () => (question: Question) =>
      new Promise<boolean>((resolve) => setOpen({ ...question, resolve })),
  );
  const answer = (yes: boolean) => () => {
    setOpen(undefined);
    open?.resolve(yes);
  };
  return (
    <AskContext value={ask}>
      {children}
      {open && (
        <Dialog
          open
          role="alertdialog"
          maxWidth={open.details ? "sm" : "xs"}
          onClose={answer(false)}
        >
          <DialogTitle>{open.title}</DialogTitle>
          <DialogContent>
            <DialogContentText>{open.message}</DialogContentText>
            {open.details}
          </DialogContent>
          <DialogActions>
            <Button onClick={answer(false)}>
              {open.no ?? t("Go back", "戻る")}
            </Button>
            <Button variant="contained" color="error" onClick={answer(true)}>
              {open.yes}
            </Button>
          </DialogActions>
        </Dialog>
      )}
    </AskContext>
  );
}
