// In the contract, because the door program works out opening hours too.
export * from "@gym/contract/platform/localDay";
