import type { ComponentProps, ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { QueryFallback } from '@/components/QueryFallback';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { GUTTER } from '@/constants/theme';

const LINE_WIDTHS = ['45%', '96%', '88%', '62%'] as const;

function ThreadSkeleton(): ReactElement {
  return (
    <Skeleton style={styles.skeleton}>
      <View style={styles.question}>
        <SkeletonBlock width="72%" height={64} borderRadius={22} />
      </View>
      {LINE_WIDTHS.map((width) => (
        <SkeletonBlock key={width} width={width} height={14} />
      ))}
      <SkeletonBlock height={80} borderRadius={18} />
    </Skeleton>
  );
}

export function ThreadFallback({
  query,
}: Pick<ComponentProps<typeof QueryFallback>, 'query'>): ReactElement {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <QueryFallback query={query} skeleton={<ThreadSkeleton />} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  skeleton: { gap: 12, paddingHorizontal: GUTTER, paddingTop: 8 },
  question: { alignItems: 'flex-end', marginBottom: 8 },
});
