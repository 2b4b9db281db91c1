export * from "./fontScale";
export * from "./tokens";
export * from "./typeScale";
export * from "./useTheme";
export * from "./sharedStyle";
