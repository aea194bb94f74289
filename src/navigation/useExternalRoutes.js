import { StackActions } from "@react-navigation/native";
import { useEffect } from "react";
import { useDispatch, useSelector } from "react-redux";
import { parseInviteLink } from "@/features/members/inviteCodes";
import { useServices } from "@/hooks/useServices";
import { selectDog } from "@/store/selectors/dogSelectors";
import { selectPendingRoute, selectSelectedDogId } from "@/store/selectors/sessionSelectors";
import { routeHandled, routeRequested } from "@/store/slices/pendingRouteSlice";
import { dogSelected } from "@/store/slices/sessionSlice";
import { getReminderRoute } from "./getReminderRoute";
import { ROUTES } from "./routeNames";

/** Opens invite links and tapped notifications. One that arrives before canNavigate, as when signed out, waits. */
export function useExternalRoutes(navigationRef, canNavigate) {
  const dispatch = useDispatch();
  const { subscribeToLinks, notifier } = useServices();
  const route = useSelector(selectPendingRoute);
  const selectedDogId = useSelector(selectSelectedDogId);
  const hasRouteDog = useSelector((state) => selectDog(state, route?.dogId) !== null);

  useEffect(
    () =>
      subscribeToLinks((url) => {
        const code = parseInviteLink(url);
        if (code) dispatch(routeRequested({ name: ROUTES.join, params: { code } }));
      }),
    [dispatch, subscribeToLinks],
  );

  useEffect(
    () => notifier.subscribeToTaps((id) => dispatch(routeRequested(getReminderRoute(id)))),
    [dispatch, notifier],
  );

  useEffect(() => {
    if (!route || !canNavigate) return;
    if (hasRouteDog && route.dogId !== selectedDogId) {
      dispatch(dogSelected(route.dogId));
      return;
    }
    if (hasRouteDog || !route.dogId) openRoute(navigationRef, route);
    dispatch(routeHandled());
  }, [canNavigate, dispatch, hasRouteDog, navigationRef, route, selectedDogId]);
}

function openRoute(navigationRef, { name, params }) {
  navigationRef.dispatch(
    name === ROUTES.dogTabs ? StackActions.popTo(name, params) : StackActions.push(name, params),
  );
}
