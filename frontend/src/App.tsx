import { Provider } from "react-redux";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { ErrorBoundary } from "./components/ErrorBoundary";
import { PhoneColumn } from "./components/PhoneColumn";
import { LanguageProvider } from "./i18n/LanguageProvider";
import { AppNavigation } from "./navigation";
import { LaunchGate } from "./navigation/LaunchGate";
import { SandboxMark } from "./navigation/SandboxMark";
import { store } from "./store/store";
import { ThemeProvider } from "./theme/ThemeProvider";

export function App() {
  return (
    <Provider store={store}>
      <SafeAreaProvider>
        <LaunchGate>
          <ThemeProvider>
            <LanguageProvider>
              <PhoneColumn>
                <ErrorBoundary>
                  <AppNavigation />
                  <SandboxMark />
                </ErrorBoundary>
              </PhoneColumn>
            </LanguageProvider>
          </ThemeProvider>
        </LaunchGate>
      </SafeAreaProvider>
    </Provider>
  );
}
