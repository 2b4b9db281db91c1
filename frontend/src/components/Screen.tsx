import type { PropsWithChildren, ReactNode, Ref } from "react";
import {
  FlatList,
  Platform,
  ScrollView,
  StyleSheet,
  View,
  type FlatListProps,
} from "react-native";
import { ScreenFrame, type ScreenFrameProps } from "./ScreenFrame";
import { Stack } from "./Stack";

/** In a browser, a page with no controls can still be scrolled from the keyboard. */
export const keyboardScrollable = Platform.select({
  web: { tabIndex: 0 as const },
});

interface ScreenProps extends ScreenFrameProps, PropsWithChildren {
  /** False for content that fills the page itself, such as a map. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
}

/** A page. Its children are laid out in a column, evenly spaced, inside the gutters. */
export function Screen({
  scroll = true,
  scrollRef,
  children,
  ...frame
}: ScreenProps) {
  return (
    <ScreenFrame {...frame}>
      {(heading, scrolling) =>
        scroll ? (
          <ScrollView ref={scrollRef} {...keyboardScrollable} {...scrolling}>
            {heading}
            {children}
          </ScrollView>
        ) : (
          <View style={[scrolling.contentContainerStyle, styles.fill]}>
            {heading}
            {children}
          </View>
        )
      }
    </ScreenFrame>
  );
}

interface ListScreenProps<Item>
  extends
    ScreenFrameProps,
    Pick<
      FlatListProps<Item>,
      | "data"
      | "renderItem"
      | "keyExtractor"
      | "extraData"
      | "initialNumToRender"
      | "onViewableItemsChanged"
    > {
  /** Between the title and the items. */
  header?: ReactNode;
  /** Shown while there are no items. */
  empty?: ReactNode;
  /** After the items. */
  after?: ReactNode;
  /** A `pagedList` query, whose next page is fetched near the end. */
  paging?: {
    hasNextPage: boolean;
    isFetching: boolean;
    fetchNextPage: () => unknown;
  };
}

const FIRST_ROWS = 7;
const SCREENFULS_KEPT = 9;

/** A page that is one long list. */
export function ListScreen<Item>({
  data,
  renderItem,
  keyExtractor,
  extraData,
  initialNumToRender = FIRST_ROWS,
  onViewableItemsChanged,
  header,
  empty,
  after,
  paging,
  ...frame
}: ListScreenProps<Item>) {
  const fetchMore = () => {
    if (paging?.hasNextPage && !paging.isFetching) paging.fetchNextPage();
  };
  return (
    <ScreenFrame {...frame}>
      {(heading, scrolling) => (
        <FlatList
          {...keyboardScrollable}
          {...scrolling}
          {...{ data, renderItem, keyExtractor, extraData }}
          ListHeaderComponent={
            <Stack>
              {heading}
              {header}
            </Stack>
          }
          ListEmptyComponent={<Stack style={styles.grow}>{empty}</Stack>}
          ListFooterComponent={after ? <Stack>{after}</Stack> : null}
          onViewableItemsChanged={onViewableItemsChanged}
          onEndReached={fetchMore}
          initialNumToRender={initialNumToRender}
          windowSize={SCREENFULS_KEPT}
        />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, grow: { flexGrow: 1 } });
