import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { useContext } from 'react';

interface TabVisibility {
  /** The route key of the tab that renders the component; null outside the tabs. */
  tabKey: string | null;
  /** True while another tab is selected. A function, so that a tab switch renders nothing again. */
  isTabHidden: () => boolean;
}

export function useTabVisibility(): TabVisibility {
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  if (!route || navigation?.getState().type !== 'tab') {
    return { tabKey: null, isTabHidden: () => false };
  }
  return {
    tabKey: route.key,
    isTabHidden() {
      const { routes, index } = navigation.getState();
      return routes[index]?.key !== route.key;
    },
  };
}
