import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

import { extractText } from './extractText';
import { parseTaskState, type TaskState } from './tasks';

function Checkbox({ state }: { state: TaskState }): ReactElement {
  const { t } = useTranslation();
  const isDone = state === 'done';
  return (
    <View accessible role="img" aria-label={t(`chat.taskStates.${state}`)} style={styles.checkbox}>
      <Icon
        name={isDone ? 'checkbox' : 'square-outline'}
        size={18}
        color={isDone ? 'success' : 'mutedForeground'}
      />
    </View>
  );
}

/** The checkbox of a task replaces a bullet, and follows a number. */
function ListItem({
  number,
  children,
}: {
  number: number | null;
  children: ReactNode;
}): ReactElement {
  const taskState = parseTaskState(extractText(children));
  return (
    <View style={styles.item}>
      {(number !== null || !taskState) && (
        <Text color="mutedForeground" align="right" style={styles.marker}>
          {number === null ? '•' : `${number}.`}
        </Text>
      )}
      {taskState && <Checkbox state={taskState} />}
      <View style={styles.content}>{children}</View>
    </View>
  );
}

/** Without `startNumber` the list has bullets. */
export function List({
  items,
  startNumber,
}: {
  items: ReactNode[];
  startNumber: number | null;
}): ReactElement {
  return (
    <View style={styles.list}>
      {items.map((item, index) => (
        <ListItem key={index} number={startNumber === null ? null : startNumber + index}>
          {item}
        </ListItem>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 6 },
  item: { flexDirection: 'row', gap: 8 },
  marker: { minWidth: 14, fontVariant: ['tabular-nums'] },
  checkbox: { paddingTop: 3 },
  content: { flex: 1, gap: 6 },
});
