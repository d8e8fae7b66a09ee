import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ComponentType, type ReactNode } from 'react';
import type { LinkRouteName, ScreenProps } from '../navigation/routes.ts';
import { useLink } from './link-hooks.ts';
import type { Link } from './link.ts';

export interface LinkProps {
  link: Link;
}

/** Returns a screen that hands its route's link to `Content`, and closes when that link is deleted. */
export function createLinkScreen(
  Content: ComponentType<LinkProps>,
): ComponentType<ScreenProps<LinkRouteName>> {
  return function LinkScreen({ route, navigation }): ReactNode {
    const link = useLink(route.params.linkId);
    const shouldClose = useIsFocused() && link === undefined;
    useEffect(() => {
      if (shouldClose) navigation.goBack();
    }, [shouldClose, navigation]);
    return link && <Content key={link.id} link={link} />;
  };
}
