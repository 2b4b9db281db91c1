import {
  IMPORT_ENCODINGS,
  type FileLimits,
  type FileProblem,
} from "@gym/contract/office/files";
import {
  Alert,
  Button,
  Card,
  Dialog,
  DialogActions,
  DialogContent,
  DialogTitle,
  Stack,
  TextField,
  Typography,
} from "@mui/material";
import { useMutation } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { useNotify } from "react-admin";
import { Refusal } from "../api/client";
import { figure } from "../words";
import { FileButton } from "./FileButton";
import { Note, Row } from "./Page";
import { Loading } from "./QueryView";
import { Table } from "./Table";
import { useWrite, type Write } from "./useWrite";
import { t } from "../language/text";

type Encoding = (typeof IMPORT_ENCODINGS)[number];

const ENCODING_NAMES: Record<Encoding, string> = {
  "utf-8": "UTF-8",
  shift_jis: "Shift_JIS",
  "windows-1252": "Windows-1252",
};

interface Props<Result> {
  label: string;
  title: string;
  /** Says what the file holds and what importing it does. */
  intro: string;
  limits: FileLimits;
  send(
    file: Blob,
    query: Parameters<Write<Result>>[0] & { dryRun?: true },
  ): Promise<Result>;
  preview(result: Result): ReactNode;
  /** The button that imports what was previewed; null when that would change nothing. */
  action(result: Result): string | null;
  /** Whether the import left something undone, which its preview then shows. */
  isUnfinished?(result: Result): boolean;
  done(result: Result): string;
  /** More inputs, beside the encoding. */
  children?: ReactNode;
}

const megabytes = ({ mostBytes }: FileLimits) => mostBytes / 2 ** 20;

/** The bytes are kept, so that what is imported is what was previewed, even if the file changes meanwhile. */
async function bytesOf(picked: File, encoding: Encoding, limits: FileLimits) {
  if (picked.size > limits.mostBytes)
    throw new Error(
      t(
        `A file may be at most ${megabytes(limits)} MB.`,
        `ファイルは${megabytes(limits)} MB以下にしてください。`,
      ),
    );
  const bytes = await picked.arrayBuffer().catch(() => {
    throw new Error(
      t(
        "The file has changed or moved. Choose it again.",
        "ファイルが変更または移動されました。もう一度選択してください。",
      ),
    );
  });
  return new Blob([bytes], { type: `text/csv; charset=${encoding}` });
}

function ImportProblems({ error }: { error: Error }) {
  const problems = ((error instanceof Refusal && error.body.problems) ||
    []) as FileProblem[];
  return (
    <>
      <Alert severity="error">
        {problems.length > 1
          ? t(
              "Nothing was imported. Correct these rows and choose the file again.",
              "インポートできませんでした。次の行を修正して、もう一度ファイルを選択してください。",
            )
          : error.message}
      </Alert>
      {problems.length > 1 && (
        <Card>
          <Table
            rows={problems.map((problem, id) => ({ ...problem, id }))}
            empty=""
            columns={[
              { label: t("Row", "行"), render: ({ row }) => row },
              { label: t("Column", "列"), render: ({ column }) => column },
              { label: t("Cause", "原因"), render: ({ cause }) => cause },
            ]}
          />
        </Card>
      )}
    </>
  );
}

function ImportDialog<Result>({
  onClose,
  limits,
  send,
  ...props
}: Props<Result> & { onClose(): void }) {
  const write = useWrite();
  const notify = useNotify();
  const [encoding, setEncoding] = useState<Encoding>("utf-8");
  const preview = useMutation({
    async mutationFn(given: { picked: File; encoding: Encoding }) {
      const file = await bytesOf(given.picked, given.encoding, limits);
      return { file, result: await send(file, { dryRun: true }) };
    },
  });
  const commit = useMutation({
    mutationFn: (file: Blob) => write((query) => send(file, query)),
    onSuccess(sent) {
      if (!sent) return;
      notify(props.done(sent.result));
      if (!props.isUnfinished?.(sent.result)) onClose();
    },
  });
  const shown = commit.data?.result ?? preview.data?.result;
  const action = preview.data && props.action(preview.data.result);
  const picked = preview.variables?.picked;
  const error = commit.error ?? preview.error;

  function choose(file: File | undefined, chosen: Encoding) {
    setEncoding(chosen);
    commit.reset();
    if (file) preview.mutate({ picked: file, encoding: chosen });
  }

  return (
    <Dialog open maxWidth="lg" onClose={commit.isPending ? undefined : onClose}>
      <DialogTitle>{props.title}</DialogTitle>
      <DialogContent>
        <Stack spacing={2}>
          <Note>
            {props.intro}{" "}
            {t(
              `A file may hold ${figure(limits.mostRows)} rows and ${megabytes(limits)} MB. Nothing changes until you import.`,
              `1つのファイルは${figure(limits.mostRows)}行、${megabytes(limits)} MBまでです。インポートするまで何も変更されません。`,
            )}
          </Note>
          <Row sx={{ gap: 2 }}>
            <TextField
              select
              label={t("Encoding", "文字コード")}
              margin="none"
              value={encoding}
              onChange={(event) =>
                choose(picked, event.target.value as Encoding)
              }
              slotProps={{ select: { native: true } }}
              sx={{ width: 180 }}
            >
              {IMPORT_ENCODINGS.map((name) => (
                <option key={name} value={name}>
                  {ENCODING_NAMES[name]}
                </option>
              ))}
            </TextField>
            {props.children}
            <FileButton
              label={t("Choose a file", "ファイルを選択")}
              accept=".csv,.tsv,.txt,text/csv"
              onPick={(file) => choose(file, encoding)}
            />
            <Typography>{picked?.name}</Typography>
          </Row>
          {preview.isPending && <Loading />}
          {error && <ImportProblems error={error} />}
          {shown && props.preview(shown)}
        </Stack>
      </DialogContent>
      <DialogActions>
        <Button disabled={commit.isPending} onClick={onClose}>
          {t("Close", "閉じる")}
        </Button>
        <Button
          variant="contained"
          disabled={!action}
          loading={commit.isPending}
          onClick={() => preview.data && commit.mutate(preview.data.file)}
        >
          {action ?? t("Import", "インポート")}
        </Button>
      </DialogActions>
    </Dialog>
  );
}

/** Imports a CSV file, after showing what it would do. */
export function FileImportButton<Result>(props: Props<Result>) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button onClick={() => setOpen(true)}>{props.label}</Button>
      {isOpen && <ImportDialog {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
