import { useServiceContext } from '../../context/ServiceContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { CONTACT_CHANNELS, listContactChannels } from '../../models/contactChannel';
import { openContactChannel } from '../../services/contactService';
import { Button, IconButton } from '../ui/Button';
import { Columns } from '../ui/Columns';

/** Calls, texts or emails `contact`. `channel` is a key of CONTACT_CHANNELS. Without a Button `variant` it is an icon. */
export function ChannelButton({ contact, channel, variant }) {
  const context = useServiceContext();
  const [openChannel] = useAsyncAction(() => openContactChannel(context, contact, channel));
  const { label } = CONTACT_CHANNELS[channel];
  const accessibleName = `${label} ${contact.name}`;

  if (!variant) return <IconButton icon={channel} color="link" label={accessibleName} onPress={openChannel} />;
  return (
    <Button variant={variant} icon={channel} label={label} accessibleName={accessibleName} onPress={openChannel} />
  );
}

export function ChannelButtons({ contact, variant }) {
  const channels = listContactChannels(contact);
  if (channels.length === 0) return null;
  return (
    <Columns minWidth={92}>
      {channels.map((channel) => (
        <ChannelButton key={channel} contact={contact} channel={channel} variant={variant} />
      ))}
    </Columns>
  );
}
