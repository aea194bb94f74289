import { useNavigation } from "@react-navigation/native";
import { useDispatch } from "react-redux";
import { ROUTES } from "@/navigation/routeNames";
import { dogSelected } from "@/store/slices/sessionSlice";
import { useDog } from "./useDog";

/** Returns a function that shows a dog's Today screen. */
export function useOpenDog() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const selectedDog = useDog();

  return function openDog(dogId) {
    // Selecting another dog replaces the whole navigation stack.
    if (dogId === selectedDog?.id) navigation.popTo(ROUTES.dogTabs, { screen: ROUTES.today });
    else dispatch(dogSelected(dogId));
  };
}
