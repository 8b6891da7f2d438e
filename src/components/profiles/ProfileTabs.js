import { useState } from 'react';
import { RecordList } from '../layout/RecordList';
import { SegmentedTabs } from '../ui/SegmentedTabs';

/**
 * One scrolling list under `children` and a row of tabs. Each of `tabs` is `{ label, content, items, renderItem,
 * emptyState }`, where `content` stands above the items. Falsy tabs are skipped.
 */
export function ProfileTabs({ label, tabs, children }) {
  const [requestedLabel, setRequestedLabel] = useState(null);
  const shownTabs = tabs.filter(Boolean);
  const selectedTab = shownTabs.find((tab) => tab.label === requestedLabel) ?? shownTabs[0];
  const options = shownTabs.map((tab) => ({ value: tab.label, label: tab.label }));

  const header = (
    <>
      {children}
      <SegmentedTabs label={label} options={options} value={selectedTab.label} onChange={setRequestedLabel} />
      {selectedTab.content}
    </>
  );
  return (
    <RecordList
      header={header}
      items={selectedTab.items ?? []}
      renderItem={selectedTab.renderItem}
      emptyState={selectedTab.emptyState}
    />
  );
}
