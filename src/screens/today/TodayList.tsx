import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { SectionList, type SectionListData } from 'react-native';

import { STATUS_BADGES } from '../../components/Badge';
import { CardStrip, StripButton } from '../../components/layout/Card';
import { useScrollEndPadding } from '../../components/layout/Screen';
import { EntryRow } from '../../components/rows/EntryRow';
import type { Agenda, AgendaItem } from '../../domain/agenda';
import type { CompletionEntry } from '../../domain/records';
import { TodayTaskRow } from './TodayTaskRow';
import type { TaskSelection } from './useTaskSelection';

const TASK_SECTION_KEYS = ['overdue', 'dueToday', 'upcoming'] as const;

type Item = AgendaItem | CompletionEntry;
type SectionKey = (typeof TASK_SECTION_KEYS)[number] | 'done';
type Section = SectionListData<Item, { key: SectionKey }>;

/** The key changes with the due date, so the next occurrence gets a row that is not collapsed. */
function getItemKey(item: Item): string {
  return 'task' in item ? `${item.task.id} ${item.task.nextDueDate}` : item.id;
}

interface Props {
  header: ReactElement;
  agenda: Agenda;
  completedIds: ReadonlySet<string>;
  todayEntries: readonly CompletionEntry[];
  selection: TaskSelection;
  onPostpone: (taskIds: readonly string[]) => void;
}

export function TodayList(props: Props): ReactElement {
  const { header, agenda, completedIds, todayEntries, selection, onPostpone } = props;
  const list = useRef<SectionList<Item, { key: SectionKey }>>(null);
  useScrollToTop(list);
  const endPadding = useScrollEndPadding();
  const [isDoneExpanded, setIsDoneExpanded] = useState(false);
  const selectedIds = selection.selectedIds && new Set(selection.selectedIds);

  const sections: Section[] = TASK_SECTION_KEYS.map((key) => ({ key, data: agenda[key] })).filter(
    (section) => section.data.length > 0,
  );
  if (todayEntries.length > 0 && !selectedIds) {
    sections.push({ key: 'done', data: isDoneExpanded ? todayEntries : [] });
  }

  const renderStrip = (key: SectionKey): ReactElement => {
    if (key === 'done') {
      const label = isDoneExpanded ? 'Hide' : 'Show';
      return (
        <CardStrip
          title="Done today"
          tone="done"
          detail={String(todayEntries.length)}
          isLast={!isDoneExpanded}
        >
          <StripButton
            tone="done"
            label={label}
            aria-label={`${label} Done today`}
            aria-expanded={isDoneExpanded}
            onPress={() => setIsDoneExpanded(!isDoneExpanded)}
          />
        </CardStrip>
      );
    }
    const { label: title, tone } = STATUS_BADGES[key];
    if (!selectedIds)
      return <CardStrip title={title} tone={tone} detail={String(agenda[key].length)} />;

    const sectionIds = new Set(agenda[key].map(({ task }) => task.id));
    const isAllSelected = [...sectionIds].every((id) => selectedIds.has(id));
    const otherIds = [...selectedIds].filter((id) => !sectionIds.has(id));
    const label = isAllSelected ? 'Deselect all' : 'Select all';
    return (
      <CardStrip title={title} tone={tone}>
        <StripButton
          tone={tone}
          label={label}
          aria-label={`${label} ${title}`}
          onPress={() =>
            selection.setSelectedIds(isAllSelected ? otherIds : [...otherIds, ...sectionIds])
          }
        />
      </CardStrip>
    );
  };

  return (
    <SectionList
      ref={list}
      sections={sections}
      keyExtractor={getItemKey}
      stickySectionHeadersEnabled={false}
      initialNumToRender={10}
      maxToRenderPerBatch={5}
      windowSize={7}
      ListHeaderComponent={header}
      contentContainerStyle={endPadding}
      renderSectionHeader={({ section }) => renderStrip(section.key)}
      renderItem={({ item, index, section }) => {
        const isLast = index === section.data.length - 1;
        if (!('task' in item)) return <EntryRow entry={item} isLast={isLast} />;
        return (
          <TodayTaskRow
            {...item}
            isLast={isLast}
            isSelected={selectedIds?.has(item.task.id)}
            isCompleted={completedIds.has(item.task.id)}
            onToggle={selection.toggleTask}
            onPostpone={onPostpone}
          />
        );
      }}
    />
  );
}
