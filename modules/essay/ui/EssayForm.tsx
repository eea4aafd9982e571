import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { HeroCard } from '@/components/Card';
import { Footer } from '@/components/Footer';
import { Illustration } from '@/components/Illustration';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import { TextField, type TextFieldProps } from '@/components/TextField';
import { useIsOnline } from '@/lib/api/connectivity';
import { cleanInputText } from '@/lib/inputText';

import { EssayHeader } from './EssayHeader';
import { RequestBanner } from './RequestBanner';
import { MODES } from './modes';
import type { EssayHelper } from './useEssayHelper';
import { MAX_LENGTHS } from '../logic/essayForm';
import { hasNotes, isFreeFollowUp } from '../logic/essaySession';

function EssayHero() {
  const { t } = useTranslation();
  return (
    <HeroCard className="flex-row items-center py-3 pr-2">
      <View className="flex-1 gap-1">
        <Text role="heading" variant="title2">
          {t('essay.hero.title')}
        </Text>
        <Text variant="footnote" color="textSecondary">
          {t('essay.hero.message')}
        </Text>
      </View>
      <Illustration name="essay" width={116} />
    </HeroCard>
  );
}

interface EssayFieldProps extends Pick<TextFieldProps, 'hint' | 'inputClassName'> {
  control: EssayHelper['control'];
  name: 'prompt' | 'draft';
}

function EssayField({ control, name, ...textFieldProps }: EssayFieldProps) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const isTooLong = error?.type === 'too_big';
  const errorMessage = isTooLong
    ? t('essay.tooLong', { limit: MAX_LENGTHS[name].toLocaleString('en') })
    : t(`essay.${name}.required`);

  return (
    <TextField
      {...textFieldProps}
      multiline
      ref={ref}
      // A field mounts with an error when the refusal's Feedback button finds no draft.
      autoFocus={error !== undefined}
      label={t(`essay.${name}.label`)}
      placeholder={t(`essay.${name}.placeholder`)}
      characterLimit={name === 'draft' || isTooLong ? MAX_LENGTHS[name] : undefined}
      error={error && errorMessage}
      value={value}
      onChangeText={onChange}
    />
  );
}

export function EssayForm({ helper }: { helper: EssayHelper }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { control, session } = helper;
  const [mode, prompt] = useWatch({ control, name: ['mode', 'prompt'] });
  const isFree = isFreeFollowUp(session, cleanInputText(prompt));

  return (
    <Screen
      header={<EssayHeader />}
      footer={
        <Footer caption={t(isFree ? 'essay.cost.free' : 'essay.cost.oneMessage')}>
          <Button
            label={t(`essay.modes.${mode}.action`)}
            isDisabled={!isOnline}
            onPress={() => helper.requestHelp(mode)}
          />
        </Footer>
      }
    >
      <RequestBanner error={helper.error} />
      <EssayHero />
      {session.result && hasNotes(session.result) && (
        <ListGroup>
          <ListItem
            icon="time"
            tone="essay"
            title={t(`essay.modes.${session.result.mode}.lastResult`)}
            onPress={helper.showResult}
          />
        </ListGroup>
      )}
      <SegmentedControl
        label={t('essay.modeLabel')}
        options={MODES.map(({ mode: value, icon }) => ({
          value,
          icon,
          label: t(`essay.modes.${value}.name`),
        }))}
        value={mode}
        onChange={helper.changeMode}
      />
      <EssayField
        control={control}
        name="prompt"
        inputClassName="max-h-[144px] min-h-12 web:[field-sizing:content]"
      />
      <EssayField
        control={control}
        name="draft"
        hint={mode === 'feedback' ? undefined : t('essay.draft.optional')}
        inputClassName="max-h-[264px] min-h-[192px]"
      />
    </Screen>
  );
}
