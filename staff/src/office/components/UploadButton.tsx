import { useMutation } from "@tanstack/react-query";
import { useNotify } from "react-admin";
import { FileButton } from "./FileButton";
import { useWrite } from "./useWrite";

interface Props {
  label: string;
  send(file: File): Promise<unknown>;
  done: string;
}

/** Sends a picture as soon as it is picked. */
export function UploadButton({ label, send, done }: Props) {
  const write = useWrite();
  const notify = useNotify();
  const { mutate, isPending } = useMutation({
    mutationFn: (file: File) => write(() => send(file)),
    onSuccess: () => notify(done),
    onError: (error) => notify(error.message, { type: "error" }),
  });
  return (
    <FileButton
      label={label}
      accept="image/jpeg,image/png,image/webp"
      loading={isPending}
      onPick={mutate}
    />
  );
}
