import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { cleanup, render } from "@testing-library/react-native";
import { Provider } from "react-redux";
import { api } from "../src/api/api";
import { saveCredentials } from "../src/api/credentials";
import { online } from "../src/api/httpClient";
import { clockOffset } from "../src/api/serverClock";
import { LanguageProvider } from "../src/i18n/LanguageProvider";
import { valuesLoaded } from "../src/store/savedSlice";
import { memberChanged } from "../src/store/sessionSlice";
import { store } from "../src/store/store";

export const MEMBER_ID = "00000000-0000-4000-8000-00000000000a";

export async function signInAs(memberId = MEMBER_ID) {
  await saveCredentials({
    memberId,
    accessToken: "access-1",
    refreshToken: "refresh-1",
  });
  store.dispatch(memberChanged(memberId));
}

/** Forgets what the app holds in memory, as closing it would. The disk is left alone. */
export function closeApp() {
  cleanup();
  store.dispatch(api.util.resetApiState());
  store.dispatch(memberChanged(null));
  store.dispatch(valuesLoaded({}));
  online.set(true);
  clockOffset.set(0);
}

afterEach(async () => {
  closeApp();
  await saveCredentials(null);
});

const Stack = createNativeStackNavigator();

/** Renders an element as the only screen of a stack, with the real store and strings. */
export function renderScreen(element) {
  return render(
    <Provider store={store}>
      <LanguageProvider>
        <NavigationContainer onUnhandledAction={() => {}}>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="UnderTest">{() => element}</Stack.Screen>
          </Stack.Navigator>
        </NavigationContainer>
      </LanguageProvider>
    </Provider>,
  );
}
