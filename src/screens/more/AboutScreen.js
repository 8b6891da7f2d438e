import appConfig from '../../../app.json';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { HeroCard } from '../../components/ui/HeroCard';
import { LinkRow } from '../../components/ui/MenuRow';
import { Panel } from '../../components/ui/Panel';
import { Typography } from '../../components/ui/Typography';
import { TextSection } from './TextSection';

const PRIVACY_ENTRIES = [
  ['We collect nothing', 'There is no account, no advertising and no tracking. Creasebook sends your records nowhere.'],
  [
    'You decide what leaves',
    'Records leave the app when you share a report or make a backup. On an iPhone or iPad, your own device backup may include them too.',
  ],
  [
    'Contacts and notes stay private',
    'Contacts and players’ private notes are in your backups, but never in a report, a spreadsheet or a summary.',
  ],
  [
    'Permissions are only for what you pick',
    'The camera, your photos and your address book are used only for the picture or contact you choose.',
  ],
  [
    'Purchases go through your app store',
    'Apple or Google handles the payment for Pro. Creasebook learns only whether you own it.',
  ],
];

export function AboutScreen({ navigation }) {
  const { name, version, description } = appConfig.expo;
  return (
    <ScreenFrame title="About" onBack={navigation.goBack}>
      <ScrollBody>
        <HeroCard eyebrow={`Version ${version}`} title={name}>
          <Typography color="onHero">{description}</Typography>
        </HeroCard>
        <Panel title="Your privacy">
          {PRIVACY_ENTRIES.map(([heading, text]) => (
            <TextSection key={heading} heading={heading} text={text} />
          ))}
        </Panel>
        <Panel isCompact>
          <LinkRow icon="notes" label="Open-source licenses" onPress={() => navigation.navigate('Licenses')} />
        </Panel>
      </ScrollBody>
    </ScreenFrame>
  );
}
