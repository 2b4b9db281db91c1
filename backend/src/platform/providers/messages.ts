export interface Mailer {
  send(mail: {
    to: string;
    subject: string;
    text: string;
    /** An iCalendar file to attach. */
    calendarFile?: string;
  }): Promise<void>;
}

export interface TextSender {
  /** `to` is in E.164. `id` stays the same across retries of one message. */
  send(message: { id: string; to: string; text: string }): Promise<void>;
}

/** What may be logged of a failure to send: a mail server's refusal quotes the address. */
export function failureCode(error: unknown): string {
  const { name, code } = error as NodeJS.ErrnoException;
  return code ?? name;
}
