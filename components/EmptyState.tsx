import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { mergeClasses } from '@/lib/theme/classNames';

import { Button, type ButtonProps } from './Button';
import { Illustration, type IllustrationName } from './Illustration';
import { Text } from './Text';

type EmptyStateProps = PropsWithChildren<{
  illustration?: IllustrationName;
  title: string;
  message?: string;
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
  className?: string;
}>;

/** Centres itself in the free space. `children` go full width below the message. */
export function EmptyState({
  illustration,
  title,
  message,
  action,
  secondaryAction,
  className,
  children,
}: EmptyStateProps) {
  return (
    <View className={mergeClasses('grow justify-center gap-5 py-4', className)}>
      <View className="items-center gap-2 px-3">
        {illustration && <Illustration name={illustration} />}
        <Text role="heading" variant="title1" className="mt-2 text-center">
          {title}
        </Text>
        {!!message && (
          <Text color="textSecondary" className="max-w-[310px] text-center">
            {message}
          </Text>
        )}
      </View>
      {children}
      {(action ?? secondaryAction) && (
        <View className="min-w-[246px] max-w-full gap-1 self-center">
          {action && <Button {...action} />}
          {secondaryAction && <Button variant="text" {...secondaryAction} />}
        </View>
      )}
    </View>
  );
}
