import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { BottomSheet } from '@/components/BottomSheet';
import { Chip } from '@/components/Chip';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import type { Subject } from '@/lib/api/generated';
import { zSubject } from '@/lib/api/generated/zod.gen';

import { SUBJECT_STYLES } from './subjects';

const CHIP_COUNT = 3;

interface SubjectPickerProps {
  value: Subject;
  onChange: (subject: Subject) => void;
  subjects?: readonly Subject[];
}

/** The first subjects as chips, and all of them in a sheet. `value` always has a chip. */
export function SubjectPicker({
  value,
  onChange,
  subjects = zSubject.options,
}: SubjectPickerProps) {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const isAmongFirst = subjects.indexOf(value) < CHIP_COUNT;
  const chipSubjects = (isAmongFirst ? subjects : [value, ...subjects]).slice(0, CHIP_COUNT);

  function renderChip(subject: Subject) {
    const { icon } = SUBJECT_STYLES[subject];
    return (
      <Chip
        key={subject}
        icon={subject === value ? icon : `${icon}-outline`}
        label={t(`ask.subjects.${subject}`)}
        isSelected={subject === value}
        onPress={() => onChange(subject)}
      />
    );
  }

  function renderOption(subject: Subject) {
    return (
      <ListItem
        key={subject}
        {...SUBJECT_STYLES[subject]}
        role="radio"
        aria-checked={subject === value}
        title={t(`ask.subjects.${subject}`)}
        trailing={subject === value && <Icon name="checkmark-circle" size={22} color="primary" />}
        trailingIcon={null}
        onPress={() => {
          onChange(subject);
          setIsSheetVisible(false);
        }}
      />
    );
  }

  return (
    <View className="flex-row items-center gap-1">
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label={t('ask.subject')}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        className="-my-1 -ml-4 flex-1"
        contentContainerClassName="items-center gap-2 py-1 pl-4"
      >
        {chipSubjects.map(renderChip)}
      </ScrollView>
      {subjects.length > CHIP_COUNT && (
        <IconButton
          icon="chevron-down"
          size={36}
          color="textSecondary"
          label={t('ask.moreSubjects')}
          onPress={() => setIsSheetVisible(true)}
        />
      )}
      <BottomSheet
        title={t('ask.subject')}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      >
        <ListGroup>{subjects.map(renderOption)}</ListGroup>
      </BottomSheet>
    </View>
  );
}
