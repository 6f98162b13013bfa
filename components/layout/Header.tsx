import { router, useRoute } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { createContext, type ReactNode, use } from 'react';

import { AppText } from '../base/AppText';
import { Column, Row } from '../base/Stack';
import { IconButton } from '../controls/IconButton';
import { sizes } from '@/tokens/layout';

import { useIsNarrow } from './useIsNarrow';

/** A header does not scroll away, so at full scale it would take the content's room. */
const MAX_FONT_SCALE = 1.3;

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
  return (
    <Row gap={isNarrow ? 'sm' : 'gap'} style={{ minHeight: sizes.touchTarget }}>
      <IconButton icon={closes ? X : ChevronLeft} label={closes ? 'Close' : 'Back'} onPress={onBack} />
      <Column gap="none" grow>
        {!!title && (
          <AppText
            role="heading"
            variant={isNarrow ? 'heading' : 'title'}
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {title}
          </AppText>
        )}
        {!!subtitle && (
          <AppText variant="caption" color="muted" maxFontSizeMultiplier={MAX_FONT_SCALE} numberOfLines={2}>
            {subtitle}
          </AppText>
        )}
      </Column>
      {actions && <Row gap={isNarrow ? 'xs' : 'sm'}>{actions}</Row>}
    </Row>
  );
}

/** The header of a tab. For a role that reaches the screen by a shortcut, it is a NavigationHeader. */
export function LargeHeader({ title, subtitle, actions }: Props) {
  const routeName = useRoute().name;
  if (!use(TabRoutesContext).includes(routeName))
    return <NavigationHeader title={title} subtitle={subtitle} actions={actions} />;
  return (
    <Row gap="sm">
      <Column gap="none" grow>
        <AppText variant="captionStrong" color="muted" maxFontSizeMultiplier={MAX_FONT_SCALE} numberOfLines={1}>
          {subtitle || '\u00a0'}
        </AppText>
        <AppText role="heading" variant="largeTitle" numberOfLines={1} adjustsFontSizeToFit>
          {title}
        </AppText>
      </Column>
      {actions}
    </Row>
  );
}
