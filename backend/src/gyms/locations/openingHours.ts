export * from "@gym/contract/gyms/openingHours";
