import { CommonActions, useNavigation } from "@react-navigation/native";
import { useStage } from "@/store/session";
import { FIRST_SCREEN } from "@/navigation/firstScreen";

/** Goes back, or to the first screen when a link left nothing behind this one. */
export function useGoBack() {
  const navigation = useNavigation();
  const stage = useStage();
  return () => {
    if (navigation.canGoBack()) navigation.goBack();
    else
      navigation.dispatch(
        CommonActions.reset({ routes: [{ name: FIRST_SCREEN[stage] }] }),
      );
  };
}
