import type { ComponentType } from "react";
import { PaymentStep } from "../screens/members/membership/PaymentStep";
import { DetailsStep } from "./DetailsStep";
import { HomeGymStep } from "./HomeGymStep";

export interface SignUpStepProps {
  /** Counted from 1. */
  step: number;
  total: number;
  onBack?: () => void;
  onNext: () => void;
}

/** Each draws its own `StepFrame`. */
export const SIGN_UP_STEPS: ComponentType<SignUpStepProps>[] = [
  DetailsStep,
  HomeGymStep,
  PaymentStep,
];
