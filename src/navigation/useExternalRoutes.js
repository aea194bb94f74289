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
    if (!route || !canNavigate) return undefined;
    if (hasRouteDog && route.dogId !== selectedDogId) {
      // Selecting a dog removes every screen, so a form with unsaved changes gets to ask first.
      return closeScreens(navigationRef, () => dispatch(dogSelected(route.dogId)));
    }
    if (hasRouteDog || !route.dogId) openRoute(navigationRef, route);
    dispatch(routeHandled());
    return undefined;
  }, [canNavigate, dispatch, hasRouteDog, navigationRef, route, selectedDogId]);
}

/**
 * Pops to the first screen and calls onClosed. While a screen prevents that, it retries after each
 * navigation, until the returned function is called.
 */
function closeScreens(navigationRef, onClosed) {
  function popScreens() {
    if (navigationRef.getRootState().index === 0) onClosed();
    else navigationRef.dispatch(StackActions.popToTop());
  }

  popScreens();
  return navigationRef.addListener("state", popScreens);
}

function openRoute(navigationRef, { name, params }) {
  navigationRef.dispatch(
    name === ROUTES.dogTabs ? StackActions.popTo(name, params) : StackActions.push(name, params),
  );
}
