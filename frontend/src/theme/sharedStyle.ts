import { StyleSheet, type TextStyle } from "react-native";

/**
 * One registered style for each value of a property. A browser then gets a class in place of an
 * inline style to parse, which counts in the parts that a screen has hundreds of.
 */
export function sharedStyle<Name extends keyof TextStyle>(name: Name) {
  const styles = new Map<TextStyle[Name], Pick<TextStyle, Name>>();
  return (value: TextStyle[Name]) => {
    if (value !== undefined && !styles.has(value)) {
      const style = { [name]: value } as Pick<TextStyle, Name>;
      styles.set(value, StyleSheet.create({ style }).style);
    }
    return styles.get(value);
  };
}

export const fillOf = sharedStyle("backgroundColor");
export const edgeOf = sharedStyle("borderColor");
