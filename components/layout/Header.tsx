import { router, useRoute } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { createContext, type ReactNode, use } from 'react';

import { AppText } from '../base/AppText';
import { Column, Row } from '../base/Stack';
import { IconButton } from '../controls/IconButton';
import { sizes } from '@/tokens/layout';

import { useHasLargeText } from './useHasLargeText';
import { useIsNarrow } from './useIsNarrow';

/** The names of the routes that the tab bar shows for the member's role. */
export const TabRoutesContext = createContext<string[]>([]);

/** Goes back, or to the Dashboard when the screen was opened by a link. */
export function goBack() {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

type Props = { title?: string; subtitle?: string; actions?: ReactNode };

/** The header of a pushed screen. `closes` shows a cross in place of the back arrow, for a form. */
export function NavigationHeader({
  title,
  subtitle,
  actions,
  closes,
  onBack = goBack,
}: Props & { closes?: boolean; onBack?: () => void }) {
  const isNarrow = useIsNarrow();
  const hasLargeText = useHasLargeText();
  const titleText = !!title && (
    <AppText role="heading" variant={isNarrow ? 'heading' : 'title'} numberOfLines={hasLargeText ? undefined : 2}>
      {title}
    </AppText>
  );
  const subtitleText = !!subtitle && (
    <AppText variant="caption" color="muted" numberOfLines={hasLargeText ? undefined : 2}>
      {subtitle}
    </AppText>
  );
  // Large text would break inside a word between the buttons, so it takes the full width below them.
  const isTitleBelow = hasLargeText && !!actions;
  return (
    <Column gap="xs">
      <Row gap={isNarrow ? 'sm' : 'gap'} style={{ minHeight: sizes.touchTarget }}>
        <IconButton icon={closes ? X : ChevronLeft} label={closes ? 'Close' : 'Back'} onPress={onBack} />
        <Column gap="none" grow>
          {!isTitleBelow && titleText}
          {!hasLargeText && subtitleText}
        </Column>
        {actions && <Row gap={isNarrow ? 'xs' : 'sm'}>{actions}</Row>}
      </Row>
      {isTitleBelow && titleText}
      {hasLargeText && subtitleText}
    </Column>
  );
}

/** The header of a tab. For a role that reaches the screen by a shortcut, it is a NavigationHeader. */
export function LargeHeader({ title, subtitle, actions }: Props) {
  const routeName = useRoute().name;
  const hasLargeText = useHasLargeText();
  if (!use(TabRoutesContext).includes(routeName))
    return <NavigationHeader title={title} subtitle={subtitle} actions={actions} />;
  const subtitleText = (
    <AppText variant="captionStrong" color="muted" numberOfLines={hasLargeText ? undefined : 1}>
      {subtitle || '\u00a0'}
    </AppText>
  );
  return (
    <Column gap="none">
      {hasLargeText && subtitleText}
      <Row gap="sm">
        <Column gap="none" grow>
          {!hasLargeText && subtitleText}
          <AppText role="heading" variant="largeTitle" numberOfLines={1} adjustsFontSizeToFit>
            {title}
          </AppText>
        </Column>
        {actions}
      </Row>
    </Column>
  );
}
