import { WatchApp } from '../watch/WatchApp';
import { WatchFrame } from './WatchFrame';

export function WatchPreview({ device, requestedDiameter }) {
  return (
    <WatchFrame requestedDiameter={requestedDiameter}>
      <WatchApp device={device} />
    </WatchFrame>
  );
}
