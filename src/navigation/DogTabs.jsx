import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon } from "@/components/ui/Icon";
import { HealthScreen } from "@/screens/health/HealthScreen";
import { LogScreen } from "@/screens/log/LogScreen";
import { TodayScreen } from "@/screens/today/TodayScreen";
import { TrainingScreen } from "@/screens/training/TrainingScreen";
import { TrendsScreen } from "@/screens/trends/TrendsScreen";
import { useTheme } from "@/theme/useTheme";
import { ROUTES } from "./routeNames";

const Tabs = createBottomTabNavigator();

const TAB_BAR_HEIGHT = 56;
const TABS = [
  { name: ROUTES.today, component: TodayScreen, icon: "paw-outline", focusedIcon: "paw" },
  {
    name: ROUTES.log,
    component: LogScreen,
    icon: "format-list-bulleted",
    focusedIcon: "format-list-bulleted",
  },
  { name: ROUTES.trends, component: TrendsScreen, icon: "chart-box-outline", focusedIcon: "chart-box" },
  { name: ROUTES.health, component: HealthScreen, icon: "heart-outline", focusedIcon: "heart" },
  { name: ROUTES.training, component: TrainingScreen, icon: "medal-outline", focusedIcon: "medal" },
];

export function DogTabs() {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: { fontSize: 11, lineHeight: 14, fontWeight: "600" },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, elevation: 0 },
      }}
    >
      {TABS.map(({ name, component, icon, focusedIcon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={component}
          options={{
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? focusedIcon : icon}
                size={25}
                color={focused ? "primary" : "textSecondary"}
              />
            ),
          }}
        />
      ))}
    </Tabs.Navigator>
  );
}
