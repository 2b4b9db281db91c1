import type { Member } from "@gym/contract/members/accounts/member";
import type { PropsWithChildren, ReactNode } from "react";
import { useMeQuery } from "@/api/memberService";
import {
  Button,
  QueryView,
  RetryBanner,
  Screen,
  type ButtonProps,
} from "@/components";
import { useI18n } from "@/i18n";

/** Holds a page back until the member is known, so that its form starts from their details. */
export function WithMember({
  children,
}: {
  children: (me: Member) => ReactNode;
}) {
  const query = useMeQuery();
  if (query.data) return children(query.data);
  return (
    <Screen>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}

interface EditPageProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  /** The pinned button; it says "Save" unless told otherwise. */
  action?: Partial<ButtonProps>;
  submission: { submit: () => void; busy: boolean; error?: unknown };
}

/** A small page that changes one thing. */
export function EditPage({
  action,
  submission: { submit, busy, error },
  ...screen
}: EditPageProps) {
  const { t } = useI18n();
  return (
    <Screen
      {...screen}
      footer={
        <>
          <RetryBanner error={error} onRetry={submit} />
          <Button
            label={t("common.save")}
            onPress={submit}
            busy={busy}
            {...action}
          />
        </>
      }
    />
  );
}
