import { FlatList } from 'react-native';

import { CONTENT_STYLE } from './Screen';

// Leaves the last card clear of the floating button and the home indicator.
const LIST_STYLE = { ...CONTENT_STYLE, paddingBottom: 88 };

/** A virtualised list that mounts only the cards in and next to the viewport. */
export function CardList({ header, emptyState, ...props }) {
  return (
    <FlatList
      initialNumToRender={8}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      automaticallyAdjustKeyboardInsets
      contentContainerStyle={LIST_STYLE}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={{ gap: CONTENT_STYLE.gap }}
      ListEmptyComponent={emptyState}
      {...props}
    />
  );
}
