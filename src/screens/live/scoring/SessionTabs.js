import { SegmentedTabs } from '../../../components/ui/SegmentedTabs';

const TAB_OPTIONS = [
  { value: 'timeline', label: 'Timeline' },
  { value: 'boxScore', label: 'Box score' },
];

export function SessionTabs({ value, onChange }) {
  return <SegmentedTabs label="Live session" options={TAB_OPTIONS} value={value} onChange={onChange} />;
}
