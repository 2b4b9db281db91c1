import type { RouteResponse } from "@gym/contract/platform/route";
import {
  catalogueErrors,
  machineAdminRoutes,
  MOST_VIDEO_MB,
  videoAdminRoutes,
} from "@gym/contract/office/catalogue";
import { MUSCLES, PLACES } from "@gym/contract/habits/catalogue";
import { Box, FormHelperText, Typography } from "@mui/material";
import { useMutation } from "@tanstack/react-query";
import { CheckboxGroupInput, RadioButtonGroupInput } from "react-admin";
import { useController } from "react-hook-form";
import { call } from "../api/client";
import { FileButton } from "../components/FileButton";
import { ListPage } from "../components/ListPage";
import { Row } from "../components/Page";
import { Named } from "../components/Table";
import { radius } from "../theme";
import { choicesOf, inWords } from "../words";
import { editorsOf } from "./editors";
import { BothLanguages } from "./BothLanguages";

type Machine = RouteResponse<typeof machineAdminRoutes.create>;

const PLACE_WORDS = { gym: "In the gym", home: "At home" };

async function uploadVideo(picked: File) {
  if (picked.size > MOST_VIDEO_MB * 2 ** 20)
    throw new Error(catalogueErrors.video_too_large.en);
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
    upload.error?.message ?? (fieldState.error && "Upload a video.");
  return (
    <>
      <Typography variant="overline">How-to video</Typography>
      <Row sx={{ gap: 2, mt: 0.5 }}>
        {field.value && (
          <Box
            component="video"
            aria-label="How-to video"
            src={field.value}
            controls
            muted
            loop
            sx={{ height: 160, maxWidth: 1, borderRadius: radius.row }}
          />
        )}
        <FileButton
          label={field.value ? "Replace the video" : "Upload a video"}
          accept="video/mp4"
          loading={upload.isPending}
          onPick={upload.mutate}
        />
      </Row>
      <FormHelperText error={Boolean(problem)} role={problem && "alert"}>
        {problem ??
          `MP4, up to ${MOST_VIDEO_MB} MB. H.264 plays on every phone.`}
      </FormHelperText>
    </>
  );
}

const { addButton, actionsColumn } = editorsOf<Machine>({
  noun: "machine",
  routes: machineAdminRoutes,
  nameOf: ({ name }) => name.en,
  blank: { place: "gym", muscles: [] },
  inputs: (
    <>
      <BothLanguages source="name" label="Name" />
      <RadioButtonGroupInput
        source="place"
        label="Place"
        choices={choicesOf(PLACES, (place) => PLACE_WORDS[place])}
        helperText={false}
      />
      <CheckboxGroupInput
        source="muscles"
        label="Muscles"
        choices={choicesOf(MUSCLES, inWords)}
      />
      <BothLanguages
        source="tips"
        label="Tips"
        multiline
        helperText="One tip a line."
      />
      <VideoInput />
    </>
  ),
});

export const MachineList = () => (
  <ListPage<Machine>
    overline="Content"
    title="Machines"
    actions={addButton}
    empty="No machines yet. Add the first."
    columns={[
      {
        label: "Machine",
        render: ({ name }) => <Named name={name.en} detail={name.ja} />,
      },
      { label: "Place", render: ({ place }) => PLACE_WORDS[place] },
      {
        label: "Muscles",
        render: ({ muscles }) => muscles.map(inWords).join(", "),
      },
      actionsColumn,
    ]}
  />
);
