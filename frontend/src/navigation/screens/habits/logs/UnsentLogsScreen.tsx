import { useState } from "react";
import {
  Button,
  ConfirmSheet,
  ListScreen,
  Notice,
  Row,
  RowCard,
  Text,
} from "@/components";
import { useI18n } from "@/i18n";
import { isWaiting, type LogChange } from "@/store/logQueue/changes";
import { kindOf } from "@/store/logQueue/logKinds";
import { logQueue } from "@/store/logQueue/queue";
import { discardChange, retryChange } from "@/store/logQueue/sending";
import { UnsentMark } from "./UnsentMark";

export function UnsentLogsScreen() {
  const { t } = useI18n();
  const changes = logQueue.useValue();
  const [discarding, setDiscarding] = useState<LogChange | null>(null);

  const discard = () => {
    if (discarding) void discardChange(discarding);
    setDiscarding(null);
  };

  return (
    <>
      <ListScreen
        title={t("logs.title")}
        subtitle={changes.some(isWaiting) ? t("logs.explanation") : undefined}
        data={[
          ...changes.filter((change) => !isWaiting(change)),
          ...changes.filter(isWaiting),
        ]}
        keyExtractor={({ key }) => key}
        renderItem={({ item }) => (
          <ChangeCard change={item} onDiscard={() => setDiscarding(item)} />
        )}
        empty={
          <Notice
            icon="cloud-done-outline"
            title={t("logs.empty.title")}
            message={t("logs.empty.message")}
          />
        }
      />
      <ConfirmSheet
        danger
        visible={discarding !== null}
        title={t("logs.discard.title")}
        message={t("logs.discard.message")}
        confirmLabel={t("logs.discard.action")}
        onConfirm={discard}
        onClose={() => setDiscarding(null)}
      />
    </>
  );
}

function ChangeCard({
  change,
  onDiscard,
}: {
  change: LogChange;
  onDiscard: () => void;
}) {
  const i18n = useI18n();
  const { t, format } = i18n;
  const kind = kindOf(change);
  return (
    <RowCard
      overline={`${format.day(change.log.date)} · ${t(kind.label)}`}
      title={kind.describe(change.log, i18n) || t(kind.label)}
      detail={t(`logs.actions.${change.action}`)}
      trailing={
        <UnsentMark state={isWaiting(change) ? "waiting" : "setAside"} />
      }
    >
      {!isWaiting(change) && (
        <>
          <Text color="dangerText">{change.setAside}</Text>
          <Row wrap justify="flex-end">
            <Button
              small
              variant="dangerText"
              label={t("logs.discard.action")}
              onPress={onDiscard}
            />
            <Button
              small
              variant="outlined"
              label={t("common.retry")}
              onPress={() => void retryChange(change)}
            />
          </Row>
        </>
      )}
    </RowCard>
  );
}
