export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

export const after = (from: Date, milliseconds: number): Date =>
  new Date(from.getTime() + milliseconds);
