import {
  gymFileRoutes,
  IMPORT_ENCODINGS,
  MOST_IMPORT_BYTES,
  MOST_IMPORT_ROWS,
} from "@gym/contract/office/gymImport";
import {
  Button,
  Dialog,
  DialogActions,
  DialogContent,
  DialogTitle,
  Stack,
  TextField,
  Typography,
} from "@mui/material";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useNotify } from "react-admin";
import { call } from "../api/client";
import { FileButton } from "../components/FileButton";
import { Note, Row } from "../components/Page";
import { Loading } from "../components/QueryView";
import { useWrite } from "../components/useWrite";
import { counted, figure } from "../words";
import { ImportPreview, ImportProblems } from "./ImportPreview";
import { t } from "../language/text";

type Encoding = (typeof IMPORT_ENCODINGS)[number];

const ENCODING_NAMES: Record<Encoding, string> = {
  "utf-8": "UTF-8",
  shift_jis: "Shift_JIS",
  "windows-1252": "Windows-1252",
};
const COLUMNS =
  "code, name, area, lat, lng, time_zone, capacity, hours, closed_dates, facilities";
const MOST_MB = MOST_IMPORT_BYTES / 2 ** 20;

/** The bytes are kept, so that what is imported is what was previewed, even if the file changes meanwhile. */
async function previewOf({
  picked,
  encoding,
}: {
  picked: File;
  encoding: Encoding;
}) {
  if (picked.size > MOST_IMPORT_BYTES)
    throw new Error(
      t(
        `A file may be at most ${MOST_MB} MB.`,
        `ファイルは${MOST_MB} MB以下にしてください。`,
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
  const file = new Blob([bytes], { type: `text/csv; charset=${encoding}` });
  return {
    file,
    result: await call(gymFileRoutes.importGyms, {
      file,
      query: { dryRun: true },
    }),
  };
}

function ImportDialog({ onClose }: { onClose(): void }) {
  const write = useWrite();
  const notify = useNotify();
  const [encoding, setEncoding] = useState<Encoding>("utf-8");
  const preview = useMutation({ mutationFn: previewOf });
  const commit = useMutation({
    mutationFn: (file: Blob) =>
      write((query) => call(gymFileRoutes.importGyms, { file, query })),
    onSuccess(sent) {
      if (!sent) return;
      notify(
        t(
          `${figure(sent.result.created)} created, ${figure(sent.result.updated)} updated`,
          `${figure(sent.result.created)}件を追加、${figure(sent.result.updated)}件を更新しました`,
        ),
      );
      onClose();
    },
  });
  const picked = preview.variables?.picked;
  const error = commit.error ?? preview.error;

  function choose(file: File | undefined, chosen: Encoding) {
    setEncoding(chosen);
    commit.reset();
    if (file) preview.mutate({ picked: file, encoding: chosen });
  }

  return (
    <Dialog open maxWidth="lg" onClose={onClose}>
      <DialogTitle>{t("Import gyms", "店舗をインポート")}</DialogTitle>
      <DialogContent>
        <Stack spacing={2}>
          <Note>
            {t(
              `A CSV file with the columns ${COLUMNS}, of up to ${figure(MOST_IMPORT_ROWS)} gyms and ${MOST_MB} MB. A known code updates its gym. Nothing changes until you import.`,
              `${COLUMNS} の列を持つCSVファイルです（${figure(MOST_IMPORT_ROWS)}店舗、${MOST_MB} MBまで）。登録済みの店舗コードは、その店舗を更新します。インポートするまで何も変更されません。`,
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
            <FileButton
              label={t("Choose a file", "ファイルを選択")}
              accept=".csv,.tsv,.txt,text/csv"
              onPick={(file) => choose(file, encoding)}
            />
            <Typography>{picked?.name}</Typography>
          </Row>
          {preview.isPending && <Loading />}
          {error && <ImportProblems error={error} />}
          {preview.data && <ImportPreview result={preview.data.result} />}
        </Stack>
      </DialogContent>
      <DialogActions>
        <Button onClick={onClose}>{t("Close", "閉じる")}</Button>
        <Button
          variant="contained"
          disabled={!preview.data}
          loading={commit.isPending}
          onClick={() => preview.data && commit.mutate(preview.data.file)}
        >
          {preview.data
            ? t(
                `Import ${counted(preview.data.result.rows.length, "gym")}`,
                `${figure(preview.data.result.rows.length)}店舗をインポート`,
              )
            : t("Import", "インポート")}
        </Button>
      </DialogActions>
    </Dialog>
  );
}

export function ImportButton() {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button onClick={() => setOpen(true)}>{t("Import", "インポート")}</Button>
      {isOpen && <ImportDialog onClose={() => setOpen(false)} />}
    </>
  );
}
