import type { NativeStackNavigationOptions } from "expo-router";
import type { ComponentType, ReactNode } from "react";
import { Platform } from "react-native";

import { IconButton } from "@/components/ui/IconButton";
import { TYPE_SCALE } from "@/constants/typeScale";
import { useGoBack } from "@/hooks/navigation/useGoBack";

interface Route {
  key: string;
  name: string;
}

interface ScreenContext {
  route: Route;
  navigation: { getState(): { routes: Route[] } };
}

function CloseButton(): ReactNode {
  return <IconButton icon="close" label="닫기" onPress={useGoBack()} />;
}

function isModalRoute({ name }: Route): boolean {
  return name.startsWith("(modals)/");
}

/** iOS presents every screen above a modal as another modal, which has no back button. */
function isPresentedModally({ route, navigation }: ScreenContext): boolean {
  if (isModalRoute(route)) return true;
  const { routes } = navigation.getState();
  const index = routes.findIndex(({ key }) => key === route.key);
  const routesBelow = index < 0 ? routes : routes.slice(0, index);
  return Platform.OS === "ios" && routesBelow.some(isModalRoute);
}

function getLargeTitleOptions(): NativeStackNavigationOptions {
  if (Platform.OS !== "ios") {
    return {
      headerTitleAlign: "left",
      headerTitleStyle: { fontSize: TYPE_SCALE.largeTitle.fontSize, fontWeight: "700" },
    };
  }
  return {
    headerLargeTitleEnabled: true,
    // An opaque background hides the large title on iOS 26, which blurs the scroll edge itself.
    headerTransparent: true,
    headerLargeStyle: { backgroundColor: "transparent" },
    headerBlurEffect: parseInt(Platform.Version, 10) < 26 ? "systemChromeMaterial" : undefined,
  };
}

/** Returns a screen's options. A tab's index has a large title, and app/(modals) holds the modals. */
export function getStackOptions(
  context: ScreenContext,
  BackButton?: ComponentType,
): NativeStackNavigationOptions {
  const { route } = context;
  if (route.name === "(tabs)") return { title: "", headerShown: false };
  if (route.name === "index")
    return { title: "", headerShadowVisible: false, ...getLargeTitleOptions() };

  const LeftButton = isPresentedModally(context) ? CloseButton : BackButton;
  return {
    title: "",
    // On iOS an explicit "card" is pushed behind an open modal. The default is presented above it.
    presentation: isModalRoute(route) ? "modal" : undefined,
    headerShadowVisible: false,
    headerBackButtonDisplayMode: "minimal",
    headerBackVisible: LeftButton ? false : undefined,
    headerTitleAlign: "center",
    headerTitleStyle: { fontSize: TYPE_SCALE.body.fontSize, fontWeight: "700" },
    headerLeft: LeftButton && (() => <LeftButton />),
  };
}
