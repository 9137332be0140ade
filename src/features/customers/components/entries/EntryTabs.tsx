import {useRef, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {SegmentedTabs} from '@components/ui';
import {ENTRY_TABS, type EntryTab} from '../../hooks/useEntryRows';

interface EntryTabsProps {
  value: EntryTab;
  onChange: (tab: EntryTab) => void;
  scrollTo: (offset: number) => void;
}

/** The tabs start near the foot of a small screen, so a tap also brings their rows up. */
export function EntryTabs({
  value,
  onChange,
  scrollTo,
}: EntryTabsProps): ReactNode {
  const {t} = useTranslation();
  const top = useRef(0);

  function show(tab: EntryTab): void {
    onChange(tab);
    // Once the new rows have given the list its height.
    requestAnimationFrame(() => scrollTo(top.current));
  }

  return (
    <View
      onLayout={event => {
        top.current = event.nativeEvent.layout.y;
      }}>
      <SegmentedTabs
        options={ENTRY_TABS.map(tab => ({
          value: tab,
          label: t(`customers.tabs.${tab}`),
        }))}
        value={value}
        onChange={show}
      />
    </View>
  );
}
