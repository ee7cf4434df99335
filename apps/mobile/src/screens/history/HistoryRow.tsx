import type { HistoryItem } from '@potato/core';
import { memo, useRef } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/Swipeable';
import { Icon } from '../../components/Icon.tsx';
import { useOpenAlert } from '../../hooks/useAlerts.ts';
import { useOpenResult } from '../../hooks/useAnalysis.ts';
import { useDeleteWithUndo } from '../../hooks/useDeletions.ts';
import { HistoryCard } from './HistoryCard.tsx';
import { styles } from './styles/history.styles.ts';

const SWIPE_TO_DELETE = 110;

const renderBin = () => (
  <View style={styles.bin}>
    <Icon name="trash" size={26} color="onPrimary" />
  </View>
);

export const HistoryRow = memo(function HistoryRow({ item }: { item: HistoryItem }) {
  const openResult = useOpenResult();
  const openAlert = useOpenAlert();
  const deleteWithUndo = useDeleteWithUndo();
  /** A browser reports the end of a swipe as a click too. */
  const swiping = useRef(false);

  function open() {
    if (swiping.current) return;
    if (item.kind === 'analysis') openResult(item.analysis);
    else openAlert({ alertId: item.alert.id, fieldId: item.alert.fieldId });
  }

  return (
    <Swipeable
      renderRightActions={renderBin}
      rightThreshold={SWIPE_TO_DELETE}
      containerStyle={styles.swipe}
      onSwipeableOpenStartDrag={() => (swiping.current = true)}
      onSwipeableClose={() => (swiping.current = false)}
      onSwipeableOpen={() => deleteWithUndo(item)}
    >
      <HistoryCard item={item} onOpen={open} onDelete={() => deleteWithUndo(item)} />
    </Swipeable>
  );
});
