import type { RouteResponse } from "@gym/contract/platform/route";
import {
  catalogueErrors,
  machineAdminRoutes,
  MOST_VIDEO_MB,
  videoAdminRoutes,
} from "@gym/contract/office/catalogue";
import { MUSCLES, PLACES, type Muscle } from "@gym/contract/habits/catalogue";
import { Box, FormHelperText, Typography } from "@mui/material";
import { useMutation } from "@tanstack/react-query";
import { CheckboxGroupInput, RadioButtonGroupInput } from "react-admin";
import { useController } from "react-hook-form";
import { call } from "../api/client";
import { FileButton } from "../components/FileButton";
import { ListPage } from "../components/ListPage";
import { Row } from "../components/Page";
import { radius } from "../theme";
import { choicesOf, listed } from "../words";
import { editorsOf } from "./editors";
import { BothLanguages, NamedInBoth } from "./BothLanguages";
import { language, t } from "../language/text";
import type { OfficePage } from "../layout/officePage";

type Machine = RouteResponse<typeof machineAdminRoutes.create>;

const PLACE_WORDS = {
  gym: t("In the gym", "ジム"),
  home: t("At home", "自宅"),
};

const MUSCLE_WORDS: Record<Muscle, string> = {
  chest: t("Chest", "胸"),
  back: t("Back", "背中"),
  shoulders: t("Shoulders", "肩"),
  arms: t("Arms", "腕"),
  abs: t("Abs", "お腹"),
  glutes: t("Glutes", "お尻"),
  thighs: t("Thighs", "太もも"),
  calves: t("Calves", "ふくらはぎ"),
};

async function uploadVideo(picked: File) {
  if (picked.size > MOST_VIDEO_MB * 2 ** 20)
    throw new Error(catalogueErrors.video_too_large[language]);
  return call(videoAdminRoutes.upload, {
    file: new Blob([picked], { type: "video/mp4" }),
  });
}

function VideoInput() {
  const { field, fieldState } = useController<{ videoUrl?: string }>({
    name: "videoUrl",
  });
  const upload = useMutation({
    mutationFn: uploadVideo,
    onSuccess: ({ videoUrl }) => field.onChange(videoUrl),
  });
  const problem =
    upload.error?.message ??
    (fieldState.error &&
      t("Upload a video.", "動画をアップロードしてください。"));
  return (
    <>
      <Typography variant="overline">
        {t("How-to video", "使い方の動画")}
      </Typography>
      <Row sx={{ gap: 2, mt: 0.5 }}>
        {field.value && (
          <Box
            component="video"
            aria-label={t("How-to video", "使い方の動画")}
            src={field.value}
            controls
            muted
            loop
            sx={{ height: 160, maxWidth: 1, borderRadius: radius.row }}
          />
        )}
        <FileButton
          label={
            field.value
              ? t("Replace the video", "動画を差し替える")
              : t("Upload a video", "動画をアップロード")
          }
          accept="video/mp4"
          loading={upload.isPending}
          onPick={upload.mutate}
        />
      </Row>
      <FormHelperText error={Boolean(problem)} role={problem && "alert"}>
        {problem ??
          t(
            `MP4, up to ${MOST_VIDEO_MB} MB. H.264 plays on every phone.`,
            `MP4形式、${MOST_VIDEO_MB} MBまで。H.264ならどのスマートフォンでも再生できます。`,
          )}
      </FormHelperText>
    </>
  );
}

const { addButton, actionsColumn } = editorsOf<Machine>({
  noun: t("machine", "マシン"),
  routes: machineAdminRoutes,
  nameOf: ({ name }) => name[language],
  blank: { place: "gym", muscles: [] },
  inputs: (
    <>
      <BothLanguages source="name" label={t("Name", "名前")} />
      <RadioButtonGroupInput
        source="place"
        label={t("Place", "場所")}
        choices={choicesOf(PLACES, (place) => PLACE_WORDS[place])}
        helperText={false}
      />
      <CheckboxGroupInput
        source="muscles"
        label={t("Muscles", "部位")}
        choices={choicesOf(MUSCLES, (muscle) => MUSCLE_WORDS[muscle])}
      />
      <BothLanguages
        source="tips"
        label={t("Tips", "ポイント")}
        multiline
        helperText={t("One tip a line.", "1行に1つずつ入力します。")}
      />
      <VideoInput />
    </>
  ),
});

const MachineList = () => (
  <ListPage<Machine>
    overline={t("Content", "コンテンツ")}
    title={t("Machines", "マシン")}
    actions={addButton}
    empty={t(
      "No machines yet. Add the first.",
      "マシンはまだありません。最初の1件を追加してください。",
    )}
    columns={[
      {
        label: t("Machine", "マシン"),
        render: ({ name }) => <NamedInBoth name={name} />,
      },
      { label: t("Place", "場所"), render: ({ place }) => PLACE_WORDS[place] },
      {
        label: t("Muscles", "部位"),
        render: ({ muscles }) =>
          listed(muscles.map((muscle) => MUSCLE_WORDS[muscle])),
      },
      actionsColumn,
    ]}
  />
);

export const machinesPage: OfficePage = {
  name: "machines",
  label: t("Machines", "マシン"),
  Main: MachineList,
  rows: machineAdminRoutes.list,
};
