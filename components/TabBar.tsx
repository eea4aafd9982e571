import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { mergeClasses } from '@/lib/theme/classNames';
import { SHADOWS } from '@/lib/theme/tokens';
import { MAX_COMPACT_FONT_SCALE } from '@/lib/theme/typography';

import { GradientFill } from './GradientFill';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

/** React Native gives "tab" no iOS trait, so VoiceOver would not present it as a control. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

interface TabBarItem {
  label: string;
  icon: IconName;
  isSelected?: boolean;
  onPress: () => void;
}

function TabLabel({ label, isSelected }: Pick<TabBarItem, 'label' | 'isSelected'>) {
  return (
    <Text
      variant="caption"
      weight={isSelected ? 'bold' : 'medium'}
      color={isSelected ? 'primary' : 'textMuted'}
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
    >
      {label}
    </Text>
  );
}

function Tab({ label, icon, isSelected, onPress }: TabBarItem) {
  return (
    <PressableScale
      role={TAB_ROLE}
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      className="flex-1 items-center gap-0.5 pt-2"
    >
      <View
        className={mergeClasses(
          'h-[30px] w-[52px] items-center justify-center overflow-hidden rounded-full',
          isSelected && 'bg-primarySoft',
        )}
      >
        <Icon name={icon} size={22} color={isSelected ? 'primary' : 'textMuted'} />
      </View>
      <TabLabel label={label} isSelected={isSelected} />
    </PressableScale>
  );
}

function RaisedAction({ label, icon, onPress }: TabBarItem) {
  return (
    <PressableScale
      aria-label={label}
      onPress={onPress}
      className="-mt-6 flex-1 items-center gap-0.5"
    >
      <View className="rounded-full bg-surface p-1" style={SHADOWS.button}>
        <View className="h-[54px] w-[54px] items-center justify-center overflow-hidden rounded-full">
          <GradientFill gradient="brand" />
          <Icon name={icon} size={26} color="white" />
        </View>
      </View>
      <TabLabel label={label} />
    </PressableScale>
  );
}

/** Shows `tabs` on either side of a raised centre `action`. */
export function TabBar({ tabs, action }: { tabs: TabBarItem[]; action: TabBarItem }) {
  const insets = useSafeAreaInsets();
  const tabElements = tabs.map((tab) => <Tab key={tab.label} {...tab} />);
  const middleIndex = Math.ceil(tabs.length / 2);

  return (
    <View className="border-t border-border bg-surface" style={{ paddingBottom: insets.bottom }}>
      <View role="tablist" className="flex-row px-2 pb-1.5">
        {tabElements.slice(0, middleIndex)}
        <RaisedAction {...action} />
        {tabElements.slice(middleIndex)}
      </View>
    </View>
  );
}
