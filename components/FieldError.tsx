import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { useLiveAnnouncement } from './useLiveAnnouncement';

export function FieldError({ message }: { message: string | undefined }) {
  useLiveAnnouncement(message);
  if (!message) return null;
  return (
    <View accessible role="alert" aria-live="polite" className="flex-row gap-1.5 px-1">
      <Icon name="alert-circle" size={16} color="danger" />
      <Text variant="footnote" color="danger" className="flex-1">
        {message}
      </Text>
    </View>
  );
}
