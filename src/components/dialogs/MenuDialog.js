import { View } from 'react-native';
import { MenuRow } from '../ui/MenuRow';
import { DialogCard } from './DialogCard';

export function MenuDialog({ title, message, items, onClose }) {
  return (
    <DialogCard title={title} message={message} onCancel={onClose}>
      <View>
        {items.filter(Boolean).map((item, index) => (
          <MenuRow
            key={index}
            icon={item.icon}
            label={item.label}
            description={item.description}
            isDestructive={item.isDestructive}
            onPress={() => onClose(item)}
          />
        ))}
      </View>
    </DialogCard>
  );
}
