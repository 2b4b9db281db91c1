import { ChallengeService } from "../../rewards/challengeService";
import { DrawService } from "../../rewards/drawService";
import { RewardEditingService } from "../../rewards/editingService";
import type { Platform } from "../platform";
import type { Billing } from "./billing";
import type { Core } from "./core";

export function rewardServices(
  platform: Platform,
  { members }: Core,
  { memberships }: Billing,
) {
  const challenges = new ChallengeService(platform);
  return {
    challenges,
    draws: new DrawService(platform, challenges, memberships, members),
    rewardEditing: new RewardEditingService(platform),
  };
}
