import { useSelector } from "react-redux";
import { selectIsOwner, selectMemberName, selectSelectedDog } from "@/store/selectors/dogSelectors";
import { selectSelectedDogId } from "@/store/selectors/sessionSelectors";
import { selectIsDogLoading } from "@/store/selectors/syncSelectors";

/** The selected dog. It is null only on the screens that need no dog. */
export function useDog() {
  return useSelector(selectSelectedDog);
}

export function useIsOwner() {
  return useSelector((state) => selectIsOwner(state, selectSelectedDogId(state)));
}

export function useMemberName(dogId, userId) {
  return useSelector((state) => selectMemberName(state, dogId, userId));
}

export function useIsDogLoading() {
  return useSelector((state) => selectIsDogLoading(state, selectSelectedDogId(state)));
}
