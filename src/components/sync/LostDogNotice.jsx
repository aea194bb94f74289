import { useDispatch, useSelector } from "react-redux";
import { Notice } from "@/components/ui/Notice";
import { selectLostDogNames } from "@/store/selectors/syncSelectors";
import { lostDogNoticeDismissed } from "@/store/slices/sessionSlice";
import { joinWithAnd } from "@/utils/text";

/** Says why a dog has gone from this phone. */
export function LostDogNotice() {
  const dispatch = useDispatch();
  const dogNames = useSelector(selectLostDogNames);
  if (dogNames.length === 0) return null;
  return (
    <Notice
      tone="warning"
      icon="account-off-outline"
      message={`You no longer have access to ${joinWithAnd(dogNames)}. The owner removed you or deleted the profile, so the records were cleared from this phone.`}
      actionLabel="OK"
      onAction={() => dispatch(lostDogNoticeDismissed())}
    />
  );
}
