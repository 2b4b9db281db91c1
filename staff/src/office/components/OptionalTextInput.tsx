import { TextInput, type TextInputProps } from "react-admin";

const asTyped = (text: string) => text;

/** An emptied text stays "", which its schema may allow. react-admin would make it null. */
export const OptionalTextInput = (props: TextInputProps) => (
  <TextInput defaultValue="" parse={asTyped} {...props} />
);
