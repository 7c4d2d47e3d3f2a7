import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../i18n/FormatterContext';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { LIGHT_THEME, RADIUS, SPACING, ThemeContext } from '../../ui/theme';

export interface Pager {
  pageIndex: number;
  pageCount: number;
  showPage: (pageIndex: number) => void;
}

/** Returns to the first page when the memoised `pages` change. */
export function usePager(pages: readonly unknown[]): Pager {
  const [position, setPosition] = useState({ pages, pageIndex: 0 });
  return {
    pageIndex: position.pages === pages ? position.pageIndex : 0,
    pageCount: pages.length,
    showPage: (pageIndex) => setPosition({ pages, pageIndex }),
  };
}

function PageButtons({ pageIndex, pageCount, showPage }: Pager): ReactNode {
  const { t } = useFormatter();
  return (
    <>
      <IconButton
        icon={ChevronLeft}
        isDirectional
        label={t('share.previousPage')}
        disabled={pageIndex === 0}
        onPress={() => showPage(pageIndex - 1)}
      />
      <Text variant="label" aria-live="polite">
        {t('exported.page', { number: pageIndex + 1, total: pageCount })}
      </Text>
      <IconButton
        icon={ChevronRight}
        isDirectional
        label={t('share.nextPage')}
        disabled={pageIndex === pageCount - 1}
        onPress={() => showPage(pageIndex + 1)}
      />
    </>
  );
}

interface PagePreviewProps extends PropsWithChildren {
  title: string;
  pager: Pager;
  pageWidth: number;
}

/** Lays out its child at `pageWidth` in the light theme, and scales it to the screen's width. */
export function PagePreview({ title, pager, pageWidth, children }: PagePreviewProps): ReactNode {
  const [frameWidth, setFrameWidth] = useState(pageWidth);
  const [pageHeight, setPageHeight] = useState(0);
  const scale = frameWidth / pageWidth;
  return (
    <View style={styles.preview}>
      <View style={styles.heading}>
        <Text role="heading" variant="label" color="secondaryText" style={styles.title}>
          {title}
        </Text>
        {pager.pageCount > 1 && <PageButtons {...pager} />}
      </View>
      <View
        onLayout={({ nativeEvent }) => setFrameWidth(nativeEvent.layout.width)}
        style={[styles.frame, { height: pageHeight * scale }]}
      >
        <View
          onLayout={({ nativeEvent }) => setPageHeight(nativeEvent.layout.height)}
          style={[styles.page, { width: pageWidth, transform: [{ scale }] }]}
        >
          <ThemeContext value={LIGHT_THEME}>{children}</ThemeContext>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { gap: SPACING.sm },
  heading: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, paddingHorizontal: SPACING.xs },
  // A view scales about its centre, so the page is centred in the frame.
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', borderRadius: RADIUS.control },
  page: { position: 'absolute' },
});
