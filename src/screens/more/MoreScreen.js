import { BackupReminder } from '../../components/backup/BackupReminder';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { HeroCard } from '../../components/ui/HeroCard';
import { LinkRow } from '../../components/ui/MenuRow';
import { Panel } from '../../components/ui/Panel';
import { MENU_LINK_GROUPS } from '../../navigation/routeRegistry';

export function MoreScreen({ navigation }) {
  return (
    <ScreenFrame title="More">
      <ScrollBody>
        <HeroCard eyebrow="Creasebook" title="Your records stay on this device" />
        <BackupReminder />
        {Object.entries(MENU_LINK_GROUPS).map(([groupName, links]) => (
          <Panel key={groupName} isCompact>
            {links.map(({ routeName, ...rowProps }) => (
              <LinkRow key={routeName} {...rowProps} onPress={() => navigation.navigate(routeName)} />
            ))}
          </Panel>
        ))}
      </ScrollBody>
    </ScreenFrame>
  );
}
