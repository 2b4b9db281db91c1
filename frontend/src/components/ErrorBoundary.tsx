import { Component, type PropsWithChildren } from "react";
import { reportError } from "@/device/crashReports";
import { useI18n } from "@/i18n";
import { Notice } from "./Notice";

export function CrashNotice({ onRestart }: { onRestart: () => void }) {
  const { t } = useI18n();
  return (
    <Notice
      icon="refresh"
      title={t("common.crash.title")}
      message={t("common.crash.message")}
      action={{ label: t("common.crash.restart"), onPress: onRestart }}
    />
  );
}

export class ErrorBoundary extends Component<
  PropsWithChildren,
  { crashed: boolean }
> {
  override state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  override componentDidCatch(error: Error) {
    reportError(error);
  }

  override render() {
    if (!this.state.crashed) return this.props.children;
    return <CrashNotice onRestart={() => this.setState({ crashed: false })} />;
  }
}
