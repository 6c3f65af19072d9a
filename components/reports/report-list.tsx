import type { ReactElement, ReactNode } from "react";
import { FlatList, type ScrollViewProps, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

import { KEYBOARD_CLEARANCE, useContentPadding } from "@/components/ui/screen";

interface ReportListProps<Item> {
  items: readonly Item[] | undefined;
  getItemKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  onEndReached: (loadedItemCount: number) => void;
  /** Shown above the items. */
  children: ReactNode;
}

function ItemSeparator(): ReactElement {
  return <View className="h-3" />;
}

function renderScrollView(scrollViewProps: ScrollViewProps): ReactElement<ScrollViewProps> {
  return <KeyboardAwareScrollView {...scrollViewProps} bottomOffset={KEYBOARD_CLEARANCE} />;
}

/** The scrolling content of a report: its summary, then a virtualized list. */
export function ReportList<Item>({
  items = [],
  getItemKey,
  renderItem,
  onEndReached,
  children,
}: ReportListProps<Item>): ReactElement {
  return (
    <FlatList
      data={items}
      keyExtractor={getItemKey}
      renderItem={({ item }) => renderItem(item)}
      onEndReached={() => onEndReached(items.length)}
      ListHeaderComponent={<View className="gap-3 pb-3">{children}</View>}
      ItemSeparatorComponent={ItemSeparator}
      renderScrollComponent={renderScrollView}
      keyboardShouldPersistTaps="handled"
      // Android would blur a focused field in the header when it scrolls out of view.
      removeClippedSubviews={false}
      contentContainerStyle={useContentPadding()}
    />
  );
}
