import { createContext, use, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Background } from './Background';
import { Text } from './Text';
import { HEADER_HEIGHT, PAGE_FOOTER_HEIGHT, PHONE_TITLE_SIZE, SPACING } from '../theme/tokens';
import { useScreenLayout } from '../theme/useScreenLayout';

/** The controls that the pager puts at the end of every page's header. */
export const PageAccessoriesContext = createContext<ReactNode>(null);

interface PageFrameProps extends PropsWithChildren {
  title: string;
  /** Replaces the theme's background. */
  background?: ReactNode;
}

/** The background, header and margins of a page in the pager. `children` get `pageSize`. */
export function PageFrame({ title, background, children }: PageFrameProps): ReactNode {
  const { safePadding, gap, isPhone } = useScreenLayout();
  const accessories = use(PageAccessoriesContext);
  return (
    <View style={[styles.page, safePadding]}>
      {background ?? <Background />}
      <View style={styles.header}>
        <Text
          role="heading"
          variant="title"
          size={isPhone ? PHONE_TITLE_SIZE : undefined}
          numberOfLines={1}
          style={styles.title}
        >
          {title}
        </Text>
        {accessories}
      </View>
      <View style={[styles.content, { gap }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, height: HEADER_HEIGHT },
  title: { flex: 1 },
  content: { flex: 1, marginBottom: PAGE_FOOTER_HEIGHT },
});
