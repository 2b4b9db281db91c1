import { Button } from "@mui/material";
import { useRef } from "react";

interface Props {
  label: string;
  accept: string;
  loading?: boolean;
  onPick(file: File): void;
}

/** Not react-admin's `FileInput`, which holds a file until a form is saved: ours are sent as they are picked. */
export function FileButton({ label, accept, loading, onPick }: Props) {
  const input = useRef<HTMLInputElement>(null);
  return (
    <>
      <Button
        variant="outlined"
        loading={loading}
        onClick={() => input.current?.click()}
      >
        {label}
      </Button>
      <input
        ref={input}
        hidden
        type="file"
        accept={accept}
        onChange={({ target }) => {
          const file = target.files?.[0];
          // So that the same file can be picked again once it has been corrected.
          target.value = "";
          if (file) onPick(file);
        }}
      />
    </>
  );
}
